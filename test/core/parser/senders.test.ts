import { listSenders, parseIosRecords, parseLines } from '../../support/parse-text';

const DIALOGUE = ['15/03/2024, 09:00 - Ana: hello', '15/03/2024, 09:01 - Bo: hi'];

it.each([
  ['Ana hat die Gruppe „Reise: Skye“ erstellt.', null],
  ['🗓 Отменено: Встреча', null],
  ["Ana heeft de groep 'Reis: Rome' gemaakt", null],
  ["Jan van 't Hof: say 'cheese'", "Jan van 't Hof"],
  [':): hello', ':)'],
  ['Hozzáadtad őt: Ana.', null],
  ['Ana megváltoztatta a csoport nevét erről: „Nyár” erre: „Tél”', null],
  ['Dodano do kontaktów: Ana', null],
  ['Dodałeś(-aś): Ana.', null],
  ['Pridėta: Ana ir Bo.', null],
  ['Membru nou adăugat: Ana și Bo.', null],
  ['ד"ר לוי: אמרתי "שלום"', 'ד"ר לוי'],
  ['דנה שינתה את השם ל"טיול: רומא"', null],
  ["Jake '23: the kids' toys", "Jake '23"],
  ['Bo 6\'2": say "cheese"', 'Bo 6\'2"'],
  ['Bo "Ace" Lind: hello', 'Bo "Ace" Lind'],
  ['Shift 9:30: hello', 'Shift 9:30'],
  ['__proto__: hello', '__proto__'],
])('finds the sender of %j', async (content, expected) => {
  expect(listSenders(await parseLines([`15/03/2024, 09:00 - ${content}`]))).toEqual([expected]);
});

it('keeps a known sender whose name has one quotation mark', async () => {
  const chat = await parseLines(['15/03/2024, 09:00 - Bo "Ace: hello', '15/03/2024, 09:01 - Bo "Ace: say "cheese"']);

  expect(listSenders(chat)).toEqual(['Bo "Ace', 'Bo "Ace']);
});

describe('in an iPhone group whose encryption notice is not the first record', () => {
  function parseGroup(body: string) {
    return parseIosRecords([
      '[15/03/2016, 09:00:00] Football: \u200eYou created this group',
      '[15/03/2016, 09:00:00] Football: \u200eMessages and calls are end-to-end encrypted. Only people in this chat can read them.',
      `[15/03/2024, 09:00:00] Ana: ${body}`,
    ]);
  }

  it('takes the chat name from the notice', async () => {
    expect(await parseGroup('hello')).toMatchObject({ name: 'Football', isGroup: true });
  });

  it.each([
    ['\u200fמה נשמע', 'text'],
    ['\u200fاحذف الرسالة', 'text'],
    ['\u200eEVENT: Cup final', 'text'],
    ['\u200ePOLL:\nWhen?\n\u200eOPTION: Monday (1 vote)', 'text'],
    ['\u200eMensagem apagada por um admin (Roberta Albuquerque)', 'deleted'],
    ['\u200eAnda telah memadamkan mesej ini.', 'deleted'],
  ])('keeps the sender of %j, as kind %s', async (body, kind) => {
    expect((await parseGroup(body)).messages[2]).toMatchObject({ kind, senderId: 'sender:Ana' });
  });

  it('does not take a timer notice for a deleted message', async () => {
    expect(listSenders(await parseGroup('\u200e你已關閉「自動刪除訊息」功能。\u200e變更時限'))[2]).toBeNull();
  });
});

it('does not look for a label in a continuation line', async () => {
  expect(listSenders(await parseLines(['15/03/2024, 09:00 - Ana changed the description', 'Rules: none']))).toEqual([
    null,
  ]);
});

it('takes a name with no-break spaces or decomposed accents for the same sender', async () => {
  const { participants } = await parseLines([
    '15/03/2024, 09:00 - In\u00e9s Roble: one',
    '15/03/2024,\u00a009:01\u00a0-\u00a0Ine\u0301s\u00a0Roble:\u00a0two',
  ]);

  expect(participants).toMatchObject([{ displayName: 'In\u00e9s Roble', messageCount: 2 }]);
});

it('lists participants in the order of their first message', async () => {
  const { participants } = await parseLines([
    '15/03/2024, 09:00 - \u202a+44 7700 900123\u202c: one',
    '15/03/2024, 09:01 - Ana: two',
    '15/03/2024, 09:02 - +44 7700 900123: three',
  ]);

  expect(participants).toMatchObject([
    { displayName: '+44 7700 900123', isPhoneNumber: true, colorIndex: 0, messageCount: 2 },
    { displayName: 'Ana', isPhoneNumber: false, colorIndex: 1, messageCount: 1 },
  ]);
});

it.each([
  ['WhatsApp Chat with Ana (1).txt', 'Ana', false, 'Bo'],
  ['Czat WhatsApp z Ana.txt', 'Ana', false, 'Bo'],
  ['Чат WhatsApp с Семья.txt', 'Семья', true, undefined],
  ['WhatsApp Chat with A - B.txt', 'A - B', true, undefined],
  ['evidence.txt', 'evidence', false, undefined],
  ['_chat.txt', 'Ana and Bo', false, undefined],
])('takes the chat name, group flag and owner from "%s"', async (fileName, name, isGroup, ownerName) => {
  const chat = await parseLines(DIALOGUE, { fileNames: [fileName] });

  expect(chat).toMatchObject({ name, isGroup });
  expect(chat.participants.find(({ id }) => id === chat.inferredOwnerId)?.displayName).toBe(ownerName);
});

it('names no owner in a group, even when it is called after a member', async () => {
  const chat = await parseLines([...DIALOGUE, '15/03/2024, 09:02 - Cy: hey'], {
    fileNames: ['WhatsApp Chat with Ana.txt'],
  });

  expect(chat).toMatchObject({ isGroup: true, inferredOwnerId: null });
});

it('matches a contact whose name lost a slash in the file name', async () => {
  const chat = await parseIosRecords(['[15/03/2024, 09:00:00] Ana/Work: hello'], {
    fileNames: ['_chat.txt', 'WhatsApp Chat - Ana_Work.zip'],
  });

  expect(chat).toMatchObject({ name: 'Ana/Work', isGroup: false });
});
