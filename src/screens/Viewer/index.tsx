import { Button } from '../../components/Button';
import { FileActionPrompt } from '../../components/FileActionPrompt';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { StatusView } from '../../components/StatusView';
import { ERROR_TEXTS } from '../../core/errors/error-texts';
import { PdfView } from './PdfView';
import { useViewerViewModel } from './use-viewer-view-model';
import { ViewerHeader } from './ViewerHeader';
import { WebPageView } from './WebPageView';

export function ViewerScreen() {
  const { file, fileState, fileActions, showFailure, reloadFile, goBack } = useViewerViewModel();

  if (!file || fileState.status === 'missing') {
    return (
      <Screen>
        <ScreenHeader title={file?.title ?? 'File'} />
        <StatusView icon="document-outline" isError {...ERROR_TEXTS.fileMissing}>
          <Button
            label={file ? 'Remove from Library' : 'Go to Library'}
            onPress={file ? () => fileActions.deleteFile(file) : goBack}
          />
        </StatusView>
      </Screen>
    );
  }

  return (
    <Screen hasBottomBar={file.format === 'pdf' && fileState.status === 'present'}>
      <ViewerHeader file={file} onAction={(action) => fileActions.startAction(action, file)} />
      {fileState.status === 'present' &&
        (file.format === 'pdf' ? (
          <PdfView path={file.path} bytes={fileState.bytes} onFailure={showFailure} />
        ) : (
          <WebPageView key={file.path} path={file.path} onFailure={showFailure} />
        ))}
      {fileState.status === 'failed' && (
        <StatusView
          icon="alert-circle-outline"
          isError
          title="Cannot show this file"
          advice="It may be too large for this phone, or damaged. Try again, or share it to open it in another app."
        >
          <Button label="Try again" icon="refresh" onPress={reloadFile} />
        </StatusView>
      )}
      <FileActionPrompt actions={fileActions} />
    </Screen>
  );
}
