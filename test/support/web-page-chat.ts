import { readFileSync } from 'node:fs';
import path from 'node:path';

import { MEDIA_FILES_DIRECTORY } from '../../dev/samples/media/create-media-content';
import { createPhoto } from '../../dev/samples/media/photos';
import { createSticker } from '../../dev/samples/media/stickers';
import type { Chat, Media, MediaType } from '../../src/core/chat/model';
import type { FileSystem } from '../../src/services/file-system';
import { buildChat } from './build-chat';

const LONG_NAME = 'Maximiliana Wolfeschlegelsteinhausenbergerdorff (upstairs neighbour)';

export function readSampleFile(name: string): Buffer {
  return readFileSync(path.join(MEDIA_FILES_DIRECTORY, name));
}

export async function writeMedia(
  files: FileSystem,
  type: MediaType,
  fileName: string,
  content: Uint8Array,
): Promise<Media> {
  const file = { path: `cache/media/${fileName}`, bytes: content.length };
  const writer = await files.openWriter(file.path);
  await writer.write(content);
  await writer.close();
  return { type, fileName, file };
}

/** A group chat over two months with every kind of message, and with its media files. Theo is the owner. */
export async function buildChatOfEveryKind(files: FileSystem): Promise<Chat> {
  const writePhoto = async (fileName: string, subject: 'city' | 'coast', isPortrait: boolean) =>
    writeMedia(files, 'photo', fileName, await createPhoto({ subject, light: 'sunset', isPortrait }, 1, 800));
  const getAprilTime = (minute: number) => `2024-04-02T18:${minute}:07`;
  return buildChat(
    [
      { senderId: null, body: 'Marta created group “Lisbon trip”' },
      { senderId: 'Marta', body: 'Landed! Meet you at the *Café* Nicola 😍' },
      { senderId: 'Marta', body: 'It is _really_ close, ~ten~ five minutes. Door code ```A-42```' },
      { senderId: 'Theo', body: 'On my way' },
      { senderId: 'Theo', body: 'Tickets: https://example.org/tickets or ana@example.org, @\u2068Jonas\u2069' },
      { senderId: 'Marta', body: 'Sunset from the castle', media: await writePhoto('IMG-0001.jpg', 'city', false) },
      {
        senderId: 'Theo',
        body: 'Worth *every* step',
        isEdited: true,
        replyToIndex: 5,
        quote: { senderName: 'Marta', text: 'Sunset from the castle' },
      },
      { senderId: 'Jonas', media: await writeMedia(files, 'voice', 'PTT-0001.opus', readSampleFile('voice.opus')) },
      { senderId: 'Jonas', media: await writeMedia(files, 'sticker', 'STK-0001.webp', await createSticker(0)) },
      {
        senderId: 'أميرة',
        body: 'نلتقي عند الساعة 8 أمام cafe Nicola، لا تتأخروا! 👍🏽',
        replyToIndex: 3,
        quote: { senderName: 'Theo', text: 'On my way' },
      },
      {
        senderId: 'Theo',
        body: 'Dinner tonight?',
        pollOptions: [
          { label: 'Sardines', votes: 4 },
          { label: 'Pizza', votes: 1 },
        ],
      },
      { senderId: 'Jonas', sentAt: getAprilTime(10), kind: 'deleted' },
      { senderId: 'Jonas', sentAt: getAprilTime(11), body: 'Tram 28 is closed\nuntil Monday', isForwarded: true },
      { senderId: 'Theo', sentAt: getAprilTime(12), media: await writePhoto('IMG-0002.jpg', 'coast', true) },
      {
        senderId: 'Theo',
        sentAt: getAprilTime(13),
        media: await writeMedia(files, 'document', 'Booking confirmation.pdf', readSampleFile('document.pdf')),
      },
      {
        senderId: 'Marta',
        sentAt: getAprilTime(14),
        media: await writeMedia(files, 'video', 'VID-0001.mp4', readSampleFile('video.mp4')),
      },
      {
        senderId: 'Marta',
        sentAt: getAprilTime(15),
        body: 'The view from our window',
        media: { type: 'photo', fileName: 'IMG-0003.jpg', file: null },
      },
      { senderId: LONG_NAME, sentAt: getAprilTime(16), body: `N${'o'.repeat(120)}!` },
      {
        senderId: 'Jonas',
        sentAt: getAprilTime(17),
        body: 'ありがとう、また明日 · धन्यवाद · ขอบคุณ · Спасибо 👨‍👩‍👧 🇵🇹 1️⃣ ❤️',
      },
    ],
    { inferredOwnerId: 'Theo', hasSeconds: true },
  );
}
