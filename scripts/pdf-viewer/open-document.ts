import { getDocument, GlobalWorkerOptions, type PDFDocumentProxy } from 'pdfjs-dist/legacy/build/pdf.mjs';

import { AppRangeTransport } from './range-transport';

/** The bundled pdf.js worker, which `build-pdf-viewer.ts` defines. */
declare const WORKER_SOURCE: string;

export function openDocument(fileBytes: number): Promise<PDFDocumentProxy> {
  // A page loaded from a file has an opaque origin, which can start a classic worker from a Blob but not a module.
  const workerUrl = URL.createObjectURL(new Blob([WORKER_SOURCE], { type: 'text/javascript' }));
  GlobalWorkerOptions.workerPort = new Worker(workerUrl);

  return getDocument({
    range: new AppRangeTransport(fileBytes),
    disableAutoFetch: true,
    disableStream: true,
    useWasm: false,
    isEvalSupported: false,
  }).promise;
}
