import { act, screen, waitFor } from 'expo-router/testing-library';
import { Gallery } from 'react-native-zoom-toolkit';

import { setUpTestServices } from '../support/create-test-services';
import { pressButton, renderEdgeCaseChat, searchChat } from '../support/render-chat';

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

it('opens on the tapped photo, with its sender, date and caption, and shares it', async () => {
  await openGallery();

  await pressButton('Share photo');

  expect(screen.getByText('2 of 2')).toBeOnTheScreen();
  expect(screen.getByRole('heading', { name: 'Sam' })).toBeOnTheScreen();
  expect(screen.getByText('4 Apr 2024, 10:04')).toBeOnTheScreen();
  expect(screen.getByText(/^The boiler stopped/)).toBeOnTheScreen();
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
