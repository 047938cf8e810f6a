import type { Chat, DateOrder } from '../chat/model';
import { AppError } from '../errors/app-error';
import type { Task } from '../tasks/task';
import { identifyChat, readTemplateName } from './chat-identity';
import type { FindFile } from './common-content';
import { findDatedSections, type DatedSection } from './dated-sections';
import { matchHeader } from './header-patterns';
import { applyLabelWithColon, findNoticeLabel } from './known-labels';
import { toDisplayName } from './labels';
import { isEncryptionNotice } from './marker-stems';
import { createMessageBuilder, createTimeFormatter } from './message-builder';
import { getPlatform } from './platform';
import type { ScannedTranscript } from './record-scanner';
import { countRecords, forEachSpanBatch, getFirstRecord } from './record-spans';
import { applyMarkdown, readMarkdownChatName } from './web-markdown';

export interface ParseOptions {
  /** The transcript's name, then the names of the directories and archives around it, innermost first. */
  fileNames: readonly string[];
  /** The device locale. */
  locale: string;
  /** Replaces the detected order where that is ambiguous. */
  dateOrder: DateOrder | null;
  /** The text of a web export's `chat.md`. */
  markdown: string | null;
  findFile: FindFile;
}

const MAX_TITLE_LINE_COUNT = 5;

/** A time, then a label: the start of a message whose header the parser cannot date. */
const UNDATED_MESSAGE_PATTERN = /^[\u200e\u200f]?\[?\d[^\n]{0,24}\d[:.]\d\d[^\n]{1,80}: /;

/** A short title before the first header is no message. Anything more is kept, so that no text is lost. */
function hasMessageText(preamble: string): boolean {
  const lines = preamble.split('\n').filter((line) => line.trim() !== '');
  return (
    lines.length > MAX_TITLE_LINE_COUNT || lines.some((line) => matchHeader(line) || UNDATED_MESSAGE_PATTERN.test(line))
  );
}

function chooseLongerSection(first: DatedSection, second: DatedSection): DatedSection {
  return countRecords(second.spans) > countRecords(first.spans) ? second : first;
}

function createEmptyTranscriptError(preamble: string): AppError {
  return preamble.split('\n', MAX_TITLE_LINE_COUNT).some(matchHeader)
    ? new AppError('transcriptDatesInvalid', 'no header has a possible date and time')
    : new AppError('transcriptWithoutMessages', 'no line starts with a header');
}

/** `task` receives the fraction of the records that have become messages. */
export async function parseTranscript(
  transcript: ScannedTranscript,
  { fileNames, locale, dateOrder, markdown, findFile }: ParseOptions,
  { signal, onProgress }: Task<number>,
): Promise<Chat> {
  const { preamble, spans } = transcript;
  const isWebExport =
    spans[0]?.records[0].header.hour.family === 'bracket' && (markdown !== null || isEncryptionNotice(preamble));
  const sections = await findDatedSections(transcript, { locale, isWebExport, dateOrder }, signal);
  const [firstSection] = sections;
  if (!firstSection) throw createEmptyTranscriptError(preamble);

  const firstRecord = getFirstRecord(firstSection.spans);
  const noticeLabel = getPlatform(firstRecord, isWebExport) === 'ios' ? findNoticeLabel(firstSection.spans) : null;
  const nameWithColon = [noticeLabel, readTemplateName(fileNames)].find((name) => name?.includes(': '));
  if (nameWithColon) await applyLabelWithColon(spans, nameWithColon, signal);
  const isLeftToRight = firstRecord.body.startsWith('\u200e');
  const builder = createMessageBuilder({ findFile, hasDirectionMarks: transcript.hasDirectionMarks, isLeftToRight });
  if (hasMessageText(preamble)) builder.addSystemLine(preamble, createTimeFormatter(firstSection.order)(firstRecord));

  const recordCount = countRecords(spans);
  let builtCount = 0;
  for (const section of sections) {
    const addRecord = builder.createRecordAdder(section.order, getPlatform(getFirstRecord(section.spans), isWebExport));
    await forEachSpanBatch(section.spans, signal, (batch) => {
      for (const { records } of batch) records.forEach(addRecord);
      onProgress((builtCount += countRecords(batch)) / recordCount);
    });
  }
  const { messages, participants } = builder.finish();
  if (isWebExport && markdown !== null) await applyMarkdown(messages, markdown, findFile, signal);

  // The order that the user can swap is the one that the chat reports.
  const mainSection = sections.find(({ isAmbiguous }) => isAmbiguous) ?? sections.reduce(chooseLongerSection);
  const platform = getPlatform(getFirstRecord(mainSection.spans), isWebExport);
  const declaredName = isWebExport ? readMarkdownChatName(markdown ?? '') : noticeLabel && toDisplayName(noticeLabel);
  return {
    ...identifyChat({ fileNames, declaredName }, participants, platform),
    platform,
    dateOrder: mainSection.order,
    isDateOrderAmbiguous: mainSection.isAmbiguous,
    hasSeconds: sections.every((section) => getFirstRecord(section.spans).header.hour.hasSeconds),
    participants,
    messages,
  };
}
