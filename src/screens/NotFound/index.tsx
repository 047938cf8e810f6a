import { useRouter } from 'expo-router';

import { Button } from '../../components/Button';
import { Screen } from '../../components/Screen';
import { StatusView } from '../../components/StatusView';

export function NotFoundScreen() {
  const router = useRouter();
  return (
    <Screen>
      <StatusView icon="compass-outline" title="Nothing here" advice="This link does not lead anywhere in Chatfolio.">
        <Button label="Go to Library" onPress={() => router.dismissTo('/')} />
      </StatusView>
    </Screen>
  );
}
