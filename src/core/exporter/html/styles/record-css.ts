export const RECORD_CSS = `
.record-title { font-size: 1.7em; line-height: 1.2; }
.record-heading { padding: 1.6em 0 .4em; border-bottom: .09em solid var(--text); font-size: 1em; break-after: avoid; }
.fact, .attachment { display: flex; gap: 1em; padding: .45em 0; border-bottom: .06em solid var(--border); break-inside: avoid; }
.fact dt { flex: none; width: 25%; color: var(--muted); }
.fact code { font-size: .82em; }
.fact dd { flex: 1; min-width: 0; white-space: pre-wrap; unicode-bidi: plaintext; text-align: left; }
.attachment { font-size: .9em; }
.attachment > * { flex: none; width: 4em; }
.attachment > :nth-child(2) { flex: 1; unicode-bidi: plaintext; text-align: left; }
.attachment > :nth-child(3) { text-align: right; }
.attachment > :nth-child(4) { width: 6.5em; text-align: right; }
`;
