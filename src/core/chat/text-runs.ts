import type { FormattedText, SpanStyle, TextSpan } from './model';
import { findLeftToRightSpans } from './text-direction';

/** A piece of text whose characters all have the same styles. */
export interface TextRun {
  text: string;
  /** The offset in `FormattedText.text`. */
  start: number;
  /** Outermost first. */
  styles: SpanStyle[];
  /** Starts with `http://`, `https://` or `mailto:`. */
  url: string | null;
}

function getSpanUrl(text: string, { start, end, style }: TextSpan): string | null {
  if (style === 'email') return `mailto:${text.slice(start, end)}`;
  if (style !== 'link') return null;
  const link = text.slice(start, end);
  const scheme = /^https?:\/\//i.exec(link)?.[0];
  return scheme ? scheme.toLowerCase() + link.slice(scheme.length) : `https://${link}`;
}

/** Flattens nested spans. The runs are not empty, and their texts add up to `text`. */
export function splitIntoRuns({ text, spans: markupSpans }: FormattedText): TextRun[] {
  const spans = markupSpans.concat(findLeftToRightSpans(text));
  if (spans.length === 0) return text ? [{ text, start: 0, styles: [], url: null }] : [];

  const runs: TextRun[] = [];
  let openSpans: TextSpan[] = [];
  let offset = 0;

  function appendRunsUntil(limit: number): void {
    while (offset < limit) {
      openSpans = openSpans.filter(({ end }) => end > offset);
      const end = Math.min(limit, ...openSpans.map((span) => span.end));
      const url = openSpans.reduce<string | null>((outerUrl, span) => outerUrl ?? getSpanUrl(text, span), null);
      runs.push({ text: text.slice(offset, end), start: offset, styles: openSpans.map(({ style }) => style), url });
      offset = end;
    }
  }

  for (const span of spans.sort((first, second) => first.start - second.start || second.end - first.end)) {
    appendRunsUntil(span.start);
    openSpans.push(span);
  }
  appendRunsUntil(text.length);
  return runs;
}
