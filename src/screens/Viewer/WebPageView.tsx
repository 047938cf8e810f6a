import { useState } from 'react';
import { View } from 'react-native';

import { useServices } from '../../contexts/services-context';
import { useOpenLink } from '../../hooks/use-open-link';
import type { StoragePath } from '../../services/file-system';
import { LoadingOverlay } from './LoadingOverlay';
import { parsePageMessage } from './page-messages';

export function WebPageView({ path, onFailure }: { path: StoragePath; onFailure(error: unknown): void }) {
  const { WebView } = useServices();
  const openLink = useOpenLink();
  const [isLoaded, setIsLoaded] = useState(false);

  function handleMessage(data: string) {
    const message = parsePageMessage(data);
    if (message?.type === 'link') openLink(message.url);
  }

  return (
    <View className="flex-1">
      <WebView
        source={{ kind: 'file', path }}
        onMessage={handleMessage}
        onLoad={() => setIsLoaded(true)}
        onError={() => onFailure(new Error(`the web view failed to show path "${path}"`))}
        onOpenLink={openLink}
      />
      {!isLoaded && <LoadingOverlay />}
    </View>
  );
}
