/** Markup that needs no further escaping. Construct one directly only from constants, CSS or base64. */
export class SafeHtml {
  readonly markup: string;

  constructor(markup: string) {
    this.markup = markup;
  }
}

/** `false` and `null` render nothing, so that `condition && value` can be interpolated. */
export type HtmlValue = SafeHtml | string | number | false | null | readonly HtmlValue[];

const SPECIAL_CHARACTER_PATTERN = /[&<>"']/;
const SPECIAL_CHARACTERS_PATTERN = new RegExp(SPECIAL_CHARACTER_PATTERN, 'g');

const toCharacterReference = (character: string) => `&#${character.charCodeAt(0)};`;

function escapeText(text: string): string {
  return SPECIAL_CHARACTER_PATTERN.test(text) ? text.replace(SPECIAL_CHARACTERS_PATTERN, toCharacterReference) : text;
}

function toMarkup(value: HtmlValue | undefined): string {
  if (value instanceof SafeHtml) return value.markup;
  if (typeof value === 'string') return escapeText(value);
  if (typeof value === 'number') return String(value);
  return value ? value.map(toMarkup).join('') : '';
}

/** Escapes every interpolated string. Values are safe in text and in quoted attributes. */
export function html(literals: TemplateStringsArray, ...values: HtmlValue[]): SafeHtml {
  let markup = literals[0] ?? '';
  for (let index = 0; index < values.length; index += 1) markup += toMarkup(values[index]) + literals[index + 1];
  return new SafeHtml(markup);
}
