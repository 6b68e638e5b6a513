import { execFileSync } from 'node:child_process';

import jsQR from 'jsqr';

import { loadSharp } from '../../../dev/standIns/loadSharp';
import type { ExportFile } from '../../../src/domain/exports/exportFile';
import type { RegisterServices } from '../../../src/domain/register/registerServices';
import { joinPath } from '../../../src/services/files';

function runPoppler(command: string, parameters: string[], pdf: Uint8Array): Buffer {
  return execFileSync(command, parameters, { input: pdf, maxBuffer: 100_000_000, stdio: 'pipe' });
}

export function readExportFile({ files, registerDirectory }: RegisterServices, exportFile: ExportFile) {
  return files.readBytes(joinPath(registerDirectory, exportFile.filePath));
}

/** The text of each page in drawing order, which is cell by cell, with every line break as a space. */
export function readPageTexts(pdf: Uint8Array): string[] {
  const pages = runPoppler('pdftotext', ['-raw', '-', '-'], pdf).toString().split('\f').slice(0, -1);
  return pages.map((page) => page.replace(/\s+/g, ' ').trim());
}

export function readPdfText(pdf: Uint8Array): string {
  return readPageTexts(pdf).join(' ');
}

/** In points. */
export function readPageSize(pdf: Uint8Array) {
  const [, width, height] =
    /Page size: +([\d.]+) x ([\d.]+)/.exec(runPoppler('pdfinfo', ['-'], pdf).toString()) ?? [];
  return { width: Math.round(Number(width)), height: Math.round(Number(height)) };
}

/** The embedded JPEG images. Sizes are in pixels. */
export function listPdfImages(pdf: Uint8Array) {
  const lines = runPoppler('pdfimages', ['-list', '-'], pdf).toString().split('\n');
  return lines
    .filter((line) => line.includes(' jpeg '))
    .map((line) => {
      const [pageNumber, , , width, height] = line.trim().split(/ +/).map(Number);
      return { pageNumber, width, height };
    });
}

/** Renders the upper left label of the first page in greyscale, at the resolution of a poor printer. */
export async function decodeFirstLabel(pdf: Uint8Array): Promise<string | undefined> {
  const cropOptions = ['-x', '0', '-y', '0', '-W', '600', '-H', '325'];
  const png = runPoppler('pdftoppm', ['-png', '-gray', '-r', '150', '-singlefile', ...cropOptions, '-'], pdf);
  const image = loadSharp()(png).toColourspace('srgb').ensureAlpha();
  const { data, info } = await image.raw().toBuffer({ resolveWithObject: true });
  return jsQR(new Uint8ClampedArray(data), info.width, info.height)?.data;
}
