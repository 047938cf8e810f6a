import { drawRepeatedly, type Canvas } from './canvas';
import { drawRidge, drawWater } from './draw-nature';

const HOUSE_ROW_COUNT = 4;

function drawBridge({ width, palette }: Canvas, deckY: number): string {
  const [leftX, rightX, topY] = [width * 0.48, width * 0.86, deckY - 120];
  return `<g fill="none" stroke="${palette.roof}">
    <path d="M0 ${deckY}H${width}M${leftX} ${topY}v165M${rightX} ${topY}v165" stroke-width="10"/>
    <path stroke-width="4" d="M${leftX - 260} ${deckY}q170-20 260-116Q${(leftX + rightX) / 2} ${deckY + 90} ${rightX} ${topY + 4}q90 96 260 116"/>
  </g>`;
}

function drawHouse({ height, palette, random }: Canvas, x: number, y: number, houseWidth: number): string {
  const drawWindow = (index: number) => {
    const [windowX, windowY] = [houseWidth * (0.15 + (index % 3) * 0.28), 20 + Math.floor(index / 3) * 44];
    return `<rect x="${windowX}" y="${windowY}" width="${houseWidth * 0.14}" height="24" rx="3" fill="${palette.window}" opacity="${random.getNumber(0.35, 0.95)}"/>`;
  };
  return `<g transform="translate(${x} ${y})">
    <rect width="${houseWidth}" height="${height - y}" fill="${random.pickItem(palette.walls)}"/>
    <path d="M-7 2l24-32h${houseWidth - 34}l24 32Z" fill="${palette.roof}"/>${drawRepeatedly(9, drawWindow)}
  </g>`;
}

/** The rows descend towards the right, and each reaches further than the one behind it. */
function drawHouseRow(canvas: Canvas, rowIndex: number): string {
  const { width, height, random } = canvas;
  let houses = '';
  for (let x = -random.getNumber(10, 60); x < width * (0.22 + rowIndex * 0.26);) {
    const houseWidth = random.getNumber(80, 120) + rowIndex * 10;
    const y = height * (0.5 + rowIndex * 0.11) + x * 0.11 + random.getNumber(-18, 18);
    houses += drawHouse(canvas, x, y, houseWidth);
    x += houseWidth;
  }
  return houses;
}

export function drawCity(canvas: Canvas): string {
  const { height, palette } = canvas;
  const horizonY = height * 0.56;
  return `
    ${drawRidge(canvas, 0.56, 0.05, palette.land[0])}
    ${drawWater(canvas, horizonY)}
    ${drawBridge(canvas, horizonY - 6)}
    <path transform="translate(30 ${height * 0.52})" fill="${palette.land[2]}"
      d="M-30 40v-130h30v-90h18v16h16v-16h18v16h16v-16h18v90h22v-14h18v14h22v-56h16v14h14v-14h16v14h14v-14h16V40Z"/>
    ${drawRepeatedly(HOUSE_ROW_COUNT, (rowIndex) => drawHouseRow(canvas, rowIndex))}`;
}
