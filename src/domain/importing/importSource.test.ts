import { CFB } from '@e965/xlsx';
import { strToU8, zipSync } from 'fflate';

import { readCells } from '../../../tests/support/importRuns';
import { createTestPhoto } from '../../../tests/support/register/photoFixtures';
import {
  buildLetterFile,
  buildLetterRows,
  buildWorkbookFile,
  buildWorksheet,
  readSampleFile,
} from '../../../tests/support/spreadsheetFiles';

function buildEncryptedWorkbook(): Uint8Array {
  const container = CFB.utils.cfb_new();
  CFB.utils.cfb_add(container, '/EncryptedPackage', [1, 2, 3]);
  return CFB.write(container, { type: 'buffer' });
}

test.each([
  ['a photo', 'unreadable', () => createTestPhoto()],
  ['a PDF', 'unreadable', () => strToU8('%PDF-1.7\n1 0 obj\n')],
  ['another kind of archive', 'unreadable', () => zipSync({ 'word/document.xml': strToU8('<document/>') })],
  [
    'a truncated workbook',
    'unreadable',
    () => readSampleFile('incoming-title-rows.xlsx').bytes.slice(0, 4000),
  ],
  ['an empty file', 'empty', () => new Uint8Array()],
  ['a header without rows', 'empty', () => strToU8('Date,From,Subject\n')],
  ['an encrypted XLSX file', 'passwordProtected', buildEncryptedWorkbook],
  [
    'an encrypted ODS file',
    'passwordProtected',
    () => zipSync({ 'META-INF/manifest.xml': strToU8('<manifest:encryption-data/>') }),
  ],
  ['a text file over 50 MB', 'fileTooLarge', () => new Uint8Array(50_000_001)],
  ['a workbook over 20 MB', 'fileTooLarge', () => Buffer.alloc(20_000_001, 'PK\x03\x04')],
  [
    'a workbook that unpacks past 60 MB',
    'unpackedTooLarge',
    () => zipSync({ sheet: new Uint8Array(60_000_001) }),
  ],
  ['100,001 text rows', 'tooManyRows.text', () => buildLetterFile(100_001).bytes],
  [
    '20,001 workbook rows',
    'tooManyRows.workbook',
    () => buildWorkbookFile({ Mail: buildWorksheet(buildLetterRows(20_001)) }).bytes,
  ],
])('refuses %s', async (_, cause, buildBytes) => {
  await expect(readCells({ name: 'register', bytes: await buildBytes() })).rejects.toThrow(
    `spreadsheets.errors.${cause}`,
  );
});

test('accepts exactly 100,000 text rows', async () => {
  expect((await readCells(buildLetterFile(100_000))).length).toBe(100_000);
});
