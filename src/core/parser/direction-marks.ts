const DIRECTION_CONTROL_PATTERN = /[\u061c\u200e\u200f\u202a-\u202e]/g;

/** Tests for U+200E or U+200F, which the messenger puts before the text that it wrote itself. */
export function hasMarkAt(text: string, index: number): boolean {
  const character = text[index];
  return character === '\u200e' || character === '\u200f';
}

/** Right-to-left interfaces also wrap their text in U+202B and U+202C. */
export function startsWithMark(text: string): boolean {
  const character = text[0];
  return character === '\u200e' || character === '\u200f' || character === '\u202b';
}

/** Returns -1 when `text` has no mark. */
export function findLastMarkIndex(text: string): number {
  return Math.max(text.lastIndexOf('\u200e'), text.lastIndexOf('\u200f'));
}

/** Keeps the joiners U+200C and U+200D, and the isolates that delimit a mention. */
export function stripMarks(text: string): string {
  return text.replace(DIRECTION_CONTROL_PATTERN, '');
}
