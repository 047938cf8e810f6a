import { yieldToUi } from './task';

const DEFAULT_BATCH_SIZE = 4096;

/** Calls `visit` with consecutive slices of `items`, and lets the UI render between them. */
export async function forEachBatch<Item>(
  items: readonly Item[],
  signal: AbortSignal,
  visit: (batch: Item[]) => void,
  batchSize = DEFAULT_BATCH_SIZE,
): Promise<void> {
  for (let start = 0; start < items.length; start += batchSize) {
    visit(items.slice(start, start + batchSize));
    await yieldToUi(signal);
  }
}
