import { getEndOffsetPt } from '../assembly/page-flow';
import type { PrintedPage } from '../assembly/parse-printed-pdf';
import type { PrintedChunk } from '../assembly/pdf-assembler';
import type { Chunk, ChunkSource } from '../chunks/chunk';
import type { Size } from '../page-geometry';

interface ChunkPipeline {
  printPages(html: string, pageSize: Size): Promise<PrintedPage[]>;
  assembleChunk(chunk: PrintedChunk): Promise<void>;
  onPrinted(itemCount: number): void;
}

/** Like `Promise.all`, but it rejects only after all have settled, so that no work outlives a failed export. */
async function waitForAll<Promises extends readonly unknown[] | []>(promises: Promises) {
  await Promise.allSettled(promises);
  return Promise.all(promises);
}

/** While one chunk prints in the printer's process, this thread assembles the previous one and prepares the next. */
export async function printChunks(source: ChunkSource, pipeline: ChunkPipeline): Promise<void> {
  async function printChunk(chunk: Chunk, previous: PrintedChunk | null): Promise<PrintedChunk> {
    const { sectionName, bookmarkTitle } = chunk;
    const startOffsetPt = previous?.sectionName === sectionName ? getEndOffsetPt(previous.pages) : 0;
    const pages = await pipeline.printPages(chunk.renderHtml(startOffsetPt), chunk.pageSize);
    pipeline.onPrinted(chunk.itemCount);
    return { sectionName, bookmarkTitle, startOffsetPt, pages };
  }

  /** In sequence, because two loops that yield at the same time would both run before the UI does. */
  async function assembleAndReadNext(printedChunk: PrintedChunk | null): Promise<Chunk | null> {
    if (printedChunk) await pipeline.assembleChunk(printedChunk);
    return source.readChunk();
  }

  let chunk = await source.readChunk();
  let printedChunk: PrintedChunk | null = null;
  while (chunk) {
    const steps: [Promise<PrintedChunk>, Promise<Chunk | null>] = [
      printChunk(chunk, printedChunk),
      assembleAndReadNext(printedChunk),
    ];
    [printedChunk, chunk] = await waitForAll(steps);
  }
  if (printedChunk) await pipeline.assembleChunk(printedChunk);
}
