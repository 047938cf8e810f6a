export const VENDOR_BEHAVIORS = ['available', 'slow', 'unreachable', 'refusing'] as const;
export type VendorBehavior = (typeof VENDOR_BEHAVIORS)[number];

/** Settles as a network call to a vendor would. A slow call stays pending, which outlasts any timeout. */
export async function simulateRequest(behavior: VendorBehavior): Promise<void> {
  if (behavior === 'slow') await new Promise(() => undefined);
  if (behavior === 'unreachable') throw new TypeError('Network request failed');
  if (behavior === 'refusing') throw new Error('The vendor answered with status 403');
}
