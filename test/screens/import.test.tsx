import { act, screen, waitFor } from 'expo-router/testing-library';

import type { ImportSource } from '../../src/services/import-sources';
import { createStore } from '../../src/store/create-store';
import { selectChatImports } from '../../src/store/imports-slice';
import { setUpTestServices } from '../support/create-test-services';
import { pauseMethod } from '../support/pause-method';
import { renderApp } from '../support/render-app';
import { pressButton } from '../support/render-chat';
import { listStoredPaths } from '../support/stored-files';
import { writeTranscriptSource } from '../support/transcript-source';

const getServices = setUpTestServices();

function writeChat(name: string): ImportSource {
  return writeTranscriptSource(getServices(), `WhatsApp Chat with ${name}.txt`, [
    `15/03/2024, 14:05 - ${name}: Hello from ${name}`,
  ]);
}

const shareSource = (source: ImportSource) => act(() => getServices().deliverShare(source));

it('opens the Preview of a picked file', async () => {
  getServices().picker.pickFiles.mockResolvedValue(writeChat('Ana'));
  await renderApp(getServices(), '/import');

  await pressButton(/Choose a file/);

  expect(await screen.findByText(/Hello from Ana/)).toBeOnTheScreen();
});

it('imports the share that launched the app', async () => {
  const source = writeChat('Ana');
  const subscribe = (listener: (source: ImportSource) => void) => (listener(source), () => undefined);

  await renderApp({ ...getServices(), incomingShares: { subscribe } });

  expect(await screen.findByText(/Hello from Ana/)).toBeOnTheScreen();
});

it('imports a share while another chat is open', async () => {
  await renderApp(getServices());
  shareSource(writeChat('Ana'));
  await screen.findByText(/Hello from Ana/);

  shareSource(writeChat('Ben'));

  expect(await screen.findByText(/Hello from Ben/)).toBeOnTheScreen();
});

it('keeps both chats when a second share arrives during an import', async () => {
  const { pausedMethod, resume } = pauseMethod(getServices().sources, 'copyFile');
  await renderApp(getServices());
  shareSource(writeChat('Ana'));
  await waitFor(() => expect(pausedMethod).toHaveBeenCalled());

  shareSource(writeChat('Ben'));
  resume();

  await screen.findByText(/Hello from Ben/);
  expect(selectChatImports(createStore(getServices()).getState())).toHaveLength(2);
});

it('still reports a failed import when a second share follows it', async () => {
  const { pausedMethod, resume } = pauseMethod(getServices().sources, 'copyFile');
  await renderApp(getServices());
  shareSource(writeTranscriptSource(getServices(), 'notes.txt', ['Milk']));
  await waitFor(() => expect(pausedMethod).toHaveBeenCalled());

  shareSource(writeChat('Ben'));
  resume();

  expect(await screen.findByText('Not a chat export: notes.txt')).toBeOnTheScreen();
  await screen.findByText(/Hello from Ben/);
});

it('drops a waiting share when the user leaves a running import', async () => {
  const { pausedMethod } = pauseMethod(getServices().sources, 'copyFile');
  const releaseSource = jest.spyOn(getServices().sources, 'releaseSource');
  const waitingSource = writeChat('Ben');
  await renderApp(getServices());
  shareSource(writeChat('Ana'));
  await waitFor(() => expect(pausedMethod).toHaveBeenCalled());
  shareSource(waitingSource);

  await pressButton('Back');
  await pressButton('Import chat');

  expect(screen.getByRole('button', { name: /Choose a file/ })).toBeOnTheScreen();
  expect(releaseSource).toHaveBeenCalledWith(waitingSource);
});

it('explains a share that holds no file', async () => {
  await renderApp(getServices());

  shareSource({ kind: 'files', files: [] });

  expect(await screen.findByText(/a link or a piece of text/)).toBeOnTheScreen();
});

it('explains a picker failure', async () => {
  getServices().picker.pickDirectory.mockRejectedValue(new Error('provider is unavailable'));
  await renderApp(getServices(), '/import');

  await pressButton(/Choose a folder/);

  expect(await screen.findByText('Cannot read this file')).toBeOnTheScreen();
});

it('leaves nothing behind after Cancel', async () => {
  const { resume } = pauseMethod(getServices().sources, 'copyFile');
  await renderApp(getServices());
  shareSource(writeChat('Ana'));

  await pressButton('Cancel');
  resume();

  await screen.findByRole('button', { name: /Choose a file/ });
  expect(listStoredPaths(getServices(), 'cache')).toEqual([]);
});

it('leaves nothing behind when the record cannot be saved', async () => {
  await renderApp(getServices());
  jest.spyOn(getServices().keyValueStore, 'setString').mockImplementation(() => {
    throw new Error('ENOSPC');
  });

  shareSource(writeChat('Ana'));

  await screen.findByText('Not enough storage');
  expect(listStoredPaths(getServices(), 'cache')).toEqual([]);
});
