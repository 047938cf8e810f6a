import { PDFDocument, StandardFonts } from '@cantoo/pdf-lib';

import { GRAYSCALE_RESOURCES } from './grayscale';
import type { ObjectWriter } from './object-writer';
import { drawPage, FOOTER_FONT_NAME, listPlacements, type PageOptions } from './page-content';
import type { OutputPage } from './page-flow';
import type { PrintedLink } from './parse-printed-pdf';
import { formatLiteralString, formatOperands, type Reference } from './pdf-syntax';

interface PageTree {
  root: Reference;
  pages: Reference[];
}

function formatLinkAnnotation({ uri, leftPt, topPt, widthPt, heightPt }: PrintedLink, pageHeightPt: number): string {
  const top = pageHeightPt - topPt;
  const rectangle = formatOperands(leftPt, top - heightPt, leftPt + widthPt, top);
  return `<</Type/Annot/Subtype/Link/F 4/Border[0 0 0]/Rect[${rectangle}]/A<</S/URI/URI${formatLiteralString(uri)}>>>>`;
}

export async function writePageTree(
  writer: ObjectWriter,
  outputPages: readonly OutputPage[],
  options: PageOptions,
): Promise<PageTree> {
  const { widthPt, heightPt } = options.geometry.paper;
  // Every viewer has the standard fonts. The document only provides the metrics.
  const footerFont = (await PDFDocument.create()).embedStandardFont(StandardFonts.Helvetica);
  const style = { ...options, footerFont };
  const root = writer.reserveReference();
  const font = await writer.writeObject('<</Type/Font/Subtype/Type1/BaseFont/Helvetica/Encoding/WinAnsiEncoding>>');
  const sharedResources = `/Font<<${FOOTER_FONT_NAME} ${font}>>${options.isGrayscale ? GRAYSCALE_RESOURCES : ''}`;
  const pages: Reference[] = [];
  for (const page of outputPages) {
    const contents = await writer.writeStream('', drawPage(style, page, pages.length + 1, outputPages.length));
    const annotations: Reference[] = [];
    for (const link of page.links) annotations.push(await writer.writeObject(formatLinkAnnotation(link, heightPt)));
    const forms = listPlacements(page).map(({ form }, index) => `/X${index} ${form}`);
    const entries = [
      `/Type/Page/Parent ${root}/MediaBox[${formatOperands(0, 0, widthPt, heightPt)}]/Contents ${contents}`,
      `/Resources<</XObject<<${forms.join('')}>>${sharedResources}>>`,
      annotations.length > 0 ? `/Annots[${annotations.join(' ')}]` : '',
    ];
    pages.push(await writer.writeObject(`<<${entries.join('')}>>`));
  }
  await writer.writeObject(`<</Type/Pages/Count ${pages.length}/Kids[${pages.join(' ')}]>>`, root);
  return { root, pages };
}
