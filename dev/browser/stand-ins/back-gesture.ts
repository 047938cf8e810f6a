import { router } from 'expo-router';

/** The browser's own back button resets the navigation state, so a screen cannot refuse it as it can on a phone. */
export function registerBackGesture(): void {
  document.querySelector('#back')?.addEventListener('click', () => router.canGoBack() && router.back());
}
