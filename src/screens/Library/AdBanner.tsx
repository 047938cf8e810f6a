import { useEffect, useState, type ReactElement } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { View } from 'react-native';

import { useServices } from '../../contexts/services-context';
import type { AdsProvider, BannerSlot } from '../../services/ads';

/** A banner that arrives later would move the list while the user is reading or tapping it. */
const BANNER_TIMEOUT_MS = 5000;

async function loadBanner(ads: AdsProvider, slot: BannerSlot): Promise<ReactElement | null> {
  const requestedAtMs = Date.now();
  try {
    const banner = await ads.showBanner(slot);
    return Date.now() - requestedAtMs <= BANNER_TIMEOUT_MS ? banner : null;
  } catch {
    // The app works offline, so a vendor's failure is silent.
    return null;
  }
}

/** Has no height until a banner has loaded. */
export function AdBanner({ slot }: { slot: BannerSlot }) {
  const { ads } = useServices();
  const [banner, setBanner] = useState<ReactElement | null>(null);

  useEffect(() => {
    if (ads) void loadBanner(ads, slot).then(setBanner);
  }, [ads, slot]);

  if (banner === null) return null;
  return (
    <ErrorBoundary fallback={null}>
      <View role="complementary" aria-label="Advertisement" className="items-center py-2">
        {banner}
      </View>
    </ErrorBoundary>
  );
}
