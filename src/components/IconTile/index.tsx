import { View } from 'react-native';

import { Icon, type IconName } from '../Icon';

export function IconTile({ icon }: { icon: IconName }) {
  return (
    <View className="h-12 w-12 items-center justify-center rounded-xl bg-accentSubtle">
      <Icon name={icon} size={24} />
    </View>
  );
}
