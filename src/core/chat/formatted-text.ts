import type { FormattedText, Message, SpanStyle, TextSpan } from './model';
import { findToken, trimLink, type Token } from './text-tokens';

const MARKER_STYLES: Record<string, SpanStyle> = { '*': 'bold', _: 'italic', '~': 'strike' };
const MONO_FENCE_LENGTH = 3;
const NO_SPANS: readonly TextSpan[] = [];

/** Text without a match needs no parsing. */
const MARKUP_HINT_PATTERN = /[*_~`@\u061c\u200e\u200f\u202a-\u202e\u2066-\u2069]|:\/\/|[Ww]{3}\./;
const DIRECTION_MARK_PATTERN = /[\u061c\u200e\u200f\u202a-\u202e\u2066\u2067]/g;
const MENTION_ISOLATE_PATTERN = /[\u2068\u2069]/g;

/** U+FE0F and U+20E3 are combining marks too, but they end an emoji. */
const WORD_END_PATTERN = /(?![\ufe0f\u20e3])[\p{L}\p{N}\p{M}]$/u;
const WORD_START_PATTERN = /^[\p{L}\p{N}]/u;

interface Opener {
  marker: string;
  segmentIndex: number;
}

interface ParserState {
  source: string;
  /** The output so far. A marker is a segment of its own, which is emptied when its pair is found. */
  segments: string[];
  /** `start` and `end` are indexes in `segments`. */
  segmentSpans: TextSpan[];
  /** The unclosed markers of the current line, outermost first, at most one of each style. */
  openers: Opener[];
}

function isPairContent(character: string, marker: string): boolean {
  return character !== marker && character.trim() !== '';
}

function canOpen(source: string, { start, text }: Token): boolean {
  const textBefore = source.slice(Math.max(0, start - 2), start);
  return isPairContent(source.charAt(start + 1), text) && !WORD_END_PATTERN.test(textBefore);
}

function canClose(source: string, { start, text }: Token): boolean {
  const textAfter = source.slice(start + 1, start + 3);
  return isPairContent(source.charAt(start - 1), text) && !WORD_START_PATTERN.test(textAfter);
}

function appendMarker(state: ParserState, token: Token): void {
  const { source, segments, openers } = state;
  const opener = openers.find(({ marker }) => marker === token.text);
  const style = MARKER_STYLES[token.text];
  if (opener && style && canClose(source, token)) {
    segments[opener.segmentIndex] = '';
    state.segmentSpans.push({ start: opener.segmentIndex, end: segments.length, style });
    state.openers = openers.slice(0, openers.indexOf(opener));
    return;
  }
  if (canOpen(source, token)) {
    const otherOpeners = openers.filter((candidate) => candidate !== opener);
    state.openers = [...otherOpeners, { marker: token.text, segmentIndex: segments.length }];
  }
  segments.push(token.text);
}

function appendSpan({ segments, segmentSpans }: ParserState, text: string, style: SpanStyle): void {
  segmentSpans.push({ start: segments.length, end: segments.length + 1, style });
  segments.push(text);
}

function appendMono(state: ParserState, fencedText: string): void {
  const content = fencedText.slice(MONO_FENCE_LENGTH, -MONO_FENCE_LENGTH);
  if (/[^\s`]/.test(content)) appendSpan(state, content, 'mono');
  else state.segments.push(fencedText);
}

/** Returns the number of source characters that it consumed. */
function appendToken(state: ParserState, token: Token): number {
  if (token.type === 'link') {
    const openMarkers = state.openers.map(({ marker }) => marker);
    const link = trimLink(token.text, openMarkers);
    appendSpan(state, link, 'link');
    return link.length;
  }
  if (token.type === 'marker') appendMarker(state, token);
  else if (token.type === 'mono') appendMono(state, token.text);
  else if (token.type === 'lineBreak') state.segments.push(token.text);
  else appendSpan(state, token.text, token.type);
  if (token.text.includes('\n')) state.openers = [];
  return token.text.length;
}

function joinSegments({ segments, segmentSpans }: ParserState): FormattedText {
  let text = '';
  const offsets = [0];
  for (const segment of segments) {
    text += segment.replace(MENTION_ISOLATE_PATTERN, '');
    offsets.push(text.length);
  }
  const spans = segmentSpans
    .sort((first, second) => first.start - second.start)
    .map(({ start, end, style }) => ({ start: offsets[start] ?? 0, end: offsets[end] ?? 0, style }))
    .filter(({ start, end }) => start < end);
  return { text, spans };
}

/**
 * Returns what a reader sees of `body`: no paired markers, direction marks or isolates. The spans are ordered by
 * `start`, outermost first.
 */
export function parseFormattedText(body: string): FormattedText {
  if (!MARKUP_HINT_PATTERN.test(body)) return { text: body, spans: NO_SPANS };

  const source = body.replace(DIRECTION_MARK_PATTERN, '');
  const state: ParserState = { source, segments: [], segmentSpans: [], openers: [] };
  let offset = 0;
  for (let token = findToken(source, offset); token; token = findToken(source, offset)) {
    state.segments.push(source.slice(offset, token.start));
    offset = token.start + appendToken(state, token);
  }
  state.segments.push(source.slice(offset));
  return joinSegments(state);
}

function toUnformattedText(body: string): FormattedText {
  return { text: body.replace(DIRECTION_MARK_PATTERN, '').replace(MENTION_ISOLATE_PATTERN, ''), spans: NO_SPANS };
}

const formattedTextCache = new WeakMap<Message, FormattedText>();

/** A system line is not formatted. Plain text is not cached, because the hint test costs less than a cache entry. */
export function getFormattedText(message: Message): FormattedText {
  const { body, kind } = message;
  if (!MARKUP_HINT_PATTERN.test(body)) return { text: body, spans: NO_SPANS };

  let formattedText = formattedTextCache.get(message);
  if (!formattedText) {
    formattedText = kind === 'system' ? toUnformattedText(body) : parseFormattedText(body);
    formattedTextCache.set(message, formattedText);
  }
  return formattedText;
}
