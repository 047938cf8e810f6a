import { Pressable, View } from 'react-native';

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

export function SegmentedControl<Value extends string>(props: SegmentedControlProps<Value>) {
  const { label, segments, value, onChange, isInsideCard = false } = props;
  return (
    <View
      role="radiogroup"
      aria-label={label}
      className={`flex-row rounded-xl p-0.5 ${isInsideCard ? 'bg-background' : 'bg-card'}`}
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
            className="min-h-[44px] flex-1 p-0.5 active:opacity-70"
          >
            <View
              className={`grow flex-row items-center justify-center gap-1.5 rounded-[9px] px-1 py-1.5 ${isSelected ? 'bg-accentFill' : ''}`}
            >
              {segment.icon && <Icon name={segment.icon} size={17} color={tone} />}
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
