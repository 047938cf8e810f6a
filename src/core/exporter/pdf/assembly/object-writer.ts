import type { FileWriter } from '../../../../services/file-system';
import { yieldToUi } from '../../../tasks/task';
import type { Reference } from './pdf-syntax';

const BUFFER_BYTES = 512 * 1024;
const CROSS_REFERENCE_BATCH_SIZE = 1000;

/** The comment's non-ASCII bytes tell file transfer programs that the file is binary. */
const FILE_HEADER = '%PDF-1.7\n%âãÏÓ\n';

/** Appends indirect objects to a PDF file and keeps only their offsets in memory. Calls must not overlap. */
export class ObjectWriter {
  private readonly encoder = new TextEncoder();
  private readonly buffer = new Uint8Array(BUFFER_BYTES);
  private bufferedBytes = this.encoder.encodeInto(FILE_HEADER, this.buffer).written;
  private flushedBytes = 0;
  private readonly offsets = new Map<Reference, number>();
  private readonly file: FileWriter;
  private readonly signal: AbortSignal;

  constructor(file: FileWriter, signal: AbortSignal) {
    this.file = file;
    this.signal = signal;
  }

  /** The object must be written before `finish`. */
  reserveReference(): Reference {
    const reference: Reference = `${this.offsets.size + 1} 0 R`;
    this.offsets.set(reference, 0);
    return reference;
  }

  async writeObject(source: string, reference = this.reserveReference()): Promise<Reference> {
    await this.appendData(`${this.startObject(reference)}${source}\nendobj\n`);
    return reference;
  }

  /** `entries` is the source of the stream's dictionary, without its delimiters and `/Length`. */
  async writeStream(
    entries: string,
    data: string | Uint8Array,
    reference = this.reserveReference(),
  ): Promise<Reference> {
    const bytes = this.toBytes(data);
    await this.appendData(`${this.startObject(reference)}<<${entries}/Length ${bytes.length}>>\nstream\n`);
    await this.appendData(bytes);
    await this.appendData('\nendstream\nendobj\n');
    return reference;
  }

  /** Writes the cross-reference table and the trailer. */
  async finish(catalog: Reference, info: Reference): Promise<void> {
    const tableOffset = this.flushedBytes + this.bufferedBytes;
    const offsets = Array.from(this.offsets.values());
    await this.appendData(`xref\n0 ${offsets.length + 1}\n0000000000 65535 f \n`);
    for (let start = 0; start < offsets.length; start += CROSS_REFERENCE_BATCH_SIZE) {
      const batch = offsets.slice(start, start + CROSS_REFERENCE_BATCH_SIZE);
      await this.appendData(batch.map((offset) => `${String(offset).padStart(10, '0')} 00000 n \n`).join(''));
    }
    await this.appendData(`trailer\n<</Size ${offsets.length + 1}/Root ${catalog}/Info ${info}>>\n`);
    await this.appendData(`startxref\n${tableOffset}\n%%EOF\n`);
    await this.flushBuffer();
  }

  private startObject(reference: Reference): string {
    this.offsets.set(reference, this.flushedBytes + this.bufferedBytes);
    return reference.replace('R', 'obj\n');
  }

  private toBytes(data: string | Uint8Array): Uint8Array {
    return typeof data === 'string' ? this.encoder.encode(data) : data;
  }

  private async appendData(data: string | Uint8Array): Promise<void> {
    let bytes = this.toBytes(data);
    while (bytes.length > 0) {
      const part = bytes.subarray(0, BUFFER_BYTES - this.bufferedBytes);
      this.buffer.set(part, this.bufferedBytes);
      this.bufferedBytes += part.length;
      bytes = bytes.subarray(part.length);
      if (this.bufferedBytes === BUFFER_BYTES) await this.flushBuffer();
    }
    await yieldToUi(this.signal);
  }

  private async flushBuffer(): Promise<void> {
    await this.file.write(this.buffer.slice(0, this.bufferedBytes));
    this.flushedBytes += this.bufferedBytes;
    this.bufferedBytes = 0;
  }
}
