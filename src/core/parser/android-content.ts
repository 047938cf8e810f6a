import type { Message } from '../chat/model';
import {
  createAttachment,
  createOmittedMedia,
  isDeletedMarker,
  readDeleted,
  removeEditedMarker,
  splitFirstLine,
  type ContentOptions,
  type FindFile,
  type MessageClassifier,
} from './common-content';
import { stripMarks } from './direction-marks';
import { createMarkerLearner, type MarkerLearner } from './marker-learner';
import { MEDIA_STEM_PATTERN } from './marker-stems';
import { ATTACHED_MARKERS, ATTACHED_PREFIX, ATTACHED_SUFFIX, OMITTED_MARKERS } from './marker-words';
import { isGeneratedAndroidName, isRepeatedName } from './media-names';
import { readPoll } from './polls';

interface AndroidContext {
  findFile: FindFile;
  attachedMarkers: MarkerLearner;
  omittedMarkers: MarkerLearner;
}

interface AttachmentLine {
  fileName: string;
  marker: string;
  isKnown: boolean;
}

const MAX_MARKER_LINE_LENGTH = 320;
const LEADING_MARKER_PATTERN = /^\(([^()]+)\) (.+)$/;
const PLACEHOLDER_PATTERN = /^<([^<>\d=/]{4,80})>$/;

const OMITTED_BODIES = new Set([...OMITTED_MARKERS].map((marker) => `<${marker}>`));

const toCodeSet = (characters: string) => new Set([...characters].map((character) => character.charCodeAt(0)));

/** The first and last characters of the one-line bodies that can hold a marker. */
const MARKER_START_CODES = toCodeSet(`(\u200e\u200f\u202b${ATTACHED_PREFIX[0]}`);
const MARKER_END_CODES = toCodeSet(`)>\u200e\u200f\u202c${ATTACHED_SUFFIX.slice(-1)}`);

function splitAttachmentLine(line: string): AttachmentLine | null {
  if (line.startsWith(ATTACHED_PREFIX)) {
    return { fileName: line.slice(ATTACHED_PREFIX.length), marker: ATTACHED_PREFIX, isKnown: true };
  }
  if (line.endsWith(ATTACHED_SUFFIX)) {
    return { fileName: line.slice(0, -ATTACHED_SUFFIX.length), marker: ATTACHED_SUFFIX, isKnown: true };
  }
  const markerStart = line.endsWith(')') ? line.lastIndexOf('(') : -1;
  if (markerStart > 0) {
    const marker = line.slice(markerStart + 1, -1);
    return { fileName: line.slice(0, markerStart).trim(), marker, isKnown: ATTACHED_MARKERS.has(marker) };
  }
  const [, marker, fileName] = LEADING_MARKER_PATTERN.exec(line) ?? [];
  return marker && fileName ? { fileName, marker, isKnown: false } : null;
}

/** A document's name is repeated on the line after its marker. */
function removeRepeatedName(caption: string, fileName: string): string {
  const [firstLine, otherLines] = splitFirstLine(caption);
  return firstLine !== '' && isRepeatedName(stripMarks(firstLine).trim(), fileName) ? otherLines : caption;
}

/** A placeholder starts with a capital. Several words without a known stem count as a placeholder once they occur twice. */
function weighPlaceholder(words: string): number {
  if (words.charAt(0) !== words.charAt(0).toUpperCase()) return 0;
  if (MEDIA_STEM_PATTERN.test(words.toLowerCase())) return 1;
  return words.trim().includes(' ') ? 0.5 : 0;
}

function proposeMedia(message: Message, { findFile, attachedMarkers, omittedMarkers }: AndroidContext): void {
  const [firstLine, caption] = splitFirstLine(message.body);
  if (firstLine.length > MAX_MARKER_LINE_LENGTH) return;
  const line = stripMarks(firstLine).trim();

  const placeholder = PLACEHOLDER_PATTERN.exec(line)?.[1];
  if (placeholder) {
    const content = createOmittedMedia('unknown', caption);
    if (OMITTED_MARKERS.has(placeholder)) omittedMarkers.applyKnown(message, content);
    else omittedMarkers.propose(message, content, placeholder, weighPlaceholder(placeholder));
    return;
  }

  const attachment = splitAttachmentLine(line);
  if (!attachment) return;
  const { fileName, marker, isKnown } = attachment;
  const content = createAttachment(fileName, removeRepeatedName(caption, fileName), findFile);
  if (isKnown) return attachedMarkers.applyKnown(message, content);
  const isEvidence = Boolean(content.media?.file) || isGeneratedAndroidName(fileName) || fileName.endsWith('.vcf');
  attachedMarkers.propose(message, content, marker, Number(isEvidence));
}

function classifyMarkedMessage(message: Message, context: AndroidContext): void {
  if (OMITTED_BODIES.has(message.body)) {
    return context.omittedMarkers.applyKnown(message, createOmittedMedia('unknown', ''));
  }
  const uneditedBody = removeEditedMarker(message.body);
  if (uneditedBody !== null) Object.assign(message, { body: uneditedBody, isEdited: true });
  const content = readDeleted(message.body) ?? readPoll(message.body);
  if (content) Object.assign(message, content);
  else proposeMedia(message, context);
}

interface AndroidClassifier {
  classifyMessage: MessageClassifier;
  /** Classifies the messages whose marker words only the whole transcript confirms. */
  finish(): void;
}

export function createAndroidClassifier({ findFile }: ContentOptions): AndroidClassifier {
  const context = { findFile, attachedMarkers: createMarkerLearner(), omittedMarkers: createMarkerLearner() };
  return {
    classifyMessage(message) {
      // This test spares ordinary text the work of classification.
      const { body } = message;
      const canHoldMarker =
        MARKER_END_CODES.has(body.charCodeAt(body.length - 1)) ||
        MARKER_START_CODES.has(body.charCodeAt(0)) ||
        body.includes('\n') ||
        isDeletedMarker(body);
      if (canHoldMarker) classifyMarkedMessage(message, context);
    },
    finish() {
      context.attachedMarkers.finish();
      context.omittedMarkers.finish();
    },
  };
}
