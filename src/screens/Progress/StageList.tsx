import { Fragment } from 'react';
import { View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Card, CardDivider } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { EXPORT_STAGES, type ExportProgress, type ExportStage } from '../../core/exporter/export-progress';
import { formatNumber } from '../../core/format/quantities';

const STAGE_LABELS: Record<ExportStage, string> = {
  filtering: 'Filtering',
  embedding: 'Embedding media',
  rendering: 'Rendering',
};

const STATUS_STYLES = {
  done: { icon: 'checkmark-circle', iconColor: 'accent', variant: 'bodyMedium', tone: 'text' },
  active: { icon: 'sync-outline', iconColor: 'accent', variant: 'bodyStrong', tone: 'text' },
  waiting: { icon: 'ellipse-outline', iconColor: 'textMuted', variant: 'bodyMedium', tone: 'textMuted' },
} as const;

interface StageRowProps {
  stage: ExportStage;
  progress: ExportProgress;
}

function getStageStatus({ stage, progress }: StageRowProps): keyof typeof STATUS_STYLES {
  if (stage === progress.stage) return 'active';
  return EXPORT_STAGES.indexOf(stage) < EXPORT_STAGES.indexOf(progress.stage) ? 'done' : 'waiting';
}

function StageRow(props: StageRowProps) {
  const status = getStageStatus(props);
  const { icon, iconColor, variant, tone } = STATUS_STYLES[status];
  const { completedCount, totalCount } = props.progress;
  return (
    <View accessible className="min-h-[52px] flex-row items-center gap-3 px-4 py-2.5">
      <Icon name={icon} color={iconColor} />
      <AppText variant={variant} tone={tone} className="flex-1">
        {STAGE_LABELS[props.stage]}
      </AppText>
      <AppText variant="caption" tone="textMuted">
        {status === 'done' && 'Done'}
        {status === 'active' && totalCount > 0 && `${formatNumber(completedCount)} of ${formatNumber(totalCount)}`}
      </AppText>
    </View>
  );
}

export function StageList({ progress }: { progress: ExportProgress }) {
  return (
    <Card>
      {EXPORT_STAGES.map((stage, index) => (
        <Fragment key={stage}>
          {index > 0 && <CardDivider />}
          <StageRow stage={stage} progress={progress} />
        </Fragment>
      ))}
    </Card>
  );
}
