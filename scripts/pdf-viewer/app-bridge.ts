import type { PageMessage, ViewerCommand } from '../../src/screens/Viewer/page-messages';
import { getAppBridge } from '../page-script/app-bridge';

export function postToApp(message: PageMessage): void {
  getAppBridge()?.postMessage(JSON.stringify(message));
}

export function subscribeToCommands(listener: (command: ViewerCommand) => void): void {
  window.addEventListener('message', ({ data }) => listener(JSON.parse(data)));
}
