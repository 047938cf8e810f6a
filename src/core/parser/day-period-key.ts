/** Returns `text` without the case, spaces, dots and apostrophes in which ICU versions differ. */
export function toDayPeriodKey(text: string): string {
  return text.replace(/[\s.'’׳\u200b-\u200f]/g, '').toLowerCase();
}
