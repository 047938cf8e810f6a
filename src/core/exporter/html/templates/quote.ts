import type { DocumentQuote } from '../../document/model';
import { html, type SafeHtml } from '../safe-html';
import type { TemplateContext } from '../template-context';
import { renderUnformattedText } from './formatted-text';

const EXCLUDED_QUOTE = html`<div class="quote">Reply to a message that is left out</div>`;

export function renderQuote(context: TemplateContext, quote: DocumentQuote): SafeHtml {
  if (quote.status === 'excluded') return EXCLUDED_QUOTE;
  const { senderName, text, colorIndex, targetNumber } = quote;
  const reference = context.hasRecordDetails && targetNumber !== null && html` <small>No. ${targetNumber}</small>`;
  const content = html`<div><b>${senderName}</b>${reference}</div><p dir="auto">${renderUnformattedText(text)}</p>`;
  const className = colorIndex === null ? 'quote' : `quote c${colorIndex}`;
  const anchorId = targetNumber === null ? undefined : context.anchorIds.get(targetNumber);
  return anchorId === undefined
    ? html`<div class="${className}">${content}</div>`
    : html`<a class="${className}" href="#${anchorId}">${content}</a>`;
}
