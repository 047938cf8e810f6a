import Ionicons from '@expo/vector-icons/Ionicons';

import { useTheme } from '../../contexts/theme-context';
import type { ColorName } from '../../styles/colors';

export type IconName = keyof typeof Ionicons.glyphMap;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
}

/** Decorative: the control around it carries the screen-reader label. */
export function Icon({ name, size = 22, color = 'accent' }: IconProps) {
  const { colors } = useTheme();
  return <Ionicons name={name} size={size} color={colors[color]} aria-hidden />;
}
