import { useCallback, useState, type PropsWithChildren } from 'react';
import { AccessibilityInfo, Keyboard } from 'react-native';
import { Portal, Snackbar } from 'react-native-paper';

import { createRequiredContext } from './create-required-context';

const NOTICE_DURATION_MS = 5000;

/** Keeps a notice above the tab bar and the bottom bars. */
const SNACKBAR_STYLE = { marginHorizontal: 16, marginBottom: 96, borderRadius: 12 };

const [NoticeContext, useShowNotice] = createRequiredContext<(text: string) => void>('NoticeContext');

export { useShowNotice };

/** Shows the outcome of an action that has no screen of its own, such as a failed share. */
export function NoticeProvider({ children }: PropsWithChildren) {
  const [text, setText] = useState<string | null>(null);

  const showNotice = useCallback((noticeText: string) => {
    // The keyboard would cover the notice, and iOS has no live regions.
    Keyboard.dismiss();
    AccessibilityInfo.announceForAccessibility(noticeText);
    setText(noticeText);
  }, []);

  return (
    <NoticeContext value={showNotice}>
      {children}
      {text !== null && (
        <Portal>
          <Snackbar
            key={text}
            visible
            accessibilityLiveRegion="none"
            duration={NOTICE_DURATION_MS}
            onDismiss={() => setText(null)}
            style={SNACKBAR_STYLE}
          >
            {text}
          </Snackbar>
        </Portal>
      )}
    </NoticeContext>
  );
}
