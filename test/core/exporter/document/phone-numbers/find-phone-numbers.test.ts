import { findNumbers, markNumbers } from '../../../../support/mark-numbers';

describe('spellings', () => {
  it.each([
    ['seven digits', '5550143', '5550143'],
    ['a plus sign and spaces', '+44 7700 900123', '447700900123'],
    ['parentheses', '(202) 555-0143', '2025550143'],
    ['a country code in parentheses', '(+44) 7700 900123', '447700900123'],
    ['a last group in parentheses', '07700 (900123)', '07700900123'],
    ['an optional trunk prefix', '+44 (0)7700 900123', '447700900123'],
    ['dots', '06.12.34.56.78', '0612345678'],
    ['bullets', '202•555•0143', '2025550143'],
    ['apostrophes', "079'123’45'67", '0791234567'],
    ['commas after a leading zero', '06,12,34,56,78', '0612345678'],
    ['commas after a plus sign', '+44 7700,900456', '447700900456'],
    ['Arabic commas', '٠٥٠،١٢٣،٤٥٦٧', '0501234567'],
    ['slashes', '030 / 123 456', '030123456'],
    ['non-breaking spaces and hyphens', '+1\u00a0202\u202f555\u20110143', '12025550143'],
    ['dashes and a minus sign', '202\u2013555\u221201\u201443', '2025550143'],
    ['invisible characters', '555\u200b01\u00ad4\u20603', '5550143'],
    ['unpaired formatting markers', '077*009_00~12`3', '07700900123'],
    ['one digit per group', '5 5 5 0 1 4 3', '5550143'],
    ['Arabic-Indic digits', '٠٥٠ ١٢٣ ٤٥٦٧', '0501234567'],
    ['Persian digits', '۰۹۱۲۳۴۵۶۷۸۹', '09123456789'],
    ['Devanagari digits', '९८७६५ ४३२१०', '9876543210'],
    ['Thai digits', '๐๘๑-๒๓๔-๕๖๗๘', '0812345678'],
    ['full-width forms', '（０３）１２３４ー５６７８', '0312345678'],
    ['mathematical digits', '𝟓𝟓𝟓 𝟎𝟏𝟒𝟑', '5550143'],
    ['keycap emoji', [...'5550143'].map((digit) => `${digit}\ufe0f\u20e3`).join(''), '5550143'],
    ['mixed scripts', '555 ٠١ ४३', '5550143'],
    ['encoded separators', '%2B44%207700%C2%A0900%E2%80%91123', '447700900123'],
    ['encoded digits', '%35%35%35%30%31%34%33', '5550143'],
    ['plus signs for spaces', '44+7700+900123', '447700900123'],
  ])('finds a number with %s', (_description, spelling, digits) => {
    expect(markNumbers(`Call ${spelling}, thanks`)).toBe('Call #, thanks');
    expect(findNumbers(spelling)).toMatchObject([{ digits }]);
  });

  it.each([
    ['tel5550143now', 'tel#now'],
    ['(07700 900123)', '(#)'],
    ['Ring 07700 900123.', 'Ring #.'],
    ['https://wa.me/447700900123?text=Hi', 'https://wa.me/#?text=Hi'],
    ['off%2012345', 'off%#'],
    ['%ff%c0%80%ed%a0%80?5550143', '%ff%c0%80%ed%a0%80?#'],
    ['07700 900123 / 07700 900456', '# / #'],
    ['07700900123 07700900456', '# #'],
    ['+44 7700 900123 +44 7700 900456', '# #'],
    ['07700 900123 - 45', '#'],
    ['44712093 07700 900456', '# #'],
  ])('marks %j as %j', (text, expectedText) => {
    expect(markNumbers(text)).toBe(expectedText);
  });

  it.each(['123456', '123 456', '14:05:33 to 16:10:59', '1,250,000', '1234 and 5678', '50% of 12345'])(
    'finds nothing in %j',
    (text) => {
      expect(findNumbers(text)).toEqual([]);
    },
  );
});

describe('digits beside a number', () => {
  it.each([
    ['07700 900456 14:05', '# 14:05'],
    ['09:00-17:00 07700 900456 5pm', '09:00-17:00 # 5pm'],
    ['Flat 12. 07700 900456', 'Flat 12. #'],
    ['44712093. 3 photos follow', '#. 3 photos follow'],
    ['44712093 (2 photos)', '# (2 photos)'],
  ])('stay readable in %j', (text, expectedText) => {
    expect(markNumbers(text)).toBe(expectedText);
  });

  it.each([
    ['06. 12. 34. 56. 78', '#'],
    ['02. 1234567', '#'],
    ['55501. 43', '#'],
    ['555 01 43: call me', '#: call me'],
    ['555 01 43:15', '#:15'],
    ['030 123456 12 am Montag', '# am Montag'],
  ])('stay part of the number in %j', (text, expectedText) => {
    expect(markNumbers(text)).toBe(expectedText);
  });

  it.each(['15/03/24 14:05', '12 000,50', '+12,500.00', '10:05,10:35,11:05', "1'250'000"])(
    'are no number in %j',
    (text) => {
      expect(findNumbers(text)).toEqual([]);
    },
  );
});

describe('dates', () => {
  it.each([
    '15/03/2024',
    '03/15/2024',
    '2024-03-15',
    '1.12.2024',
    '29.02.2024',
    '١٥/٠٣/٢٠٢٤',
    '۱۴۰۲/۱۲/۲۵',
    '15/03/2567',
    '15/03/2024 14:05',
    '15.03.2024 14.05',
    '15/03/2024 - 16/03/2024',
    '15.03.2024-16.03.2024',
    'https://example.com/2024/03/15/story',
    'IMG-20240315-WA0001.jpg',
    'PTT-20240315-WA0012.opus',
    'PTV-20240315-WA0012.mp4',
    'DOC-20240315-WA0001.',
    'IMG-20240315-WA0001 (1).jpg',
    '00000012-PHOTO-2024-03-15-14-05-33.jpg',
  ])('exempts %j', (text) => {
    expect(findNumbers(text)).toEqual([]);
  });

  it.each([
    ['31/02/2024', '#'],
    ['29.02.2023', '#'],
    ['15/03-2024', '#'],
    ['15 03 2024', '#'],
    ['20240315', '#'],
    ['06-12-5678', '#'],
    ['06.12.03.2024', '#'],
    ['555-1999-12-03-2024', '#'],
    ['+49 30.12.2024', '#'],
    ['+12-03-2024', '#'],
    ['IMG-20241315-WA0001.jpg', 'IMG-#-WA0001.jpg'],
    ['IMG-20240315-WA07700900123.jpg', 'IMG-20240315-WA#.jpg'],
    ['Scan-20240315.pdf', 'Scan-#.pdf'],
  ])('does not exempt %j', (text, expectedText) => {
    expect(markNumbers(text)).toBe(expectedText);
  });

  it.each([
    ['15/03/2024 07700 900123', '15/03/2024 #'],
    ['+44 7700 900123 15/03/2024', '# 15/03/2024'],
    ['555-0143 2024-03-15 555-0144', '# 2024-03-15 #'],
    ['15-03-2024-555-0143', '#'],
    ['IMG-20240315-WA0001.jpg 5550143', 'IMG-20240315-WA0001.jpg #'],
  ])('finds the number beside the date in %j', (text, expectedText) => {
    expect(markNumbers(text)).toBe(expectedText);
  });
});

describe("a sender's number", () => {
  const SENDER = '+44 7700 900123';

  it.each(['447700900123', '0044 7700 900123', '07700 900123', '+44 (0)7700-900123', '٤٤٧٧٠٠٩٠٠١٢٣'])(
    'is recognised as %j',
    (spelling) => {
      expect(findNumbers(spelling, [SENDER])).toMatchObject([
        { start: 0, end: spelling.length, digits: '447700900123', participant: { displayName: SENDER } },
      ]);
    },
  );

  it.each(['07700\n900123', '44,7700,900,123', '077:009:001:23'])(
    'is found across the list separators of %j',
    (text) => {
      expect(markNumbers(`${text}, 12`, [SENDER])).toBe('SENDER, 12');
    },
  );

  it('leaves a short number beside it readable', () => {
    expect(markNumbers('447700900123 5 minutes', [SENDER])).toBe('SENDER 5 minutes');
  });

  it('is not attributed under another country code', () => {
    expect(markNumbers('+1 7700 900123', [SENDER])).toBe('#');
  });

  it('is not attributed in a national spelling that two senders share', () => {
    expect(markNumbers('7700 900123', [SENDER, '+1 7700 900123'])).toBe('#');
  });

  it('gives its digits to a longer number that contains it', () => {
    expect(findNumbers('99447700900123', [SENDER])).toMatchObject([{ digits: '447700900123', participant: null }]);
  });

  it.each([
    ['12.03.2024', '+45 12 03 20 24', 'SENDER'],
    ['030 12.03.2024', '+49 30 12032024', 'SENDER'],
    ['IMG-20240315-WA0001.jpg', '+45 20 24 03 15', 'IMG-SENDER-WA0001.jpg'],
  ])('is found in %j although it has the form of a date', (text, senderName, expectedText) => {
    expect(markNumbers(text, [senderName])).toBe(expectedText);
  });
});

it.each([
  ['digits', '7'.repeat(500_000), 1],
  ['groups', '1 '.repeat(50_000), 1],
  ['separators', `1${' '.repeat(500_000)}`, 0],
  ['dates', '15/03/2024 '.repeat(20_000), 0],
  ['numbers', '07700900123 '.repeat(20_000), 20_000],
  ['lines', '12\n'.repeat(30_000), 0],
  ['symbols', '① '.repeat(30_000), 1],
  ['escapes', '%20'.repeat(100_000), 0],
])('handles a long text of %s', (_description, text, expectedCount) => {
  expect(findNumbers(text, ['+44 7700 900123'])).toHaveLength(expectedCount);
});
