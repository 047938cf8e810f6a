export type PlaybackFailure = 'unsupportedFormat' | 'unreadableFile';

export interface PlaybackStatus {
  state: 'loading' | 'playing' | 'paused' | 'ended' | 'failed';
  positionSec: number;
  /** Null until the file has loaded. */
  durationSec: number | null;
  /** Null unless `state` is `failed`. */
  failure: PlaybackFailure | null;
}

export interface AudioPlayer {
  play(): void;
  pause(): void;
  seekTo(positionSec: number): void;
  /** Stops playback and frees the player. No status is reported afterwards. */
  release(): void;
}

export interface Audio {
  /** The player starts paused. Every failure arrives through `onStatus`; no method throws. */
  createPlayer(uri: string, onStatus: (status: PlaybackStatus) => void): AudioPlayer;
}
