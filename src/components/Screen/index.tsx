import type { PropsWithChildren } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

interface ScreenProps {
  /** True when a `BottomBar` or the tab bar covers the bottom inset. */
  hasBottomBar?: boolean;
}

/** The background of a screen. It keeps the content inside the safe area. */
export function Screen({ hasBottomBar = false, children }: PropsWithChildren<ScreenProps>) {
  const { top, bottom, left, right } = useSafeAreaInsets();
  return (
    <View
      className="flex-1 bg-background"
      style={{ paddingTop: top, paddingBottom: hasBottomBar ? 0 : bottom, paddingLeft: left, paddingRight: right }}
    >
      {children}
    </View>
  );
}
