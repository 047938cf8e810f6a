import { useFocusEffect, useRouter } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useCallback, useEffect, useRef, useState } from 'react';

import { useLoadedChat } from '../../contexts/loaded-chat-context';
import { getChatTitle } from '../../core/chat/chat-import';
import { getErrorCode, type ErrorCode } from '../../core/errors/app-error';
import type { ExportProgress } from '../../core/exporter/export-progress';
import { useGoBack } from '../../hooks/use-go-back';
import { selectExportOptions } from '../../store/export-options-slice';
import { runExport } from '../../store/export-thunks';
import { useAppDispatch, useAppSelector } from '../../store/hooks';

type ExportState =
  | { status: 'running' | 'cancelling' | 'cancelled' }
  | { status: 'failed'; errorCode: ErrorCode }
  | { status: 'finished'; fileId: string };

const INITIAL_PROGRESS: ExportProgress = { stage: 'filtering', fraction: 0, completedCount: 0, totalCount: 0 };

export function useProgressViewModel() {
  const loadedChat = useLoadedChat();
  // The export keeps the chat that it started with, whatever changes meanwhile.
  const [{ chat, chatImport }] = useState(loadedChat);
  const dispatch = useAppDispatch();
  const router = useRouter();
  const goBack = useGoBack();
  const format = useAppSelector((state) => selectExportOptions(state, chatImport.id).format);

  const [attemptNumber, setAttemptNumber] = useState(1);
  const [state, setState] = useState<ExportState>({ status: 'running' });
  const [progress, setProgress] = useState(INITIAL_PROGRESS);
  const [isLeaveDialogOpen, setIsLeaveDialogOpen] = useState(false);
  const controllerRef = useRef<AbortController | null>(null);

  useEffect(() => {
    const controller = new AbortController();
    controllerRef.current = controller;
    const { signal } = controller;
    dispatch(runExport(chat, chatImport, { signal, onProgress: setProgress })).then(
      (file) => setState({ status: 'finished', fileId: file.id }),
      (error) =>
        setState(signal.aborted ? { status: 'cancelled' } : { status: 'failed', errorCode: getErrorCode(error) }),
    );
    return () => controller.abort();
  }, [dispatch, chat, chatImport, attemptNumber]);

  usePreventRemove(state.status === 'running', () => setIsLeaveDialogOpen(true));

  // A share can open Import over this screen. Navigation then waits until this screen has focus again.
  useFocusEffect(
    useCallback(() => {
      if (state.status === 'cancelled') goBack();
      // The Viewer replaces all screens of this chat, and keeps those below: another export may be running there.
      if (state.status === 'finished') router.replace(`/viewer/${state.fileId}`);
    }, [state, goBack, router]),
  );

  function cancelExport() {
    controllerRef.current?.abort();
    setState({ status: 'cancelling' });
  }

  function retryExport() {
    setState({ status: 'running' });
    setIsLeaveDialogOpen(false);
    setProgress(INITIAL_PROGRESS);
    setAttemptNumber(attemptNumber + 1);
  }

  return {
    state,
    progress,
    format,
    chatTitle: getChatTitle(chatImport),
    isLeaveDialogOpen: isLeaveDialogOpen && state.status === 'running',
    closeLeaveDialog: () => setIsLeaveDialogOpen(false),
    cancelExport,
    retryExport,
    goBack,
  };
}
