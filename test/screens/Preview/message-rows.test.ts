import { createPhoto } from '../../../dev/samples/media/photos';
import type { Message } from '../../../src/core/chat/model';
import { buildMessageRows } from '../../../src/screens/Preview/list/message-rows';
import { buildChat } from '../../support/build-chat';

function buildRows(overrides: Partial<Message>[], startIndex = 0, content = new Uint8Array()) {
  const files = { readRange: async () => content };
  return buildMessageRows(files, buildChat(overrides).messages, startIndex, overrides.length + 10);
}

const buildPhoto = (): Partial<Message> => ({
  media: { type: 'photo', fileName: 'a.jpg', file: { path: 'cache/a.jpg', bytes: 1 } },
});

describe('buildMessageRows', () => {
  it('starts a day at every change of date, also backwards', async () => {
    const days = ['15', '15', '16', '15'];

    const rows = await buildRows(days.map((day) => ({ sentAt: `2024-03-${day}T09:00:00` })));

    expect(rows.map(({ startsDay }) => startsDay)).toEqual([true, false, true, true]);
  });

  it('groups consecutive messages of one sender', async () => {
    const rows = await buildRows(['Ana', 'Ana', 'Ana', 'Ben'].map((senderId) => ({ senderId })));

    expect(rows.map(({ startsGroup }) => startsGroup)).toEqual([true, false, false, true]);
    expect(rows.map(({ endsGroup }) => endsGroup)).toEqual([false, false, true, true]);
  });

  it.each([
    ['a pause', '2024-03-15T09:00:00', '2024-03-15T09:11:00'],
    ['a step backwards', '2024-03-15T09:00:00', '2024-03-15T08:00:00'],
    ['midnight', '2024-03-15T23:59:00', '2024-03-16T00:00:00'],
  ])('ends a group at %s', async (_description, ...timestamps) => {
    const rows = await buildRows(timestamps.map((sentAt) => ({ sentAt })));

    expect(rows.map(({ startsGroup }) => startsGroup)).toEqual([true, true]);
  });

  it('continues the day and the group of the message before a page', async () => {
    expect(await buildRows([{}, {}], 1)).toMatchObject([{ startsDay: false, startsGroup: false }]);
  });

  it('clamps the range to the chat', async () => {
    expect(await buildRows([{}, {}, {}], -1)).toHaveLength(3);
  });

  it('reads the aspect ratio of a photo', async () => {
    const content = await createPhoto({ subject: 'coast', light: 'day', isPortrait: true }, 1, 80);

    expect(await buildRows([buildPhoto()], 0, new Uint8Array(content))).toMatchObject([{ aspectRatio: 0.75 }]);
  });

  it('gives a damaged photo no aspect ratio', async () => {
    expect(await buildRows([buildPhoto()])).toMatchObject([{ aspectRatio: null }]);
  });
});
