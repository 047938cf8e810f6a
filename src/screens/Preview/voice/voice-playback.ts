import type { Audio, AudioPlayer, PlaybackStatus } from '../../../services/audio';

export interface VoiceNote {
  messageIndex: number;
  uri: string;
}

/** Plays one voice note at a time. It lives outside the rows, so playback survives their recycling. */
export interface VoicePlayback {
  subscribe(listener: () => void): () => void;
  /** Returns null unless the message is the one that is loaded. */
  getStatus(messageIndex: number): PlaybackStatus | null;
  getPlayingIndex(): number | null;
  play(note: VoiceNote): void;
  pause(): void;
  seek(note: VoiceNote, positionSec: number): void;
  stop(): void;
}

interface Session {
  messageIndex: number;
  player: AudioPlayer;
  status: PlaybackStatus;
  /** A seek that waits for the file to load. */
  pendingPositionSec: number | null;
}

const INITIAL_STATUS: PlaybackStatus = { state: 'loading', positionSec: 0, durationSec: null, failure: null };

export function createVoicePlayback(audio: Audio): VoicePlayback {
  const listeners = new Set<() => void>();
  let session: Session | null = null;

  const notifyListeners = () => listeners.forEach((listener) => listener());

  function stop() {
    session?.player.release();
    session = null;
    notifyListeners();
  }

  function updateStatus(status: PlaybackStatus) {
    if (!session) return;
    if (status.state === 'ended') return stop();
    const { pendingPositionSec, player } = session;
    session.status = { ...status, positionSec: pendingPositionSec ?? status.positionSec };
    if (pendingPositionSec !== null && status.state !== 'loading') {
      session.pendingPositionSec = null;
      player.seekTo(pendingPositionSec);
    }
    notifyListeners();
  }

  function loadNote({ messageIndex, uri }: VoiceNote): Session {
    if (session?.messageIndex === messageIndex) return session;
    stop();
    const player = audio.createPlayer(uri, updateStatus);
    session = { messageIndex, player, status: INITIAL_STATUS, pendingPositionSec: null };
    return session;
  }

  function seek(note: VoiceNote, positionSec: number) {
    const noteSession = loadNote(note);
    noteSession.pendingPositionSec = positionSec;
    updateStatus(noteSession.status);
  }

  return {
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    getStatus: (messageIndex) => (session?.messageIndex === messageIndex ? session.status : null),
    getPlayingIndex: () => (session?.status.state === 'playing' ? session.messageIndex : null),
    play: (note) => loadNote(note).player.play(),
    pause: () => session?.player.pause(),
    seek,
    stop,
  };
}
