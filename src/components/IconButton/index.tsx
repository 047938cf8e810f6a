import { Pressable } from 'react-native';

import type { ColorName } from '../../styles/colors';
import { Icon, type IconName } from '../Icon';

interface IconButtonProps {
  icon: IconName;
  /** What a screen reader announces. */
  label: string;
  onPress(): void;
  color?: ColorName;
  size?: number;
  isDisabled?: boolean;
}

export function IconButton({ icon, label, onPress, color = 'text', size = 24, isDisabled = false }: IconButtonProps) {
  return (
    <Pressable
      role="button"
      aria-label={label}
      disabled={isDisabled}
      onPress={() => onPress()}
      className={`h-11 w-11 items-center justify-center rounded-full active:opacity-50 ${isDisabled ? 'opacity-30' : ''}`}
    >
      <Icon name={icon} size={size} color={color} />
    </Pressable>
  );
}
