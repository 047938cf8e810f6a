import type { PropsWithChildren } from 'react';
import { View } from 'react-native';

import { AppText } from '../AppText';

export function Section({ title, children }: PropsWithChildren<{ title: string }>) {
  return (
    <View className="gap-2">
      <AppText role="heading" variant="captionStrong" tone="textMuted">
        {title}
      </AppText>
      {children}
    </View>
  );
}
