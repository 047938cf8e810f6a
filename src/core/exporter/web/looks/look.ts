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

/** For the looks that draw bubbles. A photo has a thin frame and a sticker has none. */
export const CHAT_BUBBLE_CSS = `
.continued > .sender { display: none; }
.bubble:has(.photo) { padding: .25em .25em .35em; }
.bubble:has(.photo) > :is(.sender, .forwarded, .text) { padding-inline: .5em; }
.bubble > .photo { margin-top: 0; }
.bubble > .photo img { border-radius: var(--photo-radius, .5em); }
.bubble.message:has(.sticker) {
  --text: inherit; --muted: inherit; --accent: inherit; --panel: inherit; --fill: none;
  padding-inline: .25em; border-color: transparent; background: none; box-shadow: none;
}
.own:has(.sticker) .quote { --sender: var(--accent); }
@media screen {
  body:not(.has-record-details) .voice:has(audio) + .text > .meta { margin-top: -1.55em; }
}`;

/** For looks whose own bubbles have a saturated fill. `panel` is a darker shade of that fill. */
export function renderFilledOwnBubbleCss(panel: string): string {
  return `
.own {
  --text: #fff; --muted: #f3f3ff; --accent: #fff; --panel: ${panel}; --border: ${panel};
  color: var(--text);
}
.own .quote { --sender: #fff; }`;
}
