import { useFocusEffect } from 'expo-router';
import { useCallback, useState } from 'react';
import { AppState } from 'react-native';

/** Returns epoch milliseconds, refreshed when the screen gains focus and when the app changes state. */
export function useCurrentTime(): number {
  const [nowMs, setNowMs] = useState(Date.now);
  useFocusEffect(
    useCallback(() => {
      const refreshTime = () => setNowMs(Date.now());
      refreshTime();
      const subscription = AppState.addEventListener('change', refreshTime);
      return () => subscription.remove();
    }, []),
  );
  return nowMs;
}
