import { createRequiredContext } from '../../../contexts/create-required-context';
import type { Clock } from '../../../core/format/dates';
import type { Senders } from '../senders';
import type { VoicePlayback } from '../voice/voice-playback';

/** What all rows share. */
export interface MessageContextValue {
  senders: Senders;
  /** False when the side of a bubble already tells who sent it. */
  showsSenderNames: boolean;
  clock: Clock;
  /** '' while no search is shown. */
  foldedQuery: string;
  activeMatchIndex: number | null;
  /** The message that a reply strip has just jumped to. */
  flashedIndex: number | null;
  playback: VoicePlayback;
  showQuotedMessage(messageIndex: number): void;
  openPhoto(messageIndex: number): void;
}

export const [MessageContext, useMessageContext] = createRequiredContext<MessageContextValue>('MessageContext');
