import { mkdir, readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';

import { MEDIA_FILES_DIRECTORY } from '../../dev/samples/media/create-media-content';
import { createPhoto } from '../../dev/samples/media/photos';

const LONG_NAME = 'Maximiliana Wolfeschlegelsteinhausen-Bergerdorff de la Cruz';
const LONG_DOCUMENT_NAME = 'Tenancy agreement and inventory for the third-floor flat, signed copy.pdf';
const PARAGRAPH = 'The boiler stopped again on Sunday, and nobody came to look at it until the week after. '.repeat(8);
const LONG_TEXT = [...Array<string>(6).fill(PARAGRAPH), `Please send a plumber. ${PARAGRAPH}`].join('\n\n');

/** Every date is also valid with day and month swapped. */
const TRANSCRIPT_LINES = [
  `03/04/2024, 09:00 - ${LONG_NAME} created group "Tenants"`,
  `03/04/2024, 09:01 - ${LONG_NAME}: Hi`,
  `03/04/2024, 09:01 - ${LONG_NAME}: *_Bold italic_*, ~struck~ and \`\`\`mono\`\`\``,
  `03/04/2024, 09:02 - ${LONG_NAME}: https://example.org/${'a-very-long-path/'.repeat(4)}`,
  '03/04/2024, 09:03 - Sam: Thanks @\u2068Noor\u2069, write to sam@example.org <This message was edited>',
  '03/04/2024, 09:03 - Sam: You deleted this message',
  '03/04/2024, 09:04 - Sam: 👍🏽🎉',
  '03/04/2024, 09:04 - Noor: <Media omitted>',
  '03/04/2024, 09:04 - Noor: ',
  '03/04/2024, 09:05 - Noor: missing.pdf (file attached)',
  `03/04/2024, 09:05 - Sam: ${LONG_DOCUMENT_NAME} (file attached)`,
  '04/04/2024, 10:00 - Noor: damaged.jpg (file attached)',
  '04/04/2024, 10:01 - Noor: damaged.opus (file attached)',
  '04/04/2024, 10:02 - Sam: voice.opus (file attached)',
  '04/04/2024, 10:03 - Sam: POLL:\nWho can let the engineer in?\nOPTION: Sam (2 votes)\nOPTION: Nobody (0 votes)',
  `04/04/2024, 10:04 - Sam: portrait.jpg (file attached)\n${PARAGRAPH}`,
  `05/04/2024, 11:00 - Noor: ${LONG_TEXT}`,
];

/** Writes a group chat with long names, long texts and damaged media, and returns the paths of its files. */
export async function writeEdgeCaseExport(directory: string): Promise<string[]> {
  const contents = {
    [`WhatsApp Chat with Tenants of ${LONG_NAME}.txt`]: `${TRANSCRIPT_LINES.join('\n')}\n`,
    [LONG_DOCUMENT_NAME]: await readFile(path.join(MEDIA_FILES_DIRECTORY, 'document.pdf')),
    'voice.opus': await readFile(path.join(MEDIA_FILES_DIRECTORY, 'voice.opus')),
    'portrait.jpg': await createPhoto({ subject: 'mountains', light: 'dawn', isPortrait: true }, 1, 800),
    'damaged.jpg': 'not an image',
    'damaged.opus': 'not audio',
  };
  await mkdir(directory, { recursive: true });
  for (const [name, content] of Object.entries(contents)) await writeFile(path.join(directory, name), content);
  return Object.keys(contents).map((name) => path.join(directory, name));
}
