import { ScrollView } from 'react-native';

import { Card, CardDivider } from '../../components/Card';
import { LargeTitle } from '../../components/LargeTitle';
import { ListRow } from '../../components/ListRow';
import { Screen } from '../../components/Screen';
import { Section } from '../../components/Section';
import { SegmentedControl, type Segment } from '../../components/SegmentedControl';
import { CLOCK_SEGMENTS, PAPER_SEGMENTS } from '../../components/SegmentedControl/export-segments';
import type { Settings } from '../../persistence/settings-repository';
import { useSettingsViewModel } from './use-settings-view-model';

const THEME_SEGMENTS: Segment<Settings['theme']>[] = [
  { value: 'light', label: 'Light', icon: 'sunny-outline' },
  { value: 'dark', label: 'Dark', icon: 'moon-outline' },
  { value: 'system', label: 'System', icon: 'phone-portrait-outline' },
];

export function SettingsScreen() {
  const { settings, importUsage, fileUsage, appVersion, changeSettings, openImportedChats, openLicenses } =
    useSettingsViewModel();

  return (
    <Screen hasBottomBar>
      <LargeTitle title="Settings" />
      <ScrollView contentContainerClassName="gap-5 px-6 pb-6">
        <Section title="Theme">
          <SegmentedControl
            label="Theme"
            segments={THEME_SEGMENTS}
            value={settings.theme}
            onChange={(theme) => changeSettings({ theme })}
          />
        </Section>
        <Section title="Default clock">
          <SegmentedControl
            label="Default clock"
            segments={CLOCK_SEGMENTS}
            value={settings.defaultClock}
            onChange={(defaultClock) => changeSettings({ defaultClock })}
          />
        </Section>
        <Section title="Default paper">
          <SegmentedControl
            label="Default paper"
            segments={PAPER_SEGMENTS}
            value={settings.defaultPaper}
            onChange={(defaultPaper) => changeSettings({ defaultPaper })}
          />
        </Section>
        <Section title="Storage">
          <Card>
            <ListRow
              icon="chatbubbles-outline"
              label="Imported chats"
              value={importUsage}
              onPress={openImportedChats}
            />
            <CardDivider />
            <ListRow icon="documents-outline" label="Files" value={fileUsage} />
          </Card>
        </Section>
        <Section title="Privacy">
          <Card>
            <ListRow
              icon="lock-closed-outline"
              label="Your chats stay on this phone"
              description="Messages, names and media are never uploaded. Crash and speed reports hold only technical details and a random ID."
            />
            <CardDivider />
            <ListRow
              icon="cloud-offline-outline"
              label="Files are not backed up"
              description="They are left out of phone backups and go when you remove the app. Share a file to keep a copy."
            />
          </Card>
        </Section>
        <Section title="About">
          <Card>
            <ListRow
              icon="information-circle-outline"
              label={`Chatfolio ${appVersion}`}
              description="Chatfolio is not affiliated with, or endorsed by, the messenger or its owner."
            />
            <CardDivider />
            <ListRow icon="text-outline" label="Font licences" onPress={openLicenses} />
          </Card>
        </Section>
      </ScrollView>
    </Screen>
  );
}
