import type { FormattedText, SpanStyle } from '../../../chat/model';
import { findLeftToRightSpans } from '../../../chat/text-direction';
import { splitIntoRuns, type TextRun } from '../../../chat/text-runs';
import { html, type HtmlValue } from '../safe-html';

function applyStyle(content: HtmlValue, style: SpanStyle): HtmlValue {
  switch (style) {
    case 'bold':
      return html`<b>${content}</b>`;
    case 'italic':
      return html`<i>${content}</i>`;
    case 'strike':
      return html`<s>${content}</s>`;
    case 'mono':
      return html`<code>${content}</code>`;
    case 'mention':
      return html`<span class="mention">${content}</span>`;
    case 'leftToRight':
      return html`<bdi dir="ltr">${content}</bdi>`;
    case 'link':
    case 'email':
      return content;
  }
}

function renderRun({ text, styles, url }: TextRun): HtmlValue {
  const content = styles.reduce(applyStyle, text);
  return url === null ? content : html`<a href="${url}" rel="noreferrer">${content}</a>`;
}

export function renderFormattedText(content: FormattedText): HtmlValue {
  const isPlain = content.spans.length === 0 && findLeftToRightSpans(content.text).length === 0;
  return isPlain ? content.text : splitIntoRuns(content).map(renderRun);
}

export function renderUnformattedText(text: string): HtmlValue {
  return renderFormattedText({ text, spans: [] });
}
