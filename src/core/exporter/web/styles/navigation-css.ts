/** The toolbar with the search box, and the month index: a sheet on a narrow screen, a sidebar on a wide one. */
export const NAVIGATION_CSS = `
.toolbar {
  position: sticky; top: 0; z-index: 2; display: flex; align-items: center; gap: .25rem; height: var(--toolbar-height);
  padding: 0 .375rem 0 1rem; border-bottom: 1px solid var(--border); background: var(--surface);
}
.toolbar-title {
  flex: 1; min-width: 0; padding: .7rem 0; margin-right: .5rem; overflow: hidden; color: inherit;
  font-size: 1rem; font-weight: 600; text-align: left; text-decoration: none; text-overflow: ellipsis; white-space: nowrap;
}
.icon-button {
  display: grid; place-items: center; flex: none; width: 2.75rem; height: 2.75rem; border: 0; border-radius: 50%;
  background: none; color: var(--accent); font-size: 1.25rem; cursor: pointer;
}
.icon-button:active, .months li a:active { background: var(--border); }
.icon-button:disabled { color: var(--muted); opacity: .5; cursor: default; }

.search { display: flex; align-items: center; min-width: 0; width: 8rem; }
.search label {
  display: flex; align-items: center; gap: .4rem; flex: 1; min-width: 0; height: 2.5rem; padding: 0 .7rem;
  border-radius: var(--field-radius, .75rem); background: var(--field, var(--background)); color: var(--muted);
}
.search label:focus-within { box-shadow: inset 0 0 0 2px var(--accent); }
.search input {
  width: 100%; height: 100%; border: 0; outline: 0; appearance: none; background: none;
  color: var(--text); font: inherit; font-size: 1rem;
}
.search ::-webkit-search-cancel-button { display: none; }
.search label button { margin: 0 -.7rem 0 -.4rem; color: inherit; font-size: .9rem; }
.search ::placeholder { color: var(--muted); }
.search output { color: var(--muted); font-size: .8125rem; white-space: nowrap; }
.search.has-query output { margin: 0 .25rem 0 .75rem; }
.search:not(.has-query) button { display: none; }

.months { display: none; position: fixed; inset: 0; z-index: 3; }
.months:target { display: block; }
.months-backdrop { position: absolute; inset: 0; background: rgb(0 0 0 / .5); }
.months-panel {
  position: absolute; inset: auto 0 0; max-width: 30rem; max-height: 75%; margin: 0 auto; padding: 0 .75rem 1.5rem;
  overflow-y: auto; overscroll-behavior: contain; border-top: 1px solid var(--border);
  border-radius: 1.25rem 1.25rem 0 0; background: var(--surface);
}
.months h2 {
  position: sticky; top: 0; display: flex; align-items: center; justify-content: space-between;
  height: var(--toolbar-height); padding-left: .75rem; background: inherit; font-size: 1.125rem;
}
.months li a {
  display: flex; align-items: center; justify-content: space-between; min-height: 2.75rem; padding: 0 .75rem;
  border-radius: .6rem; color: inherit; text-decoration: none; outline-offset: -2px;
}
.record-link { margin-top: .5rem; padding-top: .5rem; border-top: 1px solid var(--border); }
.months .record-link a { color: var(--accent); font-weight: 600; }

@media (hover: hover) {
  .icon-button:not(:disabled, #clear-search):hover, .months li a:hover { background: var(--field, var(--background)); }
}
@media (max-width: 40rem) {
  .search:is(:focus-within, .has-query) { flex: 1; }
  .toolbar:has(.search:focus-within, .has-query) .toolbar-title, .has-query + .months-button { display: none; }
}
@media (min-width: 40.01rem) {
  .search { width: auto; }
  .search label { flex: none; width: 16rem; }
}
@media screen and (min-width: 64rem) {
  .toolbar { padding: 0 1rem 0 1.5rem; }
  .months { display: block; width: var(--sidebar-width); }
  .months-button, .months-backdrop, .months h2 a { display: none; }
  .months-panel { inset: 0; max-height: none; border-top: 0; border-right: 1px solid var(--border); border-radius: 0; }
  .months h2 { color: var(--muted); font-size: .8125rem; }
  .months li a { min-height: 2.25rem; font-size: .875rem; }
}
`;
