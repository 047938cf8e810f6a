import { useRouter } from 'expo-router';
import { useEffect } from 'react';

import { useServices } from '../../contexts/services-context';
import { useAppDispatch } from '../../store/hooks';
import { sourceEnqueued } from '../../store/imports-slice';

/** Opens Import over the current screen for each share. */
export function useIncomingShares(): void {
  const { incomingShares } = useServices();
  const dispatch = useAppDispatch();
  const router = useRouter();

  useEffect(
    () =>
      incomingShares.subscribe((source) => {
        dispatch(sourceEnqueued(source));
        router.navigate('/import');
      }),
    [incomingShares, dispatch, router],
  );
}
