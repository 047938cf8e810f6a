import { configureFonts, MD3DarkTheme, MD3LightTheme, type MD3Theme } from 'react-native-paper';

import { getColors, type ColorScheme } from './colors';

const FONTS = configureFonts({ config: { fontFamily: 'Inter_400Regular', fontWeight: '400', letterSpacing: 0 } });

export function createPaperTheme(scheme: ColorScheme): MD3Theme {
  const colors = getColors(scheme);
  const inverseColors = getColors(scheme === 'dark' ? 'light' : 'dark');
  return {
    ...(scheme === 'dark' ? MD3DarkTheme : MD3LightTheme),
    fonts: FONTS,
    colors: {
      primary: colors.accent,
      onPrimary: colors.onAccent,
      primaryContainer: colors.accentSubtle,
      onPrimaryContainer: colors.text,
      secondary: colors.accent,
      onSecondary: colors.onAccent,
      secondaryContainer: colors.accentSubtle,
      onSecondaryContainer: colors.text,
      tertiary: colors.accent,
      onTertiary: colors.onAccent,
      tertiaryContainer: colors.accentSubtle,
      onTertiaryContainer: colors.text,
      error: colors.danger,
      onError: colors.background,
      errorContainer: colors.card,
      onErrorContainer: colors.danger,
      background: colors.background,
      onBackground: colors.text,
      surface: colors.surface,
      onSurface: colors.text,
      surfaceVariant: colors.card,
      onSurfaceVariant: colors.textMuted,
      surfaceDisabled: colors.border,
      onSurfaceDisabled: colors.textMuted,
      outline: colors.textMuted,
      outlineVariant: colors.border,
      inverseSurface: inverseColors.card,
      inverseOnSurface: inverseColors.text,
      inversePrimary: inverseColors.accent,
      shadow: colors.scrim,
      scrim: colors.scrim,
      backdrop: `${colors.scrim}99`,
      elevation: {
        level0: 'transparent',
        level1: colors.surface,
        level2: colors.card,
        level3: colors.card,
        level4: colors.card,
        level5: colors.card,
      },
    },
  };
}
