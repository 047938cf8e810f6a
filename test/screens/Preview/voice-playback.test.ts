import { createVoicePlayback } from '../../../src/screens/Preview/voice/voice-playback';
import { createFakeAudio } from '../../support/fake-audio';

const FIRST_NOTE = { messageIndex: 1, uri: 'file:///1.opus' };
const SECOND_NOTE = { messageIndex: 2, uri: 'file:///2.opus' };

function createPlayback() {
  const audio = createFakeAudio();
  return { audio, playback: createVoicePlayback(audio) };
}

describe('createVoicePlayback', () => {
  it('releases the previous note when another one plays', () => {
    const { audio, playback } = createPlayback();

    playback.play(FIRST_NOTE);
    playback.play(SECOND_NOTE);

    expect(audio.getPlayer(0).release).toHaveBeenCalledTimes(1);
    expect(audio.getPlayer(1).play).toHaveBeenCalledTimes(1);
    expect(playback.getStatus(FIRST_NOTE.messageIndex)).toBeNull();
  });

  it('resumes a paused note with the same player', () => {
    const { audio, playback } = createPlayback();

    playback.play(FIRST_NOTE);
    playback.pause();
    playback.play(FIRST_NOTE);

    expect(audio.getPlayer(0).play).toHaveBeenCalledTimes(2);
  });

  it('delays a seek until the file has loaded', () => {
    const { audio, playback } = createPlayback();

    playback.seek(FIRST_NOTE, 7);
    expect(audio.getPlayer(0).seekTo).not.toHaveBeenCalled();
    audio.getPlayer(0).reportStatus({ state: 'paused' });

    expect(audio.getPlayer(0).seekTo.mock.calls).toEqual([[7]]);
    expect(playback.getStatus(FIRST_NOTE.messageIndex)).toMatchObject({ state: 'paused', positionSec: 7 });
  });

  it('releases a note at its end', () => {
    const { audio, playback } = createPlayback();

    playback.play(FIRST_NOTE);
    audio.getPlayer(0).reportStatus({ state: 'ended' });

    expect(audio.getPlayer(0).release).toHaveBeenCalledTimes(1);
    expect(playback.getStatus(FIRST_NOTE.messageIndex)).toBeNull();
  });
});
