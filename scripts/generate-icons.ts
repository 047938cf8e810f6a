import { mkdirSync } from 'node:fs';
import path from 'node:path';
import sharp from 'sharp';

import tokens from '../src/styles/tokens.json';

const OUTPUT_DIRECTORY = path.join(__dirname, '../assets/images');
const CANVAS_PX = 1024;

/** Android shows the middle two thirds of an adaptive layer, and masks the splash image to a circle. */
const ADAPTIVE_SCALE = 0.61;
const SPLASH_SCALE = 0.8;

const light = tokens.light.colors;
const dark = tokens.dark.colors;

/** A page with a folded corner, whose lower left corner is the tail of a speech bubble. */
const PAGE_PATH =
  'M352 196H596Q616 196 630 210L750 330Q764 344 764 364V672Q764 764 672 764H420Q402 764 388 775L299 845Q260 872 260 824V288Q260 196 352 196Z';
const FOLD_PATH = 'M612 199Q622 202 630 210L750 330Q758 338 761 348H664Q612 348 612 296Z';
const INCOMING_BUBBLE_PATH = 'M384 396H540A52 52 0 0 1 540 500H346Q332 500 332 486V448A52 52 0 0 1 384 396Z';
const OUTGOING_BUBBLE_PATH = 'M460 552H640A52 52 0 0 1 692 604V642Q692 656 678 656H460A52 52 0 0 1 460 552Z';

interface MarkColors {
  page: string;
  fold: string;
  incomingBubble: string;
  outgoingBubble: string;
}

const WHITE_PAGE: MarkColors = {
  page: light.onAccent,
  fold: '#CFC9FF',
  incomingBubble: '#CFC9FF',
  outgoingBubble: light.accentFill,
};

const createVioletPage = (page: string): MarkColors => ({
  page,
  fold: '#B7AFFF',
  incomingBubble: '#B7AFFF',
  outgoingBubble: light.onAccent,
});

const GRADIENT_BACKGROUND = `
  <linearGradient id="background" x2="0.6" y2="1">
    <stop stop-color="${dark.accent}"/><stop offset="1" stop-color="${light.accentPressed}"/>
  </linearGradient>
  <rect width="100%" height="100%" fill="url(#background)"/>`;

function drawMark({ page, fold, incomingBubble, outgoingBubble }: MarkColors): string {
  return `
    <path d="${PAGE_PATH}" fill="${page}"/>
    <path d="${FOLD_PATH}" fill="${fold}"/>
    <path d="${INCOMING_BUBBLE_PATH}" fill="${incomingBubble}"/>
    <path d="${OUTGOING_BUBBLE_PATH}" fill="${outgoingBubble}"/>`;
}

/** The system colours this layer through its alpha channel, so the details are cut out of the page. */
function drawMonochromeMark(): string {
  const mask = drawMark({ page: 'white', fold: 'grey', incomingBubble: 'black', outgoingBubble: 'black' });
  return `<mask id="mark">${mask}</mask><path d="${PAGE_PATH}" fill="white" mask="url(#mark)"/>`;
}

function scaleFromCenter(content: string, scale: number): string {
  const offsetPx = (CANVAS_PX * (1 - scale)) / 2;
  return `<g transform="translate(${offsetPx} ${offsetPx}) scale(${scale})">${content}</g>`;
}

const SVG_CONTENT_BY_NAME = {
  icon: GRADIENT_BACKGROUND + drawMark(WHITE_PAGE),
  'icon-dark': drawMark(createVioletPage(dark.accent)),
  'icon-tinted': `<rect width="100%" height="100%"/>${drawMonochromeMark()}`,
  'adaptive-background': GRADIENT_BACKGROUND,
  'adaptive-foreground': scaleFromCenter(drawMark(WHITE_PAGE), ADAPTIVE_SCALE),
  'adaptive-monochrome': scaleFromCenter(drawMonochromeMark(), ADAPTIVE_SCALE),
  splash: scaleFromCenter(drawMark(createVioletPage(light.accentFill)), SPLASH_SCALE),
  'splash-dark': scaleFromCenter(drawMark(createVioletPage(dark.accent)), SPLASH_SCALE),
};

async function generateIcons(): Promise<void> {
  mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
  for (const [name, content] of Object.entries(SVG_CONTENT_BY_NAME)) {
    const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${CANVAS_PX}" height="${CANVAS_PX}">${content}</svg>`;
    await sharp(Buffer.from(svg))
      .png({ compressionLevel: 9 })
      .toFile(path.join(OUTPUT_DIRECTORY, `${name}.png`));
  }
}

void generateIcons();
