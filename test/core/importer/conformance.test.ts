import { readdirSync, readFileSync, statSync } from 'node:fs';
import path from 'node:path';

import { toChatJson } from '../../../dev/cli/chat-json';
import { createImportSource } from '../../../dev/node/source-reader';
import { getErrorCode } from '../../../src/core/errors/app-error';
import { ERROR_TEXTS } from '../../../src/core/errors/error-texts';
import { importChat } from '../../../src/core/importer/import-chat';
import { createSilentTask } from '../../../src/core/tasks/task';
import { createTemporaryServices } from '../../support/temporary-services';

interface Span {
  style: string;
  text: string;
}

interface Expectation {
  locale?: string;
  error?: string;
  chat?: object;
  messages?: { spans?: Span[] }[];
}

const CASES_DIRECTORY = path.join(__dirname, '../../fixtures/conformance');
const services = createTemporaryServices();
afterAll(() => services.dispose());

const cases = readdirSync(CASES_DIRECTORY).map((name) => {
  const expected: Expectation = JSON.parse(readFileSync(path.join(CASES_DIRECTORY, name, 'expected.json'), 'utf8'));
  return { name, expected };
});

/** An `input` directory that holds only an archive stands for that archive. */
function getInputPath(caseName: string): string {
  const directory = path.join(CASES_DIRECTORY, caseName, 'input');
  const [firstPath, ...otherPaths] = readdirSync(directory).map((name) => path.join(directory, name));
  const isArchive =
    otherPaths.length === 0 && statSync(firstPath).isFile() && readFileSync(firstPath, 'latin1').startsWith('PK');
  return isArchive ? firstPath : directory;
}

async function importCase(caseName: string, locale = 'en-GB') {
  const source = createImportSource(getInputPath(caseName));
  const request = { source, id: crypto.randomUUID(), locale, importedAt: '2026-01-01T00:00:00.000Z' };
  return toChatJson((await importChat(services, request, createSilentTask())).chat);
}

/** Spans are compared as a set. */
function sortSpans<Message extends { spans?: readonly Span[] }>(message: Message): Message {
  const toKey = ({ style, text }: Span) => `${style} ${text}`;
  const spans = message.spans && [...message.spans].sort((first, second) => toKey(first).localeCompare(toKey(second)));
  return spans ? { ...message, spans } : message;
}

it('has all 79 cases', () => {
  expect(cases).toHaveLength(79);
});

it.each(cases.filter(({ expected }) => !expected.error))('parses $name', async ({ name, expected }) => {
  const { chat, messages } = await importCase(name, expected.locale);

  expect(chat).toMatchObject(expected.chat ?? {});
  expect(messages.map(sortSpans)).toMatchObject(expected.messages?.map(sortSpans) ?? []);
});

it.each(cases.filter(({ expected }) => expected.error))('refuses $name', async ({ name, expected }) => {
  const errorCode = await importCase(name).then(() => null, getErrorCode);

  expect(errorCode && ERROR_TEXTS[errorCode].title).toBe(expected.error);
});

it('acceptance check 3: an iPhone _chat.txt with seconds and AM/PM has the right times and senders', async () => {
  const { messages } = await importCase('ios-en-us-day-period', 'en-US');

  expect(messages.slice(1).map(({ sentAt, sender }) => [sentAt, sender])).toEqual([
    ['2024-03-15T00:04:11', 'Odile Marsh'],
    ['2024-03-15T12:30:59', 'Bram Tolley'],
    ['2024-03-15T21:07:03', 'Odile Marsh'],
  ]);
});

it('acceptance check 4: a German export parses, and its system lines have no sender', async () => {
  const { messages } = await importCase('android-de-dotted-date', 'de-DE');

  expect(messages.map(({ kind, sender }) => [kind, sender])).toEqual([
    ['system', null],
    ['system', null],
    ['text', 'Jörg Amsel'],
    ['text', 'Wiebke Nuss'],
    ['text', 'Tilo Kranz'],
  ]);
});
