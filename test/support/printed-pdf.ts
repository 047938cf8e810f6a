import { PDFDict, PDFDocument, PDFName, PDFRawStream, type PDFPage } from '@cantoo/pdf-lib';

import { decodeStream } from '../../src/core/exporter/pdf/assembly/parse-printed-pdf';

/** Returns a content stream that shows `text` in the font `/F1`. */
export function createTextContent(text: string): string {
  return `BT /F1 12 Tf (${text}) Tj ET`;
}

/** Builds a printer's output without a printer. A page is a list of content streams, and inherits its resources. */
export async function buildPrintedPdf(pages: string[][], mediaBox = [0, 0, 510, 741]): Promise<PDFDocument> {
  const pdf = await PDFDocument.create();
  const { context } = pdf;
  const font = context.register(context.obj({ Type: 'Font', Subtype: 'Type1', BaseFont: 'Courier' }));
  for (const contents of pages) {
    const { node } = pdf.addPage();
    node.delete(PDFName.Resources);
    node.delete(PDFName.MediaBox);
    node.set(PDFName.Contents, context.obj(contents.map((content) => context.register(context.flateStream(content)))));
  }
  pdf.catalog.Pages().set(PDFName.Resources, context.obj({ Font: { F1: font } }));
  pdf.catalog.Pages().set(PDFName.MediaBox, context.obj(mediaBox));
  return pdf;
}

export function listForms(page: PDFPage): PDFRawStream[] {
  const forms = page.node.Resources()?.lookup(PDFName.XObject, PDFDict);
  const objects = (forms?.values() ?? []).map((form) => page.doc.context.lookup(form));
  return objects.filter((object) => object instanceof PDFRawStream);
}

/** Returns the strings that each form of `page` shows. */
export function listFormTexts(page: PDFPage): string[] {
  return listForms(page).map(
    (form) =>
      decodeStream(form)
        .match(/(?<=\()[^)]*/g)
        ?.join(' ') ?? '',
  );
}
