import { useRouter } from 'expo-router';
import { useCallback } from 'react';

/** A screen that a link opened has no history, so it goes back to the Library. */
export function useGoBack(): () => void {
  const router = useRouter();
  return useCallback(() => (router.canGoBack() ? router.back() : router.replace('/')), [router]);
}
