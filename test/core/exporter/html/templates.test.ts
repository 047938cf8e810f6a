import fc from 'fast-check';

import type { Message } from '../../../../src/core/chat/model';
import type { DocumentMessage } from '../../../../src/core/exporter/document/model';
import type { ExportOptions } from '../../../../src/core/exporter/export-options';
import type { EmbeddedMedia } from '../../../../src/core/exporter/html/embed-media';
import { createTemplateContext, type Arrangement } from '../../../../src/core/exporter/html/template-context';
import { renderEntry } from '../../../../src/core/exporter/html/templates/entry';
import { renderRecordAttachment } from '../../../../src/core/exporter/html/templates/record-details';
import { buildChat } from '../../../support/build-chat';
import { buildDocument, buildMedia } from '../../../support/build-document';

interface RenderSettings {
  options?: Partial<ExportOptions>;
  media?: EmbeddedMedia;
}

async function renderMessages(
  arrangement: Arrangement,
  messages: Partial<Message>[],
  { options, media }: RenderSettings = {},
): Promise<string> {
  const exportDocument = await buildDocument(buildChat(messages, { hasSeconds: true }), options);
  const context = createTemplateContext(exportDocument, arrangement);
  let previousMessage: DocumentMessage | null = null;
  let markup = '';
  for (const entry of exportDocument.entries) {
    markup += renderEntry(context, entry, previousMessage, media ?? null).markup;
    if (entry.type === 'message') previousMessage = entry;
  }
  return markup;
}

const stripTags = (markup: string) => markup.replace(/<[^>]+>/g, ' ').replace(/\s+/g, ' ');
const listTags = (markup: string) => markup.match(/<[^>]*>/g);

describe.each(['bubbles', 'rows'] as const)('renderEntry in %s', (arrangement) => {
  const renderMarkup = (message: Partial<Message>, settings?: RenderSettings) =>
    renderMessages(arrangement, [message], settings);
  const renderText = async (message: Partial<Message>, settings?: RenderSettings) =>
    stripTags(await renderMarkup(message, settings));

  it('keeps formatting', async () => {
    expect(await renderMarkup({ body: '*a* _b_ ~c~ ```d```' })).toContain('<b>a</b> <i>b</i> <s>c</s> <code>d</code>');
  });

  it('links an address and shows it as text', async () => {
    expect(await renderMarkup({ body: 'See www.example.org' })).toMatch(
      /<a href="https:\/\/www.example.org"[^>]*>www.example.org<\/a>/,
    );
  });

  it('sets the direction on the text element', async () => {
    expect(await renderMarkup({ body: 'مرحبا' })).toContain('<p class="text" dir="rtl">مرحبا');
  });

  it.each<[string, Partial<Message>]>([
    ['Forwarded', { isForwarded: true }],
    ['Edited', { isEdited: true }],
    ['This message was deleted', { kind: 'deleted' }],
    ['Ben Earlier words', { quote: { senderName: 'Ben', text: 'Earlier words' } }],
    ['Poll Lunch? Soup 1 vote', { body: 'Lunch?', pollOptions: [{ label: 'Soup', votes: 1 }] }],
  ])('shows "%s"', async (expectedText, message) => {
    expect(await renderText(message)).toContain(expectedText);
  });

  it('draws empty bars for a poll without votes', async () => {
    expect(await renderMarkup({ pollOptions: [{ label: 'Soup', votes: 0 }] })).toContain('width:0%');
  });

  it('labels a tile with its name, duration and size', async () => {
    const message = { media: buildMedia('video', 'clip.mp4', 6_200_000) };

    expect(await renderText(message, { media: { kind: 'tile', durationSec: 42 } })).toContain(
      'clip.mp4 Video · 0:42 · 6.2 MB',
    );
  });

  describe('with an embedded photo', () => {
    const media: EmbeddedMedia = { kind: 'image', format: 'jpeg', base64: '', widthPx: 4, heightPx: 3 };

    it('shows the name that its sender chose', async () => {
      expect(await renderText({ media: buildMedia('photo', 'Lease 1.jpg') }, { media })).toContain('Lease 1.jpg');
    });

    it('does not show the name that the messenger generated', async () => {
      const message = { media: buildMedia('photo', 'IMG-20240315-WA0001.jpg') };

      expect(await renderText(message, { media })).not.toContain('IMG');
    });
  });

  it.each<[string, Partial<Message>]>([
    ['a system line', { senderId: null, body: 'أضاف +44 7700 900123' }],
    ['a quote', { quote: { senderName: 'Ben', text: 'رقمي +44 7700 900123' } }],
    ['a poll option', { pollOptions: [{ label: 'رقمي +44 7700 900123', votes: 1 }] }],
  ])('isolates a phone number in the right-to-left text of %s', async (_, message) => {
    expect(await renderMarkup(message)).toContain('<bdi dir="ltr">+44 7700 900123</bdi>');
  });

  it.each<[string, Partial<Message>, RenderSettings]>([
    ['left out', { media: buildMedia('photo', 'a.jpg') }, { options: { includePhotos: false } }],
    ['not included', { media: { type: 'photo', fileName: 'a.jpg', file: null } }, {}],
    ['could not be read', { media: buildMedia('photo', 'a.jpg') }, { media: { kind: 'unreadable' } }],
  ])('keeps the caption under the placeholder "Photo %s"', async (reason, message, settings) => {
    expect(await renderText({ ...message, body: 'Sunset' }, settings)).toContain(`Photo ${reason} a.jpg Sunset`);
  });

  it('shows the number, the full date, seconds and gaps with record details', async () => {
    const messages = [{}, {}, { senderId: 'Ben', sentAt: '2024-09-01T19:42:05' }];
    const options = { includeProvenance: true, participantIds: ['Ben'], clock: 'h12' as const };

    expect(stripTags(await renderMessages(arrangement, messages, { options }))).toMatch(
      /2 messages left out .*\b3\b.* 1 September 2024, 7:42:05 PM/,
    );
  });

  it('renders the same elements whatever markup the texts contain', async () => {
    const renderWithText = (text: string) =>
      renderMarkup({
        senderId: text,
        body: text,
        quote: { senderName: text, text },
        media: { type: 'document', fileName: text, file: null },
        pollOptions: [{ label: text, votes: 1 }],
      });
    const expectedTags = listTags(await renderWithText('plain'));
    const unit = fc.constantFrom('<', '>', '"', "'", '&', '</p>', '<script>', '<!--', ' onclick=', '${1}', 'a');

    await fc.assert(
      fc.asyncProperty(fc.string({ unit, minLength: 1 }), async (text) => {
        expect(listTags(await renderWithText(text))).toEqual(expectedTags);
      }),
      { seed: 1 },
    );
  });
});

describe('day labels', () => {
  it('precede the first bubble of each day', async () => {
    const sentAts = ['2024-03-15T09:00:00', '2024-03-15T23:59:00', '2024-03-16T00:00:00'];
    const markup = await renderMessages(
      'bubbles',
      sentAts.map((sentAt) => ({ sentAt })),
    );

    expect(markup.match(/\w+day \d+ March 2024/g)).toEqual(['Friday 15 March 2024', 'Saturday 16 March 2024']);
  });
});

describe('renderRecordAttachment', () => {
  it.each([
    [2000, ' 7 a.pdf 2 KB Yes '],
    [null, ' 7 a.pdf No '],
  ])('states whether the export held a file of %s bytes', (bytes, expectedText) => {
    expect(stripTags(renderRecordAttachment({ messageNumber: 7, name: 'a.pdf', bytes }).markup)).toBe(expectedText);
  });
});
