import { View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Card, CardDivider } from '../../components/Card';
import { IconTile } from '../../components/IconTile';
import { ListRow } from '../../components/ListRow';
import { ProgressBar } from '../../components/ProgressBar';
import { formatNumber } from '../../core/format/quantities';
import type { ImportProgress } from '../../core/importer/import-progress';

const STAGE_TITLES: Record<ImportProgress['stage'], string> = {
  copying: 'Opening the export',
  extracting: 'Unzipping the export',
  reading: 'Reading the messages',
};

export function ImportProgressCard({ sourceName, progress }: { sourceName: string; progress: ImportProgress }) {
  return (
    <Card>
      <View className="gap-4 p-4">
        <View className="flex-row items-center gap-3">
          <IconTile icon="chatbubbles-outline" />
          <View className="flex-1">
            <AppText variant="headline" aria-live="polite">
              {STAGE_TITLES[progress.stage]}
            </AppText>
            <AppText variant="caption" tone="textMuted" numberOfLines={2}>
              {sourceName}
            </AppText>
          </View>
        </View>
        <ProgressBar label="Import progress" fraction={progress.fraction} />
      </View>
      <ListRow icon="reorder-four-outline" label="Lines read" value={formatNumber(progress.lineCount)} />
      <CardDivider />
      <ListRow icon="images-outline" label="Media found" value={formatNumber(progress.mediaCount)} />
    </Card>
  );
}
