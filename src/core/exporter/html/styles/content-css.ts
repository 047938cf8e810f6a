/** The reset and the parts of a message. WebKit must paginate it, so it has no shadow, opacity or table. */
export const CONTENT_CSS = `
* { box-sizing: border-box; margin: 0; padding: 0; }
body {
  color: var(--text); font-family: var(--font-text); line-height: 1.4; overflow-wrap: anywhere;
  font-variant-ligatures: no-common-ligatures no-contextual;
  -webkit-print-color-adjust: exact; print-color-adjust: exact; -webkit-text-size-adjust: 100%;
}
b, h1, h2, h3 { font-weight: 600; }
small { font-size: .8em; color: var(--muted); }
ul { list-style: none; }
a { color: var(--accent); }
code { font-family: var(--font-mono); font-size: .92em; }
.icon {
  width: 1.1em; height: 1.1em; flex: none; vertical-align: -.2em;
  fill: none; stroke: currentColor; stroke-width: 1.7; stroke-linecap: round; stroke-linejoin: round;
}

.message, .gap { break-inside: avoid; }
.sender { color: var(--sender); unicode-bidi: plaintext; }
.text { white-space: pre-wrap; }
.text a, .mention { unicode-bidi: plaintext; }
.mention { color: var(--accent); font-weight: 600; }
.deleted, .forwarded { color: var(--muted); }
.deleted .icon, .forwarded .icon { margin-inline-end: .3em; }
.forwarded { font-size: .8em; }

.quote {
  display: block; margin: .2em 0 .3em; padding: .3em .7em; border-radius: .45em; font-size: .88em;
  border-left: .25em solid var(--sender); background: var(--panel); color: var(--muted); text-decoration: none;
}
:where(.quote) { --sender: var(--muted); }
.quote b { color: var(--sender); unicode-bidi: plaintext; }
.quote p { white-space: pre-wrap; }

.photo {
  display: block; max-width: 100%; margin: .25em 0; aspect-ratio: var(--ratio);
  width: max(2em, min(var(--photo-width, 18em), var(--photo-height, 18em) * var(--ratio)));
  max-height: var(--photo-height, 18em);
}
.photo input { display: none; }
.photo img { display: block; width: 100%; height: auto; max-height: inherit; object-fit: contain; border-radius: .5em; }
.transparent img { --photo-backdrop: #fff; background: var(--photo-backdrop); }
.file-name { display: block; width: 0; min-width: 100%; padding-inline: .5em; unicode-bidi: plaintext; text-align: left; }
.sticker img { display: block; width: auto; height: var(--sticker-size, 7em); max-width: 100%; object-fit: contain; }

.tile {
  display: flex; align-items: center; gap: .65em; margin: .25em 0; padding: .5em .8em .5em .65em;
  border-radius: .55em; background: var(--panel); font-size: .92em; line-height: 1.3;
}
.tile .icon { width: 1.7em; height: 1.7em; color: var(--accent); }
.tile b, .tile small { display: block; unicode-bidi: plaintext; text-align: left; }
.placeholder { padding-block: .35em; border: .07em dashed var(--muted); background: none; color: var(--muted); }
.placeholder .icon { width: 1.3em; height: 1.3em; color: inherit; }

.poll { width: 17em; max-width: 100%; }
.poll[dir=rtl] { margin-left: auto; }
.poll li { display: flex; flex-wrap: wrap; align-items: baseline; column-gap: .8em; margin: .4em 0; }
.poll li > span { flex: 1; unicode-bidi: isolate; }
.bar { width: 100%; height: .35em; margin-top: .2em; border-radius: .2em; background: var(--border); }
.bar div { height: 100%; border-radius: inherit; background: var(--accent); }

.gap { display: flex; align-items: center; gap: .8em; padding: .8em 0; font-size: .82em; color: var(--muted); }
.gap::before, .gap::after { content: ''; flex: 1; border-top: .08em dashed var(--muted); }
`;
