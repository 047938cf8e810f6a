import { getAppBridge } from './app-bridge';

const BROWSER_ADVICE = 'This browser cannot play this voice note. ';
const APP_ADVICE = 'This phone cannot play this voice note. Share the page to play it on another device.';

function createSaveLink(audio: HTMLAudioElement): HTMLAnchorElement {
  const link = document.createElement('a');
  link.href = audio.src;
  link.download = audio.dataset.name ?? '';
  link.textContent = 'Save it';
  return link;
}

export function explainPlaybackErrors(): void {
  document.addEventListener(
    'error',
    ({ target }) => {
      if (!(target instanceof HTMLAudioElement)) return;
      const note = document.createElement('p');
      note.className = 'voice-error';
      note.setAttribute('role', 'alert');
      // The app's web view cannot download.
      note.append(...(getAppBridge() ? [APP_ADVICE] : [BROWSER_ADVICE, createSaveLink(target)]));
      target.replaceWith(note);
    },
    { capture: true },
  );
}
