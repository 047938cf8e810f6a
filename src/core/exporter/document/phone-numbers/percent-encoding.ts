/** One UTF-8 sequence of up to three bytes. Overlong sequences and surrogates do not match, so a match always decodes. */
const ENCODED_CHARACTER_PATTERN =
  /%[0-7][\da-f]|(?!%c[01]|%e0%[89]|%ed%[ab])(?:%[cd][\da-f]|%e[\da-f]%[89ab][\da-f])%[89ab][\da-f]/gi;

/** An invisible mark, which counts as part of the character before it. */
const COMBINING_GRAPHEME_JOINER = '\u034f';

/** Pads each decoded character to the length of its encoding, so that an offset in the result is valid in `text`. */
export function decodePercentEncoding(text: string): string {
  return text.replace(ENCODED_CHARACTER_PATTERN, (encoding) =>
    decodeURIComponent(encoding).padEnd(encoding.length, COMBINING_GRAPHEME_JOINER),
  );
}
