import { View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Card, CardDivider } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { Section } from '../../components/Section';
import { SegmentedControl } from '../../components/SegmentedControl';
import { Slider } from '../../components/Slider';
import { SwitchRow } from '../../components/SwitchRow';
import { PAPER_SEGMENTS } from '../../components/SegmentedControl/export-segments';
import { MAX_TEXT_SIZE_PT, MIN_TEXT_SIZE_PT, type PdfLayout } from '../../core/exporter/export-options';
import type { OptionsProps } from './options-props';
import { ThumbnailPicker, type ThumbnailChoice } from './ThumbnailPicker';
import { BubblesThumbnail, TableThumbnail, TwoColumnThumbnail } from './thumbnails';

const LAYOUT_CHOICES: ThumbnailChoice<PdfLayout>[] = [
  { value: 'bubbles', label: 'Bubbles', thumbnail: <BubblesThumbnail /> },
  { value: 'twoColumn', label: 'Two columns', thumbnail: <TwoColumnThumbnail /> },
  { value: 'table', label: 'Table', thumbnail: <TableThumbnail /> },
];

function TextSizeRow({ options, onChange }: OptionsProps) {
  const valueText = `${options.textSizePt} pt`;
  return (
    <View className="min-h-[52px] flex-row items-center gap-3 px-4">
      <Icon name="text-outline" />
      <AppText variant="bodyMedium">Text size</AppText>
      <Slider
        label="Text size"
        valueText={valueText}
        value={options.textSizePt}
        min={MIN_TEXT_SIZE_PT}
        max={MAX_TEXT_SIZE_PT}
        step={1}
        onChange={(textSizePt) => onChange({ textSizePt })}
      />
      <AppText tone="textMuted" className="min-w-[38px] text-right">
        {valueText}
      </AppText>
    </View>
  );
}

export function PdfSections({ options, onChange }: OptionsProps) {
  return (
    <>
      <Section title="Layout">
        <ThumbnailPicker
          label="Layout"
          choices={LAYOUT_CHOICES}
          value={options.pdfLayout}
          onChange={(pdfLayout) => onChange({ pdfLayout })}
        />
      </Section>
      <Section title="Page">
        <Card>
          <View className="px-4 pb-1 pt-3">
            <SegmentedControl
              label="Paper"
              segments={PAPER_SEGMENTS}
              value={options.paper}
              onChange={(paper) => onChange({ paper })}
              isInsideCard
            />
          </View>
          <TextSizeRow options={options} onChange={onChange} />
          <CardDivider />
          <SwitchRow
            icon="contrast-outline"
            label="Black and white"
            isOn={options.mono}
            onChange={(mono) => onChange({ mono })}
          />
          <CardDivider />
          <SwitchRow
            icon="book-outline"
            label="Cover page"
            isOn={options.cover}
            onChange={(cover) => onChange({ cover })}
          />
        </Card>
      </Section>
    </>
  );
}
