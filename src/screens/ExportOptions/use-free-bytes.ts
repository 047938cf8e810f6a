import { useFocusEffect } from 'expo-router';
import { useCallback, useState } from 'react';

import { useServices } from '../../contexts/services-context';

/** Users leave the app to free space, and nothing reports when they have. */
const FREE_SPACE_POLL_INTERVAL_MS = 3000;

/** Returns null while the free space is unknown. The export checks it again. */
export function useFreeBytes(): number | null {
  const { files } = useServices();
  const [freeBytes, setFreeBytes] = useState<number | null>(null);

  useFocusEffect(
    useCallback(() => {
      const readFreeBytes = () => files.getFreeBytes().then(setFreeBytes, () => setFreeBytes(null));
      void readFreeBytes();
      const timer = setInterval(readFreeBytes, FREE_SPACE_POLL_INTERVAL_MS);
      return () => clearInterval(timer);
    }, [files]),
  );

  return freeBytes;
}
