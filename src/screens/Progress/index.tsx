import { ScrollView, View } from 'react-native';

import { AppDialog } from '../../components/AppDialog';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Screen } from '../../components/Screen';
import { StatusView } from '../../components/StatusView';
import { ERROR_TEXTS } from '../../core/errors/error-texts';
import { ProgressRing } from './ProgressRing';
import { StageList } from './StageList';
import { useProgressViewModel } from './use-progress-view-model';

const TITLES = { pdf: 'Making your PDF', web: 'Making your web page' };

export function ProgressScreen() {
  const viewModel = useProgressViewModel();
  const { state, progress } = viewModel;

  if (state.status === 'failed') {
    return (
      <Screen>
        <StatusView icon="alert-circle-outline" isError {...ERROR_TEXTS[state.errorCode]}>
          <Button label="Try again" icon="refresh" onPress={viewModel.retryExport} />
          <Button label="Change options" variant="secondary" onPress={viewModel.goBack} />
        </StatusView>
      </Screen>
    );
  }

  return (
    <Screen>
      <ScrollView contentContainerClassName="grow justify-center gap-7 p-6">
        <ProgressRing fraction={progress.fraction} />
        <View className="gap-1.5">
          <AppText role="heading" variant="title" className="text-center">
            {TITLES[viewModel.format]}
          </AppText>
          <AppText tone="textMuted" numberOfLines={2} className="text-center">
            {viewModel.chatTitle}
          </AppText>
        </View>
        <StageList progress={progress} />
      </ScrollView>
      <Button
        label={state.status === 'cancelling' ? 'Cancelling…' : 'Cancel'}
        variant="secondary"
        isDisabled={state.status !== 'running'}
        onPress={viewModel.cancelExport}
        className="mx-6 mb-4"
      />
      {viewModel.isLeaveDialogOpen && (
        <AppDialog
          title="Stop this export?"
          confirmLabel="Stop export"
          cancelLabel="Keep going"
          isDestructive
          onConfirm={viewModel.cancelExport}
          onCancel={viewModel.closeLeaveDialog}
        >
          <AppText tone="textMuted">The unfinished file will be deleted.</AppText>
        </AppDialog>
      )}
    </Screen>
  );
}
