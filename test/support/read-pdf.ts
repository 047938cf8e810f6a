import { readFile } from 'node:fs/promises';
import path from 'node:path';

import { createCanvas } from '@napi-rs/canvas';
import type { PDFDocumentProxy, PDFPageProxy } from 'pdfjs-dist';

/** Positions are in points from the top left corner of the page. */
interface PdfBox {
  x: number;
  y: number;
  width: number;
  height: number;
}

export interface PdfTextItem extends PdfBox {
  text: string;
}

export interface PdfLink extends PdfBox {
  url: string;
}

export interface PdfPage {
  widthPt: number;
  heightPt: number;
  /** In drawing order, with a line feed after each line. */
  text: string;
  items: PdfTextItem[];
  links: PdfLink[];
}

export interface PdfBookmark {
  title: string;
  /** From 1. */
  pageNumber: number;
  children: PdfBookmark[];
}

export interface PdfContents {
  pages: PdfPage[];
  /** The text of all pages. */
  text: string;
  bookmarks: PdfBookmark[];
  /** The document information dictionary, such as `Title`. */
  metadata: Record<string, unknown>;
}

export interface PdfPixels {
  widthPx: number;
  heightPx: number;
  /** RGBA, row by row. */
  data: Uint8ClampedArray;
}

type OutlineItems = Awaited<ReturnType<PDFDocumentProxy['getOutline']>>;

/** The largest difference between two channels of a pixel that still counts as grey. */
const GREY_TOLERANCE = 3;

async function openPdf<Result>(filePath: string, read: (pdf: PDFDocumentProxy) => Promise<Result>): Promise<Result> {
  const { getDocument } = await import('pdfjs-dist/legacy/build/pdf.mjs');
  const packageDirectory = path.dirname(require.resolve('pdfjs-dist/package.json'));
  const pdf = await getDocument({
    data: new Uint8Array(await readFile(filePath)),
    standardFontDataUrl: `${packageDirectory}/standard_fonts/`,
    stopAtErrors: true,
    verbosity: 0,
  }).promise;
  try {
    return await read(pdf);
  } finally {
    await pdf.destroy();
  }
}

async function readPage(page: PDFPageProxy): Promise<PdfPage> {
  const { width: widthPt, height: heightPt } = page.getViewport({ scale: 1 });
  const textItems = (await page.getTextContent()).items.filter((item) => 'str' in item);
  const items = textItems
    .filter(({ str }) => str.trim() !== '')
    .map(({ str, transform, width, height }) => ({
      text: str,
      x: transform[4],
      y: heightPt - transform[5] - height,
      width,
      height,
    }));
  const links = (await page.getAnnotations()).map(({ unsafeUrl, rect: [left, bottom, right, top] }) => ({
    url: unsafeUrl,
    x: left,
    y: heightPt - top,
    width: right - left,
    height: top - bottom,
  }));
  const text = textItems.map((item, index) => {
    const isLineEnd = item.hasEOL || Math.abs(item.transform[5] - textItems[index + 1]?.transform[5]) > item.height;
    return isLineEnd ? `${item.str}\n` : item.str;
  });
  return { widthPt, heightPt, text: text.join(''), items, links };
}

async function readBookmarks(pdf: PDFDocumentProxy, outlineItems: OutlineItems | null): Promise<PdfBookmark[]> {
  return Promise.all(
    (outlineItems ?? []).map(async ({ title, dest, items }) => ({
      title,
      pageNumber: (await pdf.getPageIndex(dest?.[0])) + 1,
      children: await readBookmarks(pdf, items),
    })),
  );
}

/** Reads a PDF with pdf.js. `filePath` is a path of the host. pdf.js is an ES module, so Jest cannot call this. */
export function readPdf(filePath: string): Promise<PdfContents> {
  return openPdf(filePath, async (pdf) => {
    const pages: PdfPage[] = [];
    for (let pageNumber = 1; pageNumber <= pdf.numPages; pageNumber += 1) {
      pages.push(await readPage(await pdf.getPage(pageNumber)));
    }
    return {
      pages,
      text: pages.map((page) => page.text).join('\n'),
      bookmarks: await readBookmarks(pdf, await pdf.getOutline()),
      metadata: { ...(await pdf.getMetadata()).info },
    };
  });
}

/** Rasterises one page at `scale` pixels per point. `pageNumber` starts at 1. */
export function renderPdfPage(filePath: string, pageNumber: number, scale = 1): Promise<PdfPixels> {
  return openPdf(filePath, async (pdf) => {
    const page = await pdf.getPage(pageNumber);
    const viewport = page.getViewport({ scale });
    const canvas = createCanvas(Math.ceil(viewport.width), Math.ceil(viewport.height));
    await page.render({ canvas: canvas as unknown as HTMLCanvasElement, viewport }).promise;
    const { data } = canvas.getContext('2d').getImageData(0, 0, canvas.width, canvas.height);
    return { widthPx: canvas.width, heightPx: canvas.height, data };
  });
}

export function countPixels(
  { data }: PdfPixels,
  isMatch: (red: number, green: number, blue: number) => boolean,
): number {
  let count = 0;
  for (let offset = 0; offset < data.length; offset += 4) {
    if (isMatch(data[offset], data[offset + 1], data[offset + 2])) count += 1;
  }
  return count;
}

export function countColoredPixels(pixels: PdfPixels): number {
  return countPixels(pixels, (...channels) => Math.max(...channels) - Math.min(...channels) > GREY_TOLERANCE);
}
