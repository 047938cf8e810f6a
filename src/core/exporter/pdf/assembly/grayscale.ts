import type { Size } from '../page-geometry';
import { formatOperands } from './pdf-syntax';

// A grey CSS palette does not reach photos and emoji. Two independent mechanisms remove their colour, because viewers
// differ in which they support. A viewer that supports neither shows colour, and never hides content.

/** The first mechanism: each printed page is composited in a grey colour space. */
export const GRAYSCALE_GROUP = '<</S/Transparency/I true/CS/DeviceGray>>';

/** The second mechanism: each printed page contributes only its luminosity to a white backdrop. */
export const GRAYSCALE_RESOURCES = '/ExtGState<</Luminosity<</BM/Luminosity>>>>';

/** `operations` draws forms that are transparency groups. */
export function drawInGrayscale({ widthPt, heightPt }: Size, operations: string): string {
  return `q 1 g ${formatOperands(0, 0, widthPt, heightPt)} re f 0 g /Luminosity gs\n${operations}\nQ`;
}
