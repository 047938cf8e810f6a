import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import { AppText } from '../../components/AppText';

export interface ThumbnailChoice<Value> {
  value: Value;
  label: string;
  thumbnail: ReactNode;
}

interface ThumbnailPickerProps<Value> {
  /** What a screen reader announces for the group. */
  label: string;
  choices: readonly ThumbnailChoice<Value>[];
  value: Value;
  onChange(value: Value): void;
}

/** A grid with three choices in each row. */
export function ThumbnailPicker<Value extends string>({
  label,
  choices,
  value,
  onChange,
}: ThumbnailPickerProps<Value>) {
  return (
    <View role="radiogroup" aria-label={label} className="-mx-[5px] flex-row flex-wrap gap-y-3">
      {choices.map((choice) => {
        const isSelected = choice.value === value;
        return (
          <Pressable
            key={choice.value}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(choice.value)}
            className="w-[33.3%] gap-1.5 px-[5px] active:opacity-70"
          >
            <View
              aria-hidden
              className={`items-center rounded-2xl border-2 bg-card py-2.5 ${isSelected ? 'border-accent' : 'border-card'}`}
            >
              {choice.thumbnail}
            </View>
            <AppText variant="captionStrong" tone={isSelected ? 'text' : 'textMuted'} className="text-center">
              {choice.label}
            </AppText>
          </Pressable>
        );
      })}
    </View>
  );
}
