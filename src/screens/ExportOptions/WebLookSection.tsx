import { Section } from '../../components/Section';
import type { WebLook } from '../../core/exporter/export-options';
import type { OptionsProps } from './options-props';
import { ThumbnailPicker, type ThumbnailChoice } from './ThumbnailPicker';
import { BubblesThumbnail, DarkThumbnail, ElegantThumbnail, IosThumbnail, TableThumbnail } from './thumbnails';

const LOOK_CHOICES: ThumbnailChoice<WebLook>[] = [
  { value: 'bubbles', label: 'Bubbles', thumbnail: <BubblesThumbnail /> },
  { value: 'table', label: 'Table', thumbnail: <TableThumbnail /> },
  { value: 'elegant', label: 'Elegant', thumbnail: <ElegantThumbnail /> },
  { value: 'dark', label: 'Dark', thumbnail: <DarkThumbnail /> },
  { value: 'ios', label: 'iOS', thumbnail: <IosThumbnail /> },
];

export function WebLookSection({ options, onChange }: OptionsProps) {
  return (
    <Section title="Look">
      <ThumbnailPicker
        label="Look"
        choices={LOOK_CHOICES}
        value={options.webLook}
        onChange={(webLook) => onChange({ webLook })}
      />
    </Section>
  );
}
