import { readFileSync } from 'node:fs';

import type { ImageConverter } from '../../src/services/photos';
import { createTemporaryPath, type Disk } from './disk';
import { loadSharp } from './loadSharp';

export function createSharpImageConverter(disk: Disk): ImageConverter {
  return {
    async convertToJpeg(source, { maxEdgeLength, quality }) {
      const path = createTemporaryPath('jpg');
      const { width, height } = await loadSharp()(readFileSync(disk.getSystemPath(source)))
        .autoOrient()
        .resize(maxEdgeLength, maxEdgeLength, { fit: 'inside', withoutEnlargement: true })
        .jpeg({ quality: Math.round(quality * 100) })
        .toFile(disk.prepareWrite(path));
      return { path, width, height };
    },
  };
}
