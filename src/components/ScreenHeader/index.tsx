import type { PropsWithChildren } from 'react';
import { View } from 'react-native';

import { useGoBack } from '../../hooks/use-go-back';
import { AppText } from '../AppText';
import { IconButton } from '../IconButton';

interface ScreenHeaderProps {
  title?: string;
  /** Replaces going back to the previous screen. */
  onBack?(): void;
  /** What a screen reader announces for the chevron. */
  backLabel?: string;
}

/** A back chevron, then `title` or `children`, over an accent hairline. */
export function ScreenHeader({ title, onBack, backLabel = 'Back', children }: PropsWithChildren<ScreenHeaderProps>) {
  const goBack = useGoBack();
  return (
    <View className="min-h-[64px] flex-row items-center gap-1 border-b border-accent px-2 py-2">
      <IconButton icon="chevron-back" label={backLabel} color="accent" size={26} onPress={onBack ?? goBack} />
      {title !== undefined && (
        <AppText role="heading" variant="title" numberOfLines={1} className="flex-1">
          {title}
        </AppText>
      )}
      {children}
    </View>
  );
}
