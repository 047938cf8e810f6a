import type { Arrangement } from '../template-context';
import { ARRANGEMENT_CSS } from './arrangement-css';
import { CONTENT_CSS } from './content-css';
import { renderPaletteCss, type Palette } from './palette';
import { RECORD_CSS } from './record-css';

/** The styles of all templates, in em units. `renderFontCss` defines the font properties that they use. */
export function renderTemplateCss(arrangement: Arrangement, palette: Palette): string {
  return CONTENT_CSS + ARRANGEMENT_CSS[arrangement] + RECORD_CSS + renderPaletteCss(palette);
}
