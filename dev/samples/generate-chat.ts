import { parseFormattedText } from '../../src/core/chat/formatted-text';
import type { MessageKind } from '../../src/core/chat/model';
import { describeMedia } from './describe-media';
import {
  DEFAULT_SAMPLE_OPTIONS,
  PHOTO_LIGHTS,
  PHOTO_SUBJECTS,
  type SampleChat,
  type SampleMessage,
  type SampleOptions,
} from './model';
import { createRandom, getCyclicItem, type Random } from './random';
import { generateExchanges } from './stories/generate-exchanges';
import { selectStory } from './stories/select-story';
import type { Line, LineDetails } from './stories/story';
import { createTimeline, type Timeline } from './timeline';
import { getInterfaceLanguage } from './transcripts/interface-languages';

interface ChatDraft {
  options: SampleOptions;
  people: readonly string[];
  timeline: Timeline;
  messages: SampleMessage[];
}

function resolveOptions(overrides: Partial<SampleOptions>): SampleOptions {
  const options = { ...DEFAULT_SAMPLE_OPTIONS, ...overrides };
  const canHoldMedia = options.platform !== 'web' && options.container !== 'txt';
  return options.media === 'included' && !canHoldMedia ? { ...options, media: 'omitted' } : options;
}

function isExported([speaker, , details]: Line, { isGroup, media, platform }: SampleOptions): boolean {
  if (speaker === null) return isGroup;
  if (details?.attachment === 'contact' && platform === 'web') return false;
  return media !== 'none' || !(details?.photo ?? details?.attachment);
}

function getKind(speaker: number | null, { photo, attachment, poll, isDeleted }: LineDetails): MessageKind {
  if (speaker === null) return 'system';
  if (photo ?? attachment) return 'media';
  if (poll) return 'poll';
  return isDeleted ? 'deleted' : 'text';
}

function getExportedBody(body: string, kind: MessageKind, index: number, options: SampleOptions): string {
  if (kind === 'media' && options.platform === 'android' && options.media === 'omitted') return '';
  return kind === 'text' && options.hasSerialNumbers ? `${body} #${index}` : body;
}

/** Only web exports have replies and forwards, and only phone exports have edits and vote counts. */
function appendMessage({ options, people, timeline, messages }: ChatDraft, [speaker, typedBody, details = {}]: Line) {
  if (details.at) timeline.skipToTime(details.at);
  const index = messages.length;
  const sentAt = timeline.takeTime();
  const kind = getKind(speaker, details);
  const body = getExportedBody(typedBody, kind, index, options);
  const isWeb = options.platform === 'web';
  const previousMessage = messages.at(-1);
  const canQuotePrevious = isWeb && previousMessage?.sender && previousMessage.body !== '';
  messages.push({
    index,
    sentAt,
    sender: speaker === null ? null : getCyclicItem(people, speaker),
    kind,
    body,
    text: parseFormattedText(body).text,
    isEdited: !isWeb && details.isEdited === true,
    isForwarded: isWeb && details.isForwarded === true,
    replyToIndex: details.isReply && canQuotePrevious ? previousMessage.index : null,
    media: describeMedia(details, { sentAt, index }, options),
    photo: details.photo ?? null,
    pollOptions: Object.entries(details.poll ?? {}).map(([label, votes]) => ({ label, votes: isWeb ? null : votes })),
  });
}

function createPhotoLine(random: Random, speakerCount: number): Line {
  const isPortrait = random.getIndex(3) === 0;
  const photo = { subject: random.pickItem(PHOTO_SUBJECTS), light: random.pickItem(PHOTO_LIGHTS), isPortrait };
  return [random.getIndex(speakerCount), '', { photo }];
}

function appendExchange(draft: ChatDraft, exchange: readonly Line[], random: Random): void {
  const { options, messages, people } = draft;
  for (const storyLine of exchange) {
    const isPhotoDue = options.photoInterval !== null && (messages.length + 1) % options.photoInterval === 0;
    const line = isPhotoDue && options.media !== 'none' ? createPhotoLine(random, people.length) : storyLine;
    if (messages.length < options.messageCount && isExported(line, options)) appendMessage(draft, line);
  }
}

/** The same options always give the same chat, with exactly `messageCount` messages. */
export function generateChat(overrides: Partial<SampleOptions> = {}): SampleChat {
  const options = resolveOptions(overrides);
  const story = selectStory(options);
  const random = createRandom(options.seed);
  const { locale, encryptionNotice } = getInterfaceLanguage(options);
  const ownerName = options.platform === 'web' ? 'You' : getCyclicItem(story.people, 0);
  const people = [ownerName, ...story.people.slice(1, options.isGroup ? undefined : 2)];
  const timeline = createTimeline(random, options.messageCount, options.platform !== 'android');
  const draft: ChatDraft = { options, people, timeline, messages: [] };

  if (options.platform !== 'web') appendMessage(draft, [null, encryptionNotice]);
  for (const exchange of generateExchanges(story, random)) {
    if (draft.messages.length >= options.messageCount) break;
    appendExchange(draft, exchange, random);
    timeline.skipToNextExchange();
  }

  const name = options.isGroup ? (options.groupName ?? story.groupName) : getCyclicItem(people, 1);
  return { name, ownerName, locale, options, messages: draft.messages };
}
