import { readCells } from '../../../tests/support/importRuns';
import { buildTextFile } from '../../../tests/support/spreadsheetFiles';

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

test('keeps characters and quoted line breaks whole across chunks', async () => {
  const cells = ['市财政局😀', '第一行,\n第二行'];
  const lines = Array.from({ length: 20_000 }, () => `"${cells.join('","')}"`);

  expect(await readCells(buildTextFile(['From,Subject', ...lines]))).toEqual(lines.map(() => cells));
});

test('reads mixed line endings', async () => {
  expect(await readCells(buildTextFile(['From,Subject\r\nA,One\nB,Two\rC,Three']))).toHaveLength(3);
});

test('refuses a quote that would swallow the following rows, and names its row', async () => {
  const file = buildTextFile(['From,Subject', 'A,One', 'B,"Two', 'C,Three']);

  await expect(readCells(file)).rejects.toThrow('spreadsheets.errors.unbalancedQuote {"rowNumber":3}');
});
