import type { StoragePath } from '../../services/file-system';

/** `YYYY-MM-DDTHH:mm:ss` as the exporting phone showed it. It has no zone and never passes through a local `Date`. */
export type WallClockTime = string;

/** `YYYY-MM-DD`. */
export type CalendarDate = string;

export const DATE_ORDERS = ['DMY', 'MDY', 'YMD'] as const;
export type DateOrder = (typeof DATE_ORDERS)[number];

export const EXPORT_PLATFORMS = ['android', 'ios', 'web', 'unknown'] as const;
export type ExportPlatform = (typeof EXPORT_PLATFORMS)[number];

export const SENDER_COLOR_COUNT = 12;

export interface Participant {
  /** Derived from `displayName`, so it is the same after every parse. It never appears in an exported file. */
  id: string;
  displayName: string;
  isPhoneNumber: boolean;
  /** From 0 to `SENDER_COLOR_COUNT - 1`. */
  colorIndex: number;
  messageCount: number;
}

export type MediaType = 'photo' | 'sticker' | 'voice' | 'video' | 'gif' | 'document' | 'contact' | 'unknown';

export interface MediaFile {
  path: StoragePath;
  bytes: number;
}

export interface Media {
  type: MediaType;
  /** Null for an omitted-media line without a name. */
  fileName: string | null;
  /** Null when the export does not hold the file. */
  file: MediaFile | null;
}

export interface PollOption {
  label: string;
  /** Null when the export has no counts. */
  votes: number | null;
}

export interface Quote {
  senderName: string;
  /** In the same form as `Message.body`. */
  text: string;
}

export type MessageKind = 'text' | 'system' | 'media' | 'poll' | 'deleted';

export interface Message {
  /** The index in `Chat.messages`. */
  index: number;
  sentAt: WallClockTime;
  /** Null for a system line. */
  senderId: string | null;
  /** The label that an iPhone puts on a system line: the person who acted or called, or the chat's name. */
  actorName: string | null;
  kind: MessageKind;
  /**
   * The text, caption or poll question as typed, with formatting markers and mention isolates. `getFormattedText`
   * returns what a reader sees.
   */
  body: string;
  isForwarded: boolean;
  isEdited: boolean;
  /** Null when the message is no reply, or when the quoted message is not in the export. */
  replyToIndex: number | null;
  quote: Quote | null;
  media: Media | null;
  pollOptions: PollOption[] | null;
}

export interface Chat {
  name: string;
  platform: ExportPlatform;
  isGroup: boolean;
  dateOrder: DateOrder;
  /** True when the dates are also valid with day and month swapped, and nothing in the export proves the order. */
  isDateOrderAmbiguous: boolean;
  hasSeconds: boolean;
  /** The exporting user, where the export shows who that is. */
  inferredOwnerId: string | null;
  /** In the order of their first message. */
  participants: Participant[];
  /** In file order. `sentAt` can step backwards, so a binary search by time is invalid. */
  messages: Message[];
}

/** `leftToRight` is no markup of the chat: only `splitIntoRuns` adds it. */
export type SpanStyle = 'bold' | 'italic' | 'strike' | 'mono' | 'link' | 'email' | 'mention' | 'leftToRight';

/** Covers `text.slice(start, end)`. */
export interface TextRange {
  start: number;
  end: number;
}

/** Two spans are disjoint or nested. */
export interface TextSpan extends TextRange {
  style: SpanStyle;
}

export interface FormattedText {
  text: string;
  spans: readonly TextSpan[];
}

export type TextDirection = 'ltr' | 'rtl';
