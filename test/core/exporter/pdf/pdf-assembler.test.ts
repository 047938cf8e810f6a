import { PDFDict, PDFDocument, PDFHexString, PDFName, PDFString } from '@cantoo/pdf-lib';

import type { PdfLayout } from '../../../../src/core/exporter/export-options';
import { LIGHT_PALETTE } from '../../../../src/core/exporter/html/styles/palette';
import { ObjectWriter } from '../../../../src/core/exporter/pdf/assembly/object-writer';
import { parsePrintedPdf } from '../../../../src/core/exporter/pdf/assembly/parse-printed-pdf';
import { PdfAssembler } from '../../../../src/core/exporter/pdf/assembly/pdf-assembler';
import { getPageGeometry } from '../../../../src/core/exporter/pdf/page-geometry';
import { buildPrintedPdf, createTextContent, listForms, listFormTexts } from '../../../support/printed-pdf';

const buildTextPages = (...texts: string[]) => buildPrintedPdf(texts.map((text) => [createTextContent(text)]));
const parsePdf = async (pdf: PDFDocument) => parsePrintedPdf(await pdf.save({ useObjectStreams: false }));

/** Assembles message chunks after a front matter that holds only the footer title, "Title". */
async function assembleChunks(chunks: PDFDocument[], pdfLayout: PdfLayout = 'bubbles') {
  const parts: Buffer[] = [];
  const file = { write: async (data: string | Uint8Array) => void parts.push(Buffer.from(data)), close: jest.fn() };
  const assembler = new PdfAssembler(new ObjectWriter(file, new AbortController().signal), {
    title: 'Title',
    direction: 'ltr',
    geometry: getPageGeometry({ paper: 'A4', pdfLayout, textSizePt: 11 }, 'ltr'),
    palette: LIGHT_PALETTE,
    isGrayscale: false,
    hasDaysInFooter: true,
  });
  for (const [index, chunk] of [await buildTextPages('Title'), ...chunks].entries()) {
    const sectionName = index === 0 ? 'frontMatter' : 'messages';
    const pages = await parsePdf(chunk);
    await assembler.addChunk({ sectionName, pages, startOffsetPt: 0, bookmarkTitle: `Period ${index}` });
  }
  const pageCount = await assembler.finish();
  const bytes = Buffer.concat(parts);
  const pdf = await PDFDocument.load(new Uint8Array(bytes), { throwOnInvalidObject: true });
  return { bytes, pageCount, pdf, pages: pdf.getPages() };
}

describe('PdfAssembler', () => {
  it('joins the content streams of a page', async () => {
    const { pages } = await assembleChunks([await buildPrintedPdf([['BT /F1 12 Tf (one) Tj', '(two) Tj ET']])]);

    expect(pages.map(listFormTexts)).toEqual([['one two', 'Title']]);
  });

  it('copies inherited resources once per chunk', async () => {
    const { pages, pdf } = await assembleChunks([await buildTextPages('one', 'two')]);

    const [firstFont, secondFont] = pages.map((page) =>
      listForms(page)[0].dict.lookup(PDFName.Resources, PDFDict).lookup(PDFName.Font, PDFDict).get(PDFName.of('F1')),
    );
    expect(secondFont).toBe(firstFont);
    expect(pdf.context.lookup(firstFont, PDFDict).get(PDFName.of('BaseFont'))).toBe(PDFName.of('Courier'));
  });

  it('drops trailing blank pages', async () => {
    const chunk = await buildPrintedPdf([[createTextContent('one')], ['1 1 1 rg 0 0 510 741 re f'], []]);

    expect((await assembleChunks([chunk])).pageCount).toBe(1);
  });

  it('aligns a page by its own media box', async () => {
    const { pages } = await assembleChunks([await buildPrintedPdf([[createTextContent('one')]], [10, 20, 520, 762])]);

    const { dict } = listForms(pages[0])[0];
    expect(dict.get(PDFName.of('BBox'))?.toString()).toBe('[ 10 20 520 762 ]');
    expect(dict.get(PDFName.of('Matrix'))?.toString()).toBe('[ 1 0 0 1 -10 -762 ]');
  });

  it('fills the second column with the next chunk', async () => {
    const chunks = [await buildTextPages('one', 'two', 'three'), await buildTextPages('four', 'five')];

    const { pages } = await assembleChunks(chunks, 'twoColumn');

    expect(pages.map(listFormTexts)).toEqual([
      ['one', 'two', 'Title'],
      ['three', 'four', 'Title'],
      ['five', 'Title'],
    ]);
  });

  it('bookmarks each chunk when the printer reports no markers', async () => {
    const { pdf, pages } = await assembleChunks([await buildTextPages('one', 'two'), await buildTextPages('three')]);

    const lastItem = pdf.catalog.lookup(PDFName.of('Outlines'), PDFDict).lookup(PDFName.of('Last'), PDFDict);
    expect(lastItem.lookup(PDFName.Title, PDFHexString).decodeText()).toBe('Period 2');
    expect(lastItem.get(PDFName.of('Dest'))?.toString()).toContain(`[ ${pages[2].ref.toString()} `);
  });

  it('keeps the bytes of a binary string', async () => {
    const chunk = await buildTextPages('one');
    chunk.catalog.Pages().lookup(PDFName.Resources, PDFDict).set(PDFName.of('Data'), PDFString.of('\xFF\\)\x80'));

    const { pages } = await assembleChunks([chunk]);

    const resources = listForms(pages[0])[0].dict.lookup(PDFName.Resources, PDFDict);
    expect([...resources.lookup(PDFName.of('Data'), PDFHexString).asBytes()]).toEqual([0xff, 0x29, 0x80]);
  });

  it('lists the exact offset of every object, also after a stream larger than the write buffer', async () => {
    const chunk = await buildTextPages('one');
    const image = chunk.context.register(chunk.context.stream(new Uint8Array(1_200_000).fill(0xe9)));
    chunk.catalog
      .Pages()
      .lookup(PDFName.Resources, PDFDict)
      .set(PDFName.XObject, chunk.context.obj({ X1: image }));

    const source = (await assembleChunks([chunk])).bytes.toString('latin1');

    const table = source.slice(Number(/startxref\n(\d+)/.exec(source)?.[1]));
    const offsets = Array.from(table.matchAll(/(\d{10}) 00000 n/g), (match) => Number(match[1]));
    expect(table).toMatch(new RegExp(`^xref\n0 ${offsets.length + 1}\n`));
    expect(offsets.map((offset) => source.slice(offset, source.indexOf('\n', offset)))).toEqual(
      offsets.map((_, index) => `${index + 1} 0 obj`),
    );
  });
});

describe('parsePrintedPdf', () => {
  it('rejects a blank file, which would lose its messages', async () => {
    await expect(parsePdf(await buildPrintedPdf([[]]))).rejects.toMatchObject({ code: 'printFailed' });
  });

  it('rejects a file that is not a PDF', async () => {
    await expect(parsePrintedPdf(Uint8Array.of(1, 2, 3))).rejects.toMatchObject({ code: 'printFailed' });
  });
});
