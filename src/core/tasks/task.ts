import { AppError } from '../errors/app-error';

/** What long work receives from its caller. */
export interface Task<Progress> {
  signal: AbortSignal;
  onProgress(progress: Progress): void;
}

const TIME_SLICE_MS = 40;

let timeSliceStartMs = Date.now();

export function throwIfCancelled(signal: AbortSignal): void {
  if (signal.aborted) throw new AppError('cancelled', 'signal was aborted');
}

/**
 * Call this between batches. It lets the UI render once `TIME_SLICE_MS` has passed since the last yield, and rejects
 * with the code `cancelled` when `signal` is aborted.
 */
export async function yieldToUi(signal: AbortSignal): Promise<void> {
  if (Date.now() - timeSliceStartMs >= TIME_SLICE_MS) {
    await new Promise((resolve) => setTimeout(resolve, 0));
    timeSliceStartMs = Date.now();
  }
  throwIfCancelled(signal);
}

/** For a caller that neither cancels nor shows progress. */
export function createSilentTask<Progress>(): Task<Progress> {
  return { signal: new AbortController().signal, onProgress: () => undefined };
}
