import { readFileSync } from 'node:fs';

import type { FontPackage } from './font-packages';

export interface SourceFace {
  /** Without its extension. */
  fileName: string;
  weight: number;
  isItalic: boolean;
}

export interface SourceSlice {
  codePoints: number[];
  faces: SourceFace[];
}

export interface SourceFamily {
  name: string;
  packageName: string;
  /** In the order of the package's stylesheet. */
  slices: SourceSlice[];
}

export function readPackageFile(packageName: string, filePath: string): Buffer {
  return readFileSync(require.resolve(`@fontsource/${packageName}/${filePath}`));
}

function captureGroup(rule: string, pattern: RegExp): string {
  const value = pattern.exec(rule)?.[1];
  if (value === undefined) throw new Error(`pattern ${pattern} does not match rule "${rule}"`);
  return value;
}

function parseUnicodeRange(unicodeRange: string): number[] {
  return [...unicodeRange.matchAll(/U\+([\da-f]+)(?:-([\da-f]+))?/gi)].flatMap(([, first = '', last = first]) => {
    const start = parseInt(first, 16);
    return Array.from({ length: parseInt(last, 16) - start + 1 }, (_, offset) => start + offset);
  });
}

export function readFontPackage({ packageName, stylesheets, subsetPattern }: FontPackage): SourceFamily {
  const css = stylesheets.map((name) => readPackageFile(packageName, `${name}.css`)).join('');
  const slicesBySubset = new Map<string, SourceSlice>();
  for (const rule of css.split('@font-face').slice(1)) {
    const fileName = captureGroup(rule, /files\/([\w-]+)\.woff2/);
    const subset = captureGroup(fileName.slice(packageName.length), /^-(.+)-\d+-\w+$/);
    if (!subsetPattern.test(subset)) continue;
    const codePoints = parseUnicodeRange(captureGroup(rule, /unicode-range: ([^;]+)/));
    const slice = slicesBySubset.get(subset) ?? { codePoints, faces: [] };
    const weight = Number(captureGroup(rule, /font-weight: (\d+)/));
    slice.faces.push({ fileName, weight, isItalic: rule.includes('font-style: italic') });
    slicesBySubset.set(subset, slice);
  }
  return { name: captureGroup(css, /font-family: '(.+)'/), packageName, slices: [...slicesBySubset.values()] };
}
