import { Image } from 'expo-image';
import { useState } from 'react';
import { Pressable } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { useServices } from '../../../contexts/services-context';
import { MEDIA_LABELS } from '../../../core/chat/media-labels';
import type { Media, MediaFile } from '../../../core/chat/model';
import { usePhotoBackdrop } from '../../../hooks/use-photo-backdrop';
import { useBubble } from './bubble-context';
import { ChosenFileName } from './FileName';
import { FileTile } from './FileTile';
import { useMessageContext } from './message-context';

interface InlineImageProps {
  media: Media;
  file: MediaFile;
  aspectRatio: number | null;
}

/** A taller or wider photo is cropped. The Gallery shows all of it. */
const MIN_ASPECT_RATIO = 0.75;
const MAX_ASPECT_RATIO = 2;

const STICKER_STYLE = { width: 140, height: 140 };

export function InlineImage({ media, file, aspectRatio }: InlineImageProps) {
  const { files } = useServices();
  const { openPhoto } = useMessageContext();
  const { message, sender, insetClassName } = useBubble();
  const backgroundColor = usePhotoBackdrop(file);
  const isMotionReduced = useReducedMotion();
  // It holds the file, not a flag, because the row is recycled.
  const [failedFile, setFailedFile] = useState<MediaFile | null>(null);

  if (aspectRatio === null || failedFile === file) {
    return <FileTile media={media} file={file} errorText={`${MEDIA_LABELS[media.type]} could not be read.`} />;
  }

  const imageProps = {
    source: files.getUri(file.path),
    recyclingKey: file.path,
    // A disk cache would keep copies of the images after the chat is deleted.
    cachePolicy: 'memory',
    autoplay: !isMotionReduced,
    onError: () => setFailedFile(file),
  } as const;

  if (media.type === 'sticker') {
    return <Image {...imageProps} accessible accessibilityLabel="Sticker" contentFit="contain" style={STICKER_STYLE} />;
  }

  return (
    <>
      <Pressable
        role="button"
        aria-label={`Photo from ${sender.name}`}
        onPress={() => openPhoto(message.index)}
        className={`overflow-hidden rounded-[14px] active:opacity-80 ${insetClassName}`}
      >
        <Image
          {...imageProps}
          style={{
            width: '100%',
            backgroundColor,
            aspectRatio: Math.min(Math.max(aspectRatio, MIN_ASPECT_RATIO), MAX_ASPECT_RATIO),
          }}
        />
      </Pressable>
      <ChosenFileName media={media} />
    </>
  );
}
