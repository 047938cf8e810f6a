import type { Typeface } from '../../fonts/model';
import type { Palette } from '../../html/styles/palette';
import type { Arrangement } from '../../html/template-context';

export interface Look {
  arrangement: Arrangement;
  typeface: Typeface;
  palette: Palette;
  /** Follows the shared styles. It must define `--background` and `--surface`. */
  css: string;
}

/** For looks whose own bubbles have a saturated fill. `panel` is a darker shade of that fill. */
export function renderFilledOwnBubbleCss(panel: string): string {
  return `
.own {
  --text: #fff; --muted: #f3f3ff; --accent: #fff; --sender: #fff; --panel: ${panel}; --border: ${panel};
  color: var(--text);
}
.own .quote { --sender: #fff; }`;
}
