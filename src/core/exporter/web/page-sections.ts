import type { WallClockTime } from '../../chat/model';
import { yieldToUi } from '../../tasks/task';
import type { DocumentEntry } from '../document/model';

const MAX_SECTION_ENTRY_COUNT = 200;
/** Keeps the work between two yields short when the messages are long. */
const MAX_SECTION_TEXT_LENGTH = 30_000;
const MONTH_KEY_LENGTH = 'YYYY-MM'.length;

export interface PageMonth {
  /** The element id of the month's first section. */
  id: string;
  firstAt: WallClockTime;
  messageCount: number;
}

/** The unit that a browser skips while it is off screen. */
export interface PageSection {
  entries: DocumentEntry[];
  /** The month that starts with this section. */
  month: PageMonth | null;
}

/** Times can step backwards, so only the first message of a month starts a section. */
export async function splitIntoSections(
  entries: readonly DocumentEntry[],
  signal: AbortSignal,
): Promise<PageSection[]> {
  const months = new Map<string, PageMonth>();
  const sections: PageSection[] = [];
  let textLength = 0;
  for (const entry of entries) {
    let startedMonth: PageMonth | null = null;
    if (entry.type === 'message') {
      const key = entry.sentAt.slice(0, MONTH_KEY_LENGTH);
      const month = months.get(key);
      if (month) {
        month.messageCount += 1;
      } else {
        startedMonth = { id: `month-${key}`, firstAt: entry.sentAt, messageCount: 1 };
        months.set(key, startedMonth);
      }
    }
    const section = sections[sections.length - 1];
    const hasCapacity =
      section && section.entries.length < MAX_SECTION_ENTRY_COUNT && textLength < MAX_SECTION_TEXT_LENGTH;
    if (hasCapacity && !startedMonth) {
      section.entries.push(entry);
    } else {
      sections.push({ entries: [entry], month: startedMonth });
      textLength = 0;
      await yieldToUi(signal);
    }
    if (entry.type === 'message') textLength += entry.content.text.length;
  }
  return sections;
}

/** Gives each quoted message an element id. The ids count quotes, since message numbers would reveal what was filtered. */
export function createAnchorIds(entries: readonly DocumentEntry[]): Map<number, string> {
  const anchorIds = new Map<number, string>();
  for (const entry of entries) {
    const targetNumber = entry.type === 'message' && entry.quote?.status === 'included' && entry.quote.targetNumber;
    if (targetNumber && !anchorIds.has(targetNumber)) anchorIds.set(targetNumber, `quoted-${anchorIds.size + 1}`);
  }
  return anchorIds;
}
