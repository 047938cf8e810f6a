import type { PollOption } from '../../../chat/model';
import { formatCount } from '../../../format/quantities';
import type { DocumentMessage } from '../../document/model';
import { html, type SafeHtml } from '../safe-html';
import { renderFormattedText, renderUnformattedText } from './formatted-text';

function renderOption({ label, votes }: PollOption, totalVotes: number): SafeHtml {
  const text = html`<span>${renderUnformattedText(label)}</span>`;
  if (votes === null) return html`<li>${text}</li>`;
  const percentage = totalVotes === 0 ? 0 : Math.round((votes / totalVotes) * 100);
  const bar = html`<div class="bar"><div style="width:${percentage}%"></div></div>`;
  return html`<li>${text} <small dir="ltr">${formatCount(votes, 'vote')}</small>${bar}</li>`;
}

export function renderPoll({ content, direction }: DocumentMessage, options: readonly PollOption[]): SafeHtml {
  const totalVotes = options.reduce((sum, option) => sum + (option.votes ?? 0), 0);
  const question = html`<p class="text"><b>${renderFormattedText(content)}</b></p>`;
  const items = options.map((option) => renderOption(option, totalVotes));
  return html`<div class="poll" dir="${direction}"><small>Poll</small>${question}<ul>${items}</ul></div>`;
}
