import { BottomSheetFlatList } from '@gorhom/bottom-sheet';
import { Pressable, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { CardDivider } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { Sheet } from '../../components/Sheet';
import { StatusView } from '../../components/StatusView';
import { ERROR_TEXTS } from '../../core/errors/error-texts';
import type { ListedPhoneNumber } from '../../core/exporter/document/list-phone-numbers';
import { formatCount } from '../../core/format/quantities';
import type { OptionsProps } from './options-props';
import { usePhoneNumbers } from './use-phone-numbers';

const SENDER_NOTE = 'A sender who is only a number always shows as Participant 1, 2 and so on.';

interface NumberRowProps {
  number: ListedPhoneNumber;
  isVisible: boolean;
  onToggle(): void;
}

function NumberRow({ number: { text, count, context }, isVisible, onToggle }: NumberRowProps) {
  const tone = isVisible ? 'onAccent' : 'textMuted';
  return (
    <Pressable
      role="switch"
      aria-label={`Leave ${text} visible. ${formatCount(count, 'time')}: ${context}`}
      aria-checked={isVisible}
      onPress={onToggle}
      className="gap-1 px-6 py-3 active:bg-accentSubtle"
    >
      <View className="flex-row items-center gap-3">
        <AppText variant="bodyStrong" className="flex-1">
          {text}
          <AppText variant="caption" tone="textMuted">{`  ${formatCount(count, 'time')}`}</AppText>
        </AppText>
        <View
          className={`flex-row items-center gap-1.5 rounded-full border px-3 py-1.5 ${isVisible ? 'border-accentFill bg-accentFill' : 'border-border'}`}
        >
          <Icon name={isVisible ? 'eye-outline' : 'eye-off-outline'} size={16} color={tone} />
          <AppText variant="captionStrong" tone={tone}>
            {isVisible ? 'Visible' : 'Hidden'}
          </AppText>
        </View>
      </View>
      <AppText variant="caption" tone="textMuted" numberOfLines={2}>
        {context}
      </AppText>
    </Pressable>
  );
}

function NumberList({ options, onChange }: OptionsProps) {
  const search = usePhoneNumbers(options);
  const exemptions = options.redactionExemptions;

  function toggleExemption(digits: string) {
    const otherExemptions = exemptions.filter((exemption) => exemption !== digits);
    onChange({ redactionExemptions: exemptions.includes(digits) ? otherExemptions : [...exemptions, digits] });
  }

  if (search.status === 'failed') return <StatusView icon="alert-circle-outline" isError {...ERROR_TEXTS.unexpected} />;
  if (search.status !== 'finished') {
    return <StatusView icon="search-outline" title="Looking for numbers" advice="A long chat takes a moment." />;
  }
  if (search.numbers.length === 0) {
    return <StatusView icon="checkmark-done-outline" title="No numbers in these messages" advice={SENDER_NOTE} />;
  }

  return (
    <BottomSheetFlatList
      data={search.numbers}
      keyExtractor={({ digits }: ListedPhoneNumber) => digits}
      ItemSeparatorComponent={CardDivider}
      ListHeaderComponent={
        <AppText variant="caption" tone="textMuted" className="px-6 pb-2">
          {`Tap a number to leave it visible, such as a claim number or your own. ${SENDER_NOTE}`}
        </AppText>
      }
      renderItem={({ item }: { item: ListedPhoneNumber }) => (
        <NumberRow
          number={item}
          isVisible={exemptions.includes(item.digits)}
          onToggle={() => toggleExemption(item.digits)}
        />
      )}
    />
  );
}

export function NumberReviewSheet({ onClose, ...optionsProps }: OptionsProps & { onClose(): void }) {
  return (
    <Sheet title="Review numbers" hasList onClose={onClose}>
      <NumberList {...optionsProps} />
    </Sheet>
  );
}
