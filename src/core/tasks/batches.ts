import { yieldToUi } from './task';

const BATCH_SIZE = 4096;

/** Calls `visit` with consecutive slices of `items`, and lets the UI render between them. */
export async function forEachBatch<Item>(
  items: readonly Item[],
  signal: AbortSignal,
  visit: (batch: Item[]) => void,
): Promise<void> {
  for (let start = 0; start < items.length; start += BATCH_SIZE) {
    visit(items.slice(start, start + BATCH_SIZE));
    await yieldToUi(signal);
  }
}
