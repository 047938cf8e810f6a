import { fireEvent, screen, waitFor, within } from 'expo-router/testing-library';

import { FONT_CREDITS } from '../../src/core/exporter/fonts/font-licenses.generated';
import { createStore } from '../../src/store/create-store';
import { setUpTestServices } from '../support/create-test-services';
import { renderApp } from '../support/render-app';
import { pressButton } from '../support/render-chat';
import { seedChatImport, seedExportFile } from '../support/seed-library';
import { listStoredPaths } from '../support/stored-files';

const getServices = setUpTestServices();

async function confirmDeletion(dialogTitle: string) {
  fireEvent.press(within(await screen.findByLabelText(dialogTitle)).getByRole('button', { name: 'Delete' }));
}

async function renderWithChats() {
  const services = getServices();
  seedChatImport(services, { id: 'trip', chatName: 'Lisbon trip', bytes: 184e6 });
  seedChatImport(services, { id: 'dad', chatName: 'Dad', bytes: 28e6 });
  const file = seedExportFile(services, { importId: 'trip' });
  await renderApp(services, '/settings');
  return { services, file };
}

describe('Settings', () => {
  it('keeps the theme, the clock and the paper for the next launch', async () => {
    await renderApp(getServices(), '/settings');

    for (const name of ['Dark', '12-hour', 'Legal']) fireEvent.press(screen.getByRole('radio', { name }));

    expect(screen.getByRole('radio', { name: 'Dark' })).toBeChecked();
    expect(createStore(getServices()).getState().settings).toEqual({
      theme: 'dark',
      defaultClock: 'h12',
      defaultPaper: 'Legal',
    });
  });

  it('shows a setting that could not be saved as unchanged, with the cause', async () => {
    await renderApp(getServices(), '/settings');
    jest.spyOn(getServices().keyValueStore, 'setString').mockImplementation(() => {
      throw new Error('ENOSPC');
    });

    fireEvent.press(screen.getByRole('radio', { name: 'Letter' }));

    expect(await screen.findByText(/could not be saved. This phone is running out of space/)).toBeOnTheScreen();
    expect(screen.getByRole('radio', { name: 'A4' })).toBeChecked();
  });

  it('deletes one imported chat, and shows the storage that remains', async () => {
    const { services } = await renderWithChats();

    await pressButton('2 · 212 MB');
    await pressButton('Delete Lisbon trip');
    await confirmDeletion('Delete this chat?');
    await pressButton('Back');

    expect(await screen.findByText('1 · 28 MB')).toBeOnTheScreen();
    await waitFor(async () => expect(await services.files.listNames('cache/imports')).toEqual(['dad']));
  });

  it('deletes all imported chats and keeps their exports', async () => {
    const { services, file } = await renderWithChats();

    await pressButton(/Imported chats/);
    await pressButton('Delete all');
    await confirmDeletion('Delete all chats?');

    await screen.findByText('No imported chats');
    await waitFor(async () => expect(await services.files.listNames('cache/imports')).toEqual([]));
    expect(listStoredPaths(services, 'documents')).toContain(file.path);
  });

  it('credits every bundled font and shows the licence', async () => {
    await renderApp(getServices(), '/settings');

    await pressButton('Font licences');

    for (const { name } of FONT_CREDITS) expect(screen.getByText(name)).toBeOnTheScreen();
    expect(screen.getByText(/PERMISSION & CONDITIONS/)).toBeOnTheScreen();
  });
});
