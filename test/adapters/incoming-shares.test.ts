import { File } from 'expo-file-system';
import { getResolvedSharedPayloadsAsync, type SharePayload } from 'expo-sharing';
import { Platform } from 'react-native';

import { resolveUri } from '../../src/adapters/file-uris';
import { createIncomingShares } from '../../src/adapters/incoming-shares';
import type { SourceFile } from '../../src/services/import-sources';
import { flushPromises } from '../support/flush-promises';
import { clearNativeFiles, writeNativeFile } from '../support/native-files';

const SHARE_URL = 'chatfolio://expo-sharing';

const mockSystem = {
  payloads: [] as SharePayload[],
  linkingUrl: null as string | null,
  urlListeners: new Set<(event: { url: string }) => void>(),
};

jest.mock('expo-crypto', () => ({ randomUUID: () => 'this-launch' }));
jest.mock('expo-linking', () => ({
  getLinkingURL: () => mockSystem.linkingUrl,
  addEventListener: (_type: string, listener: () => void) => {
    mockSystem.urlListeners.add(listener);
    return { remove: () => mockSystem.urlListeners.delete(listener) };
  },
}));
jest.mock('expo-sharing', () => ({
  getSharedPayloads: () => mockSystem.payloads,
  clearSharedPayloads: () => (mockSystem.payloads = []),
  getResolvedSharedPayloadsAsync: jest.fn(async () =>
    mockSystem.payloads.map(({ value }) =>
      value?.startsWith('content:')
        ? { contentUri: value, originalName: decodeURIComponent(value.split('/').at(-1) ?? ''), contentSize: 7 }
        : { contentUri: null },
    ),
  ),
}));

function openUrl(url: string): void {
  mockSystem.linkingUrl = url;
  mockSystem.urlListeners.forEach((listener) => listener({ url }));
}

function sharePayloads(payloads: SharePayload[]): void {
  mockSystem.payloads = payloads;
  openUrl(SHARE_URL);
}

function shareFiles(...names: string[]): void {
  const directoryUri = Platform.OS === 'ios' ? 'file:///group' : 'content://messenger';
  const uris = names.map((name) => writeNativeFile(`${directoryUri}/${encodeURIComponent(name)}`));
  sharePayloads(uris.map((value) => ({ shareType: 'file', value })));
}

function subscribeToShares(incomingShares = createIncomingShares()) {
  const shares: SourceFile[][] = [];
  const unsubscribe = incomingShares.subscribe((source) => source.kind === 'files' && shares.push(source.files));
  return { shares, unsubscribe };
}

beforeEach(() => {
  Object.assign(mockSystem, { payloads: [], linkingUrl: null, urlListeners: new Set() });
  jest.clearAllMocks();
  clearNativeFiles();
});

it('delivers the share that launched the app, with readable files', async () => {
  shareFiles('Chat #1.txt', 'IMG 1.jpg');

  const { shares } = subscribeToShares();
  await flushPromises();

  expect(shares).toMatchObject([[{ name: 'Chat #1.txt', bytes: 7 }, { name: 'IMG 1.jpg' }]]);
  expect(await new File(shares[0][0].uri).text()).toBe('content');
});

it('delivers nothing after a plain launch', async () => {
  const { shares } = subscribeToShares();
  await flushPromises();

  expect(shares).toEqual([]);
});

it('delivers a share once when its URL also arrives as an event', async () => {
  shareFiles('chat.zip');

  const { shares } = subscribeToShares();
  openUrl(SHARE_URL);
  await flushPromises();

  expect(shares).toHaveLength(1);
});

it('delivers the same file again when it is shared again', async () => {
  const { shares } = subscribeToShares();

  shareFiles('chat.zip');
  await flushPromises();
  shareFiles('chat.zip');
  await flushPromises();

  expect(shares).toHaveLength(2);
});

it('keeps a share that arrives while the previous one is being read', async () => {
  shareFiles('first.zip');
  const { shares } = subscribeToShares();
  await Promise.resolve();

  shareFiles('second.zip');
  await flushPromises();

  expect(shares).toMatchObject([[{ name: 'first.zip' }], [{ name: 'second.zip' }]]);
});

it('holds a share for the next subscriber when the first has unsubscribed', async () => {
  const incomingShares = createIncomingShares();
  shareFiles('chat.zip');
  const first = subscribeToShares(incomingShares);
  first.unsubscribe();
  await flushPromises();

  const second = subscribeToShares(incomingShares);
  await flushPromises();

  expect([first.shares.length, second.shares.length]).toEqual([0, 1]);
});

it('delivers a shared URL as no files, without resolving it', async () => {
  sharePayloads([{ shareType: 'url', value: 'https://example.com/chat.zip' }]);

  const { shares } = subscribeToShares();
  await flushPromises();

  expect(shares).toEqual([[]]);
  expect(getResolvedSharedPayloadsAsync).not.toHaveBeenCalled();
});

it('does not take shared text for the file that it names', async () => {
  const exportUri = writeNativeFile(resolveUri('documents/exports/a.pdf'));
  sharePayloads([{ shareType: 'text', value: exportUri }]);

  const { shares } = subscribeToShares();
  await flushPromises();

  expect(shares).toEqual([[]]);
  expect(new File(exportUri).exists).toBe(true);
});

it('delivers a file that cannot be read, so that the import reports it', async () => {
  if (Platform.OS === 'android') jest.mocked(getResolvedSharedPayloadsAsync).mockRejectedValueOnce(new Error('denied'));
  sharePayloads([{ shareType: 'file', value: 'file:///missing.zip' }]);

  const { shares } = subscribeToShares();
  await flushPromises();

  expect(shares).toMatchObject([[{ bytes: null }]]);
  expect(mockSystem.payloads).toEqual([]);
});

it('takes an opened file out of the Inbox, once', async () => {
  const inboxUri = writeNativeFile(resolveUri('documents/Inbox/Chat - Ana.zip'));
  openUrl(inboxUri);

  const { shares } = subscribeToShares();
  openUrl(inboxUri);
  await flushPromises();

  expect(shares).toMatchObject([[{ name: 'Chat - Ana.zip' }]]);
  expect(new File(inboxUri).exists).toBe(false);
});

it('ignores an opened file outside the Inbox', async () => {
  writeNativeFile(resolveUri('documents/exports/a.pdf'));
  openUrl(`${resolveUri('documents/Inbox')}/../exports/a.pdf`);

  const { shares } = subscribeToShares();
  await flushPromises();

  expect(shares).toEqual([]);
});
