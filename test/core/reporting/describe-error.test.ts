import fc from 'fast-check';

import { AppError } from '../../../src/core/errors/app-error';
import { describeError } from '../../../src/core/reporting/describe-error';

function buildError(message: string, frameLines: string[]): Error {
  const header = message === '' ? 'Error' : `Error: ${message}`;
  return Object.assign(new Error(message), { stack: [header, ...frameLines].join('\n') });
}

describe('describeError', () => {
  it('reads the frames of Hermes, without their paths', () => {
    const error = buildError('failed', [
      '    at readChat (address at index.android.bundle:1:2345)',
      '    at apply (native)',
      '    at ?anon_0_ (address at /var/containers/Bundle/Application/0A1B/Chatfolio.app/main.jsbundle:1:678)',
      '    at runImport (http://localhost:8081/index.bundle//&platform=ios&dev=true:90:12)',
    ]);

    expect(describeError(error).stackFrames).toEqual(['readChat:1:2345', 'anonymous:1:678', 'runImport:90:12']);
  });

  it('reads the frames of V8, without their paths', () => {
    const error = buildError('', [
      '    at Object.readChat (/home/Ana Silva/src/read-chat.ts:12:5)',
      '    at async runImport (/home/Ana Silva/src/import-thunks.ts:30:7)',
      '    at /home/Ana Silva/src/index.tsx:1:2',
      '    at Array.map (<anonymous>)',
    ]);

    expect(describeError(error).stackFrames).toEqual(['Object.readChat:12:5', 'runImport:30:7', 'anonymous:1:2']);
  });

  it('keeps the class, the code and the frames of a real error', () => {
    const createTestError = () => new AppError('archiveDamaged', 'Ana.zip');

    expect(describeError(createTestError())).toEqual({
      className: 'AppError',
      code: 'archiveDamaged',
      stackFrames: expect.arrayContaining([expect.stringMatching(/^createTestError:\d+:\d+$/)]),
    });
  });

  it.each([
    ['ENOSPC', 'ENOSPC'],
    ['ERR_FILE_SYSTEM', 'ERR_FILE_SYSTEM'],
    ['Ana Silva', null],
    [447700900123, null],
  ])('reports the native code %j as %j', (code, expectedCode) => {
    expect(describeError(Object.assign(new Error(), { code })).code).toBe(expectedCode);
  });

  it('drops a name that is not the name of an error class', () => {
    expect(describeError(Object.assign(new Error(), { name: 'Ana Silva' })).className).toBe('Error');
  });

  it.each(['Ana', { message: 'Ana' }, null])('copies nothing from the thrown value %j', (value) => {
    expect(describeError(value)).toEqual({ className: 'NonError', code: null, stackFrames: [] });
  });

  it('reports no frames when the message was replaced after the stack was captured', () => {
    const error = buildError('Ana wrote\n    at Marta (secret.js:1:2)', ['    at readChat (index.bundle:1:2)']);
    error.message = 'wrote';

    expect(describeError(error).stackFrames).toEqual([]);
  });

  it('describes an error identically whatever its message holds', () => {
    const unit = fc.constantFrom('\n', '\n    at Marta (secret.js:4477:900123)', 'Error', ': ', 'Ana', ' ');
    fc.assert(
      fc.property(fc.string({ unit }), (message) => {
        expect(describeError(buildError(message, ['    at readChat (index.bundle:1:2)']))).toEqual({
          className: 'Error',
          code: null,
          stackFrames: ['readChat:1:2'],
        });
      }),
      { seed: 1 },
    );
  });
});
