import { fireEvent, screen, waitFor, within } from 'expo-router/testing-library';

import { setUpTestServices } from '../../support/create-test-services';
import { pauseMethod } from '../../support/pause-method';
import {
  pressButton,
  pressControl,
  renderChat,
  renderEdgeCaseChat,
  renderSampleChat,
  searchChat,
} from '../../support/render-chat';
import { writeTranscriptSource } from '../../support/transcript-source';

const getServices = setUpTestServices();

describe('search', () => {
  it('counts the matches, and wraps around from the first to the last', async () => {
    await renderEdgeCaseChat(getServices());

    await searchChat('BOILER');
    await screen.findByText('1 of 2 matches');
    await pressButton('Previous match');

    expect(screen.getByText('2 of 2 matches')).toBeOnTheScreen();
    const row = within(await screen.findByTestId('message-16'));
    expect(row.getAllByTestId('active-match')[0]).toHaveTextContent('boiler');
  });

  it('lists each match with its sender, date and snippet', async () => {
    await renderEdgeCaseChat(getServices());

    await searchChat('plumber');
    await pressButton('Show all matches');

    expect(await screen.findByRole('button', { name: /Noor/ })).toHaveTextContent(/5 Apr 2024….*send a plumber/);
  });

  it('says when nothing matches', async () => {
    await renderEdgeCaseChat(getServices());

    await searchChat('xylophone');

    expect(await screen.findByText('No matches')).toBeOnTheScreen();
  });

  it('removes the highlights when it closes', async () => {
    await renderEdgeCaseChat(getServices());
    await searchChat('thanks');
    await screen.findByTestId('active-match');

    await pressButton('Close search');

    expect(screen.queryByTestId(/match$/)).toBeNull();
  });
});

it('offers no day outside the chat', async () => {
  await renderEdgeCaseChat(getServices());
  await pressButton('Jump to date');

  expect(screen.getByRole('button', { name: '2 April 2024' })).toBeDisabled();
  expect(screen.getByRole('button', { name: '6 April 2024' })).toBeDisabled();
  expect(screen.getByRole('button', { name: 'Next month' })).toBeDisabled();
});

it('jumps to the first message of a day', async () => {
  const lines = [...Array<string>(300).fill('15/03/2024, 14:05 - Ana: Friday'), '16/03/2024, 09:00 - Ana: Saturday'];
  await renderChat(getServices(), writeTranscriptSource(getServices(), 'Ana.txt', lines));
  await pressButton('Jump to date');

  await pressButton('16 March 2024');

  expect(await screen.findByTestId('message-300', { includeHiddenElements: true })).toBeOnTheScreen();
});

describe('chat details', () => {
  it('asks a group for the owner until the prompt is dismissed', async () => {
    await renderEdgeCaseChat(getServices());

    await pressButton('Not now');

    await waitFor(() => expect(screen.queryByText('Which one is you?')).toBeNull());
  });

  it('asks nothing when the export shows the owner and the date order', async () => {
    await renderSampleChat(getServices(), { isGroup: false, media: 'none', messageCount: 8 });
    expect(screen.queryByText('Which one is you?')).toBeNull();

    await pressButton(/chat details/);

    expect(screen.getByRole('radio', { checked: true })).toHaveTextContent(/Me · /);
    expect(screen.queryByRole('switch')).toBeNull();
  });

  it('restores the original name from an empty field', async () => {
    await renderEdgeCaseChat(getServices());
    await pressButton(/chat details/);

    for (const [currentName, typedName] of [
      ['Noor', 'Landlord'],
      ['Landlord', ' '],
    ]) {
      await pressButton(`Rename ${currentName}`);
      fireEvent.changeText(await screen.findByLabelText('Name'), typedName);
      await pressButton('Save');
    }

    expect(await screen.findByRole('button', { name: 'Rename Noor' })).toBeOnTheScreen();
  });

  it('disables Export until the chat is parsed with the swapped dates', async () => {
    await renderEdgeCaseChat(getServices());
    const getExportButton = () => screen.getByText('Export', { includeHiddenElements: true });
    const { resume } = pauseMethod(getServices().files, 'readRange');
    await pressButton(/chat details/);

    await pressControl('switch', /Swap day and month/);

    expect(getExportButton()).toBeDisabled();
    resume();
    await screen.findByText('4 Mar 2024 to 4 May 2024');
    expect(getExportButton()).toBeEnabled();
  });

  it('shows a failed save and keeps the previous choice', async () => {
    await renderEdgeCaseChat(getServices());
    await pressButton(/chat details/);
    jest.spyOn(getServices().keyValueStore, 'setString').mockImplementation(() => {
      throw new Error('ENOSPC');
    });

    fireEvent.press(screen.getByRole('radio', { name: /Sam/ }));

    expect(await screen.findByText(/could not be saved/)).toBeOnTheScreen();
    expect(screen.getByRole('radio', { name: /Sam/ })).not.toBeChecked();
  });
});
