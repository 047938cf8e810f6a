import { expect, type Page } from '@playwright/test';
import path from 'node:path';
import { pathToFileURL } from 'node:url';

import { parsePageMessage, type PageMessage, type ViewerCommand } from '../../src/screens/Viewer/page-messages';

const VIEWER_URL = pathToFileURL(path.join(__dirname, '../../assets/generated/pdf-viewer.html')).href;

/** Loads the PDF viewer from a file URL, as a phone does, takes the role of the app, and waits for the first reply. */
export async function openPdfViewer(page: Page, content: Buffer) {
  const messages: PageMessage[] = [];
  let readBytes = 0;
  const sendCommand = (command: ViewerCommand) =>
    page.evaluate((data) => window.dispatchEvent(new MessageEvent('message', { data })), JSON.stringify(command));

  await page.exposeFunction('postToApp', async (data: string) => {
    const message = parsePageMessage(data);
    if (message === null) throw new Error(`data ${data} is not a page message`);
    if (message.type !== 'readRange') return void messages.push(message);
    readBytes += message.length;
    const base64 = content.toString('base64', message.offset, message.offset + message.length);
    await sendCommand({ type: 'range', requestId: message.requestId, base64 });
  });
  await page.addInitScript('window.ReactNativeWebView = { postMessage: (data) => postToApp(data) }');
  await page.goto(VIEWER_URL);
  await sendCommand({ type: 'open', bytes: content.length });
  await expect.poll(() => messages.length, { timeout: 60_000 }).toBeGreaterThan(0);

  return {
    messages,
    sendCommand,
    getReadBytes: () => readBytes,
    getPosition: () => messages.findLast((message) => message.type === 'position')?.position,
  };
}
