import { buildSync, type BuildOptions } from 'esbuild';
import { mkdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';

const SOURCE_DIRECTORY = path.join(__dirname, 'pdf-viewer');
const OUTPUT_PATH = path.join(__dirname, '../assets/generated/pdf-viewer.html');

/** The page can reach neither the network nor a file: its only input is what the app posts to it. */
const CONTENT_SECURITY_POLICY = [
  "default-src 'none'",
  "script-src 'unsafe-inline' blob:",
  "style-src 'unsafe-inline'",
  'worker-src blob:',
  'img-src data: blob:',
  'font-src data:',
].join('; ');

function bundleFile(entryPoint: string, options: BuildOptions = {}): string {
  const { outputFiles } = buildSync({
    ...options,
    entryPoints: [entryPoint],
    bundle: true,
    minify: true,
    format: 'iife',
    target: ['safari16.4', 'chrome100'],
    // pdf.js reads `import.meta.url` only in Node and for WebAssembly.
    logOverride: { 'empty-import-meta': 'silent' },
    write: false,
  });
  return outputFiles.map(({ text }) => text).join('');
}

const workerSource = bundleFile(require.resolve('pdfjs-dist/legacy/build/pdf.worker.mjs'));
const script = bundleFile(path.join(SOURCE_DIRECTORY, 'main.ts'), {
  define: { WORKER_SOURCE: JSON.stringify(workerSource) },
});
const css = bundleFile(path.join(SOURCE_DIRECTORY, 'viewer.css'), { loader: { '.svg': 'empty', '.gif': 'empty' } });

mkdirSync(path.dirname(OUTPUT_PATH), { recursive: true });
writeFileSync(
  OUTPUT_PATH,
  `<!doctype html>
<html lang="en">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1, maximum-scale=1, user-scalable=no">
<meta http-equiv="Content-Security-Policy" content="${CONTENT_SECURITY_POLICY}">
<title>PDF viewer</title>
<style>${css}</style>
</head>
<body>
<div id="container" tabindex="0"><div id="pages" class="pdfViewer"></div></div>
<script>${script}</script>
</body>
</html>
`,
);
