import { CFB } from '@e965/xlsx';
import { strToU8, zipSync } from 'fflate';

import { openFile } from '../../../tests/support/importRuns';
import { createTestPhoto } from '../../../tests/support/register/photoFixtures';
import {
  buildLetterFile,
  buildLetterRows,
  buildTextFile,
  buildWorkbookFile,
  buildWorksheet,
  readSampleFile,
  type TestFile,
} from '../../../tests/support/spreadsheetFiles';
import { createTestServices } from '../../../tests/support/testServices';
import { readImportSource } from './importSource';

async function readCells(file: TestFile) {
  const { table } = await openFile(await createTestServices(), file);
  return table.rows.map(({ cells }) => cells);
}

function buildFile(bytes: Uint8Array): TestFile {
  return { name: 'register', bytes };
}

describe('workbooks', () => {
  const headers = ['No', 'Received', 'Subject'];

  test.each(['xlsx', 'xls', 'ods', 'xlml'] as const)('reads text and date cells of %s', async (bookType) => {
    const worksheet = buildWorksheet([headers, ['007', { t: 'n', v: 46083.5, z: 'm/d/yy' }, ' Sở 预算 ']]);

    expect(await readCells(buildWorkbookFile({ Mail: worksheet }, { bookType }))).toEqual([
      ['007', '2026-03-02', 'Sở 预算'],
    ]);
  });

  test.each([
    [{ v: 7, z: '0000' }, '0007'],
    [{ v: 7, z: '"IN-"000' }, 'IN-007'],
    [{ v: 202603020001 }, '202603020001'],
  ])('reads the numeric cell %j as %s', async (cell, text) => {
    const worksheet = buildWorksheet([headers, [{ t: 'n', ...cell }, '2026-03-02', 'One']]);

    expect((await readCells(buildWorkbookFile({ Mail: worksheet })))[0]?.[0]).toBe(text);
  });

  test('reads an HTML table that is named .xls', async () => {
    const rows = ['<tr><td>No</td><td>Subject</td></tr>', '<tr><td>007</td><td>3/4 Müller</td></tr>'];

    expect(await readCells(buildTextFile(['<html><table>', ...rows, '</table></html>'], 'mail.xls'))).toEqual(
      [['007', '3/4 Müller']],
    );
  });
});

describe('text files', () => {
  test('reads English UTF-8 with a single accented letter', async () => {
    const subject = 'Notice of the water main works and the other things that are in the building';

    expect(await readCells(buildTextFile(['From,Subject', `Müller,${subject}`]))).toEqual([
      ['Müller', subject],
    ]);
  });

  test.each([
    ['GBK', ['市财政局', '通知'], 'c0b4cec4b5a5cebb2cb1eacce20acad0b2c6d5febed62ccda8d6aa'],
    ['Big5', ['教育部', '開會通知'], 'a8d3a4e5bef7c3f62ca544a6ae0ab1d0a87cb3a12cb67db77cb371aabe'],
    [
      'Windows-1251',
      ['Администрация', 'О договоре'],
      'cef220eaeee3ee2cd1eee4e5f0e6e0ede8e50ac0e4ece8ede8f1f2f0e0f6e8ff2cce20e4eee3eee2eef0e5',
    ],
  ])('reads %s', async (_, cells, hex) => {
    expect(await readCells(buildFile(Buffer.from(hex, 'hex')))).toEqual([cells]);
  });

  test('finds the separator below title lines that have none', async () => {
    const titleLines = ['Incoming mail', 'Registry', 'Year 2026', 'Confidential'];

    expect(await readCells(buildTextFile([...titleLines, 'From\tSubject', 'Smith, J\tOne']))).toEqual([
      ['Smith, J', 'One'],
    ]);
  });

  test('reads a file that starts with a sep= line', async () => {
    expect(await readCells(buildTextFile(['sep=;', 'From;Subject', 'Smith, J;One']))).toEqual([
      ['Smith, J', 'One'],
    ]);
  });

  test.each([
    ['commas', 'Board, "One, two", Urgent'],
    ['semicolons', ' "Board" ;  "One, two" ; "Urgent" '],
    ['tabs', 'Board\t "One, two"\t Urgent'],
  ])('reads quoted cells with spaces around the %s', async (_, line) => {
    const header = ['From', 'Subject', 'Notes'].join(line.match(/[;\t]/)?.[0] ?? ', ');

    expect(await readCells(buildTextFile([header, line]))).toEqual([['Board', 'One, two', 'Urgent']]);
  });

  test('keeps the space between a comma and a quote inside a quoted cell', async () => {
    const file = buildTextFile(['From, Subject', 'Board, "Re, ""One"",\n ""Two"" here"']);

    expect(await readCells(file)).toEqual([['Board', 'Re, "One",\n "Two" here']]);
  });

  test('refuses an unclosed quote after a space', async () => {
    const file = buildTextFile(['From, Subject', 'A, "One, two', 'B, Three']);

    await expect(readCells(file)).rejects.toThrow('spreadsheets.errors.unbalancedQuote {"rowNumber":2}');
  });

  test('unwraps a number that is written as a text formula', async () => {
    expect(await readCells(buildTextFile(['No,Subject', '="00417",One']))).toEqual([['00417', 'One']]);
  });

  test('removes no-break spaces around a value and keeps those inside it', async () => {
    const file = buildTextFile(['From,Subject', '\u00a0Board\u3000,10\u00a0km\u00a0']);

    expect(await readCells(file)).toEqual([['Board', '10\u00a0km']]);
  });

  test('detects the encoding from a first accented letter that is far into the file', async () => {
    const bytes = Buffer.concat([
      buildLetterFile(10_000).bytes,
      Buffer.from('\n2026-03-02,Société,Año', 'latin1'),
    ]);

    expect((await readCells(buildFile(bytes))).at(-1)).toEqual(['2026-03-02', 'Société', 'Año']);
  });

  test('keeps characters and quoted line breaks whole across chunks', async () => {
    const cells = ['市财政局😀', '第一行,\n第二行'];
    const lines = Array.from({ length: 20_000 }, () => `"${cells.join('","')}"`);

    expect(await readCells(buildTextFile(['From,Subject', ...lines]))).toEqual(lines.map(() => cells));
  });

  test('reads mixed line endings', async () => {
    expect(await readCells(buildTextFile(['From,Subject\r\nA,One\nB,Two\rC,Three']))).toHaveLength(3);
  });

  test('uses the encoding that the user chooses', async () => {
    const services = await createTestServices();
    const { source } = await openFile(
      services,
      buildFile(Buffer.from('From,Subject\nCaf\x8e,One', 'latin1')),
    );

    const { suggestedTable } = await readImportSource(services, {
      ...source,
      chosenFormat: { encoding: 'macintosh' },
    });

    expect(suggestedTable.rows[0]?.cells).toEqual(['Café', 'One']);
  });

  test('refuses a quote that would swallow the following rows, and names its row', async () => {
    const file = buildTextFile(['From,Subject', 'A,One', 'B,"Two', 'C,Three']);

    await expect(readCells(file)).rejects.toThrow('spreadsheets.errors.unbalancedQuote {"rowNumber":3}');
  });
});

describe('refusals', () => {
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
    await expect(readCells(buildFile(await buildBytes()))).rejects.toThrow(`spreadsheets.errors.${cause}`);
  });

  test('accepts exactly 100,000 text rows', async () => {
    expect((await readCells(buildLetterFile(100_000))).length).toBe(100_000);
  });
});
