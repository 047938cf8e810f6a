import { router } from 'expo-router';
import { act, fireEvent, screen, waitFor } from 'expo-router/testing-library';

import { createImportSource } from '../../dev/node/source-reader';
import { setUpTestServices } from '../support/create-test-services';
import { writeLargePageExport } from '../support/large-page-export';
import { pauseMethod } from '../support/pause-method';
import { renderApp } from '../support/render-app';
import { pressButton, pressControl, renderChat } from '../support/render-chat';
import { listStoredPaths } from '../support/stored-files';
import { writeTranscriptSource } from '../support/transcript-source';

const getServices = setUpTestServices();

const GROUP_LINES = [
  '15/03/2024, 14:00 - Ana created the group',
  '15/03/2024, 14:05 - Ana: The claim number is 4471902356',
  '16/03/2024, 09:00 - Ben: Thanks',
  '17/03/2024, 18:30 - Cy: See you',
];

const getExportButton = () => screen.getByRole('button', { name: 'Export' });
const listStoredFiles = () => [
  ...listStoredPaths(getServices(), 'documents'),
  ...listStoredPaths(getServices(), 'cache/temporary'),
];

async function openExportOptions() {
  const app = await renderApp(getServices());
  act(() =>
    getServices().deliverShare(writeTranscriptSource(getServices(), 'WhatsApp Chat with Trip.txt', GROUP_LINES)),
  );
  await pressButton('Export');
  await screen.findByText(/will be exported/);
  return app;
}

async function startWebExport() {
  await pressControl('radio', 'Web page');
  await pressButton('Export');
}

async function shareAnotherChat() {
  const source = writeTranscriptSource(getServices(), 'Dee.txt', ['15/03/2024, 14:05 - Dee: Another chat']);
  act(() => getServices().deliverShare(source));
  await screen.findByText(/Another chat/);
}

describe('Export Options', () => {
  it('updates the count when a filter changes', async () => {
    await openExportOptions();

    await pressControl('switch', 'System messages');

    expect(screen.getByText(/^3 messages will be exported/)).toBeOnTheScreen();
  });

  it('takes the paper from Settings', async () => {
    getServices().device.regionCode = 'US';

    await openExportOptions();

    expect(screen.getByRole('radio', { name: 'Letter' })).toBeChecked();
  });

  it('warns about a web page above 200 MB without blocking it', async () => {
    const directory = getServices().root.resolvePath('large');
    writeLargePageExport(directory);
    await renderChat(getServices(), createImportSource(directory));
    await pressButton('Export');

    await pressControl('radio', 'Web page');

    expect(screen.getByText(/A page over 200 MB/)).toBeOnTheScreen();
    expect(getExportButton()).toBeEnabled();
  });

  it('blocks the export when storage is low', async () => {
    await openExportOptions();

    jest.spyOn(getServices().files, 'getFreeBytes').mockResolvedValue(1000);

    await screen.findByText(/This export needs .* of free space/);
    expect(getExportButton()).toBeDisabled();
  });
});

describe('Progress', () => {
  it('goes back from the Viewer to the Library', async () => {
    const app = await openExportOptions();
    await startWebExport();
    await screen.findByTestId('web-view');

    await pressButton('Back');

    expect(app.getPathname()).toBe('/');
  });

  it('writes one file after a double tap on Export', async () => {
    await openExportOptions();
    await pressControl('radio', 'Web page');
    const exportButton = getExportButton();

    fireEvent.press(exportButton);
    fireEvent.press(exportButton);

    await screen.findByTestId('web-view');
    expect(listStoredFiles()).toHaveLength(1);
  });

  it('removes the partial file after Cancel', async () => {
    await openExportOptions();
    const { pausedMethod, resume } = pauseMethod(getServices().fonts, 'readFontBase64');
    await startWebExport();
    await waitFor(() => expect(pausedMethod).toHaveBeenCalled());

    await pressButton('Cancel');
    resume();

    await screen.findByText(/will be exported/);
    expect(listStoredFiles()).toEqual([]);
  });

  it('asks before the back button stops an export', async () => {
    await openExportOptions();
    pauseMethod(getServices().files, 'openWriter');
    await startWebExport();
    await screen.findByText('Making your web page');

    act(() => router.back());

    expect(await screen.findByText('Stop this export?')).toBeOnTheScreen();
  });

  it('leaves the Library unchanged when the file cannot be moved into it', async () => {
    await openExportOptions();
    jest.spyOn(getServices().files, 'move').mockRejectedValue(new Error('ENOSPC'));

    await startWebExport();

    await screen.findByText('Not enough storage');
    expect(listStoredFiles()).toEqual([]);
  });

  it('succeeds on a retry after a failure', async () => {
    await openExportOptions();
    jest.spyOn(getServices().files, 'move').mockRejectedValueOnce(new Error('EIO'));
    await startWebExport();

    await pressButton('Try again');

    await screen.findByTestId('web-view');
    expect(listStoredFiles()).toHaveLength(1);
  });

  it('goes back from the Viewer to an export that is still running', async () => {
    const { files } = getServices();
    await openExportOptions();
    const openWriter = jest.spyOn(files, 'openWriter').mockReturnValueOnce(new Promise(() => undefined));
    await startWebExport();
    await waitFor(() => expect(openWriter).toHaveBeenCalled());
    await shareAnotherChat();
    await pressButton('Export');
    await startWebExport();
    await screen.findByTestId('web-view');

    await pressButton('Back');

    expect(await screen.findByRole('progressbar')).toBeOnTheScreen();
    expect(screen.getByText('Trip')).toBeOnTheScreen();
  });

  it('finishes an export while a shared chat is open over it', async () => {
    await openExportOptions();
    const { resume } = pauseMethod(getServices().fonts, 'readFontBase64');
    await startWebExport();
    await shareAnotherChat();

    resume();

    await waitFor(() => expect(listStoredPaths(getServices(), 'documents')).toHaveLength(1));
    expect(screen.getByText(/Another chat/)).toBeOnTheScreen();
  });
});
