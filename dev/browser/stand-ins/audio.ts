import type { Audio as AudioService, PlaybackStatus } from '../../../src/services/audio';

const STATUS_EVENTS = ['loadedmetadata', 'playing', 'pause', 'timeupdate', 'ended', 'error'];

function getState(element: HTMLAudioElement): PlaybackStatus['state'] {
  if (element.error) return 'failed';
  if (element.ended) return 'ended';
  if (element.readyState === element.HAVE_NOTHING) return 'loading';
  return element.paused ? 'paused' : 'playing';
}

export const browserAudio: AudioService = {
  createPlayer(uri, onStatus) {
    const element = new Audio(uri);
    const subscription = new AbortController();
    const reportStatus = () =>
      onStatus({
        state: getState(element),
        positionSec: element.currentTime,
        durationSec: Number.isFinite(element.duration) ? element.duration : null,
        failure: element.error ? 'unreadableFile' : null,
      });
    for (const event of STATUS_EVENTS) element.addEventListener(event, reportStatus, { signal: subscription.signal });

    return {
      // A rejection repeats what the `error` and `pause` events report.
      play: () => void element.play().catch(() => undefined),
      pause: () => element.pause(),
      seekTo: (positionSec) => void (element.currentTime = positionSec),
      release() {
        subscription.abort();
        element.pause();
      },
    };
  },
};
