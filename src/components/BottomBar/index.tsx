import type { PropsWithChildren } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

const MIN_BOTTOM_PADDING = 16;

/** Holds a screen's main action above the home bar. */
export function BottomBar({ children }: PropsWithChildren) {
  const { bottom } = useSafeAreaInsets();
  return (
    <View
      className="gap-2.5 border-t border-border bg-surface px-6 pt-3"
      style={{ paddingBottom: Math.max(bottom, MIN_BOTTOM_PADDING) }}
    >
      {children}
    </View>
  );
}
