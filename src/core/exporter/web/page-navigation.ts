import { formatMonth } from '../../format/dates';
import { formatNumber } from '../../format/quantities';
import { html, type SafeHtml } from '../html/safe-html';
import { renderIcon, type IconName } from '../html/templates/icons';
import type { PageMonth } from './page-sections';

export const RECORD_DETAILS_ID = 'record-details';

function renderButton(id: string, label: string, icon: IconName): SafeHtml {
  return html`<button class="icon-button" id="${id}" type="button" aria-label="${label}">${renderIcon(icon)}</button>`;
}

/** The page's script reveals the search box and drives the photo controls. */
export function renderToolbar(title: string): SafeHtml {
  return html`<header class="toolbar">
<a class="toolbar-title" href="#top" dir="auto">${title}</a>
<div class="search" id="search" role="search" hidden>
<label>${renderIcon('search')}<input id="search-input" type="search" dir="auto" placeholder="Search" aria-label="Search the chat" autocomplete="off">${renderButton('clear-search', 'Clear search', 'close')}</label>
<output id="search-status"></output>
${renderButton('previous-match', 'Previous match', 'up')}${renderButton('next-match', 'Next match', 'down')}
</div>
<a class="icon-button months-button" href="#months" aria-label="Months">${renderIcon('calendar')}</a>
</header>
<div class="photo-controls" id="photo-controls" hidden>
${renderButton('previous-photo', 'Previous photo', 'left')}<output id="photo-status"></output>${renderButton('next-photo', 'Next photo', 'right')}
</div>
`;
}

function renderMonthLink({ id, firstAt, messageCount }: PageMonth): SafeHtml {
  return html`<li><a href="#${id}">${formatMonth(firstAt)} <small>${formatNumber(messageCount)}</small></a></li>`;
}

/** On a narrow screen the index shows while it is the `:target`. No element has the id `close`, so closing does not scroll. */
export function renderMonthIndex(months: readonly PageMonth[], hasRecordDetails: boolean): SafeHtml {
  const recordLink =
    hasRecordDetails && html`<li class="record-link"><a href="#${RECORD_DETAILS_ID}">Record details</a></li>`;
  return html`<nav class="months" id="months" aria-label="Months">
<a class="months-backdrop" href="#close" tabindex="-1" aria-hidden="true"></a>
<div class="months-panel">
<h2>Months<a class="icon-button" href="#close" aria-label="Close">${renderIcon('close')}</a></h2>
<ul>${months.map(renderMonthLink)}${recordLink}</ul>
</div>
</nav>
`;
}
