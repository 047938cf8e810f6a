import { createAudioPlayer, setAudioModeAsync, type AudioStatus } from 'expo-audio';
import { Platform } from 'react-native';

import type { Audio, AudioPlayer, PlaybackFailure, PlaybackStatus } from '../services/audio';

const STATUS_INTERVAL_MS = 100;
const FIRST_IOS_WITH_OGG = { major: 18, minor: 4 };
const INITIAL_STATUS: PlaybackStatus = { state: 'loading', positionSec: 0, durationSec: null, failure: null };

function canPlayOgg(): boolean {
  if (Platform.OS !== 'ios') return true;
  const [major = 0, minor = 0] = Platform.Version.split('.').map(Number);
  return major === FIRST_IOS_WITH_OGG.major ? minor >= FIRST_IOS_WITH_OGG.minor : major > FIRST_IOS_WITH_OGG.major;
}

/** The native error is localised text without a code, so the cause is inferred from the file and the system. */
function inferFailure(uri: string): PlaybackFailure {
  return /\.(opus|ogg)$/i.test(uri) && !canPlayOgg() ? 'unsupportedFormat' : 'unreadableFile';
}

/** The library flags the end in one event only, and reports Android as not loaded during each seek. */
function getNextState(previousState: PlaybackStatus['state'], event: AudioStatus): PlaybackStatus['state'] {
  if (event.didJustFinish || previousState === 'ended') return 'ended';
  if (event.playing) return 'playing';
  return previousState === 'loading' && !event.isLoaded ? 'loading' : 'paused';
}

function createPlayer(uri: string, onStatus: (status: PlaybackStatus) => void): AudioPlayer {
  const player = createAudioPlayer({ uri }, { updateInterval: STATUS_INTERVAL_MS });
  let status = INITIAL_STATUS;
  let isReleased = false;
  let lastCommand = setAudioModeAsync({ playsInSilentMode: true, interruptionMode: 'doNotMix' }).catch(() => undefined);

  function reportStatus(changes: Partial<PlaybackStatus>): void {
    if (isReleased || status.state === 'failed') return;
    status = { ...status, ...changes };
    onStatus(status);
  }

  /** Runs commands in order. iOS refuses to play during a call, which leaves the player paused. */
  function enqueueCommand(command: () => void | Promise<void>): void {
    lastCommand = lastCommand
      .then(() => (isReleased ? undefined : command()))
      .catch(() => reportStatus({ state: 'paused' }));
  }

  async function seekTo(positionSec: number): Promise<void> {
    // Without zero tolerances, iOS may land anywhere in the file.
    await player.seekTo(positionSec, 0, 0);
    if (status.state === 'ended') reportStatus({ state: 'paused', positionSec });
  }

  async function play(): Promise<void> {
    if (status.state === 'ended') await seekTo(0);
    player.play();
  }

  const subscription = player.addListener('playbackStatusUpdate', (event) => {
    if (event.error) return reportStatus({ state: 'failed', failure: inferFailure(uri) });
    // Android would resume by itself at the next seek.
    if (event.didJustFinish) enqueueCommand(() => player.pause());
    const durationSec = event.duration > 0 ? event.duration : status.durationSec;
    reportStatus({ state: getNextState(status.state, event), positionSec: event.currentTime, durationSec });
  });

  return {
    play: () => enqueueCommand(play),
    seekTo: (positionSec) => enqueueCommand(() => seekTo(positionSec)),
    pause: () => enqueueCommand(() => player.pause()),
    release() {
      if (isReleased) return;
      isReleased = true;
      subscription.remove();
      // Pausing ends the audio session, so that other apps resume. `remove` only unregisters the player.
      player.pause();
      player.remove();
      player.release();
    },
  };
}

export const nativeAudio: Audio = { createPlayer };
