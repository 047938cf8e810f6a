import tokens from '../../../../styles/tokens.json';
import { LIGHT_PALETTE } from '../../html/styles/palette';
import { CHAT_BUBBLE_CSS, renderFilledOwnBubbleCss, type Look } from './look';

const { colors } = tokens.light;

/** The app's own chat view: white and violet bubbles on a dotted wallpaper. */
export const BUBBLES_LOOK: Look = {
  arrangement: 'bubbles',
  typeface: 'sans',
  palette: LIGHT_PALETTE,
  css: `
:root { --background: ${colors.background}; --surface: ${colors.surface}; --photo-radius: .8em; }
${CHAT_BUBBLE_CSS}
@media screen {
  :root { --bubble: ${colors.card}; --own-bubble: ${colors.accentFill}; --panel: ${colors.background}; --bubble-gap: 3px; }
  body { background: radial-gradient(${colors.border} 1.2px, transparent 1.4px) 0 0 / 22px 22px, var(--background); }
  .toolbar { border-bottom-color: var(--accent); }
  .summary {
    margin: 1.25rem var(--gutter) .5rem; padding: clamp(1.25rem, 4vw, 2rem); border: 1px solid var(--border);
    border-radius: 1.25rem; background: var(--surface);
  }
  h1::before { content: ''; display: block; width: 2.5rem; height: .3rem; margin: 0 auto 1rem 0; border-radius: 1rem; background: var(--accent); }
  .totals { padding: 1rem 0; border-block: 1px solid var(--border); }
  .people { margin-top: 1rem; }
  .day {
    width: fit-content; margin: 1.25rem auto .75rem; padding: .3em 1em; border: 1px solid var(--border);
    border-radius: 1em; background: var(--surface);
  }
  .bubble { border-radius: 1.05em; box-shadow: 0 1px 2px rgb(25 24 31 / .12); }
  .bubble:not(.continued) { margin-top: .55em; border-top-left-radius: .3em; }
  .bubble:has(.photo) > .sender { padding-block: .2em .3em; }
  .own:not(.continued) { border-radius: 1.05em .3em 1.05em 1.05em; }
  .notice { margin-block: .6em; border-radius: .8em; background: ${colors.accentSubtle}; }
  .record { border: 1px solid var(--border); }
  ${renderFilledOwnBubbleCss(colors.accentPressed)}
}`,
};
