import { useCallback } from 'react';

import { useShowNotice } from '../contexts/notice-context';
import { getErrorCode } from '../core/errors/app-error';
import { ERROR_TEXTS } from '../core/errors/error-texts';
import type { AppThunk } from '../store/create-store';
import { useAppDispatch } from '../store/hooks';
import { reportFailure } from '../store/report-failure';

/** Returns a function that dispatches `thunk` and resolves to whether it succeeded. A failure is shown and reported. */
export function useStorageAction(): (thunk: AppThunk<unknown>, failureText: string) => Promise<boolean> {
  const dispatch = useAppDispatch();
  const showNotice = useShowNotice();

  return useCallback(
    async (thunk, failureText) => {
      try {
        await dispatch(thunk);
        return true;
      } catch (error) {
        const code = getErrorCode(error);
        showNotice(`${failureText} ${code === 'unexpected' ? 'Please try again.' : ERROR_TEXTS[code].advice}`);
        dispatch(reportFailure('library', error));
        return false;
      }
    },
    [dispatch, showNotice],
  );
}
