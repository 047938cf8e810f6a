import tokens from '../../../../styles/tokens.json';
import { LIGHT_PALETTE, renderPaletteCss, type Palette } from '../../html/styles/palette';
import { CHAT_BUBBLE_CSS, type Look } from './look';

const { colors, senders } = tokens.dark;

const DARK_PALETTE: Palette = {
  text: '#F1F0F7',
  muted: '#B4B3C6',
  // Lighter than the app's accent, so that a link keeps a contrast of 4.5 on a tinted bubble.
  accent: '#B7A6FF',
  border: colors.border,
  bubble: colors.card,
  ownBubble: colors.accentSubtle,
  panel: colors.background,
  senders,
};

/** Near-black, with each bubble tinted in its sender's colour. It prints in the light palette. */
export const DARK_LOOK: Look = {
  arrangement: 'bubbles',
  typeface: 'sans',
  palette: LIGHT_PALETTE,
  css: `
${CHAT_BUBBLE_CSS}
@media screen {
  ${renderPaletteCss(DARK_PALETTE)}
  :root {
    color-scheme: dark; --background: ${colors.background}; --surface: ${colors.surface}; --field: ${colors.card};
    --bubble-gap: 4px; --photo-radius: .35em; --bubble-padding: .55em .85em;
  }
  body { background: radial-gradient(60rem 24rem at 60% 0, ${colors.accentSubtle}, transparent) no-repeat, var(--background); }
  .totals { gap: .5rem; }
  .totals li { flex: 1; padding: .8rem .9rem; border: 1px solid var(--border); border-radius: .6rem; background: var(--surface); white-space: nowrap; }
  .day { display: flex; align-items: center; gap: 1em; padding: 1.9em 0 .9em; color: var(--accent); }
  .day::after { content: ''; flex: 1; height: 1px; background: linear-gradient(90deg, ${colors.accent}, transparent); }
  .bubble { border: 1px solid var(--border); border-radius: .6em; }
  .bubble:not(.continued) { margin-top: .65em; }
  .bubble:has(.photo) > .sender { padding-block: .2em .3em; }
  .notice { margin-block: .6em; }
  .record { border: 1px solid var(--border); border-radius: .6rem; }
  @supports (color: color-mix(in srgb, red, blue)) {
    .bubble {
      border-color: color-mix(in srgb, var(--sender) 24%, var(--background));
      background: color-mix(in srgb, var(--sender) 9%, var(--surface));
    }
  }
  .own { border-color: ${colors.accentPressed}; background: var(--own-bubble); }
}`,
};
