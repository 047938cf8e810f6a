import { z } from 'zod';

/** What the app sends to the PDF viewer page, whose source is in `scripts/pdf-viewer`. */
export type ViewerCommand =
  | { type: 'open'; bytes: number }
  | { type: 'range'; requestId: number; base64: string }
  | { type: 'goToPage'; pageNumber: number }
  | { type: 'zoom'; direction: 'in' | 'out' };

const positionSchema = z.object({
  pageNumber: z.int(),
  pageCount: z.int(),
  canZoomIn: z.boolean(),
  canZoomOut: z.boolean(),
});

const pageMessageSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('link'), url: z.string() }),
  z.object({ type: z.literal('readRange'), requestId: z.int(), offset: z.int(), length: z.int() }),
  z.object({ type: z.literal('position'), position: positionSchema }),
  z.object({ type: z.literal('failed') }),
]);

export type ViewerPosition = z.infer<typeof positionSchema>;

/** What a page sends to the app. An exported web page sends only `link`. */
export type PageMessage = z.infer<typeof pageMessageSchema>;

/** Returns null for anything else: a web page from an earlier version of the app keeps its own script. */
export function parsePageMessage(data: string): PageMessage | null {
  try {
    return pageMessageSchema.parse(JSON.parse(data));
  } catch {
    return null;
  }
}
