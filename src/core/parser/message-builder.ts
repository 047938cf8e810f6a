import type { DateOrder, ExportPlatform, Message, Participant, WallClockTime } from '../chat/model';
import { classifyAndroidMessage } from './android-content';
import { toCalendarDate } from './calendar';
import type { FindFile } from './common-content';
import { hasMarkAt, startsWithMark } from './direction-marks';
import type { HeaderDate } from './header-date';
import type { TranscriptRecord } from './header-reader';
import { classifyIosMessage } from './ios-content';
import { countQuotationMarks, findLabelEnd, hasUnclosedQuotation, isNoticeLabel, toDisplayName } from './labels';
import { createMarkerLearner } from './marker-learner';
import { memoize } from './memoize';
import { createParticipantList } from './participants';
import { classifyWebMessage, WEB_SYSTEM_PREFIX } from './web-content';

export interface MessageBuilderOptions {
  findFile: FindFile;
  hasDirectionMarks: boolean;
  /** A name that contains `: `, so that `findLabelEnd` would cut it short. */
  labelWithColon: string | null;
}

export interface MessageBuilder {
  addRecords(records: TranscriptRecord[], order: DateOrder, platform: ExportPlatform): void;
  /** Adds undated text as a system line. */
  addNotice(text: string, sentAt: WallClockTime): void;
  finish(): { messages: Message[]; participants: Participant[] };
}

interface Label {
  displayName: string;
  hasUnclosedQuotation: boolean;
}

function parseLabel(text: string): Label | null {
  const displayName = toDisplayName(text);
  if (displayName === '' || isNoticeLabel(text)) return null;
  return { displayName, hasUnclosedQuotation: hasUnclosedQuotation(displayName) };
}

function createMessage(index: number, sentAt: WallClockTime, body: string): Message {
  return {
    index,
    sentAt,
    senderId: null,
    kind: 'text',
    body,
    isForwarded: false,
    isEdited: false,
    replyToIndex: null,
    quote: null,
    media: null,
    pollOptions: null,
  };
}

/** The returned function formats a date only when it differs from the previous one. */
export function createTimeFormatter(order: DateOrder): (record: TranscriptRecord) => WallClockTime {
  let currentDate: HeaderDate | null = null;
  let dateText = '';
  return ({ date, hour, minutes }) => {
    if (date !== currentDate) {
      currentDate = date;
      dateText = toCalendarDate(date.dayNumbers[order] ?? NaN);
    }
    return dateText + (hour.isoText + (minutes.length === 2 ? `${minutes}:00` : minutes));
  };
}

export function createMessageBuilder(options: MessageBuilderOptions): MessageBuilder {
  const messages: Message[] = [];
  const { participants, addMessage } = createParticipantList();
  const getLabel = memoize(parseLabel);
  const context = { ...options, attachedMarkers: createMarkerLearner(), omittedMarkers: createMarkerLearner() };
  const knownPrefix = options.labelWithColon && `${options.labelWithColon}:`;

  /** Returns the label of the record, and leaves the text after it in `message.body`. */
  function removeLabel(message: Message, platform: ExportPlatform): Label | null {
    const content = message.body;
    const labelEnd = knownPrefix && content.startsWith(knownPrefix) ? knownPrefix.length - 1 : findLabelEnd(content, 0);
    const label = labelEnd < 0 ? null : getLabel(content.slice(0, labelEnd));
    if (!label) return null;
    const body = content.slice(labelEnd + (content[labelEnd + 1] === ' ' ? 2 : 1));
    const isLabelled = platform === 'ios' && startsWithMark(body);
    if (label.hasUnclosedQuotation && !isLabelled && countQuotationMarks(body) > 0) return null;
    message.body = body;
    return label;
  }

  function addRecord({ text, headerLength }: TranscriptRecord, sentAt: WallClockTime, platform: ExportPlatform): void {
    const message = createMessage(messages.length, sentAt, text.slice(headerLength).trimEnd());
    messages.push(message);
    const isWebNotice = platform === 'web' && message.body.startsWith(WEB_SYSTEM_PREFIX);
    if (isWebNotice) message.body = message.body.slice(WEB_SYSTEM_PREFIX.length);
    const label = isWebNotice ? null : removeLabel(message, platform);

    if (!label) message.kind = 'system';
    else if (platform === 'android') classifyAndroidMessage(message, context);
    else if (platform === 'ios') classifyIosMessage(message, hasMarkAt(text, 0), context);
    else classifyWebMessage(message);

    if (label && message.kind !== 'system') message.senderId = addMessage(label.displayName);
  }

  return {
    addRecords(records, order, platform) {
      const formatTime = createTimeFormatter(order);
      records.forEach((record) => addRecord(record, formatTime(record), platform));
    },
    addNotice(text, sentAt) {
      messages.push({ ...createMessage(messages.length, sentAt, text), kind: 'system' });
    },
    finish() {
      context.attachedMarkers.finish();
      context.omittedMarkers.finish();
      return { messages, participants };
    },
  };
}
