import { useCallback, useRef } from 'react';

/** Returns a function that runs one task at a time. A call during a task, such as a double tap, resolves to null. */
export function useExclusiveRunner(): <Result>(task: () => Promise<Result>) => Promise<Result | null> {
  const isRunningRef = useRef(false);
  return useCallback(async (task) => {
    if (isRunningRef.current) return null;
    isRunningRef.current = true;
    try {
      return await task();
    } finally {
      isRunningRef.current = false;
    }
  }, []);
}
