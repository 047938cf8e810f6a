import { File, Paths } from 'expo-file-system';
import fc from 'fast-check';

import { getCanonicalPath, getUriName, resolveUri } from '../../src/adapters/file-uris';

const fileNames = fc.string({ unit: 'grapheme', minLength: 1 }).filter((name) => !/\/|^\.\.?$/.test(name));

describe('resolveUri', () => {
  it('maps the first segment to a directory of the app', () => {
    expect(resolveUri('cache/imports/a')).toBe(`${Paths.cache.uri}imports/a`);
    expect(resolveUri('documents/a.pdf')).toBe(`${Paths.document.uri}a.pdf`);
  });

  it('escapes the characters that are reserved in a URI', () => {
    expect(resolveUri('cache/50% #1? [a|b].txt')).toBe(`${Paths.cache.uri}50%25%20%231%3F%20%5Ba%7Cb%5D.txt`);
  });

  it('gives any name a strictly valid URI that expo-file-system reads back unchanged', () => {
    fc.assert(
      fc.property(fileNames, (name) => {
        const file = new File(resolveUri(`cache/${name}`));

        expect(file.uri).toMatch(/^file:\/\/[\w/%.!~*'()-]+$/);
        expect(file.name).toBe(name);
      }),
      { seed: 1 },
    );
  });

  it.each(['cache/../secret', 'cache/a/../../secret', '/etc/hosts', 'bundle/a'])('refuses %s', (path) => {
    expect(() => resolveUri(path)).toThrow(/outside|neither/);
  });
});

describe('getCanonicalPath', () => {
  it('ignores the private prefix, the Unicode form and the fragment', () => {
    expect(getCanonicalPath('file:///private/var/Jose%CC%81.html#top')).toBe('/var/José.html');
  });

  it('resolves parent segments', () => {
    expect(getCanonicalPath('file:///Inbox/%2E%2E/exports/a.pdf')).toBe('/exports/a.pdf');
  });

  it.each(['https://example.com/a', 'file:///100%', ''])('returns null for "%s"', (uri) => {
    expect(getCanonicalPath(uri)).toBeNull();
  });
});

describe('getUriName', () => {
  it.each([
    ['file:///tmp/Chat%20-%20Jose%CC%81%20%231.zip', 'Chat - José #1.zip'],
    ['file:///tmp/Chat%2010:30/', 'Chat 10:30'],
    ['content://com.android.externalstorage.documents/tree/primary%3AChat/', 'Chat'],
    ['content://com.android.externalstorage.documents/tree/primary%3AChat/document/primary%3AChat%2Fa.jpg', 'a.jpg'],
  ])('reads the name in %s', (uri, expectedName) => {
    expect(getUriName(uri)).toBe(expectedName);
  });
});
