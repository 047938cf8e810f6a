import type { FormattedText, Message } from './model';

/** An iPhone writes a call as two short phrases, each after a direction mark: `Voice call, 12 min`. */
const CALL_NOTICE_PATTERN = /^[\u200e\u200f][^\u200e\u200f\n]{2,40}[,.،，、。]\s?[\u200e\u200f][^\n]{1,60}$/;

/** Prefixes the `content` of a call notice with its label, because the text does not say who called. */
export function prependCallerName({ actorName, body }: Message, content: FormattedText): FormattedText {
  if (actorName === null || !CALL_NOTICE_PATTERN.test(body)) return content;
  return { text: `${actorName}: ${content.text}`, spans: [] };
}
