import type { PhotoDescription } from '../model';
import type { Random } from '../random';

interface Palette {
  skyTop: string;
  skyBottom: string;
  sun: string;
  water: string;
  /** From the farthest layer to the nearest. */
  land: readonly [string, string, string, string];
  walls: readonly string[];
  roof: string;
  window: string;
  hasStars: boolean;
}

export interface Canvas {
  width: number;
  height: number;
  sunX: number;
  palette: Palette;
  random: Random;
}

export const PALETTES: Record<PhotoDescription['light'], Palette> = {
  sunset: {
    skyTop: '#e8598b',
    skyBottom: '#ffc681',
    sun: '#fff3d6',
    water: '#a04f92',
    land: ['#c9679b', '#90488f', '#5a3682', '#2f2458'],
    walls: ['#ffd9b0', '#f7ab94', '#fbc78a', '#e996a6', '#ffe9d2'],
    roof: '#b5434b',
    window: '#5a3682',
    hasStars: false,
  },
  day: {
    skyTop: '#58b7ee',
    skyBottom: '#e2f7fb',
    sun: '#fffdf0',
    water: '#1d84b5',
    land: ['#9ccfd0', '#5bab9c', '#2f8577', '#1a5757'],
    walls: ['#fff6e5', '#ffd873', '#f8b4a3', '#a9d5ec', '#ffffff'],
    roof: '#d8623c',
    window: '#35577a',
    hasStars: false,
  },
  dawn: {
    skyTop: '#8f9be6',
    skyBottom: '#ffe0c7',
    sun: '#fffaf0',
    water: '#6c7fc9',
    land: ['#c3b2df', '#9490cf', '#636bb0', '#363f7c'],
    walls: ['#fff0e3', '#fcd5c4', '#e5d3f0', '#ffe3ad', '#cdd7f5'],
    roof: '#cb6f6a',
    window: '#4c5596',
    hasStars: false,
  },
  night: {
    skyTop: '#11163d',
    skyBottom: '#4a4f9e',
    sun: '#f6f2dc',
    water: '#161c4d',
    land: ['#424892', '#2f3577', '#202558', '#111536'],
    walls: ['#4b4f96', '#5a559c', '#3f4689', '#665ea6'],
    roof: '#26265c',
    window: '#ffd77a',
    hasStars: true,
  },
};

export function drawRepeatedly(count: number, drawShape: (index: number) => string): string {
  return Array.from({ length: count }, (_, index) => drawShape(index)).join('');
}
