import type { SampleChat } from './model';
import { formatAndroidRecord } from './transcripts/android';
import { getInterfaceLanguage } from './transcripts/interface-languages';
import { formatIosRecord } from './transcripts/ios';
import { formatWebRecord } from './transcripts/web';

const RECORD_FORMATTERS = { android: formatAndroidRecord, ios: formatIosRecord, web: formatWebRecord };

/** Returns the text file of the export, in the form of the chat's platform. */
export function formatTranscript(chat: SampleChat): string {
  const { platform } = chat.options;
  const preamble = platform === 'web' ? `${getInterfaceLanguage(chat.options).encryptionNotice}\n` : '';
  return preamble + chat.messages.map((message) => RECORD_FORMATTERS[platform](message, chat)).join('');
}
