import type { FontAssets } from '../../../services/rendering';
import { yieldToUi } from '../../tasks/task';
import type { ExportDocument } from '../document/model';
import { addRecordFactText } from '../fonts/add-record-text';
import { FontCollector } from '../fonts/font-collector';
import { renderFontCss } from '../fonts/font-css';
import { FontSelector } from '../fonts/font-selector';
import type { Typeface } from '../fonts/model';
import type { PageSection } from './page-sections';

/** The fonts go into the page's head, so this reads all text before any message is written. */
export async function renderPageFontCss(
  fonts: FontAssets,
  { title, summary, entries, recordDetails }: ExportDocument,
  sections: readonly PageSection[],
  typeface: Typeface,
  signal: AbortSignal,
): Promise<string> {
  const collector = new FontCollector(new FontSelector(entries), typeface);
  collector.addText([title, ...summary.notes].join(' '));
  for (const section of sections) {
    for (const entry of section.entries) {
      if (entry.type === 'message') collector.addMessage(entry);
    }
    await yieldToUi(signal);
  }
  if (recordDetails) addRecordFactText(collector, recordDetails);
  return renderFontCss(fonts, collector, signal);
}
