import { printToFileAsync } from 'expo-print';

import type { Printer } from '../services/printer';
import { importFile } from './importFile';
import { rethrowWriteError } from './rethrowWriteError';

export const devicePrinter: Printer = {
  async printToFile({ html, pageWidth, pageHeight }) {
    const { uri } = await printToFileAsync({
      html,
      // Android takes integers, and derives the orientation from them.
      width: Math.round(pageWidth),
      height: Math.round(pageHeight),
      // Android's WebView otherwise applies the system's font size, and the pages overflow.
      textZoom: 100,
    }).catch(rethrowWriteError);
    return importFile(uri);
  },
};
