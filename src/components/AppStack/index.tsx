import { Stack } from 'expo-router';
import type { PropsWithChildren } from 'react';
import { useReducedMotion } from 'react-native-reanimated';

import { useTheme } from '../../contexts/theme-context';

/** A stack navigator whose screens draw their own headers. */
export function AppStack({ children }: PropsWithChildren) {
  const { colors } = useTheme();
  const isMotionReduced = useReducedMotion();
  return (
    <Stack
      screenOptions={{
        headerShown: false,
        contentStyle: { backgroundColor: colors.background },
        animation: isMotionReduced ? 'none' : 'default',
        // From iOS 26 the back swipe starts anywhere by default, and competes with the sliders and the Gallery's pager.
        fullScreenGestureEnabled: false,
      }}
    >
      {children}
    </Stack>
  );
}
