import { File } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';

import type { Printer } from '../services/rendering';
import { prepareOutputFile } from './file-uris';

export const nativePrinter: Printer = {
  async printToFile({ html, widthPt, heightPt }, outputPath) {
    // Without `textZoom`, Android applies the system's font scale. Both platforms default to zero margins.
    const { uri } = await printToFileAsync({ html, width: widthPt, height: heightPt, textZoom: 100 });
    await new File(uri).move(prepareOutputFile(outputPath), { overwrite: true });
  },
};
