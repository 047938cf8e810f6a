import { buildDocument, listTexts } from '../../../support/build-document';
import { parseIosRecords } from '../../../support/parse-text';

const ANA_ID = 'sender:Ana';
const TYPED_RECORDS = ['Ana: Hello', 'Bram: Hi', '+44 7700 900123: Hey'];

/** The chat starts with `records`, which have no header yet. */
function parseChat(...records: string[]) {
  return parseIosRecords([...records, ...TYPED_RECORDS].map((record) => `[15/03/2024, 10:00:00] ${record}`));
}

it.each(['\u200eMissed voice call, \u200eTap to call back', '\u200eTyped text that starts with a mark'])(
  "leaves out an excluded person's line %j, which names them only in its label",
  async (body) => {
    const chat = await parseChat(`Bram: ${body}`);

    expect(listTexts(await buildDocument(chat, { participantIds: [ANA_ID] }))).toEqual(['Hello']);
  },
);

it('keeps a line that is labelled with the group or an included person', async () => {
  const chat = await parseChat('Trip: \u200eYou were added', 'Ana: \u200eAna pinned a message');

  expect(listTexts(await buildDocument(chat, { participantIds: [ANA_ID] }))).toEqual([
    'You were added',
    'Ana pinned a message',
    'Hello',
  ]);
});

it.each([
  ['Ana', 'Ana Silva'],
  ['+44 7700 900123', 'Participant 1'],
  ['+44 7700 900999', '•••'],
  ['Dev', 'Dev'],
])('shows the caller %j as %j', async (label, expectedName) => {
  const chat = await parseChat(`${label}: \u200eVoice call, \u200e12 min`);
  const preferences = { participantAliases: { [ANA_ID]: 'Ana Silva' } };

  expect(listTexts(await buildDocument(chat, { hideNumbers: true }, preferences))[0]).toBe(
    `${expectedName}: Voice call, 12 min`,
  );
});
