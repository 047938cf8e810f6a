import { Fragment } from 'react';
import { ScrollView } from 'react-native';

import { AppText } from '../../components/AppText';
import { Card, CardDivider } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { Section } from '../../components/Section';
import { FONT_CREDITS, FONT_LICENSE } from '../../core/exporter/fonts/font-licenses.generated';
import { ICON_FONT_LICENSE } from './icon-font-license';

/** Joins the hard-wrapped lines of each paragraph. A line in capitals is a heading, and keeps its break. */
function unwrapLines(text: string): string {
  return text.replace(/^-+\n/gm, '').replace(/(?<!^[A-Z &]*)\n(?!\n)/gm, ' ');
}

function LicenseText({ name, text }: { name: string; text: string }) {
  return (
    <Section title={name}>
      <Card className="p-4">
        <AppText variant="caption" tone="textMuted" selectable>
          {unwrapLines(text)}
        </AppText>
      </Card>
    </Section>
  );
}

export function LicensesScreen() {
  return (
    <Screen>
      <ScreenHeader title="Font licences" />
      <ScrollView contentContainerClassName="gap-5 p-6">
        <AppText tone="textMuted">
          These fonts come with Chatfolio and are built into your files. They are used under the {FONT_LICENSE.name}.
        </AppText>
        <Card>
          {FONT_CREDITS.map(({ name, copyright }, index) => (
            <Fragment key={name}>
              {index > 0 && <CardDivider />}
              <ListRow label={name} description={copyright} />
            </Fragment>
          ))}
        </Card>
        <LicenseText {...FONT_LICENSE} />
        <LicenseText {...ICON_FONT_LICENSE} />
      </ScrollView>
    </Screen>
  );
}
