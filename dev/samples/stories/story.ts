import type { MediaType } from '../../../src/core/chat/model';
import type { PhotoDescription } from '../model';

export interface LineDetails {
  /** `HH:mm`. The line is sent at the next occurrence of this time. */
  at?: string;
  photo?: PhotoDescription;
  attachment?: Exclude<MediaType, 'photo' | 'unknown'>;
  /** The original name of a document. */
  fileName?: string;
  /** Vote counts by option label. */
  poll?: Record<string, number>;
  isDeleted?: boolean;
  isEdited?: boolean;
  isForwarded?: boolean;
  /** Quotes the previous message. */
  isReply?: boolean;
}

/** `speaker` is an index in `Story.people`, or null for a system line of a group. */
export type Line = readonly [speaker: number | null, body: string, details?: LineDetails];

export interface SmallTalk {
  /** Short conversations whose speakers are assigned at random. `{key}` stands for one of `variables[key]`. */
  exchanges: readonly (readonly Line[])[];
  variables: Record<string, readonly string[]>;
}

export interface Story {
  groupName: string;
  /** The exporting user comes first. A one-to-one chat uses the first two. */
  people: readonly string[];
  /** Starts the chat. Small talk fills the rest. */
  opening: readonly Line[];
  smallTalk: SmallTalk;
}
