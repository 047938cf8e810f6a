import tokens from '../../../../styles/tokens.json';

const { colors } = tokens.light;

/** The frame of every look. A look sets `--background` and `--surface`, and can override the other properties. */
export const PAGE_CSS = `
:root {
  --toolbar-height: 3.5rem; --page-width: 48rem; --gutter: .75rem; --sidebar-width: 0rem;
  --photo-width: 21em; --photo-height: 24em; --sticker-size: 8.5em;
  scroll-padding-top: var(--toolbar-height);
}
[hidden] { display: none !important; }
body { background: var(--background); font-size: .9375rem; }
:focus-visible { outline: 2px solid var(--accent); outline-offset: 2px; }
.page { max-width: var(--page-width); margin: 0 auto; }
section { display: flow-root; content-visibility: auto; contain-intrinsic-size: auto none auto var(--height); }
main section { padding: 0 var(--gutter); }
.month { display: none; }
.message[id] { scroll-margin-top: 30vh; }
a.quote p { display: -webkit-box; -webkit-box-orient: vertical; -webkit-line-clamp: 3; overflow: hidden; }
.message:target, .current-match { outline: 2px solid ${colors.highlightActive}; outline-offset: -1px; }
mark { border-radius: .15em; background: ${colors.highlight}; color: ${colors.onHighlight}; }
.current-match mark { background: ${colors.highlightActive}; }

.summary { padding: 2rem 1.25rem 1.25rem; }
h1 { font-size: clamp(1.75rem, 1.3rem + 2vw, 2.5rem); line-height: 1.15; letter-spacing: -.02em; text-align: left; }
h1:dir(rtl) { letter-spacing: 0; }
.period { margin-top: .4rem; color: var(--muted); }
.totals { display: flex; flex-wrap: wrap; gap: .5rem 2.25rem; margin-top: 1.25rem; color: var(--muted); font-size: .875rem; }
.totals b { display: block; color: var(--text); font-size: 1.5rem; line-height: 1.2; }
.people { display: flex; flex-wrap: wrap; gap: .35rem 1.1rem; margin-top: 1.25rem; font-size: .875rem; }
.people [class]::before {
  content: ''; display: inline-block; width: .6em; height: .6em; margin-right: .45em;
  border-radius: 50%; background: var(--sender);
}
.people small { font-size: .9em; }
.notes { margin-top: 1rem; color: var(--muted); font-size: .8125rem; }
.record { margin: 2.5rem var(--gutter) 0; padding: 1.5rem 1.25rem; border-radius: 1rem; background: var(--surface); }
footer { padding: 2.5rem 1rem; color: var(--muted); font-size: .8125rem; text-align: center; }

@media screen and (max-width: 40rem) {
  .fact { display: block; }
  .fact dt { width: auto; font-size: .85em; }
  .attachment { gap: .6em; font-size: .8em; }
  .attachment > :first-child { width: 3.4em; }
  .attachment > :nth-child(4) { width: 3.6em; }
}
@media screen and (min-width: 64rem) {
  :root { --sidebar-width: 16rem; --gutter: 1.5rem; --bubble-width: 74%; }
  body { padding-left: var(--sidebar-width); }
  .summary { padding: 2.75rem var(--gutter) 1.5rem; }
  .record { padding: 2rem; }
}
@media print {
  @page { margin: 16mm; }
  body { background: none !important; font-size: 10.5pt !important; }
  section { content-visibility: visible; }
  .toolbar, .months, .photo-controls, audio { display: none !important; }
  .page { max-width: none; }
  .record { break-before: page; }
}
`;
