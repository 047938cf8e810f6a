import type { TextRange } from '../../core/chat/model';
import type { TextRun } from '../../core/chat/text-runs';

export interface TextSegment extends TextRun {
  isMatch: boolean;
}

/** Splits `runs` at the edges of `ranges`. Both are in order and disjoint. */
export function splitAtMatches(runs: readonly TextRun[], ranges: readonly TextRange[]): TextSegment[] {
  const segments: TextSegment[] = [];
  let rangeIndex = 0;
  for (const run of runs) {
    const runEnd = run.start + run.text.length;
    let start = run.start;
    while (start < runEnd) {
      const range = ranges[rangeIndex] ?? { start: runEnd, end: Infinity };
      const isMatch = range.start <= start;
      const end = Math.min(runEnd, isMatch ? range.end : range.start);
      segments.push({ ...run, text: run.text.slice(start - run.start, end - run.start), start, isMatch });
      if (end === range.end) rangeIndex += 1;
      start = end;
    }
  }
  return segments;
}
