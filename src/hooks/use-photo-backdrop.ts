import type { MediaFile } from '../core/chat/model';
import { useMediaMetadata } from './use-media-metadata';

/** Returns the background colour of a photo. One that can be transparent, such as a receipt, may have black text. */
export function usePhotoBackdrop(file: MediaFile): string {
  const imageType = useMediaMetadata('photo', file)?.imageType ?? 'jpeg';
  return imageType === 'jpeg' ? 'transparent' : 'white';
}
