import { createHash } from 'node:crypto';

import { createImportSource } from '../../../../dev/node/source-reader';
import { formatTranscript } from '../../../../dev/samples/format-transcript';
import { generateChat } from '../../../../dev/samples/generate-chat';
import { SAMPLE_CONTAINERS } from '../../../../dev/samples/model';
import { writeSampleExport } from '../../../../dev/samples/write-sample-export';
import type { ExportDocument } from '../../../../src/core/exporter/document/model';
import { importChat } from '../../../../src/core/importer/import-chat';
import { createSilentTask } from '../../../../src/core/tasks/task';
import { buildChat } from '../../../support/build-chat';
import { buildDocument, buildMedia } from '../../../support/build-document';
import { createTemporaryServices } from '../../../support/temporary-services';

const RECORD = { includeProvenance: true };

function listFactValues({ recordDetails }: ExportDocument, label: string): string[] {
  const facts = recordDetails?.sections.flatMap((section) => section.facts) ?? [];
  return facts.filter((fact) => fact.label === label).map(({ value }) => value);
}

function describeEntries({ entries }: ExportDocument): (number | string)[] {
  return entries.map((entry) => (entry.type === 'gap' ? `gap of ${entry.messageCount}` : entry.number));
}

describe('numbers and gaps', () => {
  const chat = buildChat([...'BAABBBABB'].map((senderId) => ({ senderId })));

  it('marks gaps between messages and at both ends', async () => {
    const exportDocument = await buildDocument(chat, { ...RECORD, participantIds: ['A'] });

    expect(describeEntries(exportDocument)).toEqual(['gap of 1', 2, 3, 'gap of 3', 7, 'gap of 2']);
    expect(listFactValues(exportDocument, 'Messages')).toEqual(['3 of 9 included']);
  });

  it('mirrors the gaps for newest first', async () => {
    const exportDocument = await buildDocument(chat, { ...RECORD, participantIds: ['A'], order: 'desc' });

    expect(describeEntries(exportDocument)).toEqual(['gap of 2', 7, 'gap of 3', 3, 2, 'gap of 1']);
  });

  it('has no gaps and no details when includeProvenance is off', async () => {
    const exportDocument = await buildDocument(chat, { participantIds: ['A'] });

    expect(describeEntries(exportDocument)).toEqual([2, 3, 7]);
    expect(exportDocument.recordDetails).toBeNull();
  });
});

describe('facts', () => {
  it.each([
    ['Chat file', 'WhatsApp Chat with •••.txt'],
    ['Size', '12,345,678 bytes'],
    ['SHA-256', '0123456789'.repeat(6) + 'abcd'],
    ['Exported from', 'iPhone'],
    ['Date order', 'Month, day, year'],
    ['Dates', '1 March 2024 to 31 March 2024'],
    ['Media', 'Photos and stickers left out'],
  ])('states %s as %j while numbers are hidden', async (label, expectedValue) => {
    const senderId = '+44 7700 900123';
    const chat = buildChat([{ senderId }], { name: senderId, platform: 'ios', dateOrder: 'MDY' });
    const filters = { from: '2024-03-01', to: '2024-03-31', includePhotos: false, includeStickers: false };
    const source = { transcriptBytes: 12_345_678, transcriptSha256: '0123456789'.repeat(6) + 'abcd' };
    const exportDocument = await buildDocument(chat, { ...RECORD, ...filters, hideNumbers: true }, source);

    expect(listFactValues(exportDocument, label)).toEqual([expectedValue]);
  });

  it.each([
    [null, /also be valid with day and month swapped/],
    ['DMY', /as chosen by the person/],
  ] as const)('qualifies an ambiguous date order with the override %s', async (dateOrderOverride, expectedPattern) => {
    const chat = buildChat([{}], { isDateOrderAmbiguous: true });

    expect(listFactValues(await buildDocument(chat, RECORD, { dateOrderOverride }), 'Date order')[0]).toMatch(
      expectedPattern,
    );
  });

  it('lists renames without hidden numbers or excluded people', async () => {
    const senders = ['Mum', '+44 7700 900123', 'Bram Tolley'].map((senderId) => ({ senderId }));
    const options = { ...RECORD, hideNumbers: true, participantIds: ['Mum', '+44 7700 900123'] };
    const participantAliases = { Mum: 'Jane Doe', '+44 7700 900123': 'Plumber', 'Bram Tolley': 'Neighbour' };
    const chat = buildChat(senders, { name: "Bram's leak" });
    const exportDocument = await buildDocument(chat, options, { participantAliases, chatNameAlias: 'Water damage' });

    expect(listFactValues(exportDocument, 'Renamed')).toEqual([
      "The chat “•••'s leak” is shown as “Water damage”",
      '“Mum” is shown as “Jane Doe”',
      '“•••” is shown as “Plumber”',
      '1 person whose messages are left out',
    ]);
    expect(JSON.stringify(exportDocument)).not.toMatch(/Bram|Tolley|Neighbour|900123/);
  });
});

it('lists the attachments of the included messages in file order', async () => {
  const chat = buildChat([
    { media: buildMedia('photo', 'IMG-20240315-WA0001.jpg', 5000) },
    { senderId: 'Bram Tolley', media: buildMedia('document', 'Private.pdf') },
    { media: { type: 'unknown', fileName: null, file: null } },
    { media: buildMedia('contact', 'Bram Tolley 5550143.vcf', 120) },
  ]);
  const options = {
    ...RECORD,
    participantIds: ['Ana'],
    includePhotos: false,
    hideNumbers: true,
    order: 'desc' as const,
  };

  expect((await buildDocument(chat, options)).recordDetails?.attachments).toEqual([
    { messageNumber: 1, name: 'IMG-20240315-WA0001.jpg', bytes: 5000 },
    { messageNumber: 3, name: 'Media', bytes: null },
    { messageNumber: 4, name: '••• •••.vcf', bytes: 120 },
  ]);
});

it.each(['bram_tolley.pdf', 'BRAM-TOLLEY.pdf', 'BramTolley.pdf'])(
  "hides an excluded person's name in %j",
  async (fileName) => {
    const chat = buildChat([{ media: buildMedia('document', fileName) }, { senderId: 'Bram Tolley' }]);
    const { recordDetails } = await buildDocument(chat, { ...RECORD, participantIds: ['Ana'] });

    expect(recordDetails?.attachments).toMatchObject([{ name: '•••.pdf' }]);
  },
);

describe('the SHA-256', () => {
  const services = createTemporaryServices();
  afterAll(() => services.dispose());

  it.each(SAMPLE_CONTAINERS)('is that of the transcript in a %s', async (container) => {
    const sampleOptions = { container, messageCount: 10, media: 'none' } as const;
    const inputPath = await writeSampleExport(sampleOptions, services.root.resolvePath(`cache/${container}`));
    const request = {
      source: createImportSource(inputPath),
      id: container,
      locale: 'en-GB',
      importedAt: '2024-04-01T12:00:00.000Z',
    };
    const { chat, chatImport } = await importChat(services, request, createSilentTask());

    const expectedHash = createHash('sha256')
      .update(formatTranscript(generateChat(sampleOptions)))
      .digest('hex');
    expect(listFactValues(await buildDocument(chat, RECORD, chatImport), 'SHA-256')).toEqual([expectedHash]);
  });
});
