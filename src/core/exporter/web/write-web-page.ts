import type { CoreServices } from '../../../services/core-services';
import type { StoragePath } from '../../../services/file-system';
import type { Task } from '../../tasks/task';
import type { ExportDocument } from '../document/model';
import type { ExportProgress } from '../export-progress';
import { html, SafeHtml } from '../html/safe-html';
import { createTemplateContext } from '../html/template-context';
import { renderRowHeader } from '../html/templates/row';
import { createProgressReporter } from '../progress-reporter';
import { LOOKS } from './looks/looks';
import { renderPageFontCss } from './page-fonts';
import { renderPageHead } from './page-head';
import { renderMonthIndex, renderToolbar } from './page-navigation';
import { PAGE_SCRIPT } from './page-script.generated';
import { createAnchorIds, splitIntoSections, type PageSection } from './page-sections';
import { renderPageFooter, renderPageSummary } from './page-summary';
import { PageWriter } from './page-writer';
import { writeMessageSections, writeRecordDetails, type PageOutput } from './write-sections';

/** Embedding one file takes about as long as rendering this many messages. */
const MEDIA_WEIGHT = 500;

/** The script precedes the messages, so that it works while a large page is still loading. */
async function writeBody(output: PageOutput, exportDocument: ExportDocument, sections: PageSection[]): Promise<void> {
  const { writer, context } = output;
  const { title, recordDetails } = exportDocument;
  const months = sections.flatMap(({ month }) => month ?? []);

  writer.append(html`<body${context.hasRecordDetails && html` class="has-record-details"`}>
${renderToolbar(title)}${renderMonthIndex(months, context.hasRecordDetails)}
<script>${new SafeHtml(PAGE_SCRIPT)}</script>
<div class="page">${renderPageSummary(exportDocument)}
<main lang="">${context.arrangement === 'rows' && renderRowHeader(context)}\n`);
  await writeMessageSections(output, sections);
  writer.append(html`</main>\n`);
  if (recordDetails) await writeRecordDetails(output, recordDetails);
  writer.append(html`${renderPageFooter(exportDocument)}</div>\n</body>\n</html>\n`);
}

/** Streams one self-contained HTML file to `outputPath`. After a rejection the caller deletes the partial file. */
export async function writeWebPage(
  services: Pick<CoreServices, 'files' | 'images' | 'fonts'>,
  exportDocument: ExportDocument,
  outputPath: StoragePath,
  task: Task<ExportProgress>,
): Promise<void> {
  const { title, entries, options } = exportDocument;
  const { signal } = task;
  const look = LOOKS[options.webLook];
  const context = createTemplateContext(exportDocument, look.arrangement, createAnchorIds(entries));
  const sections = await splitIntoSections(entries, signal);
  const reportProgress = createProgressReporter(entries, task.onProgress, { mediaWeight: MEDIA_WEIGHT });
  reportProgress(0, 0);

  const fileWriter = await services.files.openWriter(outputPath);
  try {
    const writer = new PageWriter(fileWriter);
    const fontCss = await renderPageFontCss(services.fonts, exportDocument, sections, look.typeface, signal);
    writer.append(renderPageHead(title, look, fontCss));
    await writer.flush();
    await writeBody({ services, writer, context, signal, reportProgress }, exportDocument, sections);
    await writer.flush();
  } finally {
    await fileWriter.close();
  }
}
