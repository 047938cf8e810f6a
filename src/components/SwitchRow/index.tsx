import { View } from 'react-native';
import { Switch } from 'react-native-paper';

import { useTheme } from '../../contexts/theme-context';
import { ListRow, type ListRowProps } from '../ListRow';

interface SwitchRowProps extends Pick<ListRowProps, 'label' | 'description' | 'icon' | 'leading'> {
  isOn: boolean;
  onChange(isOn: boolean): void;
}

/** The whole row is the touch target and the screen-reader element. */
export function SwitchRow({ isOn, onChange, ...rowProps }: SwitchRowProps) {
  const { colors } = useTheme();
  return (
    <ListRow
      {...rowProps}
      role="switch"
      aria-checked={isOn}
      onPress={() => onChange(!isOn)}
      trailing={
        <View aria-hidden className="pointer-events-none">
          <Switch
            value={isOn}
            color={colors.onAccent}
            thumbColor={colors.onAccent}
            trackColor={{ true: colors.accentFill, false: colors.border }}
          />
        </View>
      }
    />
  );
}
