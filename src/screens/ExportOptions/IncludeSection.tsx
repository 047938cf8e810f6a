import { Fragment } from 'react';

import { Card, CardDivider } from '../../components/Card';
import { Section } from '../../components/Section';
import { SwitchRow } from '../../components/SwitchRow';
import type { OptionsProps } from './options-props';

const SWITCHES = [
  { optionName: 'includePhotos', label: 'Photos', icon: 'image-outline' },
  { optionName: 'includeStickers', label: 'Stickers', icon: 'happy-outline' },
  { optionName: 'includeVoice', label: 'Voice notes', icon: 'mic-outline' },
  { optionName: 'includeSystem', label: 'System messages', icon: 'information-circle-outline' },
] as const;

export function IncludeSection({ options, onChange }: OptionsProps) {
  return (
    <Section title="Include">
      <Card>
        {SWITCHES.map(({ optionName, label, icon }, index) => (
          <Fragment key={optionName}>
            {index > 0 && <CardDivider />}
            <SwitchRow
              icon={icon}
              label={label}
              isOn={options[optionName]}
              onChange={(isOn) => onChange({ [optionName]: isOn })}
            />
          </Fragment>
        ))}
      </Card>
    </Section>
  );
}
