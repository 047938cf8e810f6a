import { View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { ChatText } from '../../../components/ChatText';
import { Icon } from '../../../components/Icon';
import { useTheme } from '../../../contexts/theme-context';
import { getFormattedText } from '../../../core/chat/formatted-text';
import type { PollOption } from '../../../core/chat/model';
import { getTextDirection } from '../../../core/chat/text-direction';
import { formatCount, formatNumber } from '../../../core/format/quantities';
import { useBubble } from './bubble-context';

interface OptionRowProps {
  option: PollOption;
  totalVotes: number;
  directionClassName: string;
}

function OptionRow({ option: { label, votes }, totalVotes, directionClassName }: OptionRowProps) {
  const { colors } = useTheme();
  const { isOwn, textTone, mutedTone, highlight } = useBubble();
  return (
    <View
      accessible
      aria-label={votes === null ? label : `${label}, ${formatCount(votes, 'vote')}`}
      className="mt-1.5 gap-1"
    >
      <View className={`items-center gap-2 ${directionClassName}`}>
        {votes === null && <Icon name="ellipse-outline" size={16} color={mutedTone} />}
        <ChatText content={label} color={colors[textTone]} fontSize={15} highlight={highlight} className="flex-1" />
        {votes !== null && (
          <AppText variant="captionStrong" tone={mutedTone}>
            {formatNumber(votes)}
          </AppText>
        )}
      </View>
      {votes !== null && (
        <View className={`h-1.5 rounded-full ${directionClassName} ${isOwn ? 'bg-accentPressed' : 'bg-border'}`}>
          <View
            className={`rounded-full ${isOwn ? 'bg-onAccent' : 'bg-accent'}`}
            style={{ width: `${(100 * votes) / Math.max(1, totalVotes)}%` }}
          />
        </View>
      )}
    </View>
  );
}

export function Poll({ options }: { options: readonly PollOption[] }) {
  const { colors } = useTheme();
  const { message, textTone, mutedTone, highlight } = useBubble();
  const totalVotes = options.reduce((sum, { votes }) => sum + (votes ?? 0), 0);
  const hasVotes = options.some(({ votes }) => votes !== null);
  const directionClassName = getTextDirection(message.body) === 'rtl' ? 'flex-row-reverse' : 'flex-row';

  return (
    <View className="gap-0.5 px-2 py-1">
      <ChatText content={getFormattedText(message)} color={colors[textTone]} emphasis="bold" highlight={highlight} />
      <View className={`items-center gap-1 ${directionClassName}`}>
        <Icon name="stats-chart" size={12} color={mutedTone} />
        <AppText variant="caption" tone={mutedTone}>
          {hasVotes ? `Poll · ${formatCount(totalVotes, 'vote')}` : 'Poll'}
        </AppText>
      </View>
      {options.map((option, index) => (
        <OptionRow key={index} option={option} totalVotes={totalVotes} directionClassName={directionClassName} />
      ))}
    </View>
  );
}
