import { PRINT_TIMEOUT_MS, printToBytes } from '../../../../src/core/exporter/pdf/printing/print-queue';

const REQUEST = { html: '<p>Hello</p>', widthPt: 510, heightPt: 741 };
const PRINTED_BYTES = Uint8Array.of(1, 2, 3);

/** The test settles each print through `calls`. Files are in memory, because fake timers cannot wait for a disk. */
function createControlledServices() {
  const storedFiles = new Map<string, Uint8Array>();
  const calls: { resolvePrint(): void; rejectPrint(error: Error): void }[] = [];
  const services = {
    files: {
      getInfo: async (path: string) =>
        storedFiles.has(path) ? { isDirectory: false, bytes: PRINTED_BYTES.length, modifiedAtMs: 0 } : null,
      readRange: async (path: string) => storedFiles.get(path) ?? new Uint8Array(),
      delete: async (path: string) => void storedFiles.delete(path),
    },
    printer: {
      printToFile: (_request: unknown, path: string) =>
        new Promise<void>((resolve, reject) => {
          function resolvePrint() {
            storedFiles.set(path, PRINTED_BYTES);
            resolve();
          }
          calls.push({ resolvePrint, rejectPrint: reject });
        }),
    },
  };
  /** Resolves with the bytes or the error, so that a rejection is handled before the test awaits it. */
  const startPrint = (signal = new AbortController().signal) =>
    printToBytes(services, REQUEST, 'cache/chunk', signal).catch((error: unknown) => error);
  return { storedFiles, calls, startPrint };
}

const flushPromises = () => jest.advanceTimersByTimeAsync(0);

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe('printToBytes', () => {
  it('returns the bytes, deletes the file and stops its timer', async () => {
    const { storedFiles, calls, startPrint } = createControlledServices();
    const result = startPrint();
    await flushPromises();

    calls[0].resolvePrint();

    expect(await result).toEqual(PRINTED_BYTES);
    expect(storedFiles.size).toBe(0);
    expect(jest.getTimerCount()).toBe(0);
  });

  it('retries after a rejection', async () => {
    const { calls, startPrint } = createControlledServices();
    const result = startPrint();
    await flushPromises();

    calls[0].rejectPrint(new Error('renderer terminated'));
    await flushPromises();
    calls[1].resolvePrint();

    expect(await result).toEqual(PRINTED_BYTES);
  });

  it('fails after the second rejection', async () => {
    const { calls, startPrint } = createControlledServices();
    const result = startPrint();

    for (const index of [0, 1]) {
      await flushPromises();
      calls[index].rejectPrint(new Error('renderer terminated'));
    }

    expect(await result).toMatchObject({ code: 'printFailed' });
    expect(calls).toHaveLength(2);
  });

  it('reports a full disk without a retry', async () => {
    const { calls, startPrint } = createControlledServices();
    const result = startPrint();
    await flushPromises();

    calls[0].rejectPrint(new Error('ENOSPC'));

    expect(await result).toMatchObject({ code: 'storageFull' });
  });

  it('times out without a retry, and deletes a file that arrives later', async () => {
    const { storedFiles, calls, startPrint } = createControlledServices();
    const result = startPrint();

    await jest.advanceTimersByTimeAsync(PRINT_TIMEOUT_MS);
    calls[0].resolvePrint();
    await flushPromises();

    expect(await result).toMatchObject({ code: 'printTimedOut' });
    expect(calls).toHaveLength(1);
    expect(storedFiles.size).toBe(0);
  });

  it('does not count the time in which the app is suspended', async () => {
    const { calls, startPrint } = createControlledServices();
    const result = startPrint();

    jest.setSystemTime(Date.now() + 10 * PRINT_TIMEOUT_MS);
    await jest.advanceTimersByTimeAsync(PRINT_TIMEOUT_MS / 2);
    calls[0].resolvePrint();

    expect(await result).toEqual(PRINTED_BYTES);
  });

  it('does not print when it is already cancelled', async () => {
    const { calls, startPrint } = createControlledServices();

    expect(await startPrint(AbortSignal.abort())).toMatchObject({ code: 'cancelled' });
    expect(calls).toHaveLength(0);
  });

  it('rejects at once when cancelled, and starts the next print only after the running one', async () => {
    const { calls, startPrint } = createControlledServices();
    const controller = new AbortController();
    const cancelledResult = startPrint(controller.signal);
    await flushPromises();

    controller.abort();
    expect(await cancelledResult).toMatchObject({ code: 'cancelled' });
    const nextResult = startPrint();
    await flushPromises();
    expect(calls).toHaveLength(1);

    calls[0].resolvePrint();
    await flushPromises();
    calls[1].resolvePrint();
    expect(await nextResult).toEqual(PRINTED_BYTES);
  });

  it('never starts a print that timed out behind a hung one', async () => {
    const { calls, startPrint } = createControlledServices();
    void startPrint();
    await jest.advanceTimersByTimeAsync(PRINT_TIMEOUT_MS);

    const nextResult = startPrint();
    await jest.advanceTimersByTimeAsync(PRINT_TIMEOUT_MS);
    calls[0].resolvePrint();
    await flushPromises();

    expect(await nextResult).toMatchObject({ code: 'printTimedOut' });
    expect(calls).toHaveLength(1);
  });
});
