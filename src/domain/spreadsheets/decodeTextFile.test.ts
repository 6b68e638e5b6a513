import { openFile, readCells } from '../../../tests/support/importRuns';
import { buildLetterFile, buildTextFile } from '../../../tests/support/spreadsheetFiles';
import { createTestServices } from '../../../tests/support/testServices';
import { readImportSource } from '../importing/importSource';

const buildFile = (bytes: Uint8Array) => ({ name: 'register', bytes });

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

test('detects the encoding from a first accented letter that is far into the file', async () => {
  const bytes = Buffer.concat([
    buildLetterFile(10_000).bytes,
    Buffer.from('\n2026-03-02,Société,Año', 'latin1'),
  ]);

  expect((await readCells(buildFile(bytes))).at(-1)).toEqual(['2026-03-02', 'Société', 'Año']);
});

test('uses the encoding that the user chooses', async () => {
  const services = await createTestServices();
  const { source } = await openFile(services, buildFile(Buffer.from('From,Subject\nCaf\x8e,One', 'latin1')));

  const { suggestedTable } = await readImportSource(services, {
    ...source,
    chosenFormat: { encoding: 'macintosh' },
  });

  expect(suggestedTable.rows[0]?.cells).toEqual(['Café', 'One']);
});
