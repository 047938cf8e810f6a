import type { Chat, ExportPlatform, Participant } from '../chat/model';
import { toDisplayName } from './labels';

interface ChatNameSources {
  /** The transcript's name, then the names of the directories and archives around it, innermost first. */
  fileNames: readonly string[];
  /** The heading of `chat.md`, or the label of an iPhone's encryption notice. */
  declaredName: string | null;
}

/** The localized names of an Android export, then the name of an iPhone or web export. */
const FILE_NAME_PATTERNS = [
  /^WhatsApp[ -]Chat (?:with|mit|met) (.+)$/i,
  /^Chat (?:de )?WhatsApp (?:con|dengan) (.+)$/i,
  /^Discussion WhatsApp avec (.+)$/,
  /^Conversa (?:do|no) WhatsApp com (.+)$/,
  /^WhatsApp-chatt? med (.+)$/i,
  /^WhatsApp-keskustelu henkilön (.+) kanssa$/,
  /^Чат WhatsApp [сз] (?:контактом )?(.+)$/,
  /^(.+) ile WhatsApp Sohbeti$/,
  /^(.+?) ?との ?WhatsApp ?チャット$/,
  /^(.+)님과의 WhatsApp 대화$/,
  /^دردشة واتساب مع (.+)$/,
  /^WhatsApp[ -]Chat - (.+)$/i,
];

const GENERIC_NAME_PATTERN = /^_?chat(?: \d+)?$|^[\da-f-]{32,}$|^$/i;
const PRODUCT_NAME_PATTERN = /WhatsApp|واتساب/i;
const WEB_OWNER_NAME = 'You';
const MIN_GROUP_SENDER_COUNT = 3;

/** Removes the extension, and the ` (1)` that a repeated download adds. */
function toBaseName(fileName: string): string {
  return toDisplayName(fileName.normalize()).replace(/(?: ?\(\d+\))?(?:\.(?:txt|zip))?$/i, '');
}

/** A file name loses the punctuation that file systems forbid, and an unsaved contact's label gains a tilde. */
function toNameKey(name: string): string {
  return name.normalize().replace(/[\s_:/\\*?"<>|~-]/g, '');
}

/** Returns the chat name in the first of `fileNames` that has one of the messenger's forms. */
export function readTemplateName(fileNames: readonly string[]): string | null {
  for (const baseName of fileNames.filter((name) => PRODUCT_NAME_PATTERN.test(name)).map(toBaseName)) {
    const name = FILE_NAME_PATTERNS.find((pattern) => pattern.test(baseName))?.exec(baseName)?.[1];
    if (name) return name;
  }
  return null;
}

/** Returns the longest name of a sender that occurs in `baseName`, outside the product's name. */
function findContainedName(baseName: string, participants: Participant[]): string | null {
  const key = toNameKey(baseName.replace(PRODUCT_NAME_PATTERN, '\n\0'));
  const names = participants.map(({ displayName }) => displayName).filter((name) => key.includes(toNameKey(name)));
  return (
    names.filter((name) => toNameKey(name) !== '').sort((first, second) => second.length - first.length)[0] ?? null
  );
}

/** Returns null when nothing in the export names the chat. */
function findChatName({ fileNames, declaredName }: ChatNameSources, participants: Participant[]): string | null {
  const name = readTemplateName(fileNames) ?? declaredName;
  if (name) return name;
  const baseNames = fileNames.map(toBaseName);
  const exportName = baseNames.find((baseName) => PRODUCT_NAME_PATTERN.test(baseName));
  const baseName = exportName ?? baseNames[0] ?? '';
  return GENERIC_NAME_PATTERN.test(baseName) ? null : (findContainedName(baseName, participants) ?? exportName ?? null);
}

function createFallbackName([transcriptName = '']: readonly string[], others: Participant[]): string {
  const baseName = toBaseName(transcriptName);
  if (!GENERIC_NAME_PATTERN.test(baseName)) return baseName;
  const names = others.map(({ displayName }) => displayName);
  if (names.length >= MIN_GROUP_SENDER_COUNT) return 'Group chat';
  return names.join(' and ') || 'Chat';
}

export function identifyChat(
  sources: ChatNameSources,
  participants: Participant[],
  platform: ExportPlatform,
): Pick<Chat, 'name' | 'isGroup' | 'inferredOwnerId'> {
  const name = findChatName(sources, participants);
  const nameKeys = [name, sources.declaredName].filter((text) => text !== null).map(toNameKey);
  const hasManySenders = participants.length >= MIN_GROUP_SENDER_COUNT;
  const contact = hasManySenders
    ? null
    : participants.find(({ displayName }) => nameKeys.includes(toNameKey(displayName)));
  const webOwner = platform === 'web' ? participants.find(({ displayName }) => displayName === WEB_OWNER_NAME) : null;
  const owner = webOwner ?? (contact && participants.find((participant) => participant !== contact));
  const others = participants.filter((participant) => participant !== owner);
  return {
    name: contact?.displayName ?? name ?? createFallbackName(sources.fileNames, others),
    isGroup: hasManySenders || (name !== null && !contact),
    inferredOwnerId: owner?.id ?? null,
  };
}
