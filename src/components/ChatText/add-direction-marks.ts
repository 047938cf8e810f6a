import type { TextSegment } from './split-at-matches';

const LEFT_TO_RIGHT_EMBEDDING = '\u202A';
const POP_DIRECTIONAL_FORMATTING = '\u202C';

function isLeftToRight(segment: TextSegment | undefined): boolean {
  return segment?.styles.includes('leftToRight') === true;
}

/** Embeds each sequence of `leftToRight` segments as a whole. A nested `Text` cannot have a direction of its own. */
export function addDirectionMarks(segments: readonly TextSegment[]): TextSegment[] {
  return segments.map((segment, index) => {
    if (!isLeftToRight(segment)) return segment;
    const prefix = isLeftToRight(segments[index - 1]) ? '' : LEFT_TO_RIGHT_EMBEDDING;
    const suffix = isLeftToRight(segments[index + 1]) ? '' : POP_DIRECTIONAL_FORMATTING;
    return { ...segment, text: prefix + segment.text + suffix };
  });
}
