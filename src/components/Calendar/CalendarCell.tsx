import { Pressable, View } from 'react-native';

import { AppText } from '../AppText';

interface CalendarCellProps {
  text: string;
  /** What a screen reader announces. */
  label: string;
  isSelected: boolean;
  isDisabled: boolean;
  isMarked?: boolean;
  /** Sets the size of the selection shape. */
  className: string;
  onPress(): void;
}

/** Seven columns must fit in 320 px. */
export const MAX_CELL_FONT_SCALE = 1.4;

export function CalendarCell({ text, label, isSelected, isDisabled, isMarked, className, onPress }: CalendarCellProps) {
  return (
    <Pressable
      role="button"
      aria-label={label}
      aria-selected={isSelected}
      disabled={isDisabled}
      onPress={() => onPress()}
      className="h-11 flex-1 items-center justify-center active:opacity-50"
    >
      <View className={`items-center justify-center rounded-full ${className} ${isSelected ? 'bg-accentFill' : ''}`}>
        <AppText
          variant={isSelected ? 'bodyStrong' : 'bodyMedium'}
          tone={isSelected ? 'onAccent' : 'text'}
          maxFontSizeMultiplier={MAX_CELL_FONT_SCALE}
          className={isDisabled ? 'opacity-30' : ''}
        >
          {text}
        </AppText>
        {isMarked && (
          <View className={`absolute bottom-1 h-1 w-1 rounded-full ${isSelected ? 'bg-onAccent' : 'bg-accent'}`} />
        )}
      </View>
    </Pressable>
  );
}
