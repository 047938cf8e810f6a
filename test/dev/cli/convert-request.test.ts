import path from 'node:path';

import { parseConvertRequest } from '../../../dev/cli/convert-request';
import { DEFAULT_EXPORT_OPTIONS } from '../../../src/core/exporter/export-options';

const WEB_ARGS = ['chat.txt', '--format', 'web', '--output', 'chat.html'];

describe('parseConvertRequest', () => {
  it('applies --options over the defaults', async () => {
    const request = await parseConvertRequest([...WEB_ARGS, '--options', '{"webLook":"dark","from":"2024-03-16"}']);

    expect(request.locale).toBe('en-GB');
    expect(request.options).toEqual({ ...DEFAULT_EXPORT_OPTIONS, format: 'web', webLook: 'dark', from: '2024-03-16' });
  });

  it.each([
    [['--format', 'json'], 'Expected one input path'],
    [['a.txt', 'b.txt', '--format', 'json'], 'Expected one input path'],
    [['chat.txt'], '--format must be one of json, pdf, web; it is missing'],
    [['chat.txt', '--format', 'docx'], 'received "docx"'],
    [['chat.txt', '--format', 'pdf'], '--format pdf requires --output'],
    [['chat.txt', '--format', 'json', '--options', '{"hideNumbers":true}'], 'cannot apply --options.hideNumbers'],
    [[__filename, '--format', 'web', '--output', __filename], 'would overwrite the input'],
    [[path.dirname(__dirname), '--format', 'web', '--output', __filename], 'would overwrite the input'],
    [['chat.txt', '--format', 'web', '--output', __dirname], 'is not a regular file'],
  ])('refuses the arguments of case %#', async (args, expectedMessage) => {
    await expect(parseConvertRequest(args)).rejects.toThrow(expectedMessage);
  });

  it.each([
    [['--colour'], "Unknown option '--colour'"],
    [['--locale', 'en GB'], '--locale must be a language tag'],
    [['--options', '{mono:true}'], '--options must be JSON'],
    [['--options', '[]'], 'expected object'],
    [['--options', '{"hideNumber":true}'], 'hideNumber'],
    [['--options', '{"textSizePt":40}'], '--options.textSizePt'],
    [['--options', '{"from":"2024-02-30"}'], '--options.from'],
    [['--options', '{"format":"pdf"}'], 'contradicts --format web'],
    [['--options', '{"participantIds":["a"]}', '--participant', 'Ana'], 'exclude each other'],
  ])('refuses %j', async (args, expectedMessage) => {
    await expect(parseConvertRequest([...WEB_ARGS, ...args])).rejects.toThrow(expectedMessage);
  });
});
