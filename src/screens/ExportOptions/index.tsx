import { useDeferredValue } from 'react';
import { ScrollView, View } from 'react-native';

import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { SegmentedControl, type Segment } from '../../components/SegmentedControl';
import type { ExportFormat } from '../../core/exporter/export-options';
import { DateRangeSheet } from './DateRangeSheet';
import { ExportBar } from './ExportBar';
import { IncludeSection } from './IncludeSection';
import { MessagesSection } from './MessagesSection';
import { NumberReviewSheet } from './NumberReviewSheet';
import { PdfSections } from './PdfSections';
import { PeopleSheet } from './PeopleSheet';
import { RecordSection } from './RecordSection';
import { useExportOptionsViewModel } from './use-export-options-view-model';
import { WebLookSection } from './WebLookSection';

const FORMAT_SEGMENTS: Segment<ExportFormat>[] = [
  { value: 'pdf', label: 'PDF', icon: 'document-text-outline' },
  { value: 'web', label: 'Web page', icon: 'globe-outline' },
];

export function ExportOptionsScreen() {
  const viewModel = useExportOptionsViewModel();
  const { options, changeOptions, openSheetName, openSheet, closeSheet, selectionError } = viewModel;
  const optionsProps = { options, onChange: changeOptions };
  // The lower sections mount in a second, interruptible render, so that the screen opens without a long block.
  const hasLowerSections = useDeferredValue(true, false);

  return (
    <Screen hasBottomBar>
      <View aria-hidden={openSheetName !== null} collapsable={false} className="flex-1">
        <ScreenHeader title="Export" />
        <ScrollView contentContainerClassName="gap-5 px-6 pb-6 pt-4">
          <SegmentedControl
            label="Format"
            segments={FORMAT_SEGMENTS}
            value={options.format}
            onChange={(format) => changeOptions({ format })}
          />
          {options.format === 'pdf' ? <PdfSections {...optionsProps} /> : <WebLookSection {...optionsProps} />}
          {hasLowerSections && (
            <>
              <IncludeSection {...optionsProps} />
              <MessagesSection
                {...optionsProps}
                selectionError={selectionError}
                onOpenPeople={() => openSheet('people')}
                onOpenDates={() => openSheet('dates')}
              />
              <RecordSection {...optionsProps} onReviewNumbers={() => openSheet('numbers')} />
            </>
          )}
        </ScrollView>
        <ExportBar
          messageCount={viewModel.messageCount}
          estimatedBytes={viewModel.estimatedBytes}
          blockingError={viewModel.blockingError}
          isLargeWebPage={viewModel.isLargeWebPage}
          onExport={viewModel.startExport}
        />
      </View>
      {openSheetName === 'people' && <PeopleSheet {...optionsProps} onClose={closeSheet} />}
      {openSheetName === 'dates' && <DateRangeSheet {...optionsProps} onClose={closeSheet} />}
      {openSheetName === 'numbers' && <NumberReviewSheet {...optionsProps} onClose={closeSheet} />}
    </Screen>
  );
}
