import { View } from 'react-native';

import { ChatText } from '../../../components/ChatText';
import { useTheme } from '../../../contexts/theme-context';
import { MEDIA_LABELS } from '../../../core/chat/media-labels';
import type { Media } from '../../../core/chat/model';
import { getChosenFileName } from '../../../core/parser/media-names';
import { useBubble } from './bubble-context';

export function FileName({ media, isMuted = false }: { media: Media; isMuted?: boolean }) {
  const { colors } = useTheme();
  const { textTone, mutedTone, highlight } = useBubble();
  const isChosenName = getChosenFileName(media) !== null;
  return (
    <ChatText
      content={media.fileName ?? MEDIA_LABELS[media.type]}
      color={colors[isMuted ? mutedTone : textTone]}
      fontSize={isMuted ? 12 : 13}
      emphasis={isMuted ? undefined : 'bold'}
      textAlign="left"
      numberOfLines={isChosenName ? undefined : 1}
      ellipsizeMode="middle"
      highlight={isChosenName ? highlight : null}
    />
  );
}

/** Names a photo or a recording that was sent as a document. */
export function ChosenFileName({ media }: { media: Media }) {
  if (getChosenFileName(media) === null) return null;
  return (
    <View className="px-2">
      <FileName media={media} isMuted />
    </View>
  );
}
