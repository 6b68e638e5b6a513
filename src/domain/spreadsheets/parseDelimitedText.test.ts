import { readCells } from '../../../tests/support/importRuns';
import { buildTextFile } from '../../../tests/support/spreadsheetFiles';
import { parseDelimitedText } from './parseDelimitedText';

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

test('removes no-break and ideographic spaces around a value', async () => {
  const file = buildTextFile(['From,Subject', '\u00a0Board\u3000,One\u00a0']);

  expect(await readCells(file)).toEqual([['Board', 'One']]);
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

describe('a quotation mark', () => {
  async function parseLines(lines: string[]) {
    const rows = await parseDelimitedText(['From,Subject,Notes', ...lines].join('\n'), 'comma');
    return rows.slice(1).map(({ cells }) => cells);
  }

  test.each([
    [['A,",x']],
    [['A,x,"']],
    [['A,",x', 'B,",y']],
    [['A,x,"', 'B,y,"', 'C,z,z']],
    [['A,x,"', '",y,z']],
    [['",","']],
    [['A,x,"', 'B,Pipe 5",y']],
    [['A,",x', 'B,Pipe 5",y']],
  ])('alone in an unquoted cell is text in %j', async (lines) => {
    expect(await parseLines(lines)).toEqual(lines.map((line) => line.split(',')));
  });

  test('alone in an unquoted cell leaves a later quoted cell whole', async () => {
    expect(await parseLines(['A,",x', 'B,"One, two",y'])).toEqual([
      ['A', '"', 'x'],
      ['B', 'One, two', 'y'],
    ]);
  });

  test.each([',', ', and more', ',a,', '\nOne', '\nOne\n', '\n'])(
    'opens the quoted cell %j',
    async (text) => {
      expect(await parseLines([`A,"${text}",x`])).toEqual([['A', text.trim(), 'x']]);
    },
  );

  test.each([', and more', '\nOne\n', '\nSaid "urgent" twice'])(
    'opens the quoted cell %j in a file with a title and a short row',
    async (text) => {
      const lines = ['Incoming', 'From,Subject,Notes', `A,x,"${text.replaceAll('"', '""')}"`, 'B,y'];

      const rows = await parseDelimitedText(lines.join('\n'), 'comma');

      expect(rows[2]?.cells).toEqual(['A', 'x', text.trim()]);
    },
  );

  test.each([';', '\t', '|'])('alone in a cell does not hide the separator %j', async (separator) => {
    const lines = ['Date,From,Subject', '2026-03-02,Lab,One', '",",Two', '2026-03-03,",Three'];

    const rows = await readCells(buildTextFile(lines.map((line) => line.replaceAll(',', separator))));

    expect(rows.map((cells) => cells[2])).toEqual(['One', 'Two', 'Three']);
  });
});
