import { View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';

interface InlineAlertProps {
  text: string;
  tone?: 'danger' | 'warning';
  className?: string;
}

export function InlineAlert({ text, tone = 'danger', className = '' }: InlineAlertProps) {
  return (
    <View accessible role="alert" aria-live="polite" className={`flex-row items-center gap-2 ${className}`}>
      <Icon name={tone === 'danger' ? 'alert-circle' : 'warning'} size={18} color={tone} />
      <AppText variant="caption" tone={tone} className="flex-1">
        {text}
      </AppText>
    </View>
  );
}
