import fc from 'fast-check';

import type { ExportFile } from '../../../src/core/library/export-file';
import { createExportPath } from '../../../src/core/library/export-paths';
import { buildExportFile } from '../../support/seed-library';

const DIRECTORY_PREFIX = 'documents/exports/new/';

function createFileName(title: string, libraryFiles: ExportFile[] = []): string {
  return createExportPath({ id: 'new', title, format: 'pdf' }, libraryFiles).slice(DIRECTORY_PREFIX.length);
}

const titleArbitrary = fc.string({
  unit: fc.oneof(
    fc.string({ unit: 'binary', minLength: 1, maxLength: 1 }),
    fc.constantFrom('.', '..', ' ', '/', '\\', ':', '\0', '\n', '\u202E', '\uD83D', 'e\u0301', '💛', 'con', 'NUL'),
  ),
  maxLength: 120,
  size: 'max',
});

describe('createExportPath', () => {
  it.each([
    ['Lisbon trip', 'Lisbon trip.pdf'],
    ['Grandma 💛', 'Grandma 💛.pdf'],
    ['رحلة الإسكندرية', 'رحلة الإسكندرية.pdf'],
    ['Hu\u0308tte', 'Hütte.pdf'],
    ['Rent 03/2024: 100% paid?', 'Rent 03 2024 100 paid.pdf'],
    ['../../settings', 'settings.pdf'],
    ['invoice\u202Efdp.exe', 'invoice fdp.exe.pdf'],
    ['...', 'Chat.pdf'],
    ['\u200B', 'Chat.pdf'],
    ['Con', 'Chat Con.pdf'],
    ['aux.2024', 'Chat aux.2024.pdf'],
    ['Conor', 'Conor.pdf'],
  ])('names the title %j %j', (title, expectedName) => {
    expect(createFileName(title)).toBe(expectedName);
  });

  it('numbers a name that is in use, whatever its case', () => {
    const libraryFiles = [buildExportFile({ id: 'a', title: 'DAD' }), buildExportFile({ id: 'b', title: 'Dad (2)' })];

    expect(createFileName('Dad', libraryFiles)).toBe('Dad (3).pdf');
  });

  it('does not number a file because of its own name or a file of the other format', () => {
    const libraryFiles = [
      buildExportFile({ id: 'new', title: 'Dad' }),
      buildExportFile({ title: 'Dad', format: 'web' }),
    ];

    expect(createFileName('Dad', libraryFiles)).toBe('Dad.pdf');
  });

  it('gives any title a distinct name that is valid on Android, iOS and Windows', () => {
    fc.assert(
      fc.property(titleArbitrary, (title) => {
        const firstName = createFileName(title);
        const secondName = createFileName(title, [buildExportFile({ title })]);

        expect(secondName).not.toBe(firstName);
        for (const name of [firstName, secondName]) {
          expect(name).toMatch(/^[^. ].*\.pdf$/u);
          expect(name).not.toMatch(/[\p{Cc}\p{Cs}\p{Bidi_Control}/\\:*?"<>|%#]|^(con|nul) *\./iu);
          expect(name).toBe(name.normalize('NFC'));
          expect(Buffer.byteLength(name)).toBeLessThanOrEqual(255);
        }
      }),
      { seed: 1, numRuns: 500 },
    );
  });
});
