import { useIsFocused } from 'expo-router';
import type { PropsWithChildren } from 'react';
import { Portal } from 'react-native-paper';

import { useModalRegistration } from '../../contexts/modal-context';

/** Draws `children` over the whole app while its screen has focus. An incoming share can open another screen. */
export function ScreenPortal({ children }: PropsWithChildren) {
  const isFocused = useIsFocused();
  useModalRegistration(isFocused);

  return isFocused ? <Portal>{children}</Portal> : null;
}
