import { act, fireEvent, screen } from 'expo-router/testing-library';

import { setUpTestServices } from '../../support/create-test-services';
import { renderChat } from '../../support/render-chat';
import { writeTranscriptSource } from '../../support/transcript-source';

const getServices = setUpTestServices();

const HIDDEN = { includeHiddenElements: true };
/** The thumb can move by 1,000 px. */
const TRACK_LAYOUT = { width: 400, height: 1052 };
const MESSAGES_PER_DAY = 100;

/** The chat starts on 13 March 2024. */
function renderMessages(messageCount: number): Promise<void> {
  const lines = Array.from(
    { length: messageCount },
    (_, index) => `${13 + Math.floor(index / MESSAGES_PER_DAY)}/03/2024, 14:05 - Ana: Message ${index}`,
  );
  return renderChat(getServices(), writeTranscriptSource(getServices(), 'Ana.txt', lines));
}

async function fireThumbEvent(eventName: string, pageY: number): Promise<void> {
  await act(async () => fireEvent(screen.getByTestId('scroll-thumb', HIDDEN), eventName, { nativeEvent: { pageY } }));
}

async function pressThumb(): Promise<void> {
  await renderMessages(1001);
  fireEvent(screen.getByTestId('scroll-track', HIDDEN), 'layout', { nativeEvent: { layout: TRACK_LAYOUT } });
  fireEvent.scroll(screen.getByTestId('message-list'), { nativeEvent: { contentOffset: { x: 0, y: 0 } } });
  await fireThumbEvent('responderGrant', 0);
}

it('is absent in a chat of one page', async () => {
  await renderMessages(120);

  expect(screen.queryByTestId('scroll-track', HIDDEN)).toBeNull();
});

it('takes no touches before the list scrolls', async () => {
  await renderMessages(121);

  expect(screen.getByTestId('scroll-track', HIDDEN)).toBeOnTheScreen();
  expect(screen.queryByTestId('scroll-thumb', HIDDEN)).toBeNull();
});

it.each([
  ['inside the track', 550, '18 Mar 2024'],
  ['past the end', 5000, '23 Mar 2024'],
  ['past the start', -50, '13 Mar 2024'],
])('shows the date for a drag %s', async (_description, pageY, expectedDate) => {
  await pressThumb();

  await fireThumbEvent('responderMove', pageY);

  expect(screen.getByText(expectedDate, HIDDEN)).toBeOnTheScreen();
});

it.each([
  ['pauses', 'responderMove'],
  ['ends', 'responderRelease'],
])('shows the messages where a drag %s', async (_description, eventName) => {
  await pressThumb();

  await fireThumbEvent(eventName, 700);

  expect(await screen.findByText('Message 700')).toBeOnTheScreen();
});

it('stays in position after a tap that moves a little', async () => {
  await pressThumb();

  await fireThumbEvent('responderRelease', 4);

  expect(screen.getByTestId('scroll-thumb', HIDDEN)).toHaveStyle({ top: 0 });
});
