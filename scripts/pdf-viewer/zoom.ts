import type { PDFViewer } from 'pdfjs-dist/legacy/web/pdf_viewer.mjs';

export interface Point {
  x: number;
  y: number;
}

/** At level 1 a page fits the width of the screen. */
const MAX_LEVEL = 5;

/** Chromium cannot lay out anything taller, so a document of thousands of pages has a lower maximum level. */
const MAX_DOCUMENT_HEIGHT_DEVICE_PX = 33_000_000;

/** The share of the screen's width that a page takes at level 1. */
const PAGE_WIDTH_FRACTION = 0.95;

/** Scales the pages with a CSS transform during a gesture, and has pdf.js draw them again at its end. */
export class Zoom {
  level = 1;
  maxLevel = MAX_LEVEL;
  private previewLevel = 1;

  constructor(
    private readonly viewer: PDFViewer,
    private readonly pagesElement: HTMLElement,
    /** The width of a page at the pdf.js scale 1. */
    private readonly pageWidthPx: number,
    private readonly onChange: () => void,
  ) {}

  /** Call this when the pages exist, and when the width of the screen changes. */
  fitToWidth(): void {
    this.applyScale();
    const heightAtLevel1 = (this.pagesElement.offsetHeight * devicePixelRatio) / this.level;
    this.maxLevel = Math.max(1, Math.min(MAX_LEVEL, MAX_DOCUMENT_HEIGHT_DEVICE_PX / heightAtLevel1));
  }

  /** `focus`, in client coordinates, stays in position. */
  startPreview(focus: Point): void {
    const { left, top } = this.pagesElement.getBoundingClientRect();
    this.pagesElement.style.transformOrigin = `${focus.x - left}px ${focus.y - top}px`;
  }

  updatePreview(factor: number): void {
    this.previewLevel = Math.max(1, Math.min(this.maxLevel, this.level * factor));
    this.pagesElement.style.transform = `scale(${this.previewLevel / this.level})`;
  }

  commitPreview(): void {
    const pageElement: HTMLElement = this.viewer.getPageView(this.viewer.currentPageNumber - 1).div;
    const previewRect = pageElement.getBoundingClientRect();
    this.pagesElement.style.transform = '';
    this.level = this.previewLevel;
    this.applyScale();

    const { left, top } = pageElement.getBoundingClientRect();
    this.viewer.container.scrollBy(left - previewRect.left, top - previewRect.top);
    this.onChange();
  }

  scaleBy(factor: number, focus: Point): void {
    this.startPreview(focus);
    this.updatePreview(factor);
    this.commitPreview();
  }

  private applyScale(): void {
    const fittedScale = (this.viewer.container.clientWidth * PAGE_WIDTH_FRACTION) / this.pageWidthPx;
    this.viewer.currentScale = fittedScale * this.level;
  }
}
