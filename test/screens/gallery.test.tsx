import { act, fireEvent, screen, waitFor } from 'expo-router/testing-library';
import sharp from 'sharp';
import { Gallery } from 'react-native-zoom-toolkit';

import { createImportSource } from '../../dev/node/source-reader';
import { setUpTestServices } from '../support/create-test-services';
import { pressButton, renderChat, renderEdgeCaseChat, searchChat } from '../support/render-chat';
import { writeStorageFile } from '../support/seed-library';

const getServices = setUpTestServices();

async function openGallery(): Promise<void> {
  await renderEdgeCaseChat(getServices());
  await searchChat('engineer');
  await pressButton('Photo from Sam');
  await waitFor(() => {
    expect(screen.getByLabelText('Photo 2')).toBeOnTheScreen();
    expect(screen.getByText('This photo could not be read')).toBeOnTheScreen();
  });
}

it('opens on the tapped photo, with its sender, date and caption', async () => {
  await openGallery();

  expect(screen.getByText('2 of 2')).toBeOnTheScreen();
  expect(screen.getByRole('heading', { name: 'Sam' })).toBeOnTheScreen();
  expect(screen.getByText('4 Apr 2024, 10:04')).toBeOnTheScreen();
  expect(screen.getByText(/^The boiler stopped/)).toBeOnTheScreen();
});

it('shares the photo on screen', async () => {
  await openGallery();

  await pressButton('Share photo');

  expect(getServices().shareSheet.shareFile).toHaveBeenCalledWith(expect.stringMatching(/portrait\.jpg$/));
});

it('moves to the previous photo', async () => {
  await openGallery();

  await pressButton('Previous photo');

  expect(await screen.findByText('1 of 2')).toBeOnTheScreen();
  expect(screen.getByRole('heading', { name: 'Noor' })).toBeOnTheScreen();
});

it('goes back only to the Preview when a released pull is reported twice', async () => {
  await openGallery();
  const { onVerticalPull } = screen.UNSAFE_getByType(Gallery).props;

  await act(async () => [300, 200].forEach((translateY) => onVerticalPull({ translateY, released: true })));

  expect(await screen.findByLabelText('Search this chat')).toBeOnTheScreen();
});

it('holds only the neighbours of a photo in a chat with 10,000 photos', async () => {
  const photo = await sharp({ create: { width: 8, height: 8, channels: 3, background: 'red' } })
    .jpeg()
    .toBuffer();
  writeStorageFile(getServices(), 'album/photo.jpg', photo);
  writeStorageFile(
    getServices(),
    'album/chat.txt',
    '15/03/2024, 14:05 - Ana: photo.jpg (file attached)\n'.repeat(10_000),
  );
  await renderChat(getServices(), createImportSource(getServices().root.resolvePath('album')));

  fireEvent.press((await screen.findAllByRole('button', { name: 'Photo from Ana' }))[1]);

  await screen.findByText('2 of 10,000');
  await waitFor(() => expect(screen.getAllByLabelText(/^Photo \d+$/)).toHaveLength(3));
});
