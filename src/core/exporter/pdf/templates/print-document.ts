import { html, SafeHtml } from '../../html/safe-html';
import { CHUNK_END_MARKER } from '../markers';
import type { Size } from '../page-geometry';

export function renderMarker(uri: string): SafeHtml {
  return html`<a class="marker" href="${uri}"></a>`;
}

/** A body width in points makes WebKit print at the same scale as Chromium. */
export function renderPrintDocument(css: string, { widthPt }: Size, content: SafeHtml): string {
  const head = html`<meta charset="utf-8"><style>${new SafeHtml(css)}</style>`;
  const body = html`<body style="width:${widthPt}pt">${content}</body>`;
  return html`<!doctype html><html><head>${head}</head>${body}</html>`.markup;
}

export function renderChunkDocument(css: string, pageSize: Size, startOffsetPt: number, content: SafeHtml): string {
  const spacer = startOffsetPt > 0 && html`<div style="height:${startOffsetPt}pt"></div>`;
  return renderPrintDocument(css, pageSize, html`${spacer}${content}${renderMarker(CHUNK_END_MARKER)}`);
}
