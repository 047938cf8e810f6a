import { drawRepeatedly, type Canvas } from './canvas';

function drawStar({ width, height, random }: Canvas): string {
  const [x, y] = [random.getNumber(0, width), random.getNumber(0, height * 0.5)];
  return `<circle cx="${x}" cy="${y}" r="${random.getNumber(1, 3)}" fill="#fff" opacity="${random.getNumber(0.4, 1)}"/>`;
}

function drawCloud({ width, height, random }: Canvas, index: number): string {
  const [x, y] = [(width * (index + random.getNumber(-0.2, 0.4))) / 3, height * random.getNumber(0.08, 0.26)];
  return `<path transform="translate(${x} ${y}) scale(${random.getNumber(0.7, 1.3)})" fill="#fff" opacity=".45"
    d="M0 40a22 22 0 0 1 26-30a42 42 0 0 1 78-14a32 32 0 0 1 54 14a20 20 0 0 1 26 30Z"/>`;
}

export function drawSky(canvas: Canvas): string {
  const { width, height, sunX, palette, random } = canvas;
  const sunY = height * random.getNumber(0.27, 0.38);
  const drawSunRing = (index: number) =>
    `<circle cx="${sunX}" cy="${sunY}" r="${66 + index * 38}" fill="${palette.sun}" opacity="${index === 0 ? 1 : 0.12}"/>`;
  return `
    <linearGradient id="sky" x2="0" y2=".6"><stop stop-color="${palette.skyTop}"/><stop offset="1" stop-color="${palette.skyBottom}"/></linearGradient>
    <rect width="${width}" height="${height}" fill="url(#sky)"/>
    ${palette.hasStars ? drawRepeatedly(70, () => drawStar(canvas)) : drawRepeatedly(3, (index) => drawCloud(canvas, index))}
    ${drawRepeatedly(4, drawSunRing)}`;
}

/** `baseY` and `amplitude` are fractions of the height. */
export function drawRidge({ width, height, random }: Canvas, baseY: number, amplitude: number, color: string): string {
  let points = '';
  for (let x = -random.getNumber(0, 150), isPeak = true; x < width + 200; x += random.getNumber(90, 200)) {
    const rise = isPeak ? random.getNumber(0.55, 1) : random.getNumber(0, 0.3);
    points += `${x},${height * (baseY - amplitude * rise)} `;
    isPeak = !isPeak;
  }
  return `<polygon points="-200,${height} ${points}${width + 200},${height}" fill="${color}" stroke="${color}" stroke-width="12" stroke-linejoin="round"/>`;
}

function drawPine({ width, height, palette, random }: Canvas, index: number): string {
  const x = width * (index % 2 === 0 ? random.getNumber(0, 0.25) : random.getNumber(0.8, 1));
  return `<path transform="translate(${x} ${height * 0.96}) scale(${random.getNumber(0.8, 1.7)})" fill="${palette.land[3]}"
    d="M0-170l24 52h-12l26 48h-14l28 54H6v40H-6v-40h-46l28-54h-14l26-48h-12Z"/>`;
}

export function drawMountains(canvas: Canvas): string {
  const { width, height, palette } = canvas;
  return `
    ${drawRidge(canvas, 0.58, 0.24, palette.land[0])}
    ${drawRidge(canvas, 0.71, 0.2, palette.land[1])}
    ${drawRidge(canvas, 0.83, 0.13, palette.land[2])}
    <path d="M0 ${height * 0.88}Q${width * 0.25} ${height * 0.84} ${width / 2} ${height * 0.92}T${width} ${height * 0.9}V${height}H0Z" fill="${palette.land[3]}"/>
    ${drawRepeatedly(10, (index) => drawPine(canvas, index))}`;
}

export function drawWater({ width, height, sunX, palette, random }: Canvas, horizonY: number): string {
  const drawReflection = (index: number) => {
    const length = random.getNumber(50, 130) + index * 12;
    const x = sunX - length / 2 + random.getNumber(-25, 25);
    return `<rect x="${x}" y="${horizonY + 14 + index * 26}" width="${length}" height="7" rx="3.5" fill="${palette.sun}" opacity="${0.7 - index * 0.05}"/>`;
  };
  return `
    <linearGradient id="water" x2="0" y2="1"><stop stop-color="${palette.land[0]}"/><stop offset=".7" stop-color="${palette.water}"/></linearGradient>
    <rect y="${horizonY}" width="${width}" height="${height - horizonY}" fill="url(#water)"/>
    ${drawRepeatedly(12, drawReflection)}`;
}

export function drawCoast(canvas: Canvas): string {
  const { width, height, palette, random } = canvas;
  const horizonY = height * 0.58;
  const [cliffX, cliffY] = [width * random.getNumber(0.3, 0.4), height * random.getNumber(0.5, 0.56)];
  return `
    ${drawRidge(canvas, 0.59, 0.05, palette.land[0])}
    ${drawWater(canvas, horizonY)}
    <g transform="translate(${width * random.getNumber(0.7, 0.9)} ${horizonY + 90})">
      <path d="M0-8v-96l56 96ZM-8-8v-76l-40 76Z" fill="#fff"/><path d="M-54 0H62l-20 22h-78Z" fill="${palette.land[3]}"/>
    </g>
    <g transform="translate(${cliffX * 0.6} ${cliffY})">
      <path d="M-38 10l14-200h48l14 200Z" fill="#fff6ee"/>
      <path d="M-34-44l3-44h62l3 44ZM-28-128l2-36h52l2 36ZM-28-232l28-30l28 30ZM-34-198h68v10h-68Z" fill="#d8474f"/>
      <rect x="-19" y="-232" width="38" height="34" fill="#ffd77a"/>
    </g>
    <path d="M0 ${cliffY - 10}L${cliffX} ${cliffY + 6}l36 70l-10 50l70 80l20 90L${cliffX + 230} ${height}H0Z" fill="${palette.land[2]}"/>
    <path d="M0 ${cliffY + 150}l${cliffX * 0.5} 30l60 90l90 40L${cliffX + 110} ${height}H0Z" fill="${palette.land[3]}"/>`;
}
