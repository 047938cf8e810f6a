import tokens from '../../../../styles/tokens.json';

export interface Palette {
  text: string;
  muted: string;
  accent: string;
  border: string;
  bubble: string;
  ownBubble: string;
  /** The background of a quote or a tile inside a bubble. */
  panel: string;
  /** By `colorIndex`. */
  senders: readonly string[];
}

const { colors, senders } = tokens.light;

/** For white paper. */
export const LIGHT_PALETTE: Palette = {
  text: colors.text,
  muted: colors.textMuted,
  accent: colors.accent,
  border: colors.border,
  bubble: colors.background,
  ownBubble: colors.accentSubtle,
  panel: colors.surface,
  senders,
};

export function renderPaletteCss(palette: Palette): string {
  const senderRules = palette.senders.map((color, colorIndex) => `.c${colorIndex} { --sender: ${color}; }`);
  return `
:root {
  --text: ${palette.text}; --muted: ${palette.muted}; --accent: ${palette.accent}; --border: ${palette.border};
  --bubble: ${palette.bubble}; --own-bubble: ${palette.ownBubble}; --panel: ${palette.panel};
}
${senderRules.join('\n')}`;
}
