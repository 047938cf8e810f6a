import type { PlaybackStatus } from '../../src/services/audio';

function createFakePlayer(onStatus: (status: PlaybackStatus) => void) {
  return {
    play: jest.fn(),
    pause: jest.fn(),
    seekTo: jest.fn(),
    release: jest.fn(),
    reportStatus: (status: Partial<PlaybackStatus>) =>
      onStatus({ state: 'playing', positionSec: 0, durationSec: 20, failure: null, ...status }),
  };
}

/** An audio service whose players report only what the test tells them to. */
export function createFakeAudio() {
  const players: ReturnType<typeof createFakePlayer>[] = [];
  return {
    createPlayer(_uri: string, onStatus: (status: PlaybackStatus) => void) {
      const player = createFakePlayer(onStatus);
      players.push(player);
      return player;
    },
    /** `index` counts the players in the order of their creation. */
    getPlayer(index: number) {
      const player = players[index];
      if (!player) throw new Error(`index ${index} has no player; ${players.length} were created`);
      return player;
    },
  };
}
