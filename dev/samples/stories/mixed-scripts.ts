import type { Story } from './story';

const [SAM, HARU, MEERA, NOA, MINJUN, UNSAVED] = [0, 1, 2, 3, 4, 5];

// prettier-ignore
export const MIXED_SCRIPTS_STORY: Story = {
  groupName: 'Language café ☕',
  people: ['Sam', '森川はる', 'मीरा', 'נועה', '민준', '+1 (202) 555-0143'],
  opening: [
    [null, 'Sam created group "Language café ☕"'],
    [SAM, 'Welcome! Say good morning in a language you love', { at: '09:00' }],
    [HARU, 'おはようございます。今日はいい天気ですね 🌸', { isReply: true }],
    [MEERA, 'सुप्रभात! आप सब से मिलकर *बहुत* ख़ुशी हुई 🙏🏽'],
    [NOA, 'בוקר טוב לכולם! נתראה ב-10:30'],
    [MINJUN, '좋은 아침이에요! 만나서 반가워요'],
    [UNSAVED, 'สวัสดีตอนเช้าค่ะ ยินดีที่ได้รู้จัก'],
    [HARU, '今朝の山です', { photo: { subject: 'mountains', light: 'dawn' } }],
    [MEERA, 'My grandmothers would say সুপ্রভাত and காலை வணக்கம்'],
    [SAM, 'I have been practising: 早上好, Καλημέρα, Доброе утро, Chào buổi sáng', { isEdited: true }],
    [NOA, 'And صباح الخير from my neighbours 👨‍👩‍👧'],
    [MINJUN, 'Next language?', { poll: { 日本語: 3, हिन्दी: 2, עברית: 1 } }],
    [HARU, '', { attachment: 'voice' }],
    [SAM, 'The room is booked. Call 020 7946 0958 if the door is locked 🇬🇧'],
  ],
  smallTalk: {
    variables: { count: ['5', '10', '15', '20'] },
    exchanges: [
      [[0, '{count}分ほど遅れます。すみません！'], [1, '大丈夫ですよ'], [2, 'I understood that one 🎉']],
      [[0, 'चाय तैयार है, कौन आ रहा है?'], [1, 'मैं {count} मिनट में पहुँच रहा हूँ', { isReply: true }]],
      [[0, 'How do I say _thank you_?'], [1, '감사합니다'], [2, 'תודה רבה'], [0, 'ขอบคุณ, both of you']],
      [[0, '今天的生词有点难'], [1, '慢慢来，别着急'], [2, 'Only {count} more to learn']],
      [[0, 'Привет! Кто сегодня придёт?'], [1, 'Я приду 👋']],
      [[0, 'Homework: describe this picture', { photo: { subject: 'coast', light: 'night' } }], [1, '静かな夜の海'], [2, 'समुद्र के ऊपर चाँद']],
    ],
  },
};
