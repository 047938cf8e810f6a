import { useCallback, useEffect, useState, type PropsWithChildren } from 'react';
import { View } from 'react-native';

import { createRequiredContext } from './create-required-context';

const [ModalContext, useChangeModalCount] = createRequiredContext<(change: number) => void>('ModalContext');

/** Hides `children` from screen readers while a portal covers them. Android has no modal flag for a view. */
export function ModalProvider({ children }: PropsWithChildren) {
  const [modalCount, setModalCount] = useState(0);
  const changeModalCount = useCallback((change: number) => setModalCount((count) => count + change), []);

  // A collapsable view would remount its native children whenever `aria-hidden` changes.
  return (
    <ModalContext value={changeModalCount}>
      <View aria-hidden={modalCount > 0} collapsable={false} className="flex-1">
        {children}
      </View>
    </ModalContext>
  );
}

export function useModalRegistration(isOpen: boolean): void {
  const changeModalCount = useChangeModalCount();

  useEffect(() => {
    if (!isOpen) return undefined;
    changeModalCount(1);
    return () => changeModalCount(-1);
  }, [isOpen, changeModalCount]);
}
