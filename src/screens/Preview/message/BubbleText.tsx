import { View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { ChatText } from '../../../components/ChatText';
import { Icon } from '../../../components/Icon';
import { useTheme } from '../../../contexts/theme-context';
import { getFormattedText } from '../../../core/chat/formatted-text';
import { getTextDirection } from '../../../core/chat/text-direction';
import { formatTime } from '../../../core/format/dates';
import { useBubble } from './bubble-context';
import { useMessageContext } from './message-context';

/** One to three emoji, each with its modifiers and joined parts. */
const EMOJI_ONLY_PATTERN =
  /^(?:\p{Extended_Pictographic}(?:[\ufe0f\u{1f3fb}-\u{1f3ff}]|\u200d\p{Extended_Pictographic})*){1,3}$/u;

const EMOJI_FONT_SIZE = 34;

/** A text of one line up to this length has the time beside it. */
const MAX_SHORT_TEXT_LENGTH = 26;

function MessageBody() {
  const { colors } = useTheme();
  const { message, isOwn, textTone, mutedTone, highlight } = useBubble();
  const content = getFormattedText(message);

  // Android exports a call or a view-once message without any text.
  if (message.kind === 'deleted' || content.text === '') {
    const placeholder = message.kind === 'deleted' ? 'This message was deleted' : 'Content not included';
    return (
      <View className="shrink flex-row items-center gap-1.5">
        <Icon name="ban-outline" size={16} color={mutedTone} />
        <ChatText
          content={content.text || placeholder}
          color={colors[mutedTone]}
          fontSize={15}
          emphasis="italic"
          highlight={highlight}
          className="shrink"
        />
      </View>
    );
  }

  return (
    <ChatText
      content={content}
      color={colors[textTone]}
      linkColor={isOwn ? colors.onAccent : colors.link}
      fontSize={message.kind === 'text' && EMOJI_ONLY_PATTERN.test(content.text) ? EMOJI_FONT_SIZE : undefined}
      highlight={highlight}
      className="shrink"
    />
  );
}

/**
 * `flex-wrap` cannot choose the layout: Yoga can wrap differently when it measures a bubble and when it lays it out, and
 * the content then overflows.
 */
function getLayoutClassNames(body: string): { container: string; time: string } {
  const isRightToLeft = getTextDirection(body) === 'rtl';
  if (body.length > MAX_SHORT_TEXT_LENGTH || body.includes('\n')) {
    return { container: '', time: isRightToLeft ? 'self-start' : 'self-end' };
  }
  return isRightToLeft
    ? { container: 'flex-row-reverse items-end gap-x-2', time: 'mr-auto' }
    : { container: 'flex-row items-end gap-x-2', time: 'ml-auto' };
}

/** The text or caption, then the time. */
export function BubbleText() {
  const { clock } = useMessageContext();
  const { message, sender, mutedTone } = useBubble();
  const hasBody = message.media ? message.body !== '' : !message.pollOptions;
  const layout = getLayoutClassNames(hasBody ? message.body : '');
  const paddingClassName = message.media || message.quote || message.pollOptions ? 'pb-0.5' : 'py-1';
  const timeText = `${message.isEdited ? 'Edited · ' : ''}${formatTime(message.sentAt, clock)}`;

  return (
    <View className={`px-2 ${layout.container} ${paddingClassName}`}>
      {hasBody && <MessageBody />}
      <AppText aria-label={`${sender.name}, ${timeText}`} variant="small" tone={mutedTone} className={layout.time}>
        {timeText}
      </AppText>
    </View>
  );
}
