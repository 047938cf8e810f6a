import type { ReactElement } from 'react';

export type BannerSlot = 'library';

export interface AdsProvider {
  /** Returns null when there is no banner to show. */
  showBanner(slot: BannerSlot): Promise<ReactElement | null>;
}
