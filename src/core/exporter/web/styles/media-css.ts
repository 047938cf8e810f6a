import tokens from '../../../../styles/tokens.json';

const { scrim, onAccent } = tokens.light.colors;

/**
 * A photo's checkbox enlarges it without a script, and then serves as the close button. A skipped section clips its
 * fixed descendants, so the section of an enlarged photo opts out.
 */
export const MEDIA_CSS = `
.photo { position: relative; cursor: zoom-in; -webkit-tap-highlight-color: transparent; }
.photo input {
  display: block; position: absolute; inset: 0; width: 100%; height: 100%;
  appearance: none; border: 0; border-radius: .5em; background: none; cursor: inherit;
}
.voice audio { display: block; width: 18em; max-width: 100%; height: 2.75em; margin: .25em 0 .15em; }
.voice-error { max-width: 21em; margin: .25em 0; font-size: .85em; }
.voice-error a { display: inline-block; padding: .5em 0; font-weight: 600; }

.photo-controls {
  position: fixed; bottom: 1.25rem; left: 50%; z-index: 6; display: flex; align-items: center; gap: .5rem;
  transform: translateX(-50%); border-radius: 2rem; background: #333; color: ${onAccent};
  font-size: .875rem; white-space: nowrap; --accent: ${onAccent}; --muted: ${onAccent}; --field: #555; --border: #555;
}
@media screen {
  section:has(input:checked) { content-visibility: visible; }
  .page .photo :checked + img {
    position: fixed; inset: 0; z-index: 4; height: 100%; max-height: none; border-radius: 0;
    background: var(--photo-backdrop, ${scrim}); cursor: zoom-out;
  }
  .photo input:checked {
    --stroke: linear-gradient(45deg, transparent 46%, ${onAccent} 0 54%, transparent 0) center / 1rem 1rem no-repeat;
    --counter-stroke: linear-gradient(-45deg, transparent 46%, ${onAccent} 0 54%, transparent 0) center / 1rem 1rem no-repeat;
    position: fixed; inset: .75rem .75rem auto auto; z-index: 5; width: 2.75rem; height: 2.75rem; border-radius: 50%;
    background: var(--stroke), var(--counter-stroke), #333; cursor: pointer;
  }
}
`;
