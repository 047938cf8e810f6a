import type {
  CalendarDate,
  FormattedText,
  MediaFile,
  MediaType,
  MessageKind,
  PollOption,
  TextDirection,
  WallClockTime,
} from '../../chat/model';
import type { ExportOptions } from '../export-options';

export interface DocumentSender {
  name: string;
  colorIndex: number;
  isOwner: boolean;
  /** Counted after filtering. */
  messageCount: number;
}

export interface DocumentAttachment {
  type: MediaType;
  fileName: string | null;
  /** `excluded`: the options leave this type out. `missing`: the export does not hold the file. */
  status: 'included' | 'excluded' | 'missing';
  /** Null unless `status` is `included`. Its path is not redacted and must never be written to the output. */
  file: MediaFile | null;
}

/** `excluded`: a filter leaves the quoted message out, so neither its sender nor its text is available. */
export type DocumentQuote =
  | { status: 'included'; senderName: string; text: string; colorIndex: number | null; targetNumber: number | null }
  | { status: 'excluded' };

export interface DocumentMessage {
  type: 'message';
  /** The number in the whole chat, from 1. */
  number: number;
  sentAt: WallClockTime;
  /** An element of `DocumentSummary.senders`, or null for a system line. */
  sender: DocumentSender | null;
  kind: MessageKind;
  /** A link's target is the text that its span covers. */
  content: FormattedText;
  direction: TextDirection;
  isForwarded: boolean;
  isEdited: boolean;
  quote: DocumentQuote | null;
  attachment: DocumentAttachment | null;
  pollOptions: PollOption[] | null;
}

/** A run of messages that the filters leave out. Only a document with record details has gaps. */
export interface DocumentGap {
  type: 'gap';
  messageCount: number;
}

export type DocumentEntry = DocumentMessage | DocumentGap;

export interface DocumentSummary {
  messageCount: number;
  mediaCount: number;
  firstAt: WallClockTime;
  lastAt: WallClockTime;
  /** By descending `messageCount`. */
  senders: DocumentSender[];
  /** Short sentences on what was hidden or left out, such as `Phone numbers hidden.` */
  notes: string[];
}

export interface RecordFact {
  label: string;
  value: string;
  /** True for a hash or a command, which is set in a monospace font. */
  isCode: boolean;
}

export interface RecordAttachment {
  messageNumber: number;
  name: string;
  /** Null when the export does not hold the file. */
  bytes: number | null;
}

export interface RecordDetails {
  sections: { heading: string; facts: RecordFact[] }[];
  attachments: RecordAttachment[];
}

export type RenderOptions = Pick<
  ExportOptions,
  'pdfLayout' | 'paper' | 'textSizePt' | 'mono' | 'cover' | 'webLook' | 'clock'
>;

/** The filtered, renamed and redacted chat. Renderers receive nothing else, so they cannot leak the rest. */
export interface ExportDocument {
  title: string;
  createdOn: CalendarDate;
  /** The direction of most messages. */
  direction: TextDirection;
  isGroup: boolean;
  hasSeconds: boolean;
  options: RenderOptions;
  summary: DocumentSummary;
  /** In output order. */
  entries: DocumentEntry[];
  /** Null unless `includeProvenance` is on. */
  recordDetails: RecordDetails | null;
}
