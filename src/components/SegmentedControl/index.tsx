import { Pressable, useWindowDimensions, View } from 'react-native';

import { AppText } from '../AppText';
import { Icon, type IconName } from '../Icon';

export interface Segment<Value> {
  value: Value;
  label: string;
  icon?: IconName;
}

interface SegmentedControlProps<Value> {
  /** What a screen reader announces for the group. */
  label: string;
  segments: readonly Segment<Value>[];
  value: Value;
  onChange(value: Value): void;
  isInsideCard?: boolean;
}

/** Above this system text size the labels no longer fit side by side. */
const MAX_ROW_FONT_SCALE = 1.3;

export function SegmentedControl<Value extends string>(props: SegmentedControlProps<Value>) {
  const { label, segments, value, onChange, isInsideCard = false } = props;
  const isRow = useWindowDimensions().fontScale <= MAX_ROW_FONT_SCALE;
  return (
    <View
      role="radiogroup"
      aria-label={label}
      className={`rounded-xl p-0.5 ${isRow ? 'flex-row' : ''} ${isInsideCard ? 'bg-background' : 'bg-card'}`}
    >
      {segments.map((segment) => {
        const isSelected = segment.value === value;
        const tone = isSelected ? 'onAccent' : 'text';
        return (
          <Pressable
            key={segment.value}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(segment.value)}
            className={`min-h-[44px] p-0.5 active:opacity-70 ${isRow ? 'flex-1' : ''}`}
          >
            <View
              className={`grow flex-row flex-wrap content-center items-center justify-center gap-x-1 rounded-[9px] px-0.5 py-1.5 ${isSelected ? 'bg-accentFill' : ''}`}
            >
              {segment.icon && <Icon name={segment.icon} size={16} color={tone} />}
              <AppText variant="bodyStrong" tone={tone} className="shrink text-center">
                {segment.label}
              </AppText>
            </View>
          </Pressable>
        );
      })}
    </View>
  );
}
