import { useState } from 'react';
import { ScrollView, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { EmptyLibraryArtwork } from './EmptyLibraryArtwork';

const STEPS = [
  { title: 'Open the chat in your messenger', hint: 'Tap its name, or the menu and then More' },
  { title: 'Choose Export chat', hint: 'With or without media' },
  { title: 'Share it to Chatfolio', hint: 'Or save it and import it here' },
];

/** In less height the artwork would push the steps out of view. */
const MIN_HEIGHT_FOR_ARTWORK = 420;

/** The button is outside the scroll view, so that it shows on a small phone too. */
export function EmptyLibrary({ onImport }: { onImport(): void }) {
  const [hasArtwork, setHasArtwork] = useState(true);
  return (
    <>
      <ScrollView
        onLayout={({ nativeEvent }) => setHasArtwork(nativeEvent.layout.height >= MIN_HEIGHT_FOR_ARTWORK)}
        contentContainerClassName="grow justify-center gap-5 px-6 pb-2"
      >
        <View className="items-center gap-2">
          {hasArtwork && <EmptyLibraryArtwork />}
          <AppText role="heading" variant="title" className="text-center">
            Keep a chat for good
          </AppText>
          <AppText tone="textMuted" className="max-w-[300px] text-center">
            Turn it into a PDF or a web page. It never leaves your phone.
          </AppText>
        </View>
        <Card className="gap-4 p-4">
          {STEPS.map(({ title, hint }, index) => (
            <View key={title} accessible className="flex-row items-center gap-3">
              <View className="h-8 w-8 items-center justify-center rounded-full bg-accentSubtle">
                <AppText variant="bodyStrong" allowFontScaling={false}>
                  {index + 1}
                </AppText>
              </View>
              <View className="flex-1">
                <AppText variant="bodyStrong">{title}</AppText>
                <AppText variant="caption" tone="textMuted">
                  {hint}
                </AppText>
              </View>
            </View>
          ))}
        </Card>
      </ScrollView>
      <Button label="Import chat" icon="add" onPress={onImport} className="mx-6 mb-5 mt-3" />
    </>
  );
}
