import type { BottomTabBarProps } from 'expo-router/js-tabs';
import { Pressable, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Icon, type IconName } from '../../components/Icon';

const TABS: { routeName: string; label: string; icon: IconName }[] = [
  { routeName: 'index', label: 'Library', icon: 'library-outline' },
  { routeName: 'settings', label: 'Settings', icon: 'settings-outline' },
];

export function TabBar({ state, navigation, insets }: BottomTabBarProps) {
  return (
    <View
      role="tablist"
      className="flex-row border-t-2 border-accent bg-surface"
      style={{ paddingBottom: insets.bottom }}
    >
      {TABS.map(({ routeName, label, icon }) => {
        const isSelected = state.routes[state.index]?.name === routeName;
        const tone = isSelected ? 'accent' : 'textMuted';
        return (
          <Pressable
            key={routeName}
            role="tab"
            aria-selected={isSelected}
            onPress={() => navigation.navigate(routeName)}
            className="min-h-[62px] flex-1 items-center justify-center gap-0.5 py-2 active:opacity-60"
          >
            <Icon name={icon} size={24} color={tone} />
            <AppText variant="smallStrong" tone={tone}>
              {label}
            </AppText>
          </Pressable>
        );
      })}
    </View>
  );
}
