import { Pressable, View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Icon, type IconName } from '../../../components/Icon';
import { MEDIA_LABELS } from '../../../core/chat/media-labels';
import type { Media, MediaFile, MediaType } from '../../../core/chat/model';
import { formatBytes, formatDuration } from '../../../core/format/quantities';
import { useMediaMetadata } from '../../../hooks/use-media-metadata';
import { useShareAttachment } from '../../../hooks/use-share-attachment';
import { useBubble } from './bubble-context';
import { FileName } from './FileName';

const MEDIA_ICONS: Record<MediaType, IconName> = {
  photo: 'image-outline',
  sticker: 'happy-outline',
  voice: 'mic-outline',
  video: 'videocam-outline',
  gif: 'film-outline',
  document: 'document-text-outline',
  contact: 'person-outline',
  unknown: 'attach-outline',
};

const TILE_CLASSES = 'flex-row items-center gap-2.5 rounded-[14px] p-2 pr-3';

interface FileTileProps {
  media: Media;
  file: MediaFile;
  /** Why the file is not shown or played inline. */
  errorText?: string;
}

export function FileTile({ media, file, errorText }: FileTileProps) {
  const { isOwn, mutedTone, insetClassName } = useBubble();
  const shareAttachment = useShareAttachment();
  const durationSec = useMediaMetadata(media.type, file)?.durationSec;
  const details = [MEDIA_LABELS[media.type], durationSec && formatDuration(durationSec), formatBytes(file.bytes)];

  return (
    <Pressable
      role="button"
      accessibilityHint="Opens the share sheet"
      onPress={() => shareAttachment(file)}
      className={`${TILE_CLASSES} active:opacity-70 ${insetClassName}`}
    >
      <View
        className={`h-11 w-11 items-center justify-center rounded-[10px] ${isOwn ? 'bg-accentFill' : 'bg-accentSubtle'}`}
      >
        <Icon
          name={errorText ? 'alert-circle-outline' : MEDIA_ICONS[media.type]}
          color={isOwn ? 'onAccent' : 'accent'}
        />
      </View>
      <View className="shrink grow">
        <FileName media={media} />
        <AppText
          role={errorText ? 'alert' : undefined}
          variant="caption"
          tone={mutedTone}
          numberOfLines={errorText ? undefined : 1}
        >
          {errorText ?? details.filter(Boolean).join(' · ')}
        </AppText>
      </View>
      <Icon name="share-outline" size={18} color={mutedTone} />
    </Pressable>
  );
}

export function MissingMediaTile({ media }: { media: Media }) {
  const { mutedTone, insetClassName } = useBubble();
  return (
    <View accessible className={`${TILE_CLASSES} min-h-[44px] pl-3 ${insetClassName}`}>
      <Icon name={MEDIA_ICONS[media.type]} size={20} color={mutedTone} />
      <View className="shrink">
        <AppText variant="bodyMedium" tone={mutedTone}>
          {MEDIA_LABELS[media.type]} not included
        </AppText>
        {media.fileName !== null && <FileName media={media} isMuted />}
      </View>
    </View>
  );
}
