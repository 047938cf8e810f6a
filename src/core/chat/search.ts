import { getChosenFileName } from '../parser/media-names';
import { yieldToUi } from '../tasks/task';
import { prependCallerName } from './call-notice';
import { getFormattedText } from './formatted-text';
import type { Message } from './model';
import { findMatchRanges, foldText, replaceLineBreaks } from './search-folding';

const BATCH_CHARACTER_COUNT = 16_000;
const FIELD_SEPARATOR = '\r';
const MESSAGE_SEPARATOR = '\n';

const SNIPPET_PREFIX_LENGTH = 24;
const SNIPPET_LENGTH = 160;

/** The folded texts of consecutive messages. */
type FoldedBatch = string[];

const foldedBatchCache = new WeakMap<readonly Message[], FoldedBatch[]>();

function listSearchedFields(message: Message): string[] {
  const fields = [prependCallerName(message, getFormattedText(message)).text];
  const fileName = message.media && getChosenFileName(message.media);
  if (fileName !== null) fields.push(fileName);
  return message.pollOptions ? fields.concat(message.pollOptions.map(({ label }) => label)) : fields;
}

/** Folds the batch as one string: on Android each `normalize` call crosses into Java. */
function foldBatch(messages: readonly Message[], startIndex: number): FoldedBatch {
  const texts: string[] = [];
  let characterCount = 0;
  while (characterCount < BATCH_CHARACTER_COUNT) {
    const message = messages[startIndex + texts.length];
    if (!message) break;
    const text = listSearchedFields(message).map(replaceLineBreaks).join(FIELD_SEPARATOR);
    texts.push(text);
    characterCount += text.length + MESSAGE_SEPARATOR.length;
  }
  return foldText(texts.join(MESSAGE_SEPARATOR)).split(MESSAGE_SEPARATOR);
}

function appendMatchIndexes(matchIndexes: number[], batch: FoldedBatch, startIndex: number, foldedQuery: string): void {
  for (let offset = 0; offset < batch.length; offset += 1) {
    if (batch[offset]?.includes(foldedQuery)) matchIndexes.push(startIndex + offset);
  }
}

/**
 * Returns the indexes of the messages whose text, poll options or file name contain `foldedQuery`. The folded texts are
 * cached for `messages`, also when the search is cancelled.
 */
export async function searchMessages(
  messages: readonly Message[],
  foldedQuery: string,
  signal: AbortSignal,
): Promise<number[]> {
  if (foldedQuery === '') return [];
  const batches = foldedBatchCache.get(messages) ?? [];
  foldedBatchCache.set(messages, batches);

  const matchIndexes: number[] = [];
  for (let batchIndex = 0, startIndex = 0; startIndex < messages.length; batchIndex += 1) {
    const batch = (batches[batchIndex] ??= foldBatch(messages, startIndex));
    appendMatchIndexes(matchIndexes, batch, startIndex, foldedQuery);
    startIndex += batch.length;
    await yieldToUi(signal);
  }
  return matchIndexes;
}

/** Returns the first field of `message` that matches, and the offset of the match in it. */
export function findFirstMatch(message: Message, foldedQuery: string): { text: string; offset: number } | null {
  for (const text of listSearchedFields(message)) {
    const [range] = findMatchRanges(text, foldedQuery);
    if (range) return { text, offset: range.start };
  }
  return null;
}

/** Returns one line of `message` that has its first match near the start. */
export function createSnippet(message: Message, foldedQuery: string): string {
  const { text, offset } = findFirstMatch(message, foldedQuery) ?? { text: '', offset: 0 };
  const line = replaceLineBreaks(text);
  const suffix = [...line.slice(offset)].slice(0, SNIPPET_LENGTH).join('');
  const prefixCharacters = [...line.slice(0, offset)];
  if (prefixCharacters.length <= SNIPPET_PREFIX_LENGTH) return line.slice(0, offset) + suffix;

  const prefix = prefixCharacters.slice(-SNIPPET_PREFIX_LENGTH).join('');
  return `…${prefix.slice(prefix.indexOf(' ') + 1)}${suffix}`;
}
