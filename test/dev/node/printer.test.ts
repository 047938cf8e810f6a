import { readFile } from 'node:fs/promises';

import { PDFDocument } from '@cantoo/pdf-lib';

import { createTemporaryServices } from '../../support/temporary-services';

const PAGE_SIZE = { widthPt: 240, heightPt: 741 };
const TWO_PAGES = '<p>One</p><p style="break-before: page">Two</p>';

const services = createTemporaryServices();
afterAll(() => services.dispose());

async function printPages(html: string, outputPath: string) {
  await services.printer.printToFile({ html, ...PAGE_SIZE }, outputPath);
  return (await PDFDocument.load(new Uint8Array(await readFile(services.root.resolvePath(outputPath))))).getPages();
}

describe('createNodePrinter', () => {
  it('prints at the requested size, runs no script and leaves only the PDF', async () => {
    const pages = await printPages(`<p>Text</p><script>document.write('${TWO_PAGES}')</script>`, 'cache/size/out.pdf');

    expect(pages.map((page) => [page.getWidth(), page.getHeight()].map(Math.round))).toEqual([[240, 741]]);
    expect(await services.files.listNames('cache/size')).toEqual(['out.pdf']);
  });

  it('keeps the documents of two clients apart', async () => {
    const results = await Promise.all([
      printPages('One', 'cache/first.pdf'),
      printPages(TWO_PAGES, 'cache/second.pdf'),
    ]);

    expect(results.map((pages) => pages.length)).toEqual([1, 2]);
  });

  it('rejects a print that it is closed during, and prints again afterwards', async () => {
    const interruptedPrint = printPages('One', 'cache/interrupted.pdf').catch((error: unknown) => error);

    await services.printer.close();

    expect(String(await interruptedPrint)).toContain('Chromium exited');
    expect(await printPages(TWO_PAGES, 'cache/later.pdf')).toHaveLength(2);
  });
});
