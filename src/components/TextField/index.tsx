import { TextInput, View, type TextInputProps } from 'react-native';

import { useTheme } from '../../contexts/theme-context';
import { getSelectionProps } from '../../styles/text-selection';
import { AppText, MAX_FONT_SCALE } from '../AppText';

interface TextFieldProps extends Omit<TextInputProps, 'value'> {
  label: string;
  error: string | null;
}

/** The focused field of a dialog. It is uncontrolled, because a portal delays `value` and the cursor then jumps. */
export function TextField({ label, error, ...inputProps }: TextFieldProps) {
  const { colors } = useTheme();
  return (
    <View className="gap-2">
      <AppText variant="captionStrong" tone="textMuted">
        {label}
      </AppText>
      <TextInput
        {...inputProps}
        aria-label={label}
        autoFocus
        selectTextOnFocus
        placeholderTextColor={colors.textMuted}
        {...getSelectionProps(colors)}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        enterKeyHint="done"
        className={`min-h-[48px] rounded-xl border bg-background px-3.5 font-inter text-[15px] text-text ${error === null ? 'border-accent' : 'border-danger'}`}
      />
      {error !== null && (
        <AppText role="alert" aria-live="polite" variant="caption" tone="danger">
          {error}
        </AppText>
      )}
    </View>
  );
}
