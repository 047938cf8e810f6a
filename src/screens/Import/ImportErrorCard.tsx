import { View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import type { ErrorCode } from '../../core/errors/app-error';
import { ERROR_TEXTS } from '../../core/errors/error-texts';

export function ImportErrorCard({ errorCode, sourceName }: { errorCode: ErrorCode; sourceName: string }) {
  const { title, advice } = ERROR_TEXTS[errorCode];
  return (
    <View accessible role="alert" aria-live="polite" className="gap-3 rounded-2xl border border-danger bg-card p-4">
      <View className="flex-row items-center gap-3">
        <Icon name="alert-circle-outline" size={28} color="danger" />
        <View className="flex-1">
          <AppText variant="headline">{title}</AppText>
          {sourceName !== '' && (
            <AppText variant="caption" tone="textMuted" numberOfLines={2}>
              {sourceName}
            </AppText>
          )}
        </View>
      </View>
      <AppText>{advice}</AppText>
    </View>
  );
}
