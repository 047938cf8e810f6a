import sharp from 'sharp';

import { getCyclicItem } from '../random';

const OUTLINE = 'stroke="#fff" stroke-width="36" stroke-linejoin="round" paint-order="stroke"';

const FACE = `
  <g fill="none" stroke="#4a2a1a" stroke-width="13" stroke-linecap="round">
    <path d="M188 240q18-26 36 0M288 240q18-26 36 0M216 284q40 46 80 0"/>
  </g>
  <g fill="#ff7d7d" opacity=".6"><circle cx="176" cy="280" r="19"/><circle cx="336" cy="280" r="19"/></g>`;

const SUN_RAY_POINTS = Array.from({ length: 24 }, (_, index) => {
  const radius = index % 2 === 0 ? 226 : 172;
  const angle = (index * Math.PI) / 12;
  return `${256 + radius * Math.cos(angle)},${256 + radius * Math.sin(angle)}`;
}).join(' ');

const SHAPES = [
  `<path d="M256 456C96 352 40 268 40 184C40 64 196 24 256 140C316 24 472 64 472 184C472 268 416 352 256 456Z" fill="#ff8fa8" ${OUTLINE}/>`,
  `<polygon points="${SUN_RAY_POINTS}" fill="#ff9f2e" ${OUTLINE}/><circle cx="256" cy="256" r="150" fill="#ffd447"/>`,
  `<path d="M130 384a92 92 0 0 1-12-183a134 134 0 0 1 262-14a100 100 0 0 1 0 197Z" fill="#a5d8ff" ${OUTLINE}/>`,
];

/** Returns a 512 px WebP with a transparent background. */
export function createSticker(variant: number): Promise<Buffer> {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="512" height="512">${getCyclicItem(SHAPES, variant)}${FACE}</svg>`;
  return sharp(Buffer.from(svg)).webp().toBuffer();
}
