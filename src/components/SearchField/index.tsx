import { TextInput, View, type TextInputProps } from 'react-native';

import { useTheme } from '../../contexts/theme-context';
import { getSelectionProps } from '../../styles/text-selection';
import { MAX_FONT_SCALE } from '../AppText';
import { Icon } from '../Icon';
import { IconButton } from '../IconButton';

interface SearchFieldProps extends Pick<TextInputProps, 'autoFocus' | 'onSubmitEditing'> {
  /** The placeholder, and what a screen reader announces. */
  label: string;
  value: string;
  onChangeText(text: string): void;
  className?: string;
}

export function SearchField({ label, value, onChangeText, className = '', ...inputProps }: SearchFieldProps) {
  const { colors } = useTheme();
  return (
    <View className={`flex-row items-center gap-2.5 rounded-xl bg-card pl-3.5 ${className}`}>
      <Icon name="search-outline" size={20} color="textMuted" />
      <TextInput
        {...inputProps}
        role="searchbox"
        aria-label={label}
        placeholder={label}
        placeholderTextColor={colors.textMuted}
        {...getSelectionProps(colors)}
        value={value}
        onChangeText={onChangeText}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        className="min-h-[44px] min-w-0 flex-1 font-inter text-[15px] text-text"
      />
      {value !== '' && (
        <IconButton
          icon="close-circle"
          label="Clear search"
          size={20}
          color="textMuted"
          onPress={() => onChangeText('')}
        />
      )}
    </View>
  );
}
