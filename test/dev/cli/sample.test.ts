import { readFileSync, rmSync } from 'node:fs';
import path from 'node:path';

import { formatTranscript } from '../../../dev/samples/format-transcript';
import { generateChat } from '../../../dev/samples/generate-chat';
import { createCallerDirectory, runCli } from './run-cli';

const directory = createCallerDirectory();

afterAll(() => rmSync(directory, { recursive: true }));

describe('sample', () => {
  it('writes a preset with overrides and prints its path', async () => {
    const { stdout } = await runCli('sample', directory, ['german', '--messages', '12', '--container', 'txt']);

    expect(path.dirname(stdout)).toBe(directory);
    expect(readFileSync(stdout.trim(), 'utf8')).toBe(
      formatTranscript(generateChat({ language: 'de', messageCount: 12, container: 'txt' })),
    );
  });

  it('lists the presets when none is named', async () => {
    expect(await runCli('sample', directory, [])).toMatchObject({
      exitCode: 1,
      stderr: expect.stringContaining('android-trip'),
    });
  });
});
