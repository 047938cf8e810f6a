import { useEffect, useState } from 'react';

import { useServices } from '../contexts/services-context';
import { readMediaMetadata, type MediaMetadata } from '../core/chat/media-metadata';
import type { MediaFile, MediaType } from '../core/chat/model';

/** Returns null until the metadata of this `file` is read, so a recycled row never shows another file's. */
export function useMediaMetadata(type: MediaType, file: MediaFile): MediaMetadata | null {
  const { files } = useServices();
  const [result, setResult] = useState<{ file: MediaFile; metadata: MediaMetadata } | null>(null);

  useEffect(() => {
    let isCurrent = true;
    void readMediaMetadata(files, type, file).then((metadata) => isCurrent && setResult({ file, metadata }));
    return () => void (isCurrent = false);
  }, [files, type, file]);

  return result?.file === file ? result.metadata : null;
}
