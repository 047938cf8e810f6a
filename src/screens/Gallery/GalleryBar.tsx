import type { PropsWithChildren } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useTheme } from '../../contexts/theme-context';

/** A translucent bar over the photo. White text on it keeps a contrast of 4.5 over a white photo. */
export function GalleryBar({ edge, children }: PropsWithChildren<{ edge: 'top' | 'bottom' }>) {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const edgeStyle =
    edge === 'top' ? { top: 0, paddingTop: insets.top + 8 } : { bottom: 0, paddingBottom: Math.max(insets.bottom, 12) };
  return (
    <View className="absolute inset-x-0 gap-1 p-2" style={{ ...edgeStyle, backgroundColor: `${colors.scrim}B8` }}>
      {children}
    </View>
  );
}
