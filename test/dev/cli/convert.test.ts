import { once } from 'node:events';
import { existsSync, readdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import type { ChatJson } from '../../../dev/cli/chat-json';
import { generateChat } from '../../../dev/samples/generate-chat';
import type { SampleOptions } from '../../../dev/samples/model';
import { writeSampleExport } from '../../../dev/samples/write-sample-export';
import { ERROR_TEXTS } from '../../../src/core/errors/error-texts';
import { createCallerDirectory, runCli, startCli } from './run-cli';

const TRANSCRIPT = '04/03/2024, 09:00 - Ana: *Hello*\n04/03/2024, 09:01 - Bo: Hi\n04/03/2024, 09:02 - Cy: Hey\n';
/** Its JSON is larger than the buffer of a pipe. */
const LARGE_SAMPLE: Partial<SampleOptions> = { messageCount: 5000, container: 'txt' };

let directory: string;

const resolvePath = (name: string) => path.join(directory, name);
const convert = (args: string[], env = {}) => runCli('convert', directory, args, env);

async function convertToJson(input: string, ...args: string[]): Promise<ChatJson> {
  return JSON.parse((await convert([input, '--format', 'json', ...args])).stdout);
}

beforeEach(() => {
  directory = createCallerDirectory();
  writeFileSync(resolvePath('input.txt'), TRANSCRIPT);
});

afterEach(() => {
  const temporaryNames = readdirSync(resolvePath('tmp'));
  rmSync(directory, { recursive: true });
  expect(temporaryNames).toEqual([]);
});

describe('convert --format json', () => {
  it('prints the chat and its messages', async () => {
    const { chat, messages } = await convertToJson('input.txt');

    expect(chat).toMatchObject({ platform: 'android', isGroup: true, dateOrder: 'DMY' });
    expect(messages[0]).toMatchObject({
      sentAt: '2024-03-04T09:00:00',
      sender: 'Ana',
      text: 'Hello',
      spans: [{ style: 'bold', text: 'Hello' }],
    });
  });

  it('reads ambiguous dates in the order of --locale', async () => {
    const { messages } = await convertToJson('input.txt', '--locale', 'en-US');

    expect(messages[0]?.sentAt).toBe('2024-04-03T09:00:00');
  });

  it('keeps only each --participant', async () => {
    const { messages } = await convertToJson('input.txt', '--participant', 'Ana', '--participant', 'Cy');

    expect(messages.map(({ sender }) => sender)).toEqual(['Ana', 'Cy']);
  });

  it('prints a large chat completely to a pipe', async () => {
    const { messages } = await convertToJson(await writeSampleExport(LARGE_SAMPLE, directory));

    expect(messages.map(({ text }) => text)).toEqual(generateChat(LARGE_SAMPLE).messages.map(({ text }) => text));
  });

  it('ends quietly when the reader closes the pipe', async () => {
    const child = startCli('convert', directory, [
      await writeSampleExport(LARGE_SAMPLE, directory),
      '--format',
      'json',
    ]);
    await once(child.stdout, 'readable');

    child.stdout.destroy();

    expect(await once(child, 'exit')).toEqual([0, null]);
  });

  it('deletes its temporary files when it is interrupted', async () => {
    const child = startCli('convert', directory, [
      await writeSampleExport(LARGE_SAMPLE, directory),
      '--format',
      'json',
    ]);
    await once(child.stdout, 'readable');
    const exitPromise = once(child, 'exit');

    child.kill('SIGINT');

    expect(await exitPromise).toEqual([130, null]);
    expect(readdirSync(resolvePath('tmp'))).toEqual([]);
  });
});

describe('convert --format web', () => {
  it.each(['', '--jitless'])('writes each message once and in order with NODE_OPTIONS=%j', async (nodeOptions) => {
    const options = { platform: 'ios', messageCount: 30, hasSerialNumbers: true, photoEdgePx: 40 } as const;
    const args = [await writeSampleExport(options, directory), '--format', 'web', '--output', 'out/chat.html'];

    const { exitCode } = await convert(args, { NODE_OPTIONS: nodeOptions });

    const page = readFileSync(resolvePath('out/chat.html'), 'utf8');
    const textMessages = generateChat(options).messages.filter(({ kind }) => kind === 'text');
    expect(exitCode).toBe(0);
    expect(page.slice(page.indexOf('<body')).match(/ #\d+\b/g)).toEqual(textMessages.map(({ index }) => ` #${index}`));
    expect(page).toContain('data:image/jpeg;base64,');
    expect(readdirSync(resolvePath('out'))).toEqual(['chat.html']);
  });

  it('prints --timings as one JSON line on stderr', async () => {
    const { stdout, stderr } = await convert(['input.txt', '--format', 'web', '--output', 'chat.html', '--timings']);

    expect(stdout).toBe('');
    expect(stderr).toMatch(/^\{"parseMs":[\d.]+,"exportMs":[\d.]+\}\n$/);
  });
});

describe('convert --format pdf', () => {
  it('writes a PDF', async () => {
    const { exitCode } = await convert(['input.txt', '--format', 'pdf', '--output', 'chat.pdf']);

    expect(exitCode).toBe(0);
    expect(readFileSync(resolvePath('chat.pdf'), 'latin1')).toMatch(/^%PDF-[^]+%%EOF\s*$/);
  });
});

describe('a refusal', () => {
  it('prints the title and advice, exits with 1 and writes nothing', async () => {
    const { title, advice } = ERROR_TEXTS.transcriptWithoutMessages;
    writeFileSync(resolvePath('notes.txt'), 'Buy lemons\n');

    const result = await convert(['notes.txt', '--format', 'web', '--output', 'chat.html']);

    expect(result).toEqual({ exitCode: 1, stdout: '', stderr: `${title}\n${advice}\n` });
    expect(existsSync(resolvePath('chat.html'))).toBe(false);
  });

  it.each([
    [['missing.zip'], ERROR_TEXTS.sourceUnreadable.title],
    [['input.txt', '--participant', 'Di'], 'The senders are "Ana", "Bo", "Cy"'],
    [['input.txt', '--options', '{"from":"2025-01-01"}'], ERROR_TEXTS.noMessageSelected.title],
  ])('of %j keeps the previous output', async (args, expectedMessage) => {
    writeFileSync(resolvePath('chat.html'), 'previous');

    const result = await convert([...args, '--format', 'web', '--output', 'chat.html']);

    expect(result).toMatchObject({ exitCode: 1, stderr: expect.stringContaining(expectedMessage) });
    expect(readFileSync(resolvePath('chat.html'), 'utf8')).toBe('previous');
  });
});
