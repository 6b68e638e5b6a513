import { readCells } from '../../../tests/support/importRuns';
import { buildLetterFile, buildTextFile } from '../../../tests/support/spreadsheetFiles';

const LEGACY_FILES = [
  ['windows-1252', ['Café', '£40'], '436166e92ca33430'],
  ['macintosh', ['Café', '£40'], '4361668e2ca33430'],
  ['gb18030', ['市财政局', '通知'], 'cad0b2c6d5febed62ccda8d6aa'],
  ['big5', ['教育部', '開會通知'], 'b1d0a87cb3a12cb67db77cb371aabe'],
  ['windows-1251', ['ИФНС', 'АКТ'], 'c8d4cdd12cc0cad2'],
] as const;

function buildLegacyFile(rowHex: string) {
  return {
    name: 'register.csv',
    bytes: Buffer.concat([Buffer.from('From,Subject\n'), Buffer.from(rowHex, 'hex')]),
  };
}

function buildExpectedError(choice: { encoding: string; sampleText: string }) {
  return { choices: expect.arrayContaining([choice]) };
}

test('reads UTF-8 without a byte order mark', async () => {
  expect(await readCells(buildTextFile(['From,Subject', 'Müller,One']))).toEqual([['Müller', 'One']]);
});

test('reads big-endian UTF-16', async () => {
  const bytes = Buffer.from('\ufeffFrom,Subject\nMüller,One', 'utf16le').swap16();

  expect(await readCells({ name: 'register.txt', bytes })).toEqual([['Müller', 'One']]);
});

test.each(LEGACY_FILES)(
  'asks about a %s file, with a sample that reads correctly',
  async (encoding, cells, hex) => {
    await expect(readCells(buildLegacyFile(hex))).rejects.toMatchObject(
      buildExpectedError({ encoding, sampleText: cells.join(' · ') }),
    );
  },
);

test.each(LEGACY_FILES)('reads a file as %s once that is chosen', async (encoding, cells, hex) => {
  expect(await readCells({ ...buildLegacyFile(hex), encoding })).toEqual([cells]);
});

test('does not offer an encoding in which the sample is invalid', async () => {
  await expect(readCells(buildLegacyFile(LEGACY_FILES[0][2]))).rejects.toMatchObject({
    choices: expect.not.arrayContaining([expect.objectContaining({ encoding: 'utf-8' })]),
  });
});

test('asks about a file whose only accented letter is its last byte, several chunks in', async () => {
  const lastLine = Buffer.from('\n2026-03-02,Lab,Invoice of the staff café', 'latin1');
  const bytes = Buffer.concat([buildLetterFile(10_000).bytes, lastLine]);

  await expect(readCells({ name: 'register.csv', bytes })).rejects.toMatchObject(
    buildExpectedError({ encoding: 'windows-1252', sampleText: 'café' }),
  );
});

describe('a UTF-8 file with a damaged character', () => {
  const bytes = Buffer.from('From,Subject\nMüller,Café').subarray(0, -1);

  test('is offered as UTF-8', async () => {
    await expect(readCells({ name: 'register.csv', bytes })).rejects.toMatchObject({
      choices: expect.arrayContaining([expect.objectContaining({ encoding: 'utf-8' })]),
    });
  });

  test('is read without a question when it has a byte order mark', async () => {
    const file = { name: 'register.csv', bytes: Buffer.concat([Buffer.from('\ufeff'), bytes]) };

    expect(await readCells(file)).toEqual([['Müller', 'Caf\ufffd']]);
  });
});
