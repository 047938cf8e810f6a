import type { Chat, Message } from '../../chat/model';
import { AppError, type ErrorCode } from '../../errors/app-error';
import type { ExportOptions } from '../export-options';
import { createSystemLineFilter } from './system-line-filter';

type FilterOptions = Pick<ExportOptions, 'participantIds' | 'from' | 'to' | 'includeSystem'>;

export function getExcludedParticipantIds(chat: Chat, { participantIds }: FilterOptions): Set<string> {
  if (participantIds === null) return new Set();
  const includedIds = new Set(participantIds);
  return new Set(chat.participants.map(({ id }) => id).filter((id) => !includedIds.has(id)));
}

export function createMessageFilter(chat: Chat, options: FilterOptions): (message: Message) => boolean {
  const { from, to, includeSystem } = options;
  const lastSentAt = to === null ? null : `${to}T23:59:59`;
  const excludedIds = getExcludedParticipantIds(chat, options);
  const isSystemLineIncluded = createSystemLineFilter(chat, excludedIds);
  return (message) => {
    if (from !== null && message.sentAt < from) return false;
    if (lastSentAt !== null && message.sentAt > lastSentAt) return false;
    if (message.senderId === null) return includeSystem && isSystemLineIncluded(message);
    return !excludedIds.has(message.senderId);
  };
}

/** Returns the messages that pass the filters, in file order. */
export function selectMessages(chat: Chat, options: FilterOptions): Message[] {
  return chat.messages.filter(createMessageFilter(chat, options));
}

/** Returns the reason that disables the export, or null. */
export function getSelectionError(
  { from, to, participantIds }: FilterOptions,
  selectedCount: number,
): ErrorCode | null {
  if (from !== null && to !== null && from > to) return 'dateRangeReversed';
  if (participantIds?.length === 0) return 'noParticipantSelected';
  return selectedCount === 0 ? 'noMessageSelected' : null;
}

export function throwIfSelectionInvalid(options: FilterOptions, selectedCount: number): void {
  const errorCode = getSelectionError(options, selectedCount);
  if (errorCode === null) return;
  const { from, to } = options;
  throw new AppError(errorCode, `options with from ${from} and to ${to} select ${selectedCount} messages`);
}
