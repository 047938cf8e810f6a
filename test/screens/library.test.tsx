import { act, fireEvent, screen, waitFor, within } from 'expo-router/testing-library';
import { Keyboard } from 'react-native';

import { setUpTestServices } from '../support/create-test-services';
import { renderApp } from '../support/render-app';
import { getInstantDaysAgo, seedChatImport, seedExportFile, writeStorageFile } from '../support/seed-library';
import { deleteStoredPath, listStoredPaths } from '../support/stored-files';

const getServices = setUpTestServices();

const getButton = (name: string | RegExp) => screen.getByRole('button', { name });
const listRowLabels = () =>
  screen.queryAllByRole('button', { name: /, (PDF|Web page), / }).map(({ props }) => props.accessibilityLabel);
const startRowAction = (actionName: string) =>
  fireEvent(getButton(/^Landlord,/), 'accessibilityAction', { nativeEvent: { actionName } });

async function renderLibrary() {
  const services = getServices();
  seedExportFile(services, { id: 'web', title: 'Großmutter', format: 'web', bytes: 48e6 });
  const file = seedExportFile(services, { title: 'Landlord', createdAt: getInstantDaysAgo(0) });
  await renderApp(services);
  return { services, file };
}

describe('Library', () => {
  it('lists the files, newest first', async () => {
    await renderLibrary();

    expect(listRowLabels()).toEqual([
      'Landlord, PDF, 486 pages · 6.2 MB, Today',
      expect.stringMatching(/^Großmutter, Web page, 48 MB, \d Apr 2024$/),
    ]);
  });

  it('combines the search and the format filter, and clears both from the no-results state', async () => {
    await renderLibrary();

    fireEvent.changeText(screen.getByLabelText('Search by title'), 'gross');
    expect(listRowLabels()).toEqual([expect.stringContaining('Großmutter')]);
    fireEvent.press(screen.getByRole('radio', { name: 'PDF' }));
    expect(screen.getByText('No PDFs found')).toBeOnTheScreen();
    fireEvent.press(getButton('Show all files'));

    expect(listRowLabels()).toHaveLength(2);
  });

  it('opens one share sheet for a double tap', async () => {
    const { services, file } = await renderLibrary();

    startRowAction('share');
    startRowAction('share');

    await waitFor(() => expect(services.shareSheet.shareFile).toHaveBeenCalled());
    expect(services.shareSheet.shareFile.mock.calls).toEqual([[file.path, 'application/pdf']]);
  });

  it('says so when the file to share is gone', async () => {
    const { services, file } = await renderLibrary();
    deleteStoredPath(services, file.path);

    startRowAction('share');

    expect(await screen.findByText(/could not be shared. It is no longer on this phone/)).toBeOnTheScreen();
  });

  it('keeps the typed title when renaming fails, and reports no title', async () => {
    const { services, file } = await renderLibrary();
    jest.spyOn(services.files, 'move').mockRejectedValueOnce(new Error(`cannot move ${file.path}`));
    startRowAction('rename');
    fireEvent.changeText(await screen.findByLabelText('Name'), ' Deposit ');

    fireEvent.press(getButton('Save'));
    await screen.findByText(/could not be renamed/);
    fireEvent.press(getButton('Save'));

    await waitFor(() => expect(screen.queryByLabelText('Name')).toBeNull());
    expect(listRowLabels()[0]).toMatch(/^Deposit, PDF/);
    expect(services.crashReporter.calls).toMatchObject([{ context: { operation: 'library' } }]);
    expect(JSON.stringify(services.crashReporter.calls)).not.toMatch(/Landlord|Deposit/);
  });

  it('keeps a file when its deletion is cancelled', async () => {
    const { services, file } = await renderLibrary();

    startRowAction('delete');
    fireEvent.press(within(await screen.findByLabelText('Delete this file?')).getByRole('button', { name: 'Cancel' }));

    expect(listRowLabels()).toHaveLength(2);
    expect(listStoredPaths(services, 'documents')).toContain(file.path);
  });

  it('closes the keyboard before it shows a prompt', async () => {
    await renderLibrary();
    const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss').mockClear();

    startRowAction('delete');

    await screen.findByText('Delete this file?');
    expect(dismissKeyboard).toHaveBeenCalledTimes(1);
  });

  it('hides the screen from screen readers behind a dialog', async () => {
    await renderLibrary();

    startRowAction('delete');

    await screen.findByText('Delete this file?');
    expect(listRowLabels()).toEqual([]);
  });

  it('hides an open dialog behind an incoming share', async () => {
    const { services } = await renderLibrary();
    startRowAction('delete');
    await screen.findByText('Delete this file?');

    act(() => services.deliverShare({ kind: 'files', files: [] }));

    await screen.findByText('Not a chat export');
    expect(screen.queryByText('Delete this file?')).toBeNull();
  });
});

describe('Recent chats', () => {
  it('reopens an import after a restart', async () => {
    const services = getServices();
    writeStorageFile(services, 'cache/inbox/chat.txt', '15/03/2024, 14:05 - Ana: Meet at the tram');
    const uri = services.files.getUri('cache/inbox/chat.txt');
    const firstLaunch = await renderApp(services);
    act(() =>
      services.deliverShare({ kind: 'files', files: [{ uri, name: 'WhatsApp Chat with Ana.txt', bytes: null }] }),
    );
    await screen.findByText(/Meet at the tram/);
    firstLaunch.unmount();
    await renderApp(services);

    fireEvent.press(getButton('7 days left'));

    expect(await screen.findByText(/Meet at the tram/)).toBeOnTheScreen();
  });

  it('explains an import that the system cleared from the cache', async () => {
    const services = getServices();
    deleteStoredPath(services, seedChatImport(services).workDir);
    await renderApp(services);

    fireEvent.press(getButton(/Lisbon trip/));

    expect(await screen.findByText('This chat is no longer here')).toBeOnTheScreen();
  });
});
