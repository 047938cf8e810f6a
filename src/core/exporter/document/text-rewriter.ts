import type { FormattedText, Participant, TextRange } from '../../chat/model';
import type { ExportOptions } from '../export-options';
import { continuesName } from './name-finder';
import type { ParticipantIndex } from './participant-index';
import { HIDDEN_TEXT, hideNumbersInName } from './participant-labels';
import { findPhoneNumbers } from './phone-numbers/find-phone-numbers';
import type { PhoneNumber } from './phone-numbers/literal-numbers';
import { createContainmentTest, editFormattedText, editText, type TextEdit } from './text-edits';

/** An iPhone export puts this counter before the name of each attachment. No phone number has its form. */
const ATTACHMENT_COUNTER_PATTERN = /^000\d{5}-/;

/** Receives each number that an exemption can leave visible, whether or not it has one. */
export type NumberListener = (number: PhoneNumber, text: string) => void;

interface RewriterSettings {
  options: Pick<ExportOptions, 'hideNumbers' | 'redactionExemptions'>;
  participantIndex: ParticipantIndex;
  getLabel(participant: Participant): string;
  onNumber: NumberListener;
}

/** Applies the renames and "Hide phone numbers". Every string from the chat passes through one of these methods. */
export interface TextRewriter {
  rewriteMessageText(content: FormattedText): FormattedText;
  rewriteSystemText(content: FormattedText): FormattedText;
  rewritePlainText(text: string): string;
  rewriteFileName(fileName: string): string;
  /** For the name of a person who is no participant. */
  rewriteName(name: string): string;
}

interface Reference extends TextRange {
  value: Participant;
}

function findMentions({ text, spans }: FormattedText, participantIndex: ParticipantIndex): Reference[] {
  return spans.flatMap(({ start, end, style }) => {
    const participant = style === 'mention' ? participantIndex.findByLabel(text.slice(start + 1, end)) : undefined;
    return participant ? [{ start: start + 1, end, value: participant }] : [];
  });
}

function findSystemLineReferences(text: string, participantIndex: ParticipantIndex): Reference[] {
  const names = participantIndex.findNames(text).filter(({ end }) => !continuesName(text, end));
  const numbers = findPhoneNumbers(text, participantIndex.senderNumbers).flatMap(({ start, end, participant }) =>
    participant ? [{ start, end, value: participant }] : [],
  );
  return [...names, ...numbers];
}

export function createTextRewriter({ options, participantIndex, getLabel, onNumber }: RewriterSettings): TextRewriter {
  const exemptions = new Set(options.redactionExemptions);

  function createLabelEdits(references: readonly Reference[]): TextEdit[] {
    return references
      .filter(({ value }) => getLabel(value) !== value.displayName)
      .map(({ start, end, value }) => ({ start, end, replacement: getLabel(value) }));
  }

  function createNumberEdits(text: string, labelEdits: readonly TextEdit[] = []): TextEdit[] {
    if (!options.hideNumbers) return [];
    const numbers = findPhoneNumbers(text, participantIndex.senderNumbers);
    if (numbers.length === 0) return [];
    const isInLabel = createContainmentTest(text.length, labelEdits);
    return numbers.flatMap((number) => {
      if (isInLabel(number)) return [];
      onNumber(number, text);
      if (exemptions.has(number.digits)) return [];
      const { start, end, participant } = number;
      return [{ start, end, replacement: participant ? getLabel(participant) : HIDDEN_TEXT }];
    });
  }

  function rewriteContent(content: FormattedText, references: readonly Reference[]): FormattedText {
    const labelEdits = createLabelEdits(references);
    return editFormattedText(content, labelEdits.concat(createNumberEdits(content.text, labelEdits)));
  }

  const rewritePlainText = (text: string) => editText(text, createNumberEdits(text));

  return {
    rewriteMessageText(content) {
      const canChange = options.hideNumbers || content.spans.length > 0;
      return canChange ? rewriteContent(content, findMentions(content, participantIndex)) : content;
    },
    rewriteSystemText: (content) => rewriteContent(content, findSystemLineReferences(content.text, participantIndex)),
    rewritePlainText,
    rewriteFileName(fileName) {
      const counter = ATTACHMENT_COUNTER_PATTERN.exec(fileName)?.[0] ?? '';
      return counter + rewritePlainText(fileName.slice(counter.length));
    },
    rewriteName: (name) => (options.hideNumbers ? hideNumbersInName(name, participantIndex) : name),
  };
}
