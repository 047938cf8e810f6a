import { formatBytes, formatNumber } from '../../../format/quantities';
import type { RecordAttachment, RecordDetails, RecordFact } from '../../document/model';
import { html, type SafeHtml } from '../safe-html';

function renderFact({ label, value, isCode }: RecordFact): SafeHtml {
  return html`<div class="fact"><dt>${label}</dt><dd>${isCode ? html`<code>${value}</code>` : value}</dd></div>`;
}

export function renderRecordFacts({ sections }: RecordDetails): SafeHtml {
  const renderedSections = sections.map(
    ({ heading, facts }) => html`<h3 class="record-heading">${heading}</h3><dl>${facts.map(renderFact)}</dl>`,
  );
  return html`<h2 class="record-title">Record details</h2>${renderedSections}`;
}

/** Precedes the rows of `renderRecordAttachment`. */
export function renderRecordAttachmentHeader(attachmentCount: number): SafeHtml {
  return html`<h3 class="record-heading">Attachments (${formatNumber(attachmentCount)})</h3>
<div class="attachment attachment-header"><b>No.</b><b>Name</b><b>Size</b><b>In the export</b></div>`;
}

export function renderRecordAttachment({ messageNumber, name, bytes }: RecordAttachment): SafeHtml {
  const [size, availability] = bytes === null ? ['', 'No'] : [formatBytes(bytes), 'Yes'];
  return html`<div class="attachment"><span>${messageNumber}</span><span>${name}</span><span>${size}</span><span>${availability}</span></div>`;
}
