import { StyleSheet, Text, View } from 'react-native';

import type { AdsProvider, BannerSlot } from '../../src/services/ads';
import { simulateRequest, type VendorBehavior } from './vendor-behavior';

interface FakeAdsProvider extends AdsProvider {
  calls: BannerSlot[];
}

const styles = StyleSheet.create({
  banner: { width: 320, height: 50, alignItems: 'center', justifyContent: 'center', backgroundColor: '#63617A' },
  label: { color: '#FFFFFF' },
});

export function createFakeAdsProvider(behavior: VendorBehavior = 'available'): FakeAdsProvider {
  const calls: BannerSlot[] = [];
  return {
    calls,
    async showBanner(slot) {
      calls.push(slot);
      await simulateRequest(behavior);
      return (
        <View style={styles.banner}>
          <Text style={styles.label}>Test banner</Text>
        </View>
      );
    },
  };
}
