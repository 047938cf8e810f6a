import { useLocalSearchParams } from 'expo-router';
import { useCallback, useEffect, useState } from 'react';

import { useServices } from '../../contexts/services-context';
import { useFileActions } from '../../hooks/use-file-actions';
import { useGoBack } from '../../hooks/use-go-back';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectExportFile } from '../../store/library-slice';
import { reportFailure } from '../../store/report-failure';

type FileState = { status: 'checking' | 'missing' | 'failed' } | { status: 'present'; bytes: number };

export function useViewerViewModel() {
  const { fileId } = useLocalSearchParams<{ fileId: string }>();
  const { files } = useServices();
  const dispatch = useAppDispatch();
  const goBack = useGoBack();
  const storedFile = useAppSelector((state) => selectExportFile(state, fileId));
  const [fileState, setFileState] = useState<FileState>({ status: storedFile ? 'checking' : 'missing' });

  // A deleted file stays on screen during the back animation.
  const [file, setFile] = useState(storedFile);
  if (storedFile && storedFile !== file) setFile(storedFile);

  const showFailure = useCallback(
    (error: unknown) => {
      dispatch(reportFailure('library', error));
      setFileState({ status: 'failed' });
    },
    [dispatch],
  );

  const pathToCheck = fileState.status === 'checking' ? file?.path : undefined;
  useEffect(() => {
    if (pathToCheck === undefined) return;
    files
      .getInfo(pathToCheck)
      .then(
        (info) => setFileState(info ? { status: 'present', bytes: info.bytes } : { status: 'missing' }),
        showFailure,
      );
  }, [files, pathToCheck, showFailure]);

  return {
    file,
    fileState,
    fileActions: useFileActions(goBack),
    showFailure,
    reloadFile: () => setFileState({ status: 'checking' }),
    goBack,
  };
}
