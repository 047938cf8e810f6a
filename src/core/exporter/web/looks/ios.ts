import { LIGHT_PALETTE } from '../../html/styles/palette';
import { CHAT_BUBBLE_CSS, renderFilledOwnBubbleCss, type Look } from './look';

/** Grey and blue bubbles with tails on white. Names sit above them, except in print, where a page break could separate the two. */
export const IOS_LOOK: Look = {
  arrangement: 'bubbles',
  typeface: 'sans',
  palette: {
    ...LIGHT_PALETTE,
    text: '#000000',
    muted: '#616166',
    accent: '#0061D5',
    border: '#D1D1D6',
    bubble: '#E9E9EB',
    ownBubble: '#0A69E0',
    panel: '#FFFFFF',
  },
  css: `
:root {
  --background: #fff; --surface: #f7f7f9; --field: #e9e9eb; --field-radius: 2rem; --page-width: 44rem;
  --gutter: 1rem; --bubble-gap: 2px; --bubble-padding: .45em .85em;
}
body { font-size: 1rem; line-height: 1.32; }
.toolbar { background: rgb(247 247 249 / .9); -webkit-backdrop-filter: blur(20px); backdrop-filter: blur(20px); }
.summary, h1 { text-align: center; }
.people [class]::before { content: none; }
.totals, .people { justify-content: center; }
.totals { max-width: 24rem; margin-inline: auto; gap: 0; padding: .8rem 0; border-radius: 1rem; background: #f2f2f7; }
.totals li { flex: 1; font-size: .8125rem; }
.totals li + li { border-left: 1px solid var(--border); }
.totals b { color: var(--accent); font-size: 1.25rem; }
.months li a { color: var(--accent); }

.day { padding: 1.7em 0 .2em; font-size: .75em; }
.notice { margin-block: .7em; font-size: .78em; }
.bubble { --fill: var(--bubble); border-radius: 1.15em; background: var(--fill); }
.own { --fill: var(--own-bubble); }
${renderFilledOwnBubbleCss('#0853B3')}
${CHAT_BUBBLE_CSS}
.meta { font-size: .68em; }
.bubble:has(.photo) { padding: 0 0 .4em; --photo-radius: 1.15em 1.15em 0 0; }
.bubble:has(.photo) > .sender { padding: .5em 1em; }
.bubble:has(.photo) > .text { padding-inline: .85em; }
.bubble:has(.photo) > .forwarded { padding: .5em 1em; }
.bubble:has(.photo) > .quote { margin: .5em; }
.bubble > :is(.forwarded, .quote) + .photo { --photo-radius: 0; }
.tile, .quote { border-radius: .7em; }
.bubble::after {
  content: ''; position: absolute; bottom: 0; left: -6px; width: 18px; height: 18px; background: var(--fill);
  clip-path: path('M6 0C6 9 5 14 0 18C7 18 12 16 15 13L12 8Z');
}
.own::after { left: auto; right: -6px; transform: scaleX(-1); }
.bubble:has(+ .continued)::after, .day-start:has(+ .continued) .bubble::after { content: none; }

@media screen {
  .bubble:not(.continued) { margin-top: 1.75em; }
  main .bubble.message > .sender {
    position: absolute; bottom: calc(100% + .15em); left: 1.1em; max-width: min(80vw, 34rem); padding: 0; overflow: hidden;
    color: #616166; font-size: .75em; font-weight: 400; text-overflow: ellipsis; white-space: nowrap;
  }
  main .own.message > .sender { left: auto; right: 1.1em; }
}
@media print {
  .bubble:not(.continued) { margin-top: .6em; }
  .bubble:has(.photo) { --photo-radius: 0; }
}`,
};
