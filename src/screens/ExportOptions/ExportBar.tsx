import { AppText } from '../../components/AppText';
import { BottomBar } from '../../components/BottomBar';
import { Button } from '../../components/Button';
import type { ErrorCode } from '../../core/errors/app-error';
import { ERROR_TEXTS } from '../../core/errors/error-texts';
import { getRequiredFreeBytes, LARGE_WEB_PAGE_BYTES } from '../../core/exporter/estimate-size';
import { formatBytes, formatCount } from '../../core/format/quantities';
import { InlineAlert } from './InlineAlert';

interface ExportBarProps {
  messageCount: number;
  estimatedBytes: number;
  blockingError: ErrorCode | null;
  isLargeWebPage: boolean;
  onExport(): void;
}

const NO_BREAK_SPACE = '\u00A0';

const LARGE_WEB_PAGE_WARNING = `A page over ${formatBytes(LARGE_WEB_PAGE_BYTES)} is slow to open and hard to send. Leave out photos or voice notes, or choose fewer dates.`;

function describeLowStorage(estimatedBytes: number): string {
  const requiredSize = formatBytes(getRequiredFreeBytes(estimatedBytes));
  return `${ERROR_TEXTS.storageFull.title}. This export needs ${requiredSize} of free space. Free some up, or leave out photos.`;
}

export function ExportBar({ messageCount, estimatedBytes, blockingError, isLargeWebPage, onExport }: ExportBarProps) {
  const estimateText = `about ${formatBytes(estimatedBytes)}`.replaceAll(' ', NO_BREAK_SPACE);
  return (
    <BottomBar>
      {blockingError === null && isLargeWebPage && <InlineAlert tone="warning" text={LARGE_WEB_PAGE_WARNING} />}
      {blockingError === 'storageFull' ? (
        <InlineAlert text={describeLowStorage(estimatedBytes)} />
      ) : (
        <AppText variant="caption" tone="textMuted" aria-live="polite" className="text-center">
          {blockingError ? (
            ERROR_TEXTS[blockingError].title
          ) : (
            <>
              <AppText variant="captionStrong">{formatCount(messageCount, 'message')}</AppText>
              {` will be exported · ${estimateText}`}
            </>
          )}
        </AppText>
      )}
      <Button label="Export" isDisabled={blockingError !== null} onPress={onExport} />
    </BottomBar>
  );
}
