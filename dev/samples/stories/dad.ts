import { ENGLISH_SMALL_TALK } from './english-small-talk';
import type { Story } from './story';

const [NORA, DAD] = [0, 1];

export const DAD_STORY: Story = {
  groupName: 'Family',
  people: ['Nora', 'Dad'],
  smallTalk: ENGLISH_SMALL_TALK,
  opening: [
    [DAD, 'Day one. Boots on, flask full', { at: '08:20', photo: { subject: 'mountains', light: 'dawn' } }],
    [NORA, 'Look at that sky! How far are you going today?'],
    [DAD, 'Twelve miles, if the knee agrees', { isReply: true }],
    [NORA, 'Text me when you get in. *Every* night, please', { isEdited: true }],
    [DAD, '', { at: '17:45', attachment: 'voice' }],
    [NORA, '', { attachment: 'sticker' }],
    [
      DAD,
      'Lunch with a view',
      { at: '12:35', photo: { subject: 'coast', light: 'day', isPortrait: true, hasExif: true } },
    ],
    [NORA, 'The insurer rang about the garage roof. They need the form by _Friday_'],
    [DAD, 'Which form?', { isReply: true }],
    [NORA, '', { attachment: 'document', fileName: 'Claim form.pdf' }],
    [NORA, 'Claim number 4471902356. Call (202) 555-0143 or write to claims@example.com'],
    [NORA, 'Your claim is open. Track it at https://example.com/claims', { isForwarded: true }],
    [DAD, '', { isDeleted: true }],
    [DAD, 'Pocket message, sorry. I will ring them from the inn'],
    [DAD, 'The sea, for your collection', { at: '16:10', attachment: 'video' }],
    [NORA, '', { attachment: 'gif' }],
    [NORA, 'Welcome home dinner?', { poll: { 'Fish pie': 2, Curry: 0 } }],
    [DAD, '', { attachment: 'contact' }],
    [DAD, 'Met Inês on the path. She says we must visit Lisbon'],
    [DAD, 'Made it. ~Twelve~ Fourteen miles', { at: '18:30', photo: { subject: 'coast', light: 'sunset' } }],
    [NORA, 'So proud of you 💛'],
  ],
};
