/** What a chunk holds so far. Bytes are counted as base64. */
export interface ChunkTotals {
  messageCount: number;
  characterCount: number;
  imageCount: number;
  imageBytes: number;
  fontBytes: number;
}

/** The printer's memory grows with each of these. */
export const MAX_MESSAGE_COUNT = 2000;
export const MAX_CHARACTER_COUNT = 300_000;
export const MAX_IMAGE_COUNT = 40;
export const MAX_IMAGE_BYTES = 3_000_000;
export const MAX_EMBEDDED_BYTES = 4_000_000;

/** A chat in Chinese with many emoji needs megabytes of fonts in any chunk, so smaller chunks would save nothing. */
export const MIN_MESSAGE_COUNT_FOR_FONT_LIMIT = 500;

/** From this fill level a chunk ends with the day, which makes the seam a natural break. */
const DAY_BOUNDARY_FILL_LEVEL = 0.85;

function getFillLevel({ messageCount, characterCount, imageCount, imageBytes, fontBytes }: ChunkTotals): number {
  return Math.max(
    messageCount / MAX_MESSAGE_COUNT,
    characterCount / MAX_CHARACTER_COUNT,
    imageCount / MAX_IMAGE_COUNT,
    imageBytes / MAX_IMAGE_BYTES,
    Math.min((imageBytes + fontBytes) / MAX_EMBEDDED_BYTES, messageCount / MIN_MESSAGE_COUNT_FOR_FONT_LIMIT),
  );
}

/** Returns true when the next message belongs in a new chunk. */
export function isChunkFull(totals: ChunkTotals, isAtDayBoundary: boolean): boolean {
  return getFillLevel(totals) >= (isAtDayBoundary ? DAY_BOUNDARY_FILL_LEVEL : 1);
}
