import { Asset } from 'expo-asset';

/**
 * Returns the `file:` URI of a bundled asset. A release build uses no network: iOS returns the file in the app bundle,
 * and Android copies the raw resource into the cache.
 */
export async function loadAssetUri(moduleId: number): Promise<string> {
  const { localUri } = await Asset.fromModule(moduleId).downloadAsync();
  if (!localUri) throw new Error(`asset with moduleId ${moduleId} has no localUri`);
  return localUri;
}
