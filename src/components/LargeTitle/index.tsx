import type { PropsWithChildren } from 'react';
import { View } from 'react-native';

import { AppText } from '../AppText';

/** The header of a tab. `children` is its action, which wraps below the title when the text is large. */
export function LargeTitle({ title, children }: PropsWithChildren<{ title: string }>) {
  return (
    <View className="min-h-[76px] flex-row flex-wrap content-center items-center justify-between gap-2 px-6 py-4">
      <AppText role="heading" variant="display">
        {title}
      </AppText>
      {children}
    </View>
  );
}
