import { Pressable, View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Icon } from '../../../components/Icon';
import { IconButton } from '../../../components/IconButton';
import { useChatPreferences } from './use-chat-preferences';

export function OwnerPrompt({ onPress }: { onPress(): void }) {
  const { dismissOwnerPrompt } = useChatPreferences();
  return (
    <View className="flex-row items-center border-b border-border bg-surface pr-2">
      <Pressable
        role="button"
        onPress={onPress}
        className="flex-1 flex-row items-center gap-3 py-2 pl-4 active:opacity-60"
      >
        <Icon name="person-circle-outline" size={28} />
        <View className="shrink">
          <AppText variant="bodyStrong">Which one is you?</AppText>
          <AppText variant="caption" tone="textMuted">
            Tap to put your messages on the right.
          </AppText>
        </View>
      </Pressable>
      <IconButton icon="close" label="Not now" size={20} color="textMuted" onPress={dismissOwnerPrompt} />
    </View>
  );
}
