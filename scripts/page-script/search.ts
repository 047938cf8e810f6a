import { foldQuery } from '../../src/core/chat/search-folding';
import { getElement } from './elements';
import { getFoldedText, markMatches, removeMarks } from './message-text';
import { scrollToElement } from './scrolling';

const INPUT_DEBOUNCE_MS = 150;
/** Only this many matches on each side of the current one are marked, since a query can match the whole chat. */
const MARKED_MATCH_RADIUS = 30;

const container = getElement('search', HTMLDivElement);
const input = getElement('search-input', HTMLInputElement);
const status = getElement('search-status', HTMLOutputElement);
const clearButton = getElement('clear-search', HTMLButtonElement);
const previousButton = getElement('previous-match', HTMLButtonElement);
const nextButton = getElement('next-match', HTMLButtonElement);

const foldedTexts = new Map<Element, string>();
let foldedQuery = '';
let matches: Element[] = [];
let markedMatches: Element[] = [];
let currentIndex = 0;

function containsQuery(message: Element): boolean {
  const text = foldedTexts.get(message) ?? getFoldedText(message);
  foldedTexts.set(message, text);
  return text.includes(foldedQuery);
}

function showMatch(index: number): void {
  for (const message of markedMatches) {
    removeMarks(message);
    message.classList.remove('current-match');
  }
  currentIndex = index;
  markedMatches = matches.slice(Math.max(0, index - MARKED_MATCH_RADIUS), index + MARKED_MATCH_RADIUS);
  for (const message of markedMatches) markMatches(message, foldedQuery);

  const match = matches[index];
  const position = `${(index + 1).toLocaleString('en')} of ${matches.length.toLocaleString('en')}`;
  status.value = match ? position : foldedQuery && 'No matches';
  previousButton.disabled = nextButton.disabled = !match;
  match?.classList.add('current-match');
  if (match) scrollToElement(match.querySelector('mark') ?? match, 'center');
}

function stepMatch(step: number): void {
  if (matches.length > 0) showMatch((currentIndex + step + matches.length) % matches.length);
}

/** Returns false when the query has not changed. */
function updateMatches(): boolean {
  const query = foldQuery(input.value);
  if (query === foldedQuery) return false;
  foldedQuery = query;
  matches = query ? [...document.querySelectorAll('.message')].filter(containsQuery) : [];
  container.classList.toggle('has-query', query !== '');
  showMatch(0);
  return true;
}

export function enableSearch(): void {
  let timeoutId: number | undefined;
  input.addEventListener('input', () => {
    window.clearTimeout(timeoutId);
    timeoutId = window.setTimeout(updateMatches, INPUT_DEBOUNCE_MS);
  });
  input.addEventListener('keydown', ({ key, shiftKey, isComposing }) => {
    if (key === 'Enter' && !isComposing && !updateMatches()) stepMatch(shiftKey ? -1 : 1);
  });
  clearButton.addEventListener('click', () => {
    input.value = '';
    updateMatches();
  });
  previousButton.addEventListener('click', () => stepMatch(-1));
  nextButton.addEventListener('click', () => stepMatch(1));
  // A search of a page that was still loading has missed the later messages.
  document.addEventListener('DOMContentLoaded', () => {
    foldedTexts.clear();
    foldedQuery = '';
    updateMatches();
  });
  container.hidden = false;
}
