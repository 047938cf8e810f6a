import { ActivityIndicator, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { useTheme } from '../../contexts/theme-context';

/** Covers the web view, which has to be laid out at its full size while it loads. */
export function LoadingOverlay() {
  const { colors } = useTheme();
  return (
    <View className="absolute inset-0 items-center justify-center gap-4 bg-background">
      <ActivityIndicator aria-hidden size="large" color={colors.accent} />
      <AppText tone="textMuted" aria-live="polite">
        Opening your file…
      </AppText>
    </View>
  );
}
