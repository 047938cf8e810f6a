import type { ReactNode } from 'react';
import { Pressable, View, type PressableProps } from 'react-native';

import { AppText } from '../AppText';
import { Icon, type IconName } from '../Icon';

export interface ListRowProps extends Pick<PressableProps, 'role' | 'aria-checked' | 'aria-label'> {
  label: string;
  description?: string;
  icon?: IconName;
  /** Shown in the position of `icon`. */
  leading?: ReactNode;
  value?: string;
  /** Shown at the end. It defaults to a chevron when the row has `onPress`; null shows nothing. */
  trailing?: ReactNode;
  isDestructive?: boolean;
  onPress?(): void;
}

const ROW_CLASSES = 'min-h-[52px] flex-row items-center gap-3 px-4 py-2.5';

/** A row of a card or a sheet. */
export function ListRow(props: ListRowProps) {
  const { label, description, icon, leading, value, trailing, isDestructive, onPress, ...accessibilityProps } = props;
  const chevron = onPress && <Icon name="chevron-forward" size={18} color="textMuted" />;

  const content = (
    <>
      {icon ? <Icon name={icon} color={isDestructive ? 'danger' : 'accent'} /> : leading}
      <View className="flex-1">
        <AppText variant="bodyMedium" tone={isDestructive ? 'danger' : 'text'}>
          {label}
        </AppText>
        {description !== undefined && (
          <AppText variant="caption" tone="textMuted">
            {description}
          </AppText>
        )}
      </View>
      {value !== undefined && (
        <AppText tone="textMuted" numberOfLines={2} className="max-w-[60%] text-right">
          {value}
        </AppText>
      )}
      {trailing === undefined ? chevron : trailing}
    </>
  );

  if (!onPress) return <View className={ROW_CLASSES}>{content}</View>;
  return (
    <Pressable
      role="button"
      {...accessibilityProps}
      onPress={() => onPress()}
      className={`${ROW_CLASSES} active:bg-accentSubtle`}
    >
      {content}
    </Pressable>
  );
}
