import { ScrollView, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Card, CardDivider } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { IconTile } from '../../components/IconTile';
import { ListRow } from '../../components/ListRow';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { Section } from '../../components/Section';
import { ImportErrorCard } from './ImportErrorCard';
import { ImportProgressCard } from './ImportProgressCard';
import { useImportViewModel } from './use-import-view-model';

export function ImportScreen() {
  const { state, chooseFiles, chooseDirectory, cancelImport } = useImportViewModel();

  return (
    <Screen>
      <ScreenHeader title="Import" />
      <ScrollView contentContainerClassName="gap-6 p-6">
        {state.status === 'failed' && <ImportErrorCard errorCode={state.errorCode} sourceName={state.sourceName} />}
        {state.status === 'running' && <ImportProgressCard sourceName={state.sourceName} progress={state.progress} />}
        {(state.status === 'idle' || state.status === 'failed') && (
          <Section title="Choose file or folder">
            <Card className="py-1">
              <ListRow
                leading={<IconTile icon="document-attach-outline" />}
                label="Choose a file"
                description="A .zip or .txt export"
                onPress={chooseFiles}
              />
              <CardDivider />
              <ListRow
                leading={<IconTile icon="folder-open-outline" />}
                label="Choose a folder"
                description="An export you already unzipped"
                onPress={chooseDirectory}
              />
            </Card>
          </Section>
        )}
        <View className="flex-row items-center justify-center gap-2">
          <Icon name="lock-closed-outline" size={15} color="textMuted" />
          <AppText variant="caption" tone="textMuted" className="shrink">
            Read on this phone. Nothing is uploaded.
          </AppText>
        </View>
      </ScrollView>
      {state.status === 'running' && (
        <Button
          label={state.isCancelling ? 'Cancelling…' : 'Cancel'}
          variant="secondary"
          isDisabled={state.isCancelling}
          onPress={cancelImport}
          className="mx-6 mb-4"
        />
      )}
    </Screen>
  );
}
