import type { PropsWithChildren } from 'react';
import { ScrollView, View } from 'react-native';

import { AppText } from '../AppText';
import { Icon, type IconName } from '../Icon';

interface StatusViewProps {
  icon: IconName;
  title: string;
  advice: string;
  isError?: boolean;
}

/** Fills its parent with an empty, loading or failed state. `children` are its actions. */
export function StatusView({ icon, title, advice, isError = false, children }: PropsWithChildren<StatusViewProps>) {
  return (
    <ScrollView keyboardShouldPersistTaps="handled" contentContainerClassName="grow justify-center gap-6 p-6">
      <View role={isError ? 'alert' : undefined} className="items-center gap-2">
        <View className="mb-3 h-20 w-20 items-center justify-center rounded-full bg-accentSubtle">
          <Icon name={icon} size={36} color={isError ? 'danger' : 'accent'} />
        </View>
        <AppText role="heading" variant="title" className="text-center">
          {title}
        </AppText>
        <AppText tone="textMuted" className="text-center">
          {advice}
        </AppText>
      </View>
      {children !== undefined && <View className="gap-3">{children}</View>}
    </ScrollView>
  );
}
