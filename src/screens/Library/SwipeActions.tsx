import { Pressable, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import type { FileAction } from '../../hooks/use-file-actions';

const ACTIONS = [
  { action: 'share', label: 'Share', icon: 'share-outline', className: 'bg-accentFill', color: 'onAccent' },
  { action: 'delete', label: 'Delete', icon: 'trash-outline', className: 'bg-danger', color: 'background' },
] as const;

/** Hidden from screen readers, which offer the row's own actions. */
export function SwipeActions({ onAction }: { onAction(action: FileAction): void }) {
  return (
    <View aria-hidden className="flex-row">
      {ACTIONS.map(({ action, label, icon, className, color }) => (
        <Pressable
          key={action}
          role="button"
          onPress={() => onAction(action)}
          className={`min-w-[76px] items-center justify-center gap-0.5 px-2 active:opacity-70 ${className}`}
        >
          <Icon name={icon} color={color} />
          <AppText variant="captionStrong" tone={color}>
            {label}
          </AppText>
        </Pressable>
      ))}
    </View>
  );
}
