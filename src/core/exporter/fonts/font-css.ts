import type { FontAssets } from '../../../services/rendering';
import { yieldToUi } from '../../tasks/task';
import type { FontCollector } from './font-collector';
import { ALPHABETIC_FAMILIES, EMOJI_FAMILY } from './font-families';
import { FONT_SLICES, type FontFamily } from './font-manifest.generated';
import type { FontFace, Typeface } from './model';

const SYSTEM_FAMILIES: Record<Typeface, string> = { sans: 'system-ui, sans-serif', serif: 'serif', mono: 'monospace' };

function renderFontFace(family: string, ranges: string, face: FontFace, base64: string): string {
  // Without `tech()`, an engine that lacks COLRv1 would draw blank emoji in place of the system's.
  const source =
    family === EMOJI_FAMILY
      ? `url(data:font/woff;base64,${base64}) format(woff) tech(color-COLRv1)`
      : `url(data:font/woff2;base64,${base64})`;
  // A declared weight range stops the browser from emboldening emoji.
  const weight = family === EMOJI_FAMILY ? '400 900' : face.weight;
  return `@font-face { font-family: '${family}'; font-weight: ${weight}; font-style: ${face.isItalic ? 'italic' : 'normal'};
src: ${source}; unicode-range: U+${ranges.replaceAll(',', ',U+')}; }\n`;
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
