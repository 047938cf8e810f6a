import type { SampleChat, SampleMessage } from '../model';
import { getInterfaceLanguage } from './interface-languages';
import { getTimeFields } from './time-fields';

export function formatTimestamp({ sentAt }: SampleMessage, chat: SampleChat): string {
  return getInterfaceLanguage(chat.options).formatTimestamp(getTimeFields(sentAt));
}

export function formatDeletedMarker({ sender }: SampleMessage, chat: SampleChat): string {
  const { deletedByOwner, deletedByOther } = getInterfaceLanguage(chat.options);
  return sender === chat.ownerName ? deletedByOwner : deletedByOther;
}

/** The phone form of a poll. `linePrefix` precedes each line that the messenger adds. */
export function formatPoll({ body, pollOptions }: SampleMessage, chat: SampleChat, linePrefix: string): string {
  const { poll, pollOption, formatVotes } = getInterfaceLanguage(chat.options);
  const optionLines = pollOptions.map(
    ({ label, votes }) => `${linePrefix}${pollOption}: ${label} (${formatVotes(votes ?? 0)})`,
  );
  return [`${linePrefix}${poll}:`, body, ...optionLines].join('\n');
}
