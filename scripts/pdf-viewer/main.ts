// The viewer components read the core library from a global, so the order of these two imports matters.
import { AnnotationEditorType, AnnotationMode, PixelsPerInch } from 'pdfjs-dist/legacy/build/pdf.mjs';
import { EventBus, PDFLinkService, PDFViewer } from 'pdfjs-dist/legacy/web/pdf_viewer.mjs';

import { getElement } from '../page-script/elements';
import { forwardLinksToApp } from '../page-script/links';
import { postToApp, subscribeToCommands } from './app-bridge';
import { addZoomGestures } from './gestures';
import { openDocument } from './open-document';
import { Zoom } from './zoom';

const ZOOM_STEP_FACTOR = 1.5;
const LEFT_MARGIN_FRACTION = 0.09;

/** A page at a phone's width fits. For a larger one, pdf.js draws the visible part sharply on a second canvas. */
const MAX_CANVAS_PIXELS = 3_000_000;

const container = getElement('container', HTMLDivElement);
const pagesElement = getElement('pages', HTMLDivElement);
const eventBus = new EventBus();
const linkService = new PDFLinkService({ eventBus });
const viewer = new PDFViewer({
  container,
  eventBus,
  linkService,
  removePageBorders: true,
  maxCanvasPixels: MAX_CANVAS_PIXELS,
  annotationMode: AnnotationMode.ENABLE,
  annotationEditorMode: AnnotationEditorType.DISABLE,
});
linkService.setViewer(viewer);

function addControls(zoom: Zoom): void {
  addZoomGestures(container, zoom);
  window.addEventListener('resize', () => zoom.fitToWidth());
  subscribeToCommands((command) => {
    if (command.type === 'goToPage') viewer.currentPageNumber = command.pageNumber;
    if (command.type === 'zoom') {
      // The left margin stays in position, because messages start there.
      const focus = { x: container.clientWidth * LEFT_MARGIN_FRACTION, y: container.clientHeight / 2 };
      zoom.scaleBy(command.direction === 'in' ? ZOOM_STEP_FACTOR : 1 / ZOOM_STEP_FACTOR, focus);
    }
  });
}

async function showDocument(fileBytes: number): Promise<void> {
  const pdfDocument = await openDocument(fileBytes);
  const { width } = (await pdfDocument.getPage(1)).getViewport({ scale: PixelsPerInch.PDF_TO_CSS_UNITS });
  const zoom = new Zoom(viewer, pagesElement, width, postPosition);

  function postPosition() {
    const { currentPageNumber: pageNumber, pagesCount: pageCount } = viewer;
    const position = { pageNumber, pageCount, canZoomIn: zoom.level < zoom.maxLevel, canZoomOut: zoom.level > 1 };
    postToApp({ type: 'position', position });
  }

  eventBus.on('pagesinit', () => {
    zoom.fitToWidth();
    container.scrollTo(0, 0);
  });
  linkService.setDocument(pdfDocument);
  viewer.setDocument(pdfDocument);
  await viewer.onePageRendered;

  addControls(zoom);
  eventBus.on('pagechanging', postPosition);
  postPosition();
}

forwardLinksToApp();
subscribeToCommands((command) => {
  if (command.type === 'open') showDocument(command.bytes).catch(() => postToApp({ type: 'failed' }));
});
