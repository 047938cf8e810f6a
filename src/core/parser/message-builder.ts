import type { DateOrder, ExportPlatform, Message, Participant, WallClockTime } from '../chat/model';
import { createAndroidClassifier } from './android-content';
import { toCalendarDate } from './calendar';
import type { ContentOptions, MessageClassifier } from './common-content';
import type { HeaderDate } from './header-date';
import { createIosClassifier } from './ios-content';
import { isQuotedColon } from './labels';
import { createParticipant, toParticipantId } from './participants';
import { getRecordContent, type Header, type TranscriptRecord } from './record';
import { classifyWebMessage, WEB_SYSTEM_PREFIX } from './web-content';

interface MessageBuilder {
  /** The returned function adds the message of a record whose date is valid in `order`. */
  createRecordAdder(order: DateOrder, platform: ExportPlatform): (record: TranscriptRecord) => void;
  addSystemLine(text: string, sentAt: WallClockTime): void;
  finish(): { messages: Message[]; participants: Participant[] };
}

function createMessage(index: number, sentAt: WallClockTime, body: string): Message {
  return {
    index,
    sentAt,
    senderId: null,
    actorName: null,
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
  const participantsById = new Map<string, Participant>();
  const android = createAndroidClassifier(options);
  const classifyIosMessage = createIosClassifier(options);

  function getParticipant(displayName: string): Participant {
    const id = toParticipantId(displayName);
    const participant = participantsById.get(id) ?? createParticipant(displayName, participantsById.size);
    participantsById.set(id, participant);
    return participant;
  }

  function addSystemLine(text: string, sentAt: WallClockTime): void {
    const message = createMessage(messages.length, sentAt, text);
    message.kind = 'system';
    messages.push(message);
  }

  function createRecordAdder(order: DateOrder, platform: ExportPlatform): (record: TranscriptRecord) => void {
    const formatTime = createTimeFormatter(order);
    const isWeb = platform === 'web';
    const phoneClassifier = platform === 'ios' ? classifyIosMessage : android.classifyMessage;
    const classifyMessage: MessageClassifier = isWeb ? classifyWebMessage : phoneClassifier;
    return (record) => {
      const { label, body } = record;
      if (isWeb && (label?.text ?? body).startsWith(WEB_SYSTEM_PREFIX)) {
        return addSystemLine(getRecordContent(record).slice(WEB_SYSTEM_PREFIX.length), formatTime(record));
      }
      if (!label || isQuotedColon(label, body)) {
        return addSystemLine(getRecordContent(record), formatTime(record));
      }

      const message = createMessage(messages.length, formatTime(record), body);
      messages.push(message);
      classifyMessage(message, record.header);
      if (message.kind === 'system') {
        message.actorName = label.displayName;
        return;
      }
      const participant = (label.participant ??= getParticipant(label.displayName));
      participant.messageCount++;
      message.senderId = participant.id;
    };
  }

  return {
    createRecordAdder,
    addSystemLine,
    finish() {
      android.finish();
      return { messages, participants: [...participantsById.values()] };
    },
  };
}
