import type { DateOrder, ExportPlatform, Message, Participant, WallClockTime } from '../chat/model';
import { classifyAndroidMessage } from './android-content';
import { toCalendarDate } from './calendar';
import type { FindFile } from './common-content';
import { hasMarkAt } from './direction-marks';
import type { HeaderDate } from './header-date';
import type { HeaderHour } from './header-hour';
import type { TranscriptRecord } from './header-reader';
import { classifyIosMessage } from './ios-content';
import { closesQuotation, findLabelEnd, hasUnclosedQuotation, isNoticeLabel, toDisplayName } from './labels';
import { createMarkerLearner } from './marker-learner';
import { memoize } from './memoize';
import { createParticipant } from './participants';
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
  /** Set by the first message with this label that is no system line. */
  participant: Participant | null;
}

function parseLabel(text: string): Label | null {
  const displayName = toDisplayName(text);
  if (displayName === '' || isNoticeLabel(text)) return null;
  return { displayName, hasUnclosedQuotation: hasUnclosedQuotation(displayName), participant: null };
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

/** The returned function formats a date and an hour only when they differ from the previous ones. */
export function createTimeFormatter(order: DateOrder): (record: TranscriptRecord) => WallClockTime {
  let currentDate: HeaderDate | null = null;
  let currentHour: HeaderHour | null = null;
  let dateText = '';
  let dateAndHourText = '';
  return ({ date, hour, minutes }) => {
    if (date !== currentDate) dateText = toCalendarDate(date.dayNumbers[order] ?? NaN);
    if (date !== currentDate || hour !== currentHour) dateAndHourText = dateText + hour.isoText;
    currentDate = date;
    currentHour = hour;
    return dateAndHourText + minutes;
  };
}

export function createMessageBuilder(options: MessageBuilderOptions): MessageBuilder {
  const messages: Message[] = [];
  const participants: Participant[] = [];
  const getLabel = memoize(parseLabel);
  const context = { ...options, attachedMarkers: createMarkerLearner(), omittedMarkers: createMarkerLearner() };
  const knownPrefix = options.labelWithColon && `${options.labelWithColon}:`;

  const getParticipant = memoize((displayName) => {
    const participant = createParticipant(displayName, participants.length);
    participants.push(participant);
    return participant;
  });

  function addNotice(text: string, sentAt: WallClockTime): void {
    const message = createMessage(messages.length, sentAt, text.trimEnd());
    message.kind = 'system';
    messages.push(message);
  }

  function addRecord({ text, headerLength }: TranscriptRecord, sentAt: WallClockTime, platform: ExportPlatform): void {
    if (platform === 'web' && text.startsWith(WEB_SYSTEM_PREFIX, headerLength)) {
      return addNotice(text.slice(headerLength + WEB_SYSTEM_PREFIX.length), sentAt);
    }
    const hasKnownLabel = knownPrefix && text.startsWith(knownPrefix, headerLength);
    const labelEnd = hasKnownLabel ? headerLength + knownPrefix.length - 1 : findLabelEnd(text, headerLength);
    const label = labelEnd < 0 ? null : getLabel(text.slice(headerLength, labelEnd));
    const body = text.slice(labelEnd + (text[labelEnd + 1] === ' ' ? 2 : 1)).trimEnd();
    if (!label || (label.hasUnclosedQuotation && closesQuotation(body)))
      return addNotice(text.slice(headerLength), sentAt);

    const message = createMessage(messages.length, sentAt, body);
    messages.push(message);
    if (platform === 'android') classifyAndroidMessage(message, context);
    else if (platform === 'ios') classifyIosMessage(message, hasMarkAt(text, 0), context);
    else classifyWebMessage(message);
    if (message.kind === 'system') return;

    const participant = (label.participant ??= getParticipant(label.displayName));
    participant.messageCount++;
    message.senderId = participant.id;
  }

  return {
    addRecords(records, order, platform) {
      const formatTime = createTimeFormatter(order);
      records.forEach((record) => addRecord(record, formatTime(record), platform));
    },
    addNotice,
    finish() {
      context.attachedMarkers.finish();
      context.omittedMarkers.finish();
      return { messages, participants };
    },
  };
}
