import {
  arrayAsString,
  decodePDFRawStream,
  PDFArray,
  PDFCatalog,
  PDFDict,
  PDFName,
  PDFPageLeaf,
  PDFParser,
  PDFRawStream,
  PDFString,
} from '@cantoo/pdf-lib';

import { toAppError } from '../../../errors/app-error';
import type { Frame } from '../page-geometry';

export interface PrintedLink extends Frame {
  uri: string;
}

/** The media box in PDF coordinates, whose origin is the bottom left corner. */
export interface MediaBox {
  x: number;
  y: number;
  width: number;
  height: number;
}

export interface PrintedPage {
  dictionary: PDFPageLeaf;
  mediaBox: MediaBox;
  contentStreams: PDFRawStream[];
  links: PrintedLink[];
}

/** A tick costs about a frame in React Native. The largest objects, fonts and pages, fill a time slice at this count. */
const OBJECTS_PER_TICK = 30;

/** The operators that show text or paint an image. */
const VISIBLE_CONTENT_PATTERN = /\b(?:Tj|TJ|Do|BI)\b/;

export function decodeStream(stream: PDFRawStream): string {
  return arrayAsString(decodePDFRawStream(stream).decode());
}

function listElements<Element>(array: PDFArray, lookUp: (index: number) => Element): Element[] {
  return Array.from({ length: array.size() }, (_, index) => lookUp(index));
}

function readContentStreams(dictionary: PDFPageLeaf): PDFRawStream[] {
  const contents = dictionary.Contents();
  if (contents instanceof PDFArray) return listElements(contents, (index) => contents.lookup(index, PDFRawStream));
  return contents instanceof PDFRawStream ? [contents] : [];
}

/** Returns null for an annotation that is not a link to a URI. */
function readLink(annotation: PDFDict, mediaBox: MediaBox): PrintedLink | null {
  const action = annotation.lookupMaybe(PDFName.of('A'), PDFDict);
  const uri = action?.lookup(PDFName.of('URI'));
  if (!(uri instanceof PDFString)) return null;
  const { x, y, width, height } = annotation.lookup(PDFName.of('Rect'), PDFArray).asRectangle();
  return {
    uri: uri.decodeText(),
    leftPt: x - mediaBox.x,
    topPt: mediaBox.y + mediaBox.height - y - height,
    widthPt: width,
    heightPt: height,
  };
}

function readPage(dictionary: PDFPageLeaf): PrintedPage {
  const mediaBox = dictionary.MediaBox().asRectangle();
  const array = dictionary.Annots();
  const annotations = array ? listElements(array, (index) => array.lookup(index, PDFDict)) : [];
  const links = annotations.flatMap((annotation) => readLink(annotation, mediaBox) ?? []);
  return { dictionary, mediaBox, contentStreams: readContentStreams(dictionary), links };
}

function isBlank(page: PrintedPage): boolean {
  return !page.contentStreams.some((stream) => VISIBLE_CONTENT_PATTERN.test(decodeStream(stream)));
}

async function readPages(bytes: Uint8Array): Promise<PrintedPage[]> {
  const context = await PDFParser.forBytesWithOptions(bytes, OBJECTS_PER_TICK, true).parseDocument();
  const catalog = context.lookup(context.trailerInfo.Root);
  if (!(catalog instanceof PDFCatalog)) throw new Error(`the printed PDF of ${bytes.length} bytes has no catalog`);
  const pages: PrintedPage[] = [];
  catalog.Pages().traverse((node) => {
    if (node instanceof PDFPageLeaf) pages.push(readPage(node));
  });
  const pageCount = pages.findLastIndex((page) => !isBlank(page)) + 1;
  if (pageCount === 0) throw new Error(`all ${pages.length} pages of the printed PDF are blank`);
  return pages.slice(0, pageCount);
}

/** Returns the pages without trailing blank ones. Rejects with the code `printFailed` for a damaged or blank file. */
export async function parsePrintedPdf(bytes: Uint8Array): Promise<PrintedPage[]> {
  try {
    return await readPages(bytes);
  } catch (error) {
    throw toAppError(error, 'printFailed');
  }
}
