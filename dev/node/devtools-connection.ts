import { spawn } from 'node:child_process';
import { EventEmitter, on, once } from 'node:events';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import type { Readable, Writable } from 'node:stream';

import { findChromiumPath } from './chromium';

const CHROMIUM_ARGUMENTS = [
  '--headless',
  '--remote-debugging-pipe',
  '--no-sandbox',
  '--no-first-run',
  '--no-startup-window',
  '--disable-dev-shm-usage',
  '--disable-extensions',
  '--disable-background-networking',
  '--disable-component-update',
  '--disable-renderer-backgrounding',
  '--host-resolver-rules=MAP * ~NOTFOUND',
  '--password-store=basic',
  '--use-mock-keychain',
  // Preloading the address bar and a spare renderer is half of the start-up time.
  '--disable-features=WebUIOmniboxPopup,WebUIOmniboxAimPopup,SpareRendererForSitePerProcess',
];

const MESSAGE_SEPARATOR = '\0';

interface ProtocolMessage {
  id?: number;
  method?: string;
  sessionId?: string;
  params?: unknown;
}

/** Pending calls reject when Chromium or one of its renderers ends. */
export interface DevToolsConnection {
  send<Result>(method: string, params: object, sessionId?: string): Promise<Result>;
  /** Buffers the events from this call on. */
  listenToEvents<Params>(method: string, sessionId: string): AsyncIterable<Params[]>;
  close(): Promise<void>;
}

function readMessages(stream: Readable, onMessage: (message: ProtocolMessage) => void): void {
  let partialMessage = '';
  stream.setEncoding('utf8').on('data', (text: string) => {
    const [firstPart = '', ...laterParts] = text.split(MESSAGE_SEPARATOR);
    partialMessage += firstPart;
    for (const part of laterParts) {
      onMessage(JSON.parse(partialMessage));
      partialMessage = part;
    }
  });
}

/** Starts Chromium and speaks the DevTools protocol over its pipe. Chromium exits when the pipe closes. */
export function connectToChromium(): DevToolsConnection {
  const executablePath = findChromiumPath();
  const profileDirectory = mkdtempSync(path.join(tmpdir(), 'chatfolio-chromium-'));
  const child = spawn(executablePath, [...CHROMIUM_ARGUMENTS, `--user-data-dir=${profileDirectory}`], {
    stdio: ['ignore', 'ignore', 'ignore', 'pipe', 'pipe'],
  });
  const [input, output] = [child.stdio[3] as Writable, child.stdio[4] as Readable];
  const messages = new EventEmitter().on('error', () => undefined);
  let exitError: Error | null = null;
  let lastId = 0;

  const exitPromise = new Promise<Error>((resolve) => {
    child.on('error', resolve).on('close', (code) => resolve(new Error(`Chromium exited with code ${code}`)));
  }).then((error) => {
    exitError = error;
    messages.emit('error', error);
    rmSync(profileDirectory, { recursive: true, force: true, maxRetries: 5 });
  });
  // A broken pipe means that Chromium has ended, which `exitPromise` reports.
  for (const stream of [input, output]) stream.on('error', () => undefined);
  readMessages(output, (message) => {
    if (message.method === 'Inspector.targetCrashed') messages.emit('error', new Error('the renderer crashed'));
    else if (message.method) messages.emit(`${message.sessionId} ${message.method}`, message.params);
    else messages.emit(String(message.id), message);
  });

  return {
    async send(method, params, sessionId) {
      if (exitError) throw exitError;
      const id = (lastId += 1);
      input.write(JSON.stringify({ id, method, params, sessionId }) + MESSAGE_SEPARATOR);
      const [{ result, error }] = await once(messages, String(id));
      if (error) throw new Error(`${method} failed: ${error.message}`);
      return result;
    },
    listenToEvents: (method, sessionId) => on(messages, `${sessionId} ${method}`),
    async close() {
      input.end();
      await exitPromise;
    },
  };
}
