import { Pressable, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Icon, type IconName } from '../../components/Icon';
import type { FormatFilter } from './use-library-view-model';

const CHIPS: { filter: FormatFilter; label: string; icon: IconName }[] = [
  { filter: 'all', label: 'All', icon: 'albums-outline' },
  { filter: 'pdf', label: 'PDF', icon: 'document-text-outline' },
  { filter: 'web', label: 'Web', icon: 'globe-outline' },
];

export function FormatChips({ value, onChange }: { value: FormatFilter; onChange(value: FormatFilter): void }) {
  return (
    <View role="radiogroup" aria-label="Format" className="flex-row flex-wrap gap-x-2">
      {CHIPS.map(({ filter, label, icon }) => (
        <Pressable
          key={filter}
          role="radio"
          aria-checked={filter === value}
          onPress={() => onChange(filter)}
          className="py-1 active:opacity-60"
        >
          <View
            className={`min-h-[36px] flex-row items-center gap-1.5 rounded-full border px-3.5 ${filter === value ? 'border-accent bg-accentSubtle' : 'border-border bg-background'}`}
          >
            <Icon name={icon} size={16} color="text" />
            <AppText variant="bodyStrong">{label}</AppText>
          </View>
        </Pressable>
      ))}
    </View>
  );
}
