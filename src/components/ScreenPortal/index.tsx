import { useIsFocused } from 'expo-router';
import type { PropsWithChildren } from 'react';
import { Portal } from 'react-native-paper';

/** Draws `children` over the whole app while its screen has focus. An incoming share can open another screen. */
export function ScreenPortal({ children }: PropsWithChildren) {
  return useIsFocused() ? <Portal>{children}</Portal> : null;
}
