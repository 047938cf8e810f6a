import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { colorScheme, vars } from 'nativewind';
import { useEffect, useMemo, type PropsWithChildren } from 'react';
import { useColorScheme, View } from 'react-native';
import { PaperProvider } from 'react-native-paper';

import { useAppSelector } from '../store/hooks';
import { getColors, type Colors, type ColorScheme } from '../styles/colors';
import { createPaperTheme } from '../styles/paper-theme';
import { createRequiredContext } from './create-required-context';

interface Theme {
  scheme: ColorScheme;
  colors: Colors;
}

const [ThemeContext, useTheme] = createRequiredContext<Theme>('ThemeContext');

export { useTheme };

function createColorVariables(colors: Colors) {
  return vars(Object.fromEntries(Object.entries(colors).map(([name, color]) => [`--color-${name}`, color])));
}

/** Applies the theme from Settings to NativeWind, Paper and the system's own views. */
export function ThemeProvider({ children }: PropsWithChildren) {
  const setting = useAppSelector((state) => state.settings.theme);
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const scheme = setting === 'system' ? systemScheme : setting;

  const theme = useMemo(() => ({ scheme, colors: getColors(scheme) }), [scheme]);
  const paperTheme = useMemo(() => createPaperTheme(scheme), [scheme]);
  const colorVariables = useMemo(() => createColorVariables(theme.colors), [theme]);

  useEffect(() => colorScheme.set(setting), [setting]);
  useEffect(() => void setBackgroundColorAsync(theme.colors.background), [theme]);

  // The variables are outside PaperProvider, so that its portals inherit them.
  return (
    <ThemeContext value={theme}>
      <View className="flex-1" style={colorVariables}>
        <StatusBar style={scheme === 'dark' ? 'light' : 'dark'} />
        <PaperProvider theme={paperTheme}>{children}</PaperProvider>
      </View>
    </ThemeContext>
  );
}
