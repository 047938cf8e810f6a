import type { Arrangement } from '../template-context';

// `position: relative` makes a floated time paint after its text, which is the order of a PDF's selectable text.
const BUBBLES_CSS = `
.day-start { break-inside: avoid; }
.day { padding: .9em 0 .7em; font-size: .8em; color: var(--muted); text-align: center; }
.day, .message, .meta, .gap { position: relative; }
.bubble, .notice { display: flow-root; width: fit-content; margin-bottom: var(--bubble-gap, .4em); }
.bubble {
  max-width: var(--bubble-width, 82%); padding: var(--bubble-padding, .45em .75em);
  border-radius: .85em; background: var(--bubble);
}
.own { margin-left: auto; background: var(--own-bubble); }
.own > .sender { color: var(--accent); }
.bubble > .sender { display: block; font-size: .82em; }
.bubble:has(.photo) > .text { width: 0; min-width: 100%; }
.bubble:has(.photo) { min-width: 11em; }
.meta { float: right; margin: .5em 0 0 1em; font-size: .72em; line-height: 1.3; direction: ltr; white-space: normal; }
[dir=rtl] > .meta { float: left; margin: .5em 1em 0 0; }
.notice { max-width: 90%; margin-inline: auto; padding: .3em .9em; font-size: .85em; color: var(--muted); text-align: center; }
.notice .meta { float: none; display: inline-block; margin: 0 .4em; font-size: .85em; }
`;

const ROWS_CSS = `
.row { display: flex; align-items: flex-start; gap: .8em; padding: var(--row-padding, .35em 0); border-bottom: .06em solid var(--border); }
.row { --panel: var(--bubble); }
.row > * { flex: none; }
.row > .number { width: var(--number-width, 3.6em); }
.row > .date { width: var(--date-width, 10em); }
.row > .sender { width: var(--sender-width, 7em); text-align: left; }
.row > .body { flex: 1; min-width: 0; }
span.number, span.date { color: var(--muted); }
.date span { white-space: nowrap; }
.row .tile, .row .quote { width: fit-content; }
.row-header { border-bottom: .09em solid var(--text); }
.system { color: var(--muted); }
.edited { display: inline-block; margin: 0 .3em; }
`;

export const ARRANGEMENT_CSS: Record<Arrangement, string> = { bubbles: BUBBLES_CSS, rows: ROWS_CSS };
