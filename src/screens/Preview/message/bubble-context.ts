import type { Highlight } from '../../../components/ChatText';
import { createRequiredContext } from '../../../contexts/create-required-context';
import type { Message } from '../../../core/chat/model';
import type { Sender } from '../senders';

/** What the parts of one bubble share. */
interface BubbleContextValue {
  message: Message;
  sender: Sender;
  /** True when the content is drawn on the accent fill. */
  isOwn: boolean;
  textTone: 'text' | 'onAccent';
  mutedTone: 'textMuted' | 'onAccent';
  /** The background of a reply strip or a tile. */
  insetClassName: string;
  highlight: Highlight;
}

export const OWN_BUBBLE_COLORS = {
  isOwn: true,
  textTone: 'onAccent',
  mutedTone: 'onAccent',
  insetClassName: 'bg-accentPressed',
} as const;

export const INCOMING_BUBBLE_COLORS = {
  isOwn: false,
  textTone: 'text',
  mutedTone: 'textMuted',
  insetClassName: 'bg-background',
} as const;

export const [BubbleContext, useBubble] = createRequiredContext<BubbleContextValue>('BubbleContext');
