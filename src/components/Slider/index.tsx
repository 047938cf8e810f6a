import NativeSlider from '@react-native-community/slider';

import { useTheme } from '../../contexts/theme-context';

interface SliderProps {
  /** What a screen reader announces. */
  label: string;
  /** How a screen reader announces `value`, such as "11 pt". */
  valueText: string;
  value: number;
  min: number;
  max: number;
  step: number;
  /** Called for each step of a drag. */
  onChange(value: number): void;
  /** True on an `accentFill` background. */
  isOnAccent?: boolean;
  isDisabled?: boolean;
}

const THUMB_SIZE = 20;
const SLIDER_STYLE = { flex: 1, height: 44 };

/** Fills the free width of a row. */
export function Slider(props: SliderProps) {
  const { label, valueText, value, min, max, step, onChange, isOnAccent = false, isDisabled = false } = props;
  const { colors } = useTheme();
  const fillColor = isOnAccent ? colors.onAccent : colors.accent;
  return (
    <NativeSlider
      accessibilityLabel={label}
      accessibilityValue={{ text: valueText }}
      aria-valuetext={valueText}
      value={value}
      minimumValue={min}
      maximumValue={max}
      step={step}
      disabled={isDisabled}
      tapToSeek
      thumbSize={THUMB_SIZE}
      onValueChange={onChange}
      thumbTintColor={fillColor}
      minimumTrackTintColor={fillColor}
      maximumTrackTintColor={isOnAccent ? `${colors.onAccent}59` : colors.border}
      style={SLIDER_STYLE}
    />
  );
}
