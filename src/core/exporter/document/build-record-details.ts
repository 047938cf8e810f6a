import { getParticipantName } from '../../chat/chat-import';
import { MEDIA_LABELS } from '../../chat/media-labels';
import type { DateOrder, ExportPlatform } from '../../chat/model';
import { formatCount, formatNumber } from '../../format/quantities';
import { yieldToUi } from '../../tasks/task';
import { describeDates, describeExcludedMedia, describePeople } from './describe-options';
import type { DocumentContext } from './document-context';
import type { DocumentMessage, RecordAttachment, RecordDetails, RecordFact } from './model';
import { HIDDEN_TEXT } from './participant-labels';

const ATTACHMENT_BATCH_SIZE = 500;

const PLATFORM_LABELS: Record<ExportPlatform, string> = {
  android: 'Android',
  ios: 'iPhone',
  web: 'Web or desktop',
  unknown: 'Not known',
};

const DATE_ORDER_LABELS: Record<DateOrder, string> = {
  DMY: 'Day, month, year',
  MDY: 'Month, day, year',
  YMD: 'Year, month, day',
};

interface RecordContent {
  title: string;
  /** In file order. */
  messages: readonly DocumentMessage[];
  /** The number of exemptions that occur in the document. */
  visibleNumberCount: number;
}

const createFact = (label: string, value: string): RecordFact => ({ label, value, isCode: false });
const createCodeFact = (label: string, value: string): RecordFact => ({ label, value, isCode: true });

/** Hides numbers and excluded people's names in a name as the export gave it. */
function redactOriginalName(name: string, { rewriter, hideExcludedNames }: DocumentContext): string {
  return hideExcludedNames(rewriter.rewriteName(name));
}

function describeDateOrder({ chat, chatImport }: DocumentContext): string {
  const label = DATE_ORDER_LABELS[chat.dateOrder];
  if (chatImport.dateOrderOverride !== null) return `${label}, as chosen by the person who made this document`;
  return chat.isDateOrderAmbiguous ? `${label}. The dates would also be valid with day and month swapped.` : label;
}

function listSourceFacts(context: DocumentContext): RecordFact[] {
  const { chat, chatImport } = context;
  return [
    createFact('Chat file', redactOriginalName(chatImport.transcriptFileName, context)),
    createFact('Size', formatCount(chatImport.transcriptBytes, 'byte')),
    createCodeFact('SHA-256', chatImport.transcriptSha256),
    createFact('Exported from', PLATFORM_LABELS[chat.platform]),
    createFact('Date order', describeDateOrder(context)),
    createFact('Times', 'As the phone showed them when the chat was exported. The export gives no time zone.'),
  ];
}

const VERIFICATION_FACTS = [
  createFact(
    'How to check',
    'Unzip the original export and run one of these commands with the chat file in place of FILE. If the result equals ' +
      'the SHA-256 above, it is the file that this document was made from. The SHA-256 does not cover attachments.',
  ),
  createCodeFact('Windows', 'certutil -hashfile FILE SHA256'),
  createCodeFact('macOS', 'shasum -a 256 FILE'),
  createCodeFact('Linux', 'sha256sum FILE'),
];

function describeSystemLines({ options, excludedIds }: DocumentContext): string {
  if (!options.includeSystem) return 'Left out';
  return excludedIds.size === 0 ? 'Included' : 'Included, unless they may name or quote a person who is left out';
}

function listSelectionFacts(context: DocumentContext, { messages }: RecordContent): RecordFact[] {
  const { chat, options } = context;
  return [
    createFact('Messages', `${formatNumber(messages.length)} of ${formatNumber(chat.messages.length)} included`),
    createFact(
      'Numbering',
      'Each message has its number in the whole chat. Messages left out are marked with their count.',
    ),
    createFact('People', describePeople(context) ?? 'Everyone'),
    createFact('Dates', describeDates(options) ?? 'All dates'),
    createFact('System messages', describeSystemLines(context)),
    createFact('Media', describeExcludedMedia(options) ?? 'Nothing left out'),
    createFact('Order', options.order === 'asc' ? 'Oldest first' : 'Newest first'),
  ];
}

function describeHiddenNumbers({ options }: DocumentContext, { visibleNumberCount }: RecordContent): string {
  if (!options.hideNumbers) return 'Not hidden';
  const rule = `Numbers of seven or more digits, other than dates, are replaced by ${HIDDEN_TEXT} or by their owner’s label.`;
  return visibleNumberCount === 0
    ? rule
    : `${rule} ${formatCount(visibleNumberCount, 'number')} left visible by choice.`;
}

function listRenameFacts(context: DocumentContext, title: string): RecordFact[] {
  const { chat, chatImport, excludedIds, getLabel } = context;
  const describeRename = (name: string, label: string) =>
    `“${redactOriginalName(name, context)}” is shown as “${label}”`;
  const renamedParticipants = chat.participants.filter(
    (participant) => getParticipantName(chatImport, participant) !== participant.displayName,
  );
  const includedParticipants = renamedParticipants.filter(({ id }) => !excludedIds.has(id));
  const excludedCount = renamedParticipants.length - includedParticipants.length;
  const renames = [
    ...(chatImport.chatNameAlias === null ? [] : [`The chat ${describeRename(chatImport.chatName, title)}`]),
    ...includedParticipants.map((participant) => describeRename(participant.displayName, getLabel(participant))),
    ...(excludedCount === 0 ? [] : [`${formatCount(excludedCount, 'person', 'people')} whose messages are left out`]),
  ];
  return (renames.length === 0 ? ['Nothing'] : renames).map((rename) => createFact('Renamed', rename));
}

async function listAttachments(
  { chat, hideExcludedNames }: DocumentContext,
  messages: readonly DocumentMessage[],
  signal: AbortSignal,
): Promise<RecordAttachment[]> {
  const attachments: RecordAttachment[] = [];
  for (const { number, attachment } of messages) {
    if (!attachment) continue;
    if (attachments.length % ATTACHMENT_BATCH_SIZE === 0) await yieldToUi(signal);
    attachments.push({
      messageNumber: number,
      name: attachment.fileName === null ? MEDIA_LABELS[attachment.type] : hideExcludedNames(attachment.fileName),
      // `attachment.file` is also null for a file that the export holds and the options leave out.
      bytes: chat.messages[number - 1]?.media?.file?.bytes ?? null,
    });
  }
  return attachments;
}

export async function buildRecordDetails(
  context: DocumentContext,
  content: RecordContent,
  signal: AbortSignal,
): Promise<RecordDetails> {
  const changeFacts = [
    createFact('Phone numbers', describeHiddenNumbers(context, content)),
    ...listRenameFacts(context, content.title),
  ];
  return {
    sections: [
      { heading: 'Source', facts: listSourceFacts(context) },
      { heading: 'Checking the source', facts: VERIFICATION_FACTS },
      { heading: 'What is included', facts: listSelectionFacts(context, content) },
      { heading: 'What was changed', facts: changeFacts },
    ],
    attachments: await listAttachments(context, content.messages, signal),
  };
}
