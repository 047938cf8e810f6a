import { Pressable } from 'react-native';

import { AppText, type TextTone } from '../AppText';
import { Icon, type IconName } from '../Icon';

const VARIANTS = {
  primary: { className: 'bg-accentFill active:bg-accentPressed', tone: 'onAccent' },
  secondary: { className: 'border border-border active:bg-accentSubtle', tone: 'text' },
  danger: { className: 'border border-danger active:opacity-60', tone: 'danger' },
  disabled: { className: 'bg-border active:bg-border', tone: 'textMuted' },
} satisfies Record<string, { className: string; tone: TextTone }>;

const SHAPE_CLASSES = { block: 'min-h-[52px] rounded-xl px-5', pill: 'min-h-[44px] rounded-full px-4' };

interface ButtonProps {
  label: string;
  onPress(): void;
  icon?: IconName;
  variant?: 'primary' | 'secondary' | 'danger';
  shape?: keyof typeof SHAPE_CLASSES;
  isDisabled?: boolean;
  className?: string;
}

export function Button(props: ButtonProps) {
  const { label, onPress, icon, variant = 'primary', shape = 'block', isDisabled = false, className = '' } = props;
  const { className: variantClassName, tone } = VARIANTS[isDisabled ? 'disabled' : variant];

  return (
    <Pressable
      role="button"
      disabled={isDisabled}
      onPress={() => onPress()}
      className={`flex-row items-center justify-center gap-2 py-2 ${SHAPE_CLASSES[shape]} ${variantClassName} ${className}`}
    >
      {icon && <Icon name={icon} size={20} color={tone} />}
      <AppText variant="bodyStrong" tone={tone} className="shrink text-center">
        {label}
      </AppText>
    </Pressable>
  );
}
