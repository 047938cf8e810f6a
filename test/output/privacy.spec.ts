import { createHash } from 'node:crypto';
import { mkdir, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';

import { expect, test, type Page } from '@playwright/test';
import sharp from 'sharp';

import type { ExportOptions } from '../../src/core/exporter/export-options';
import { createCallerDirectory, runCli } from '../dev/cli/run-cli';
import { readOutput } from '../support/read-output';

const SENDER = '+44 7700 900123';
const CAMERA_MODEL = 'Identifying camera';
const PHOTO_NAME = 'IMG-20240315-WA0001.jpg';
const JPEG_SIGNATURE = Buffer.from([0xff, 0xd8, 0xff]);

const OUTPUTS: Record<string, Partial<ExportOptions>> = {
  'Bubbles PDF': { format: 'pdf', pdfLayout: 'bubbles' },
  'Table PDF': { format: 'pdf', pdfLayout: 'table' },
  'Bubbles web page': { format: 'web', webLook: 'bubbles' },
  'Table web page': { format: 'web', webLook: 'table' },
};

const NUMBERS_TRANSCRIPT = `15/03/2024, 09:00 - \u202a${SENDER}\u202c added +44 7700 900456
15/03/2024, 09:01 - ${SENDER}: Ring me on 07700 *900*\u00a0123 before 20/03/2024
15/03/2024, 09:02 - Ana: @447700900123 try https://wa.me/447700900456 or https://example.com/help
15/03/2024, 09:03 - Ana: Or 447700900456@example.com, or (07700) 900\u2011456, or ٠٧٧٠٠٩٠٠٤٥٦
15/03/2024, 09:03 - Ana: Or ⓪⑦⑦⓪⓪ ⑨⓪⓪④⑤⑥, or 07700
900456
15/03/2024, 09:04 - Ana: +44 7700 900456.vcf (file attached)
15/03/2024, 09:05 - ${SENDER}: ${PHOTO_NAME} (file attached)
The van of 07700.900.456
15/03/2024, 09:06 - Ana: POLL:
Call 07700 900456?
OPTION: Yes, 07700-900456 (1 vote)
OPTION: No (0 votes)
`;

const RECORD_TRANSCRIPT = `14/03/2024, 09:00 - Ana: Early remark
15/03/2024, 09:00 - Bram Tolley changed the group name from "Old name" to "Bram's leak"
15/03/2024, 09:01 - Ana: The claim number is 4471-902356
15/03/2024, 09:02 - Bram Tolley: Confidential remark
15/03/2024, 09:03 - Bram Tolley: ${PHOTO_NAME} (file attached)
15/03/2024, 09:04 - Bram Tolley: Second confidential remark
16/03/2024, 23:59 - ${SENDER}: Noted, ring 07700 900456
17/03/2024, 00:00 - Ana: Late remark
`;

const REPLY_FILES = {
  'chat.txt': `Messages and calls are end-to-end encrypted.
[3/15/24, 9:00:00 AM] Bram Tolley: Confidential remark
[3/15/24, 9:01:00 AM] You: First answer
[3/15/24, 9:02:00 AM] Ana: Second answer
`,
  'chat.md': `# WhatsApp Chat Export: Neighbours

## March 15, 2024

[9:00 AM] **Bram Tolley:** Confidential remark

[9:01 AM] **You:**
> _Bram Tolley: Confidential remark_
First answer

[9:02 AM] **Ana:**
> _Bram Tolley: Deleted confidential remark_
Second answer
`,
};

function createPhotoWithExif(): Promise<Buffer> {
  const photo = sharp({ create: { width: 64, height: 48, channels: 3, background: 'teal' } });
  const tags = { IFD0: { Model: CAMERA_MODEL }, IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '38/1 46/1 51/1' } };
  return photo.withExif(tags).jpeg().toBuffer();
}

let directory = '';

test.beforeEach(() => {
  directory = createCallerDirectory();
});

test.afterEach(() => rm(directory, { recursive: true, force: true }));

interface Conversion {
  /** The files of the export, in addition to the photo. */
  contentsByName: Record<string, string>;
  options: Partial<ExportOptions>;
  senderNames?: string[];
}

/** Runs the app's import and export through the CLI. */
async function convertExport(page: Page, { contentsByName, options, senderNames = [] }: Conversion) {
  await mkdir(path.join(directory, 'input'));
  for (const [name, content] of Object.entries({ ...contentsByName, [PHOTO_NAME]: await createPhotoWithExif() })) {
    await writeFile(path.join(directory, 'input', name), content);
  }
  const { format = 'pdf', ...otherOptions } = options;
  const outputName = format === 'pdf' ? 'output.pdf' : 'output.html';
  const filterArgs = senderNames.map((name) => `--participant=${name}`);
  const args = ['input', '--format', format, '--output', outputName, '--options', JSON.stringify(otherOptions)];
  const { exitCode, stderr } = await runCli('convert', directory, [...args, ...filterArgs]);
  expect(exitCode, stderr).toBe(0);
  return readOutput(path.join(directory, outputName), page);
}

function computeSha256(text: string): string {
  return createHash('sha256').update(text).digest('hex');
}

for (const [outputName, outputOptions] of Object.entries(OUTPUTS)) {
  test(`acceptance check 9: no digits of a hidden number appear in the ${outputName}`, async ({ page }) => {
    const { text, allText, linkUrls, rawBytes } = await convertExport(page, {
      contentsByName: {
        [`WhatsApp Chat with ${SENDER}.txt`]: NUMBERS_TRANSCRIPT,
        '+44 7700 900456.vcf': 'TEL:07700900456',
      },
      options: { ...outputOptions, hideNumbers: true, includeProvenance: true },
    });

    expect(text).toContain('Ring me on Participant 1 before 20/03/2024');
    expect(text).toContain(PHOTO_NAME);
    expect(allText.replaceAll(computeSha256(NUMBERS_TRANSCRIPT), '')).not.toMatch(/7700|900\W*(123|456)|[٠-٩⓪-⓿①-⑨]/);
    expect(linkUrls).toEqual(['https://example.com/help']);
    expect(rawBytes.toString('latin1')).not.toMatch(/7700 ?900/);
  });

  test(`a record as a ${outputName} holds the selection, its gaps and the hash`, async ({ page }) => {
    const filters = { from: '2024-03-15', to: '2024-03-16', hideNumbers: true, redactionExemptions: ['4471902356'] };
    const { text, allText, rawBytes } = await convertExport(page, {
      contentsByName: { "WhatsApp Chat with Bram's leak.txt": RECORD_TRANSCRIPT },
      options: { ...outputOptions, ...filters, includeProvenance: true },
      senderNames: ['Ana', SENDER],
    });

    const [, firstMessage, secondMessage] = text.split(/2 messages left out|3 messages left out|1 message left out/);
    expect(text).toMatch(/2 messages left out.*3 messages left out.*1 message left out/);
    expect(firstMessage).toMatch(/^(?=.* 3 ).*The claim number is 4471-902356/);
    expect(secondMessage).toMatch(/^(?=.* 7 ).*Noted, ring •••/);
    expect(text.replaceAll(' ', '')).toContain(computeSha256(RECORD_TRANSCRIPT));
    expect(allText).not.toMatch(/Bram|Tolley|remark|Old name|WA0001|7700|900123|900456/i);
    expect(rawBytes.toString('latin1')).not.toMatch(/DCTDecode|data:image\/jpeg/);
  });
}

for (const format of ['pdf', 'web'] as const) {
  test(`a ${format} export embeds a photo without its EXIF data`, async ({ page }) => {
    const { rawBytes } = await convertExport(page, {
      contentsByName: { 'Chat.txt': NUMBERS_TRANSCRIPT },
      options: { format },
    });

    expect((await createPhotoWithExif()).includes(CAMERA_MODEL)).toBe(true);
    expect(rawBytes.includes(JPEG_SIGNATURE)).toBe(true);
    expect(['Exif\0\0', CAMERA_MODEL].filter((marker) => rawBytes.includes(marker))).toEqual([]);
  });

  test(`a ${format} export quotes an excluded person in no reply`, async ({ page }) => {
    const conversion = { contentsByName: REPLY_FILES, options: { format }, senderNames: ['You', 'Ana'] };
    const { text, allText } = await convertExport(page, conversion);

    expect(text).toMatch(/left out First answer.*left out Second answer/);
    expect(allText).not.toMatch(/Bram|Tolley|remark/);
  });

  test(`markup in a message, a name or a file name stays text in a ${format} export`, async ({ page }) => {
    const markups = ['</p><img src=x onerror=alert(1)>', '<u>Ana&amp;', '"><u>Card.vcf', '<u>(Title&lt;'] as const;
    const [body, sender, fileName, title] = markups;
    const transcript = `15/03/2024, 09:00 - ${sender}: ${body}\n15/03/2024, 09:01 - Bram: ${fileName} (file attached)\n`;
    const { text } = await convertExport(page, {
      contentsByName: { [`WhatsApp Chat with ${title}.txt`]: transcript },
      options: { format, includeProvenance: true },
    });

    expect(markups.filter((markup) => !text.includes(markup))).toEqual([]);
    expect(text).not.toContain('file attached');
    await expect(page.locator('img, u')).toHaveCount(0);
  });
}
