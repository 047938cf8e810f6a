import type { Message } from '../../../core/chat/model';
import { findFirstMatch } from '../../../core/chat/search';

const ESTIMATED_LINE_LENGTH = 34;
const MAX_CENTERED_LINE_COUNT = 10;

function estimateLineCount(text: string): number {
  return text.split('\n').reduce((sum, line) => sum + Math.max(1, Math.ceil(line.length / ESTIMATED_LINE_LENGTH)), 0);
}

/** Returns the `viewPosition` that centres a short message, and shows the first match of one that is taller than the list. */
export function getMatchViewPosition(message: Message, foldedQuery: string): number {
  const { text, offset } = findFirstMatch(message, foldedQuery) ?? { text: '', offset: 0 };
  const lineCount = estimateLineCount(text);
  return lineCount <= MAX_CENTERED_LINE_COUNT ? 0.5 : (estimateLineCount(text.slice(0, offset)) - 0.5) / lineCount;
}
