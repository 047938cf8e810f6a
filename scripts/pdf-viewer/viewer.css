@import 'pdfjs-dist/legacy/web/pdf_viewer.css';

/* The page is transparent, so the app's own background shows around the paper in either theme. */
:root {
  color-scheme: normal;
  -webkit-text-size-adjust: none;
  text-size-adjust: none;
}

#container {
  position: absolute;
  inset: 0;
  overflow: auto;
  overscroll-behavior: contain;
  touch-action: pan-x pan-y;
}

/* The gaps grow with the pages, so that a finished pinch matches its preview. */
#pages {
  --gap: calc(var(--scale-factor) * 15px);

  box-sizing: border-box;
  width: fit-content;
  min-width: 100%;
  padding: var(--gap) calc(var(--gap) * 0.8) 1px;
}

#pages .page {
  margin-bottom: var(--gap);
  outline: 1px solid rgb(25 24 31 / 12%);
}
