import { useFocusEffect, useRouter } from 'expo-router';
import { useCallback, useEffect, useEffectEvent, useRef, useState } from 'react';

import { useShowNotice } from '../../contexts/notice-context';
import { useServices } from '../../contexts/services-context';
import { getErrorCode, toAppError, type ErrorCode } from '../../core/errors/app-error';
import { ERROR_TEXTS } from '../../core/errors/error-texts';
import type { ImportProgress } from '../../core/importer/import-progress';
import { useExclusiveRunner } from '../../hooks/use-exclusive-runner';
import type { ImportSource } from '../../services/import-sources';
import { useAppDispatch, useAppSelector, useAppStore } from '../../store/hooks';
import { dequeueSource, discardPendingSources, runImport } from '../../store/import-thunks';
import { selectHasPendingSource, sourceEnqueued } from '../../store/imports-slice';

type ImportState =
  | { status: 'idle' }
  | { status: 'running'; sourceName: string; progress: ImportProgress; isCancelling: boolean }
  | { status: 'failed'; sourceName: string; errorCode: ErrorCode }
  | { status: 'finished'; importId: string };

const INITIAL_PROGRESS: ImportProgress = { stage: 'copying', fraction: 0, lineCount: 0, mediaCount: 0 };

function getSourceName(source: ImportSource): string {
  if (source.kind === 'directory') return source.name;
  return source.files.length > 1 ? `${source.files.length} files` : (source.files[0]?.name ?? '');
}

export function useImportViewModel() {
  const { picker } = useServices();
  const dispatch = useAppDispatch();
  const store = useAppStore();
  const router = useRouter();
  const showNotice = useShowNotice();
  const hasPendingSource = useAppSelector(selectHasPendingSource);
  const [state, setState] = useState<ImportState>({ status: 'idle' });
  const controllerRef = useRef<AbortController | null>(null);
  const runExclusively = useExclusiveRunner();

  const importNextSource = useCallback(async () => {
    const source = dispatch(dequeueSource());
    if (!source) return;
    const sourceName = getSourceName(source);
    controllerRef.current = new AbortController();
    const { signal } = controllerRef.current;
    const onProgress = (progress: ImportProgress) =>
      setState({ status: 'running', sourceName, progress, isCancelling: signal.aborted });

    onProgress(INITIAL_PROGRESS);
    try {
      const { id } = await dispatch(runImport(source, { signal, onProgress }));
      setState({ status: 'finished', importId: id });
    } catch (error) {
      if (signal.aborted) return setState({ status: 'idle' });
      const errorCode = getErrorCode(error);
      setState({ status: 'failed', sourceName, errorCode });
      // The next import replaces the error card at once.
      if (selectHasPendingSource(store.getState())) showNotice(`${ERROR_TEXTS[errorCode].title}: ${sourceName}`);
    }
  }, [dispatch, store, showNotice]);

  // A share that arrives during an import waits for it. Both chats are kept, and the last one opens.
  useFocusEffect(
    useCallback(() => {
      if (state.status === 'running') return;
      if (hasPendingSource) void importNextSource();
      else if (state.status === 'finished') router.replace(`/chat/${state.importId}`);
    }, [state, hasPendingSource, importNextSource, router]),
  );

  // A share that stayed in the queue would start by itself on the next visit to this screen.
  const cancelAllImports = useEffectEvent(() => {
    controllerRef.current?.abort();
    if (state.status === 'running') dispatch(discardPendingSources());
  });
  useEffect(() => () => cancelAllImports(), []);

  async function chooseSource(pickSource: () => Promise<ImportSource | null>) {
    try {
      const source = await runExclusively(pickSource);
      if (source) dispatch(sourceEnqueued(source));
    } catch (error) {
      setState({ status: 'failed', sourceName: '', errorCode: toAppError(error, 'sourceUnreadable').code });
    }
  }

  function cancelImport() {
    controllerRef.current?.abort();
    setState((current) => (current.status === 'running' ? { ...current, isCancelling: true } : current));
  }

  return {
    state,
    chooseFiles: () => chooseSource(() => picker.pickFiles()),
    chooseDirectory: () => chooseSource(() => picker.pickDirectory()),
    cancelImport,
  };
}
