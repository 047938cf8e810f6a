import tokens from './tokens.json';

export type ColorScheme = keyof typeof tokens;
export type Colors = typeof tokens.light.colors;
export type ColorName = keyof Colors;

export function getColors(scheme: ColorScheme): Colors {
  return tokens[scheme].colors;
}

export function getSenderColor(scheme: ColorScheme, colorIndex: number): string {
  const { senders, colors } = tokens[scheme];
  return senders[colorIndex % senders.length] ?? colors.accent;
}
