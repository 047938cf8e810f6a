import type { SectionName } from '../assembly/pdf-assembler';
import type { Size } from '../page-geometry';

/** A part of the document that is printed in one call. */
export interface Chunk {
  sectionName: SectionName;
  pageSize: Size;
  bookmarkTitle: string | null;
  /** The number of messages or attachment rows. */
  itemCount: number;
  /** The content starts `startOffsetPt` below the top of the first page. */
  renderHtml(startOffsetPt: number): string;
}

export interface ChunkSource {
  /** Returns null after the last chunk. Calls must not overlap. */
  readChunk(): Promise<Chunk | null>;
}
