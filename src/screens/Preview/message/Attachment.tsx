import type { Media } from '../../../core/chat/model';
import { VoiceNotePlayer } from '../voice/VoiceNotePlayer';
import { FileTile, MissingMediaTile } from './FileTile';
import { InlineImage } from './InlineImage';

export function Attachment({ media, aspectRatio }: { media: Media; aspectRatio: number | null }) {
  const { type, file } = media;
  if (!file) return <MissingMediaTile media={media} />;
  if (type === 'photo' || type === 'sticker')
    return <InlineImage media={media} file={file} aspectRatio={aspectRatio} />;
  if (type === 'voice') return <VoiceNotePlayer media={media} file={file} />;
  return <FileTile media={media} file={file} />;
}
