import type { ErrorCode } from './app-error';

interface ErrorText {
  title: string;
  advice: string;
}

const EXPORT_AGAIN = 'Open the chat in your messenger, choose Export chat, and import that file.';

export const ERROR_TEXTS: Record<ErrorCode, ErrorText> = {
  cancelled: { title: 'Cancelled', advice: 'Nothing was saved.' },
  storageFull: {
    title: 'Not enough storage',
    advice: 'This phone is running out of space. Free some up, then try again.',
  },
  shareWithoutFile: {
    title: 'Not a chat export',
    advice: `What you shared is a link or a piece of text, not a file. ${EXPORT_AGAIN}`,
  },
  sourceUnreadable: {
    title: 'Cannot read this file',
    advice: 'It may have been moved, or it is still downloading. Save it to this phone, then choose it again.',
  },
  archiveDamaged: {
    title: 'Cannot open archive',
    advice: 'This zip is damaged or was only partly downloaded. Download or export it again.',
  },
  archiveEncrypted: {
    title: 'Cannot open archive',
    advice: 'This zip is protected by a password. Unzip it in your files app, then choose the folder.',
  },
  archiveUnsafe: {
    title: 'Cannot open archive',
    advice: `This zip tries to put files outside its own folder, which no chat export does. ${EXPORT_AGAIN}`,
  },
  tooManyFiles: {
    title: 'Too many files',
    advice: 'Chatfolio opens exports of up to 200,000 files. Export the chat again without media.',
  },
  transcriptMissing: { title: 'No chat text found', advice: `There is no chat in here. ${EXPORT_AGAIN}` },
  transcriptAmbiguous: {
    title: 'More than one chat found',
    advice: 'Chatfolio opens one chat at a time. Choose the zip, folder or text file of a single chat.',
  },
  transcriptTooLarge: {
    title: 'This chat is too large',
    advice: 'Chatfolio opens up to 100 MB of chat text. Split the text file and import each part.',
  },
  transcriptNotUtf8: {
    title: 'Not a chat export',
    advice:
      'This file is not UTF-8 text. If you saved it in an editor, save it again as UTF-8, or use the original export.',
  },
  transcriptWithoutMessages: {
    title: 'Not a chat export',
    advice: `No line in this file starts with a date and a time. ${EXPORT_AGAIN}`,
  },
  transcriptDatesInvalid: {
    title: 'Cannot read the dates',
    advice:
      'The dates in this file do not all fit one format, so some would be wrong. Import each original export on its own.',
  },
  importEvicted: {
    title: 'This chat is no longer here',
    advice: 'Your phone cleared it to free up space. Import it again. Your PDFs and web pages are safe.',
  },
  dateRangeReversed: { title: 'Fix the dates to export', advice: 'The start date must be on or before the end date.' },
  noParticipantSelected: { title: 'Choose someone to export', advice: 'Choose at least one person.' },
  noMessageSelected: { title: 'No messages to export', advice: 'No messages match. Choose more people or dates.' },
  printFailed: {
    title: 'Could not make the PDF',
    advice: 'Your phone could not lay out the pages. Close other apps and try again, or leave out photos.',
  },
  printTimedOut: {
    title: 'The PDF took too long',
    advice: 'Your phone stopped responding while laying out the pages. Close Chatfolio, open it again and retry.',
  },
  fileMissing: { title: 'This file is gone', advice: 'It is no longer on this phone. Export the chat again.' },
  unexpected: { title: 'Something went wrong', advice: 'Nothing was lost. Please try again.' },
};
