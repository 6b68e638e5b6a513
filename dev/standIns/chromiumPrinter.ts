import { execFile } from 'node:child_process';
import { copyFileSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { pathToFileURL } from 'node:url';
import { promisify } from 'node:util';

import type { Printer, PrintJob } from '../../src/services/printer';
import { createTemporaryPath, type Disk } from './disk';
import { findChromium } from './findChromium';

const BYTE_ORDER_MARK = '\uFEFF';

const CHROMIUM_FLAGS = [
  '--headless',
  '--disable-gpu',
  '--disable-background-networking',
  '--disable-component-update',
  '--disable-pdf-tagging',
  '--host-resolver-rules=MAP * ~NOTFOUND',
  '--no-first-run',
  '--no-pdf-header-footer',
  // Chromium refuses to start as root with its sandbox on.
  ...(process.getuid?.() === 0 ? ['--no-sandbox'] : []),
];

/** The command line has no paper size option, so the size goes in as the document's first style rule. */
function applyPageSize({ html, pageWidth, pageHeight }: PrintJob): string {
  const pageStyle = `<style>@page { size: ${pageWidth}pt ${pageHeight}pt; margin: 0 }</style>`;
  return html.replace(/^\s*(<!doctype[^>]*>)?/i, `$1${pageStyle}`);
}

/** Starts one Chromium process for each job, so there is nothing to shut down. */
export function createChromiumPrinter(disk: Disk): Printer {
  return {
    async printToFile(job) {
      const jobDirectory = mkdtempSync(join(tmpdir(), 'register-print-'));
      const htmlPath = join(jobDirectory, 'input.html');
      const pdfPath = join(jobDirectory, 'output.pdf');
      try {
        writeFileSync(htmlPath, BYTE_ORDER_MARK + applyPageSize(job));
        await promisify(execFile)(findChromium(), [
          ...CHROMIUM_FLAGS,
          `--user-data-dir=${join(jobDirectory, 'profile')}`,
          `--print-to-pdf=${pdfPath}`,
          pathToFileURL(htmlPath).href,
        ]);
        const path = createTemporaryPath('pdf');
        copyFileSync(pdfPath, disk.prepareWrite(path));
        return path;
      } finally {
        rmSync(jobDirectory, { recursive: true, force: true, maxRetries: 5 });
      }
    },
  };
}
