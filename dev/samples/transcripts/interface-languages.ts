import type { SampleOptions } from '../model';
import type { TimeFields } from './time-fields';

/** What the messenger itself writes into a transcript. */
interface InterfaceLanguage {
  locale: string;
  formatTimestamp(fields: TimeFields): string;
  /** Precedes the chat name in the name of the export. */
  exportNamePrefix: string;
  encryptionNotice: string;
  fileAttached: string;
  mediaOmitted: string;
  edited: string;
  deletedByOwner: string;
  deletedByOther: string;
  poll: string;
  pollOption: string;
  formatVotes(count: number): string;
}

const ANDROID_ENGLISH: InterfaceLanguage = {
  locale: 'en-GB',
  formatTimestamp: ({ day, month, year, hour, minute }) => `${day}/${month}/${year}, ${hour}:${minute}`,
  exportNamePrefix: 'WhatsApp Chat with ',
  encryptionNotice:
    'Messages and calls are end-to-end encrypted. Only people in this chat can read, listen to, or share them.',
  fileAttached: 'file attached',
  mediaOmitted: 'Media omitted',
  edited: 'This message was edited',
  deletedByOwner: 'You deleted this message',
  deletedByOther: 'This message was deleted',
  poll: 'POLL',
  pollOption: 'OPTION',
  formatVotes: (count) => (count === 1 ? '1 vote' : `${count} votes`),
};

const ANDROID_GERMAN: InterfaceLanguage = {
  locale: 'de-DE',
  formatTimestamp: ({ day, month, shortYear, hour, minute }) => `${day}.${month}.${shortYear}, ${hour}:${minute}`,
  exportNamePrefix: 'WhatsApp-Chat mit ',
  encryptionNotice:
    'Nachrichten und Anrufe sind Ende-zu-Ende-verschlüsselt. Nur Personen in diesem Chat können sie lesen, anhören oder teilen.',
  fileAttached: 'Datei angehängt',
  mediaOmitted: 'Medien ausgeschlossen',
  edited: 'Diese Nachricht wurde bearbeitet.',
  deletedByOwner: 'Du hast diese Nachricht gelöscht.',
  deletedByOther: 'Diese Nachricht wurde gelöscht.',
  poll: 'ABSTIMMUNG',
  pollOption: 'OPTION',
  formatVotes: (count) => (count === 1 ? '1 Stimme' : `${count} Stimmen`),
};

const toArabicDigits = (text: string) => text.replace(/\d/g, (digit) => '٠١٢٣٤٥٦٧٨٩'.charAt(Number(digit)));

const ANDROID_ARABIC: InterfaceLanguage = {
  locale: 'ar-EG',
  formatTimestamp: ({ day, month, year, hour12, minute, isAfternoon }) =>
    toArabicDigits(
      `${Number(day)}\u200f/${Number(month)}\u200f/${year}، ${hour12}:${minute} ${isAfternoon ? 'م' : 'ص'}`,
    ),
  exportNamePrefix: 'دردشة واتساب مع ',
  encryptionNotice:
    'الرسائل والمكالمات مشفرة تمامًا بين الطرفين. لا يمكن لأحد خارج هذه الدردشة قراءتها أو الاستماع إليها.',
  fileAttached: 'الملف مرفق',
  mediaOmitted: 'لم يتم إدراج الوسائط',
  edited: 'تم تعديل هذه الرسالة',
  deletedByOwner: 'لقد حذفت أنت هذه الرسالة',
  deletedByOther: 'تم حذف هذه الرسالة',
  poll: 'استطلاع',
  pollOption: 'خيار',
  formatVotes: (count) => toArabicDigits(`${count} صوت`),
};

function formatAmericanTimestamp(fields: TimeFields, periodSeparator: string): string {
  const { day, month, shortYear, hour12, minute, second, isAfternoon } = fields;
  const period = isAfternoon ? 'PM' : 'AM';
  return `${Number(month)}/${Number(day)}/${shortYear}, ${hour12}:${minute}:${second}${periodSeparator}${period}`;
}

const IOS_ENGLISH: InterfaceLanguage = {
  ...ANDROID_ENGLISH,
  locale: 'en-US',
  formatTimestamp: (fields) => formatAmericanTimestamp(fields, '\u202f'),
  exportNamePrefix: 'WhatsApp Chat - ',
};

const WEB_ENGLISH: InterfaceLanguage = {
  ...IOS_ENGLISH,
  formatTimestamp: (fields) => formatAmericanTimestamp(fields, ' '),
  encryptionNotice:
    'Messages and calls are end-to-end encrypted. No one outside of this chat, not even WhatsApp, can read or listen to them.',
};

export function getInterfaceLanguage({ platform, language }: SampleOptions): InterfaceLanguage {
  if (platform === 'ios') return IOS_ENGLISH;
  if (platform === 'web') return WEB_ENGLISH;
  return { en: ANDROID_ENGLISH, de: ANDROID_GERMAN, ar: ANDROID_ARABIC, mixed: ANDROID_ENGLISH }[language];
}
