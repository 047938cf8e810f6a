import { formatMonth } from '../../format/dates';
import { yieldToUi } from '../../tasks/task';
import type { DocumentAttachment, DocumentEntry, DocumentMessage, RecordDetails } from '../document/model';
import { embedMedia, type EmbeddedMedia, type ImageLimits, type MediaServices } from '../html/embed-media';
import { html, type SafeHtml } from '../html/safe-html';
import type { TemplateContext } from '../html/template-context';
import { renderEntry } from '../html/templates/entry';
import {
  renderRecordAttachment,
  renderRecordAttachmentHeader,
  renderRecordFacts,
} from '../html/templates/record-details';
import type { ProgressReporter } from '../progress-reporter';
import { RECORD_DETAILS_ID } from './page-navigation';
import type { PageSection } from './page-sections';
import type { PageWriter } from './page-writer';
import { openAudioData, renderVoicePlayer, writeVoiceMessage } from './voice-note';

const IMAGE_LIMITS: ImageLimits = { photoEdgePx: 1600, stickerEdgePx: 320, jpegQuality: 0.75 };
const ATTACHMENTS_PER_SECTION = 200;

/** Until a browser has laid a section out, these size the scroll bar. */
const ESTIMATED_HEIGHTS_PX = { entry: 60, media: 200, attachmentRow: 36 };

export interface PageOutput {
  services: MediaServices;
  writer: PageWriter;
  context: TemplateContext;
  signal: AbortSignal;
  reportProgress: ProgressReporter;
}

function estimateHeightPx(entries: readonly DocumentEntry[]): number {
  const mediaCount = entries.filter((entry) => entry.type === 'message' && entry.attachment?.file).length;
  return entries.length * ESTIMATED_HEIGHTS_PX.entry + mediaCount * ESTIMATED_HEIGHTS_PX.media;
}

function renderSectionStart({ entries, month }: PageSection): SafeHtml {
  const id = month && html` id="${month.id}"`;
  const heading = month && html`<h2 class="month" lang="en">${formatMonth(month.firstAt)}</h2>`;
  return html`<section${id} style="--height:${estimateHeightPx(entries)}px">${heading}`;
}

async function writeMediaMessage(
  { services, writer, signal }: PageOutput,
  attachment: DocumentAttachment,
  renderMessage: (media: EmbeddedMedia | null) => SafeHtml,
): Promise<void> {
  const media = await embedMedia(services, attachment, IMAGE_LIMITS);
  const { type, file, fileName } = attachment;
  if (type !== 'voice' || !file || media?.kind !== 'tile') return writer.append(renderMessage(media));
  const audio = await openAudioData(services.files, file, signal);
  if (!audio) return writer.append(renderMessage({ kind: 'unreadable' }));
  const player = renderVoicePlayer(file, fileName);
  const message = renderMessage({ kind: 'audio', durationSec: media.durationSec, player });
  await writeVoiceMessage(writer, message, audio, signal);
}

export async function writeMessageSections(output: PageOutput, sections: readonly PageSection[]): Promise<void> {
  const { writer, context, signal, reportProgress } = output;
  let previousMessage: DocumentMessage | null = null;
  for (const section of sections) {
    let messageCount = 0;
    writer.append(renderSectionStart(section));
    for (const entry of section.entries) {
      if (entry.type === 'message' && entry.attachment?.file) {
        await writeMediaMessage(output, entry.attachment, (media) =>
          renderEntry(context, entry, previousMessage, media),
        );
        await writer.flushIfFull();
        reportProgress(0, 1);
        await yieldToUi(signal);
      } else {
        writer.append(renderEntry(context, entry, previousMessage, null));
      }
      if (entry.type === 'message') {
        previousMessage = entry;
        messageCount += 1;
      }
    }
    writer.append(html`</section>\n`);
    await writer.flushIfFull();
    reportProgress(messageCount, 0);
    await yieldToUi(signal);
  }
}

export async function writeRecordDetails({ writer, signal }: PageOutput, recordDetails: RecordDetails): Promise<void> {
  const { attachments } = recordDetails;
  writer.append(html`<aside class="record" id="${RECORD_DETAILS_ID}">${renderRecordFacts(recordDetails)}`);
  if (attachments.length > 0) writer.append(renderRecordAttachmentHeader(attachments.length));
  for (let start = 0; start < attachments.length; start += ATTACHMENTS_PER_SECTION) {
    const rows = attachments.slice(start, start + ATTACHMENTS_PER_SECTION).map(renderRecordAttachment);
    const heightPx = rows.length * ESTIMATED_HEIGHTS_PX.attachmentRow;
    writer.append(html`<section style="--height:${heightPx}px">${rows}</section>\n`);
    await writer.flushIfFull();
    await yieldToUi(signal);
  }
  writer.append(html`</aside>\n`);
}
