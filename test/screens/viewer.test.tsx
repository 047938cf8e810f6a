import { act, fireEvent, screen, waitFor } from 'expo-router/testing-library';
import { useImperativeHandle } from 'react';
import { View } from 'react-native';

import type { ExportFormat } from '../../src/core/exporter/export-options';
import type { PageMessage } from '../../src/screens/Viewer/page-messages';
import type { WebViewProps } from '../../src/services/web-view';
import { setUpTestServices } from '../support/create-test-services';
import { renderApp } from '../support/render-app';
import { seedExportFile } from '../support/seed-library';
import { deleteStoredPath } from '../support/stored-files';

const getServices = setUpTestServices();

const POSITION = { pageNumber: 1, pageCount: 2169, canZoomIn: true, canZoomOut: false };

const getButton = (name: string | RegExp) => screen.getByRole('button', { name });
const fireWebViewEvent = (name: string, data?: string) => fireEvent(screen.getByTestId('web-view'), name, data);
const postToApp = (message: PageMessage) => fireWebViewEvent('message', JSON.stringify(message));

async function renderViewer(format: ExportFormat) {
  const commands: unknown[] = [];
  function WebView({ ref, ...props }: WebViewProps) {
    useImperativeHandle(ref, () => ({ postMessage: (data) => commands.push(JSON.parse(data)) }));
    return <View testID="web-view" {...props} />;
  }
  const services = getServices();
  const file = seedExportFile(services, { format }, '0123456789');
  await renderApp({ ...services, WebView }, `/viewer/${file.id}`);
  await screen.findByTestId('web-view');
  fireWebViewEvent('load');
  return { services, file, commands };
}

describe('Viewer', () => {
  it('gives the PDF viewer the size on disk, then the ranges that it asks for', async () => {
    const { commands } = await renderViewer('pdf');

    postToApp({ type: 'readRange', requestId: 7, offset: 2, length: 3 });

    await waitFor(() => expect(commands).toHaveLength(2));
    expect(commands).toEqual([
      { type: 'open', bytes: 10 },
      { type: 'range', requestId: 7, base64: btoa('234') },
    ]);
  });

  it('shows the loading state until the first page is drawn', async () => {
    await renderViewer('pdf');
    expect(screen.getByText('Opening your file…')).toBeOnTheScreen();

    postToApp({ type: 'position', position: POSITION });

    expect(screen.queryByText('Opening your file…')).toBeNull();
    expect(screen.getByText('1 of 2,169')).toBeOnTheScreen();
    expect(getButton('Previous page')).toBeDisabled();
    expect(getButton('Zoom out')).toBeDisabled();
  });

  it('goes only to a page that exists, typed in any digits', async () => {
    const { commands } = await renderViewer('pdf');
    postToApp({ type: 'position', position: POSITION });
    fireEvent.press(getButton(/Go to page/));

    fireEvent.changeText(await screen.findByLabelText('Page number'), '2170');
    expect(screen.getByText('Enter a page from 1 to 2,169.')).toBeOnTheScreen();
    expect(getButton('Go')).toBeDisabled();
    fireEvent.changeText(screen.getByLabelText('Page number'), '١٢');
    fireEvent.press(getButton('Go'));

    expect(commands.at(-1)).toEqual({ type: 'goToPage', pageNumber: 12 });
  });

  it.each(['pdf', 'web'] as const)('opens web and mail links of a %s file outside, and no others', async (format) => {
    const { links } = (await renderViewer(format)).services;

    postToApp({ type: 'link', url: 'https://example.com' });
    postToApp({ type: 'link', url: 'file:///etc/hosts' });
    fireWebViewEvent('message', 'not JSON');
    fireWebViewEvent('openLink', 'mailto:ana@example.com');

    expect(links.openWebPage.mock.calls).toEqual([['https://example.com']]);
    expect(links.openMailApp.mock.calls).toEqual([['mailto:ana@example.com']]);
  });

  it('still shares a file that it cannot show, and loads it again on request', async () => {
    const { services, file } = await renderViewer('web');

    fireWebViewEvent('error');
    fireEvent.press(getButton('Share'));
    await waitFor(() => expect(services.shareSheet.shareFile).toHaveBeenCalledWith(file.path, 'text/html'));
    fireEvent.press(getButton('Try again'));

    expect(await screen.findByTestId('web-view')).toBeOnTheScreen();
    expect(JSON.stringify(services.crashReporter.calls)).not.toContain('Lisbon');
  });

  it('fails when the PDF viewer never answers', async () => {
    await renderViewer('pdf');
    postToApp({ type: 'failed' });
    jest.useFakeTimers();
    await act(async () => fireEvent.press(getButton('Try again')));

    act(() => jest.advanceTimersByTime(60_000));
    jest.useRealTimers();

    expect(screen.getByText('Cannot show this file')).toBeOnTheScreen();
  });

  it('offers to remove a file that has disappeared', async () => {
    const { services, file } = await renderViewer('pdf');
    deleteStoredPath(services, file.path);

    postToApp({ type: 'readRange', requestId: 0, offset: 0, length: 1 });
    fireEvent.press(await screen.findByRole('button', { name: 'Try again' }));
    fireEvent.press(await screen.findByRole('button', { name: 'Remove from Library' }));

    expect(await screen.findByText('Keep a chat for good')).toBeOnTheScreen();
  });

  it('shows the missing-file state for an unknown id', async () => {
    await renderApp(getServices(), '/viewer/unknown');

    expect(screen.getByText('This file is gone')).toBeOnTheScreen();
  });
});
