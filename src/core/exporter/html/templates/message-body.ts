import type { DocumentMessage } from '../../document/model';
import type { EmbeddedMedia } from '../embed-media';
import { html, type HtmlValue, type SafeHtml } from '../safe-html';
import type { TemplateContext } from '../template-context';
import { renderAttachment } from './attachment';
import { renderFormattedText } from './formatted-text';
import { renderIcon } from './icons';
import { renderPoll } from './poll';
import { renderQuote } from './quote';

const FORWARDED_LABEL = html`<div class="forwarded">${renderIcon('forwarded')}Forwarded</div>`;

function renderText(message: DocumentMessage): HtmlValue {
  if (message.kind === 'deleted') {
    return html`<i class="deleted">${renderIcon('deleted')}${message.content.text || 'This message was deleted'}</i>`;
  }
  return message.pollOptions ? '' : renderFormattedText(message.content);
}

function renderParagraph(message: DocumentMessage, suffix: SafeHtml | null): SafeHtml | null {
  const text = renderText(message);
  if (text === '' && suffix === null) return null;
  return message.direction === 'rtl'
    ? html`<p class="text" dir="rtl">${text}${suffix}</p>`
    : html`<p class="text">${text}${suffix}</p>`;
}

/** Renders what both arrangements share. `suffix` ends the last line of text. */
export function renderMessageBody(
  context: TemplateContext,
  message: DocumentMessage,
  media: EmbeddedMedia | null,
  suffix: SafeHtml | null,
): SafeHtml | null {
  const { isForwarded, quote, attachment, pollOptions } = message;
  const paragraph = renderParagraph(message, suffix);
  if (!isForwarded && !quote && !attachment && !pollOptions) return paragraph;
  return html`${[
    isForwarded && FORWARDED_LABEL,
    quote && renderQuote(context, quote),
    attachment && renderAttachment(attachment, media),
    pollOptions && renderPoll(message, pollOptions),
    paragraph,
  ]}`;
}
