import { setAudioModeAsync, type AudioStatus } from 'expo-audio';
import { Platform } from 'react-native';

import { nativeAudio } from '../../src/adapters/audio';
import type { PlaybackStatus } from '../../src/services/audio';
import { flushPromises } from '../support/flush-promises';

const mockPlayer = {
  play: jest.fn(),
  pause: jest.fn(),
  seekTo: jest.fn(),
  remove: jest.fn(),
  release: jest.fn(),
  addListener: jest.fn(),
};

jest.mock('expo-audio', () => ({ createAudioPlayer: () => mockPlayer, setAudioModeAsync: jest.fn() }));

function createPlayer(uri = 'file:///voice.opus') {
  const statuses: PlaybackStatus[] = [];
  const player = nativeAudio.createPlayer(uri, (status) => statuses.push(status));
  const emitEvent = (event: Partial<AudioStatus>) =>
    mockPlayer.addListener.mock.calls[0][1]({ isLoaded: true, currentTime: 0, duration: 8, error: null, ...event });
  return { player, statuses, emitEvent };
}

beforeEach(() => {
  jest.resetAllMocks();
  jest.mocked(setAudioModeAsync).mockResolvedValue();
  mockPlayer.addListener.mockReturnValue({ remove: jest.fn() });
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue('18.4');
});

it('enables playback in silent mode before it plays', async () => {
  createPlayer().player.play();

  expect(setAudioModeAsync).toHaveBeenCalledWith(expect.objectContaining({ playsInSilentMode: true }));
  expect(mockPlayer.play).not.toHaveBeenCalled();
  await flushPromises();
  expect(mockPlayer.play).toHaveBeenCalled();
});

it('reports loading, playing and paused', () => {
  const { statuses, emitEvent } = createPlayer();

  emitEvent({ isLoaded: false, duration: 0 });
  emitEvent({ playing: true, currentTime: 1 });
  emitEvent({ isLoaded: false, currentTime: 5 });

  expect(statuses).toEqual([
    { state: 'loading', positionSec: 0, durationSec: null, failure: null },
    { state: 'playing', positionSec: 1, durationSec: 8, failure: null },
    { state: 'paused', positionSec: 5, durationSec: 8, failure: null },
  ]);
});

it('stays ended in the events after the end', () => {
  const { statuses, emitEvent } = createPlayer();

  emitEvent({ didJustFinish: true });
  emitEvent({ didJustFinish: false });

  expect(statuses.map(({ state }) => state)).toEqual(['ended', 'ended']);
});

it('plays from the start after the end', async () => {
  const { player, statuses, emitEvent } = createPlayer();
  emitEvent({ didJustFinish: true });

  player.play();
  await flushPromises();
  emitEvent({ playing: true });

  expect(mockPlayer.seekTo).toHaveBeenCalledWith(0, 0, 0);
  expect(statuses.at(-1)?.state).toBe('playing');
});

it('stays paused when the system refuses to play', async () => {
  mockPlayer.play.mockImplementation(() => {
    throw new Error('session activation failed');
  });
  const { player, statuses } = createPlayer();

  player.play();
  await flushPromises();

  expect(statuses).toMatchObject([{ state: 'paused' }]);
});

it.each([
  ['18.3.2', 'voice.opus', 'unsupportedFormat'],
  ['17.6', 'voice.OGG', 'unsupportedFormat'],
  ['17.6', 'voice.m4a', 'unreadableFile'],
  ['18.4', 'voice.opus', 'unreadableFile'],
  ['26.0', 'voice.opus', 'unreadableFile'],
])('keeps the failure of version %s with %s, which on iOS is %s', (version, name, iosFailure) => {
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(version);
  const { statuses, emitEvent } = createPlayer(`file:///${name}`);

  emitEvent({ error: 'Cannot Open' });
  emitEvent({});

  expect(statuses).toMatchObject([{ state: 'failed', failure: Platform.OS === 'ios' ? iosFailure : 'unreadableFile' }]);
});

it('neither plays nor reports after its release', async () => {
  const { player, statuses, emitEvent } = createPlayer();

  player.play();
  player.release();
  emitEvent({ playing: true });
  await flushPromises();

  expect(mockPlayer.release).toHaveBeenCalled();
  expect(mockPlayer.play).not.toHaveBeenCalled();
  expect(statuses).toEqual([]);
});
