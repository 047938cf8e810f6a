import type { FormattedText, TextRange, TextSpan } from '../../chat/model';

export interface TextEdit extends TextRange {
  replacement: string;
}

type RangeTest = (range: TextRange) => boolean;

/** Returns 1 at each offset that one of `ranges` covers, and 0 elsewhere. */
function createCoverageMap(textLength: number, ranges: readonly TextRange[]): Uint8Array {
  const coverage = new Uint8Array(textLength);
  for (const { start, end } of ranges) coverage.fill(1, start, end);
  return coverage;
}

/** Returns a test of whether `ranges` cover any character of a range. */
export function createOverlapTest(textLength: number, ranges: readonly TextRange[]): RangeTest {
  const coverage = createCoverageMap(textLength, ranges);
  return ({ start, end }) => coverage.subarray(start, end).includes(1);
}

/** Returns a test of whether `ranges` cover every character of a range. */
export function createContainmentTest(textLength: number, ranges: readonly TextRange[]): RangeTest {
  const coverage = createCoverageMap(textLength, ranges);
  return ({ start, end }) => !coverage.subarray(start, end).includes(0);
}

/** Sorts `edits`, drops one that lies within an earlier one, and shortens one that overlaps an earlier one. */
function toDisjointEdits(edits: readonly TextEdit[]): TextEdit[] {
  const disjointEdits: TextEdit[] = [];
  for (const edit of [...edits].sort((first, second) => first.start - second.start || second.end - first.end)) {
    const previousEnd = disjointEdits.at(-1)?.end ?? 0;
    if (edit.end > previousEnd) disjointEdits.push({ ...edit, start: Math.max(edit.start, previousEnd) });
  }
  return disjointEdits;
}

/** An offset inside an edit maps to the end of its replacement. The map never decreases, so spans keep their nesting. */
function createOffsetMap(textLength: number, disjointEdits: readonly TextEdit[]): Uint32Array {
  const newOffsets = new Uint32Array(textLength + 1);
  let offset = 0;
  let shift = 0;
  for (const { start, end, replacement } of disjointEdits) {
    for (; offset <= start; offset += 1) newOffsets[offset] = offset + shift;
    shift += replacement.length - (end - start);
    for (; offset < end; offset += 1) newOffsets[offset] = end + shift;
  }
  for (; offset <= textLength; offset += 1) newOffsets[offset] = offset + shift;
  return newOffsets;
}

function moveSpans({ text, spans }: FormattedText, edits: readonly TextEdit[]): TextSpan[] {
  const isEdited = createOverlapTest(text.length, edits);
  const newOffsets = createOffsetMap(text.length, toDisjointEdits(edits));
  return spans
    .filter((span) => !((span.style === 'link' || span.style === 'email') && isEdited(span)))
    .map(({ start, end, style }) => ({ start: newOffsets[start] ?? 0, end: newOffsets[end] ?? 0, style }))
    .filter(({ start, end }) => start < end);
}

export function editText(text: string, edits: readonly TextEdit[]): string {
  let editedText = '';
  let offset = 0;
  for (const { start, end, replacement } of toDisjointEdits(edits)) {
    editedText += text.slice(offset, start) + replacement;
    offset = end;
  }
  return editedText + text.slice(offset);
}

/** An edited link or e-mail address loses its span, because its text is no longer its target. */
export function editFormattedText(formattedText: FormattedText, edits: readonly TextEdit[]): FormattedText {
  if (edits.length === 0) return formattedText;
  const { text, spans } = formattedText;
  return { text: editText(text, edits), spans: spans.length === 0 ? spans : moveSpans(formattedText, edits) };
}
