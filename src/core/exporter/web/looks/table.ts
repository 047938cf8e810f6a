import tokens from '../../../../styles/tokens.json';
import { LIGHT_PALETTE } from '../../html/styles/palette';
import type { Look } from './look';

const { colors } = tokens.light;

/** A ledger: one dense row per message under a fixed header. On a phone a row takes two lines. */
export const TABLE_LOOK: Look = {
  arrangement: 'rows',
  typeface: 'sans',
  palette: LIGHT_PALETTE,
  css: `
:root {
  --background: ${colors.surface}; --surface: ${colors.surface}; --field: ${colors.background}; --field-radius: .375rem;
  --page-width: 76rem; --row-padding: .55em 1rem; --photo-width: 14em; --photo-height: 11em; --sticker-size: 5em;
  --date-width: 11.5em; --sender-width: 9em;
}
body { font-size: .875rem; }
.has-record-details { --date-width: 16.5em; }
.summary { padding-inline: 1rem; }
h1 { font-size: clamp(1.5rem, 1.2rem + 1.2vw, 2rem); }
.totals { gap: .25rem 1.25rem; margin-top: .75rem; }
.totals b { display: inline; font-size: 1em; }
.people { margin-top: .5rem; }
.people [class]::before { border-radius: 1px; }
main section { padding: 0; }
.row-header { border: 0; background: var(--text); color: var(--background); }
.month { display: block; padding: .5em 1rem; background: ${colors.accentSubtle}; font-size: 1em; break-after: avoid; }
.number, .date { font-variant-numeric: tabular-nums; }
.gap { padding: .7em 1rem; border-bottom: 1px solid var(--border); background: ${colors.background}; font-size: .92em; }
.record { margin-inline: 0; padding: 1rem; }
.photo img, .tile, .quote { border-radius: .25em; }

@media screen and (min-width: 48rem) {
  :root { scroll-padding-top: calc(var(--toolbar-height) + 2.2rem); }
  .page { padding: 0 1.5rem; }
  .row-header { position: sticky; top: var(--toolbar-height); z-index: 1; }
  .message:hover { background: #fbfaff; }
}
@media screen and (max-width: 47.99rem) {
  .row-header { display: none; }
  .row { flex-wrap: wrap; align-items: baseline; gap: .1em .6em; }
  .row > .sender { order: -1; flex: 1 1 4em; }
  .row > :is(.number, .date) { width: auto; font-size: .85em; }
  .row > .number::before { content: 'No. '; }
  .row > .body { flex-basis: 100%; }
}`,
};
