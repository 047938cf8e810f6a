import { Card, CardDivider } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { Section } from '../../components/Section';
import { SwitchRow } from '../../components/SwitchRow';
import type { OptionsProps } from './options-props';

export function RecordSection({ options, onChange, onReviewNumbers }: OptionsProps & { onReviewNumbers(): void }) {
  const visibleCount = options.redactionExemptions.length;
  return (
    <Section title="For sending to others">
      <Card>
        <SwitchRow
          icon="eye-off-outline"
          label="Hide phone numbers"
          isOn={options.hideNumbers}
          onChange={(hideNumbers) => onChange({ hideNumbers })}
        />
        <CardDivider />
        {options.hideNumbers && (
          <>
            <ListRow
              icon="list-outline"
              label="Review numbers"
              value={visibleCount === 0 ? 'All hidden' : `${visibleCount} visible`}
              onPress={onReviewNumbers}
            />
            <CardDivider />
          </>
        )}
        <SwitchRow
          icon="shield-checkmark-outline"
          label="Record details"
          description="Numbers each message, marks what is left out and describes the source file"
          isOn={options.includeProvenance}
          onChange={(includeProvenance) => onChange({ includeProvenance })}
        />
      </Card>
    </Section>
  );
}
