import type { FileSystem, StoragePath } from '../../../../services/file-system';
import type { Printer, PrintRequest } from '../../../../services/rendering';
import { AppError, toAppError } from '../../../errors/app-error';
import { throwIfCancelled } from '../../../tasks/task';

interface PrintServices {
  files: Pick<FileSystem, 'getInfo' | 'readRange' | 'delete'>;
  printer: Printer;
}

export const PRINT_TIMEOUT_MS = 120_000;

const TIMER_INTERVAL_MS = 1000;

/** Settles when the printer's last job has. A job outlives its export after a timeout or a cancellation. */
const lastJobs = new WeakMap<Printer, Promise<unknown>>();

async function printAndRead({ files, printer }: PrintServices, request: PrintRequest, path: StoragePath) {
  try {
    await printer.printToFile(request, path);
    const info = await files.getInfo(path);
    if (!info) throw new Error(`the printer wrote no file at "${path}"`);
    return await files.readRange(path, 0, info.bytes);
  } catch (error) {
    throw toAppError(error, 'printFailed');
  } finally {
    await files.delete(path);
  }
}

/**
 * Starts `job` after the printer's earlier jobs, unless the caller has stopped waiting by then. The timeout counts
 * timer ticks instead of reading a clock, so it does not advance while the app is suspended.
 */
function runExclusively<Result>(printer: Printer, job: () => Promise<Result>, signal: AbortSignal): Promise<Result> {
  let isAbandoned = false;
  let elapsedMs = 0;

  return new Promise<Result>((resolve, reject) => {
    function stopWaiting() {
      isAbandoned = true;
      clearInterval(timer);
      signal.removeEventListener('abort', handleAbort);
    }
    function failJob(error: unknown) {
      stopWaiting();
      reject(error);
    }
    function handleAbort() {
      failJob(new AppError('cancelled', 'signal was aborted during a print'));
    }
    async function runJob() {
      if (isAbandoned) return;
      resolve(await job());
      stopWaiting();
    }

    const timer = setInterval(() => {
      elapsedMs += TIMER_INTERVAL_MS;
      if (elapsedMs >= PRINT_TIMEOUT_MS) failJob(new AppError('printTimedOut', `no result after ${elapsedMs} ms`));
    }, TIMER_INTERVAL_MS);
    signal.addEventListener('abort', handleAbort);
    lastJobs.set(printer, (lastJobs.get(printer) ?? Promise.resolve()).then(runJob).catch(failJob));
  });
}

/**
 * Returns the bytes of the printed PDF and deletes `temporaryPath`. A rejected print is tried once more. A print that
 * timed out is not, because it may still be running.
 */
export async function printToBytes(
  services: PrintServices,
  request: PrintRequest,
  temporaryPath: StoragePath,
  signal: AbortSignal,
): Promise<Uint8Array> {
  function attemptPrint() {
    throwIfCancelled(signal);
    return runExclusively(services.printer, () => printAndRead(services, request, temporaryPath), signal);
  }

  try {
    return await attemptPrint();
  } catch (error) {
    if (error instanceof AppError && error.code === 'printFailed') return attemptPrint();
    throw error;
  }
}
