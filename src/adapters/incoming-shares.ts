import { addEventListener, getLinkingURL } from 'expo-linking';
import {
  clearSharedPayloads,
  getResolvedSharedPayloadsAsync,
  getSharedPayloads,
  type SharePayload,
} from 'expo-sharing';
import { Platform } from 'react-native';

import type { ImportSource, IncomingShares, SourceFile } from '../services/import-sources';
import { isInboxFile } from './inbox';
import { stageSystemCopy } from './staging';

/** The share extension has copied each file; the payload's value is the copy's URL. */
function readIosFiles(payloads: SharePayload[]): Promise<SourceFile[]> {
  const filePayloads = payloads.filter(({ shareType }) => shareType !== 'text' && shareType !== 'url');
  return Promise.all(filePayloads.map(({ value }) => stageSystemCopy(value)));
}

/** Depends on patches/expo-sharing, which also turns open-with into a share and leaves the files uncopied. */
async function readAndroidFiles(payloads: SharePayload[]): Promise<SourceFile[]> {
  // Resolving a URL would fetch it.
  if (payloads.some(({ shareType }) => shareType === 'url')) return [];
  try {
    return (await getResolvedSharedPayloadsAsync()).flatMap(({ contentUri, originalName, contentSize }) =>
      contentUri ? [{ uri: contentUri, name: originalName ?? '', bytes: contentSize ?? null }] : [],
    );
  } catch {
    // The provider refused the query. The import then fails to read the files and says so.
    return payloads.map(({ value }) => ({ uri: value, name: '', bytes: null }));
  }
}

async function takeSharedFiles(): Promise<SourceFile[] | null> {
  const payloads = getSharedPayloads();
  if (payloads.length === 0) return null;
  const files = await (Platform.OS === 'ios' ? readIosFiles(payloads) : readAndroidFiles(payloads));
  const hasNewerShare = getSharedPayloads()[0]?.value !== payloads[0]?.value;
  if (!hasNewerShare) clearSharedPayloads();
  return files;
}

async function takeOpenedFile(url: string | null): Promise<SourceFile[] | null> {
  return url !== null && isInboxFile(url) ? [await stageSystemCopy(url)] : null;
}

/** Taking a share removes it from the system's store, so a repeated check finds nothing and each arrives once. */
export function createIncomingShares(): IncomingShares {
  const undeliveredSources: ImportSource[] = [];
  const listeners = new Set<(source: ImportSource) => void>();
  let lastCheck = Promise.resolve();

  async function deliverShares(url: string | null): Promise<void> {
    for (const files of [await takeSharedFiles(), await takeOpenedFile(url)]) {
      if (files) undeliveredSources.push({ kind: 'files', files });
    }
    if (listeners.size === 0) return;
    for (const source of undeliveredSources.splice(0)) listeners.forEach((listener) => listener(source));
  }

  function scheduleCheck(url: string | null): void {
    const runCheck = () => deliverShares(url);
    lastCheck = lastCheck.then(runCheck, runCheck);
  }

  return {
    subscribe(listener) {
      listeners.add(listener);
      const subscription = addEventListener('url', ({ url }) => scheduleCheck(url));
      scheduleCheck(getLinkingURL());
      return () => {
        listeners.delete(listener);
        subscription.remove();
      };
    },
  };
}
