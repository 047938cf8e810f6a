import type { FileWriter } from '../../../services/file-system';
import type { SafeHtml } from '../html/safe-html';

const FLUSH_LENGTH = 128 * 1024;

/** Batches small pieces of markup into few writes. */
export class PageWriter {
  private readonly writer: FileWriter;
  private buffer = '';

  constructor(writer: FileWriter) {
    this.writer = writer;
  }

  append({ markup }: SafeHtml): void {
    this.buffer += markup;
  }

  async flushIfFull(): Promise<void> {
    if (this.buffer.length >= FLUSH_LENGTH) await this.flush();
  }

  async flush(): Promise<void> {
    const text = this.buffer;
    this.buffer = '';
    await this.writer.write(text);
  }
}
