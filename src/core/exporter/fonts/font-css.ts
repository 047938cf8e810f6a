import type { FontAssets } from '../../../services/rendering';
import { yieldToUi } from '../../tasks/task';
import type { FontCollector } from './font-collector';
import { ALPHABETIC_FAMILIES, EMOJI_FAMILY } from './font-families';
import { FONT_SLICES, type FontFamily } from './font-manifest.generated';
import type { FontFace, Typeface } from './model';

const SYSTEM_FAMILIES: Record<Typeface, string> = { sans: 'system-ui, sans-serif', serif: 'serif', mono: 'monospace' };

/**
 * The emoji font has only COLRv1 glyphs, and an engine that cannot draw them shows blanks in place of the system's emoji.
 * `tech()` excludes old engines. WebKit claims COLRv1 but draws only SVG glyphs, so `@supports` excludes it.
 */
function renderEmojiFace(descriptors: string, base64: string): string {
  const source = `url(data:font/woff;base64,${base64}) format(woff) tech(color-COLRv1)`;
  // A declared weight range stops the browser from emboldening emoji.
  return `@supports not font-tech(color-SVG) { @font-face { ${descriptors} font-weight: 400 900; src: ${source}; } }\n`;
}

function renderFontFace(family: string, ranges: string, { weight, isItalic }: FontFace, base64: string): string {
  const descriptors = `font-family: '${family}'; unicode-range: U+${ranges.replaceAll(',', ',U+')};`;
  if (family === EMOJI_FAMILY) return renderEmojiFace(descriptors, base64);
  const style = `font-weight: ${weight}; font-style: ${isItalic ? 'italic' : 'normal'};`;
  return `@font-face { ${descriptors} ${style} src: url(data:font/woff2;base64,${base64}); }\n`;
}

function renderFontStack({ selector, faces }: FontCollector, typeface: Typeface): string {
  const isEmbedded = (family: FontFamily) =>
    FONT_SLICES[family].some((slice) => slice.faces.some((face) => faces.has(face)));
  const families = [
    ...ALPHABETIC_FAMILIES[typeface].filter(isEmbedded),
    'Apple Color Emoji',
    ...[EMOJI_FAMILY, ...selector.getCjkFamilies()].filter(isEmbedded),
  ];
  return `--font-${typeface}: ${families.map((family) => `'${family}'`).join(', ')}, ${SYSTEM_FAMILIES[typeface]};`;
}

/** Embeds the collected faces, and defines `--font-sans`, `--font-serif`, `--font-mono` and `--font-text`. */
export async function renderFontCss(fonts: FontAssets, collector: FontCollector, signal: AbortSignal): Promise<string> {
  const rules = Object.entries(FONT_SLICES).flatMap(([family, slices]) =>
    slices.flatMap(({ ranges, faces }) =>
      faces
        .filter((face) => collector.faces.has(face))
        .map(async (face) => renderFontFace(family, ranges, face, await fonts.readFontBase64(face.id))),
    ),
  );
  const css = (await Promise.all(rules)).join('');
  await yieldToUi(signal);
  const stacks = (['sans', 'serif', 'mono'] as const).map((typeface) => renderFontStack(collector, typeface));
  return `${css}:root {\n${stacks.join('\n')}\n--font-text: var(--font-${collector.typeface});\n}\n`;
}
