import { toByteArray } from 'base64-js';
import { PDFDataRangeTransport } from 'pdfjs-dist/legacy/build/pdf.mjs';

import { postToApp, subscribeToCommands } from './app-bridge';

/** Limits how long one read blocks the app's JavaScript thread. pdf.js asks for a damaged file in one range. */
const MAX_READ_BYTES = 256 * 1024;

/** Reads the byte ranges that pdf.js asks for from the app. */
export class AppRangeTransport extends PDFDataRangeTransport {
  private readonly resolversByRequestId = new Map<number, (bytes: Uint8Array) => void>();
  private nextRequestId = 0;

  constructor(fileBytes: number) {
    super(fileBytes, null);
    subscribeToCommands((command) => {
      if (command.type !== 'range') return;
      this.resolversByRequestId.get(command.requestId)?.(toByteArray(command.base64));
      this.resolversByRequestId.delete(command.requestId);
    });
  }

  override async requestDataRange(begin: number, end: number): Promise<void> {
    const bytes = new Uint8Array(end - begin);
    for (let offset = begin; offset < end; offset += MAX_READ_BYTES) {
      bytes.set(await this.readRange(offset, Math.min(MAX_READ_BYTES, end - offset)), offset - begin);
    }
    this.onDataRange(begin, bytes);
  }

  private readRange(offset: number, length: number): Promise<Uint8Array> {
    const requestId = this.nextRequestId++;
    return new Promise((resolve) => {
      this.resolversByRequestId.set(requestId, resolve);
      postToApp({ type: 'readRange', requestId, offset, length });
    });
  }
}
