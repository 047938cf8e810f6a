import { LIGHT_PALETTE } from '../../html/styles/palette';
import type { Look } from './look';

/** A book: serif type on warm paper, a title page, a chapter per month, and speakers in the margin. */
export const ELEGANT_LOOK: Look = {
  arrangement: 'bubbles',
  typeface: 'serif',
  palette: {
    ...LIGHT_PALETTE,
    text: '#2A2420',
    muted: '#6E6255',
    accent: '#8C2F39',
    border: '#DDD2BF',
    bubble: 'transparent',
    ownBubble: 'transparent',
    panel: '#F2EBDD',
    senders: [
      ...['#8C2F39', '#2F6046', '#2B5876', '#7A5C12', '#6B3F7A', '#94491C'],
      ...['#1F6660', '#3C4E8F', '#8A3566', '#52631F', '#54458F', '#6B5138'],
    ],
  },
  css: `
:root { --background: #fbf7ee; --surface: #fbf7ee; --field: #f2ebdd; --field-radius: 2rem; --gutter: 1.375rem; --page-width: 52rem; }
body { font-size: 1.0625rem; line-height: 1.5; }
.summary { padding: clamp(3rem, 9vw, 5.5rem) var(--gutter) 1rem; text-align: center; }
h1 { font-size: clamp(2.25rem, 1.5rem + 3.5vw, 3.75rem); font-weight: 400; text-align: center; }
h1::after { content: ''; display: block; width: 4rem; margin: 1.5rem auto; border-top: 3px double var(--accent); }
.totals, .people { justify-content: center; font-size: .9375rem; }
.totals b { font-size: 1.75rem; font-weight: 400; }
.people [class]::before { content: none; }
.people bdi { color: var(--sender); font-weight: 600; }
.notes { font-size: .875rem; }
.months li a { font-size: 1rem; }

.month { display: block; padding-top: 3rem; font-size: 1.75em; font-weight: 400; text-align: center; break-after: avoid; }
.day {
  display: flex; align-items: center; gap: 1.2em; padding: 2.2em 0 .6em; color: var(--accent);
  font-size: .75em; letter-spacing: .12em; text-transform: uppercase;
}
.day::before, .day::after { content: ''; flex: 1; border-top: 1px solid var(--border); }
.bubble { width: auto; max-width: none; margin: 0; padding: .15em 0; border-radius: .2em; }
.bubble:not(.continued) { margin-top: .8em; }
.bubble > .sender { color: var(--sender); font-size: .85em; }
.continued > .sender { display: none; }
.meta { margin-top: .55em; }
.notice { margin-block: 1em; }
.photo { margin: .4em 0; }
.photo img, .tile { border-radius: .15em; }
.tile { width: fit-content; }
.quote { padding: 0 .9em; border-left-width: 1px; border-radius: 0; background: none; }
audio::-webkit-media-controls-enclosure { background: var(--panel); }
.bar { height: .2em; }
.record { padding: 2.5rem 0 0; border-top: 3px double var(--border); border-radius: 0; background: none; font-size: .92em; }
.record-title { font-weight: 400; text-align: center; }

@media (min-width: 40rem) {
  .bubble { padding-left: 9em; }
  .bubble > .sender { float: left; width: 9.2em; margin: .18em 0 0 -10.6em; text-align: right; }
  body:not(.has-record-details) .bubble { padding-right: 6em; }
  body:not(.has-record-details) .bubble .meta { position: absolute; top: .7em; right: 0; margin: 0; white-space: nowrap; }
}`,
};
