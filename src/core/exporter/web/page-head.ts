import { html, SafeHtml } from '../html/safe-html';
import { renderTemplateCss } from '../html/styles/template-css';
import type { Look } from './looks/look';
import { PAGE_SCRIPT_HASH } from './page-script.generated';
import { MEDIA_CSS } from './styles/media-css';
import { NAVIGATION_CSS } from './styles/navigation-css';
import { PAGE_CSS } from './styles/page-css';

/** Inline styles carry the poll bars, photo ratios and section heights. No directive allows a network request. */
const CONTENT_SECURITY_POLICY = new SafeHtml(
  [
    "default-src 'none'",
    'img-src data:',
    'media-src data:',
    'font-src data:',
    "style-src 'unsafe-inline'",
    `script-src '${PAGE_SCRIPT_HASH}'`,
    "base-uri 'none'",
    "form-action 'none'",
  ].join('; '),
);

export function renderPageHead(title: string, look: Look, fontCss: string): SafeHtml {
  const css = renderTemplateCss(look.arrangement, look.palette) + PAGE_CSS + NAVIGATION_CSS + MEDIA_CSS + look.css;
  return html`<!doctype html>
<html lang="en">
<head>
<meta charset="utf-8">
<meta http-equiv="Content-Security-Policy" content="${CONTENT_SECURITY_POLICY}">
<meta http-equiv="x-dns-prefetch-control" content="off">
<meta name="viewport" content="width=device-width, initial-scale=1">
<meta name="format-detection" content="telephone=no">
<title>${title}</title>
<link rel="icon" href="data:,">
<style>${new SafeHtml(css)}</style>
<style>${new SafeHtml(fontCss)}</style>
</head>
`;
}
