const SEPARATOR = "[,'\\u2019\\u060c\\u066c]";
const PLUS_OR_ZERO = '[+0\\u0660\\u06f0]';

/** No amount starts with a zero. The lookarounds exclude the parts of `12 000,50`, `10:05,10:35` and `+12,500.00`. */
const GROUPED_NUMBER_PATTERN = new RegExp(
  `(?<!\\p{Nd}(?:[ .:/-]|${SEPARATOR})?)${PLUS_OR_ZERO}\\p{Nd}[\\p{Nd} ]{0,6}(?:${SEPARATOR}\\p{Nd}{2,6}){1,6}(?![.:/]?\\p{Nd})`,
  'gu',
);
const SEPARATOR_PATTERN = new RegExp(SEPARATOR, 'g');

/** Turns `079'123'45'67` and `06,12,34,56,78` into groups with spaces, and keeps `1,250,000` and the length of `text`. */
export function replaceThousandsSeparators(text: string): string {
  return text.replace(GROUPED_NUMBER_PATTERN, (number) => number.replace(SEPARATOR_PATTERN, ' '));
}
