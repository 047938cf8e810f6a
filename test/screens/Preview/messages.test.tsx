import { Image } from 'expo-image';
import { act, fireEvent, screen, waitFor, within } from 'expo-router/testing-library';
import sharp from 'sharp';

import { createImportSource } from '../../../dev/node/source-reader';
import { setUpTestServices } from '../../support/create-test-services';
import { createFakeAudio } from '../../support/fake-audio';
import { pressButton, renderChat, renderEdgeCaseChat, renderSampleChat, searchChat } from '../../support/render-chat';
import { writeStorageFile } from '../../support/seed-library';
import { writeTranscriptSource } from '../../support/transcript-source';

const getServices = setUpTestServices();

const findRow = async (messageIndex: number) => within(await screen.findByTestId(`message-${messageIndex}`));

function renderLines(lines: string[]): Promise<void> {
  return renderChat(getServices(), writeTranscriptSource(getServices(), 'WhatsApp Chat with Ana.txt', lines));
}

describe('messages', () => {
  it('shows the day, the markers and the placeholders', async () => {
    await renderEdgeCaseChat(getServices());

    expect(screen.getByRole('heading', { name: 'Wednesday 3 April 2024' })).toBeOnTheScreen();
    expect((await findRow(4)).getByLabelText('Sam, Edited · 09:03')).toBeOnTheScreen();
    expect((await findRow(5)).getByText('This message was deleted')).toBeOnTheScreen();
    expect((await findRow(7)).getByText('Media not included')).toBeOnTheScreen();
    expect((await findRow(8)).getByText('Content not included')).toBeOnTheScreen();
  });

  it('sets the direction and the typeface per message', async () => {
    await renderLines(['15/03/2024, 14:05 - Ana: مرحبا', '15/03/2024, 14:05 - Ana: Hello']);

    expect(screen.getByText('مرحبا')).toHaveStyle({ writingDirection: 'rtl', fontFamily: 'NotoSansArabic_400Regular' });
    expect(await screen.findByText('Hello')).toHaveStyle({ writingDirection: 'ltr', fontFamily: 'Inter_400Regular' });
  });

  it('keeps a phone number in right-to-left text in order, also across a search match', async () => {
    await renderLines(['15/03/2024, 14:05 - Ana: أضاف +44 7700 900123']);

    await searchChat('7700');

    await screen.findByTestId('active-match');
    expect(screen.getByText('أضاف \u202A+44 7700 900123\u202C')).toBeOnTheScreen();
  });

  it.each([
    ['beside a short text', 'Hello', { marginLeft: 'auto' }],
    ['below a long text', 'Shall we meet at the tram stop at half past six?', { alignSelf: 'flex-end' }],
  ] as const)('puts the time %s', async (_position, text, expectedStyle) => {
    await renderLines([`15/03/2024, 14:05 - Ana: ${text}`]);

    expect(screen.getByLabelText(/^Ana, 14:05/)).toHaveStyle(expectedStyle);
  });

  it('opens web and mail links, and makes no other scheme a link', async () => {
    await renderLines(['15/03/2024, 14:05 - Ana: https://example.org/a ana@example.org tel:123 file:///a']);

    screen.getAllByRole('link').forEach((link) => fireEvent.press(link));

    expect(screen.getAllByRole('link')).toHaveLength(2);
    expect(getServices().links.openWebPage.mock.calls).toEqual([['https://example.org/a']]);
    expect(getServices().links.openMailApp.mock.calls).toEqual([['mailto:ana@example.org']]);
  });

  it('shows a reply with its quote, and marks the target on a tap', async () => {
    await renderSampleChat(getServices(), { platform: 'web', messageCount: 6 });

    await pressButton(/Reply to You: On my way/);

    expect((await findRow(2)).getByTestId('flashed-message')).toBeOnTheScreen();
  });

  it('shares the file of a tile once for a double tap, and shows a failure', async () => {
    await renderEdgeCaseChat(getServices());
    const { shareFile } = getServices().shareSheet;
    shareFile.mockRejectedValue(new Error('refused'));
    await searchChat('tenancy');
    const tile = await screen.findByRole('button', { name: /Tenancy agreement/ });

    fireEvent.press(tile);
    fireEvent.press(tile);

    expect(await screen.findByText(/could not be shared/)).toBeOnTheScreen();
    expect(shareFile.mock.calls).toEqual([[expect.stringMatching(/signed copy\.pdf$/)]]);
  });
});

describe('a photo sent as a document', () => {
  async function renderReceipt(): Promise<void> {
    const image = sharp({ create: { width: 8, height: 8, channels: 4, background: 'transparent' } });
    writeStorageFile(getServices(), 'chat/Receipt.png', await image.png().toBuffer());
    writeStorageFile(getServices(), 'chat/chat.txt', '15/03/2024, 14:05 - Ana: Receipt.png (file attached)');
    await renderChat(getServices(), createImportSource(getServices().root.resolvePath('chat')));
  }

  it('shows its file name', async () => {
    await renderReceipt();

    expect(screen.getByText('Receipt.png')).toBeOnTheScreen();
  });

  it('has a white backdrop', async () => {
    await renderReceipt();

    await waitFor(() => expect(screen.UNSAFE_getByType(Image).props.style).toMatchObject({ backgroundColor: 'white' }));
  });
});

describe('voice notes', () => {
  async function playVoiceNote() {
    const audio = createFakeAudio();
    getServices().audio.createPlayer.mockImplementation(audio.createPlayer);
    await renderSampleChat(getServices(), { messageCount: 40 });
    await pressButton('Play voice note');
    const player = audio.getPlayer(0);
    act(() => player.reportStatus({ positionSec: 3 }));
    return player;
  }

  it('shows the elapsed time, seeks and pauses', async () => {
    const player = await playVoiceNote();
    expect(screen.getByText('0:03')).toBeOnTheScreen();

    fireEvent(screen.getByLabelText('Position in voice note'), 'valueChange', 0);
    await pressButton('Pause voice note');

    expect(player.seekTo).toHaveBeenCalledWith(0);
    expect(player.pause).toHaveBeenCalledTimes(1);
  });

  it('keeps playing while its row is recycled for another note', async () => {
    const player = await playVoiceNote();

    await searchChat('no notes');
    expect((await findRow(33)).getByRole('button', { name: 'Play voice note' })).toBeOnTheScreen();
    await searchChat('dinner tonight');

    await waitFor(async () => expect((await findRow(7)).getByText('0:03')).toBeOnTheScreen());
    expect(player.release).not.toHaveBeenCalled();
  });

  it('stops when another screen opens', async () => {
    const player = await playVoiceNote();

    await pressButton('Export');

    await waitFor(() => expect(player.release).toHaveBeenCalledTimes(1));
  });

  it('says why playback failed', async () => {
    const player = await playVoiceNote();

    act(() => player.reportStatus({ state: 'failed', failure: 'unsupportedFormat' }));

    expect(await screen.findByText(/cannot play this audio format/)).toBeOnTheScreen();
  });
});
