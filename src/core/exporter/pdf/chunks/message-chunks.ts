import type { CoreServices } from '../../../../services/core-services';
import { formatPeriod, formatShortDate, getCalendarDate } from '../../../format/dates';
import { yieldToUi } from '../../../tasks/task';
import type { DocumentEntry, DocumentMessage } from '../../document/model';
import { FontCollector } from '../../fonts/font-collector';
import { renderFontCss } from '../../fonts/font-css';
import { embedMedia, type EmbeddedMedia, type ImageLimits } from '../../html/embed-media';
import { html, SafeHtml } from '../../html/safe-html';
import { renderEntry } from '../../html/templates/entry';
import { createDayMarker } from '../markers';
import type { PrintContext } from '../print-context';
import { renderChunkDocument, renderMarker } from '../templates/print-document';
import type { Chunk, ChunkSource } from './chunk';
import { isChunkFull, type ChunkTotals } from './chunk-limits';

type ChunkServices = Pick<CoreServices, 'files' | 'images' | 'fonts'>;

/** An entry with all that its template needs. */
interface Item {
  entry: DocumentEntry;
  previousMessage: DocumentMessage | null;
  media: EmbeddedMedia | null;
}

/** About 260 dpi at the largest printed size. */
const IMAGE_LIMITS: ImageLimits = { photoEdgePx: 800, stickerEdgePx: 288, jpegQuality: 0.75 };

/** `yieldToUi` allocates a promise, which costs more than most messages. */
const YIELD_INTERVAL = 25;

function isDayStart(message: DocumentMessage, previousMessage: DocumentMessage | null): boolean {
  return !previousMessage?.sentAt.startsWith(getCalendarDate(message.sentAt));
}

function renderItem(context: PrintContext, { entry, previousMessage, media }: Item): SafeHtml {
  const content = renderEntry(context.templateContext, entry, previousMessage, media);
  if (entry.type === 'gap' || !isDayStart(entry, previousMessage)) return content;
  return html`<div class="unbroken">${renderMarker(createDayMarker(getCalendarDate(entry.sentAt)))}${content}</div>`;
}

function addToTotals(
  totals: ChunkTotals,
  fonts: FontCollector,
  message: DocumentMessage,
  media: EmbeddedMedia | null,
): void {
  const faceCount = fonts.faces.size;
  fonts.addMessage(message);
  if (fonts.faces.size !== faceCount) totals.fontBytes = fonts.getEmbeddedBytes();
  totals.messageCount += 1;
  totals.characterCount += message.content.text.length;
  if (media?.kind !== 'image') return;
  totals.imageCount += 1;
  totals.imageBytes += media.base64.length;
}

/** Splits the entries into chunks and embeds their media on the way, so only one chunk's images are held. */
export class MessageChunks implements ChunkSource {
  private entryIndex = 0;
  private previousMessage: DocumentMessage | null = null;
  private readonly services: ChunkServices;
  private readonly context: PrintContext;
  private readonly onMediaEmbedded: () => void;

  constructor(services: ChunkServices, context: PrintContext, onMediaEmbedded: () => void) {
    this.services = services;
    this.context = context;
    this.onMediaEmbedded = onMediaEmbedded;
  }

  async readChunk(): Promise<Chunk | null> {
    const { context } = this;
    const fonts = new FontCollector(context.fontSelector, 'sans');
    const [firstItem, ...otherItems] = await this.readItems(fonts);
    if (!firstItem) return null;

    let otherMarkup = '';
    for (const [index, item] of otherItems.entries()) {
      otherMarkup += renderItem(context, item).markup;
      if (index % YIELD_INTERVAL === 0) await yieldToUi(context.signal);
    }
    const fontCss = await renderFontCss(this.services.fonts, fonts, context.signal);
    const times = [firstItem, ...otherItems].flatMap(({ entry }) => (entry.type === 'message' ? entry.sentAt : []));
    const [firstAt, lastAt] = [times[0], times.at(-1)];
    const pageSize = context.geometry.columns[0];
    return {
      sectionName: 'messages',
      pageSize,
      bookmarkTitle: firstAt && lastAt ? formatPeriod(firstAt, lastAt, formatShortDate) : null,
      itemCount: times.length,
      renderHtml(startOffsetPt) {
        // A chunk that starts a new column repeats the day label.
        const opening = renderItem(context, startOffsetPt > 0 ? firstItem : { ...firstItem, previousMessage: null });
        const content = html`${opening}${new SafeHtml(otherMarkup)}`;
        return renderChunkDocument(fontCss + context.css, pageSize, startOffsetPt, content);
      },
    };
  }

  private async readItems(fonts: FontCollector): Promise<Item[]> {
    const { exportDocument, signal } = this.context;
    const totals: ChunkTotals = { messageCount: 0, characterCount: 0, imageCount: 0, imageBytes: 0, fontBytes: 0 };
    const items: Item[] = [];
    for (let entry; (entry = exportDocument.entries[this.entryIndex]); this.entryIndex += 1) {
      const { previousMessage } = this;
      let media: EmbeddedMedia | null = null;
      if (entry.type === 'message') {
        if (isChunkFull(totals, isDayStart(entry, previousMessage))) break;
        if (entry.attachment?.file) {
          media = await embedMedia(this.services, entry.attachment, IMAGE_LIMITS);
          this.onMediaEmbedded();
        }
        addToTotals(totals, fonts, entry, media);
        this.previousMessage = entry;
      }
      items.push({ entry, previousMessage, media });
      if (media || items.length % YIELD_INTERVAL === 0) await yieldToUi(signal);
    }
    return items;
  }
}
