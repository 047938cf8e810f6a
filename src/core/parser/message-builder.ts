import type { DateOrder, ExportPlatform, Message, Participant, WallClockTime } from '../chat/model';
import { createAndroidClassifier } from './android-content';
import { toCalendarDate } from './calendar';
import type { ContentOptions } from './common-content';
import type { HeaderDate } from './header-date';
import { createIosClassifier } from './ios-content';
import { closesQuotation } from './labels';
import { memoize } from './memoize';
import { createParticipant } from './participants';
import { getRecordContent, type Header, type TranscriptRecord } from './record';
import { classifyWebMessage, WEB_SYSTEM_PREFIX } from './web-content';

export interface MessageBuilder {
  /** Each date of `records` is valid in `order`. */
  addRecords(records: TranscriptRecord[], order: DateOrder, platform: ExportPlatform): void;
  addSystemLine(text: string, sentAt: WallClockTime): void;
  finish(): { messages: Message[]; participants: Participant[] };
}

function createMessage(index: number, sentAt: WallClockTime, body: string): Message {
  return {
    index,
    sentAt,
    senderId: null,
    kind: 'text',
    body: body.trimEnd(),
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
  let currentHeader: Header | null = null;
  let currentDate: HeaderDate | null = null;
  let dateText = '';
  let dateAndHourText = '';
  return ({ header, minutes }) => {
    if (header !== currentHeader) {
      if (header.date !== currentDate) dateText = toCalendarDate(header.date.dayNumbers[order] ?? NaN);
      dateAndHourText = dateText + header.hour.isoText;
      currentHeader = header;
      currentDate = header.date;
    }
    return dateAndHourText + minutes.isoText;
  };
}

export function createMessageBuilder(options: ContentOptions): MessageBuilder {
  const messages: Message[] = [];
  const participants: Participant[] = [];
  const android = createAndroidClassifier(options);
  const classifyIosMessage = createIosClassifier(options);

  const getParticipant = memoize((displayName) => {
    const participant = createParticipant(displayName, participants.length);
    participants.push(participant);
    return participant;
  });

  function addSystemLine(text: string, sentAt: WallClockTime): void {
    const message = createMessage(messages.length, sentAt, text);
    message.kind = 'system';
    messages.push(message);
  }

  function addRecord(record: TranscriptRecord, sentAt: WallClockTime, platform: ExportPlatform): void {
    const { label, body } = record;
    if (platform === 'web' && (label?.text ?? body).startsWith(WEB_SYSTEM_PREFIX)) {
      return addSystemLine(getRecordContent(record).slice(WEB_SYSTEM_PREFIX.length), sentAt);
    }
    if (!label || (label.hasUnclosedQuotation && closesQuotation(body))) {
      return addSystemLine(getRecordContent(record), sentAt);
    }

    const message = createMessage(messages.length, sentAt, body);
    messages.push(message);
    if (platform === 'android') android.classifyMessage(message);
    else if (platform === 'ios') classifyIosMessage(message, record.header.isMarked);
    else classifyWebMessage(message);
    if (message.kind === 'system') return;

    const participant = getParticipant(label.displayName);
    participant.messageCount++;
    message.senderId = participant.id;
  }

  return {
    addRecords(records, order, platform) {
      const formatTime = createTimeFormatter(order);
      records.forEach((record) => addRecord(record, formatTime(record), platform));
    },
    addSystemLine,
    finish() {
      android.finish();
      return { messages, participants };
    },
  };
}
