import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { ChatText, type Highlight } from '../../../components/ChatText';
import { Icon } from '../../../components/Icon';
import { useTheme } from '../../../contexts/theme-context';
import { getSenderColor } from '../../../styles/colors';
import type { MessageRow } from '../list/message-rows';
import type { Sender } from '../senders';
import { Attachment } from './Attachment';
import { BubbleContext, INCOMING_BUBBLE_COLORS, OWN_BUBBLE_COLORS } from './bubble-context';
import { BubbleText } from './BubbleText';
import { useMessageContext } from './message-context';
import { Poll } from './Poll';
import { ReplyStrip } from './ReplyStrip';

interface BubbleProps {
  row: MessageRow;
  sender: Sender;
  highlight: Highlight;
}

/** The corners on the sender's side are tight where a group continues, and at its tail. */
function getShapeClassName({ startsGroup, endsGroup }: MessageRow, isOwner: boolean): string {
  return isOwner
    ? `${startsGroup ? '' : 'rounded-tr-md'} ${endsGroup ? 'rounded-br' : 'rounded-br-md'}`
    : `${startsGroup ? '' : 'rounded-tl-md'} ${endsGroup ? 'rounded-bl' : 'rounded-bl-md'}`;
}

/** Text sets the width of the other bubbles. */
function getWidthClassName({ message: { media, pollOptions }, aspectRatio }: MessageRow): string {
  if (aspectRatio !== null) return media?.type === 'photo' ? 'w-[272px]' : '';
  return pollOptions || media?.file ? 'w-[300px]' : '';
}

function isBareSticker({ message, aspectRatio }: MessageRow): boolean {
  return message.media?.type === 'sticker' && aspectRatio !== null && !message.quote && message.body === '';
}

export function Bubble({ row, sender, highlight }: BubbleProps) {
  const { message } = row;
  const { scheme, colors } = useTheme();
  const { showsSenderNames } = useMessageContext();

  const isBare = isBareSticker(row);
  const bubbleColors = sender.isOwner && !isBare ? OWN_BUBBLE_COLORS : INCOMING_BUBBLE_COLORS;
  // A white bubble needs an outline on the light wallpaper.
  const hasOutline = scheme === 'light' && !sender.isOwner && !isBare;
  // A label sits close above text, and keeps its distance from a box.
  const labelClassName = `px-2 pt-1 ${message.media || message.quote ? '' : '-mb-2'}`;
  const classNames = [
    'max-w-[86%] gap-1 rounded-[18px] p-1',
    getShapeClassName(row, sender.isOwner),
    sender.isOwner ? 'self-end' : 'self-start',
    !isBare && (sender.isOwner ? 'bg-accentFill' : 'bg-card'),
    getWidthClassName(row),
  ];

  return (
    <BubbleContext value={{ ...bubbleColors, message, sender, highlight }}>
      <View
        className={classNames.filter(Boolean).join(' ')}
        style={{ borderWidth: StyleSheet.hairlineWidth, borderColor: hasOutline ? colors.border : 'transparent' }}
      >
        {showsSenderNames && row.startsGroup && !sender.isOwner && (
          <ChatText
            content={sender.name}
            color={getSenderColor(scheme, sender.colorIndex)}
            fontSize={13}
            emphasis="bold"
            numberOfLines={1}
            className={labelClassName}
          />
        )}
        {message.isForwarded && (
          <View className={`flex-row items-center gap-1 ${labelClassName}`}>
            <Icon name="arrow-redo" size={13} color={bubbleColors.mutedTone} />
            <AppText variant="caption" tone={bubbleColors.mutedTone}>
              Forwarded
            </AppText>
          </View>
        )}
        {message.quote && <ReplyStrip quote={message.quote} />}
        {message.media && <Attachment media={message.media} aspectRatio={row.aspectRatio} />}
        {message.pollOptions && <Poll options={message.pollOptions} />}
        <BubbleText />
      </View>
    </BubbleContext>
  );
}
