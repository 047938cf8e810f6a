import { readFile } from 'node:fs/promises';
import { pathToFileURL } from 'node:url';

import type { Page } from '@playwright/test';

import { readPdf, type PdfBookmark } from './read-pdf';

/** What a recipient can get out of a PDF or a web page. */
interface OutputContents {
  /** What a reader sees, with each run of white space as one space. */
  text: string;
  linkUrls: string[];
  /** `text`, and every other string: a PDF's links, bookmarks and metadata, or a page's attributes and hidden text. */
  allText: string;
  /** The file's bytes, followed by the decoded `data:` images of a web page. */
  rawBytes: Buffer;
}

const collapseSpaces = (text: string) => text.replace(/\s+/g, ' ');

function listTitles(bookmarks: readonly PdfBookmark[]): string[] {
  return bookmarks.flatMap(({ title, children }) => [title, ...listTitles(children)]);
}

async function readPdfOutput(filePath: string): Promise<OutputContents> {
  const { text, pages, bookmarks, metadata } = await readPdf(filePath);
  const linkUrls = pages.flatMap(({ links }) => links.map(({ url }) => url));
  const allText = [collapseSpaces(text), ...linkUrls, ...listTitles(bookmarks), JSON.stringify(metadata)].join('\n');
  return { text: collapseSpaces(text), linkUrls, allText, rawBytes: await readFile(filePath) };
}

async function readWebOutput(filePath: string, page: Page): Promise<OutputContents> {
  const markup = await readFile(filePath, 'utf8');
  const images = Array.from(markup.matchAll(/data:image\/\w+;base64,([^"]+)/g), ([, base64 = '']) =>
    Buffer.from(base64, 'base64'),
  );
  await page.goto(pathToFileURL(filePath).href);
  const { text, linkUrls } = await page.evaluate(() => {
    // `innerText` skips a section that is off screen.
    for (const element of document.querySelectorAll<HTMLElement>('body *')) element.style.contentVisibility = 'visible';
    const links = Array.from(document.querySelectorAll('a'), (link) => link.getAttribute('href') ?? '');
    return { text: document.body.innerText, linkUrls: links.filter((url) => !url.startsWith('#')) };
  });
  const markupWithoutAssets = markup.replace(/<(style|script)>[^]*?<\/\1>|;base64,[^"]+|<svg[^]*?<\/svg>/g, '');
  const allText = `${collapseSpaces(text)}\n${markupWithoutAssets}`;
  return { text: collapseSpaces(text), linkUrls, allText, rawBytes: Buffer.concat([Buffer.from(markup), ...images]) };
}

export function readOutput(filePath: string, page: Page): Promise<OutputContents> {
  return filePath.endsWith('.pdf') ? readPdfOutput(filePath) : readWebOutput(filePath, page);
}
