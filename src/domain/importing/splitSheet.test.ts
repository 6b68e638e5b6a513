import { openFile } from '../../../tests/support/importRuns';
import { buildTextFile } from '../../../tests/support/spreadsheetFiles';
import { createTestServices } from '../../../tests/support/testServices';
import { changeTextFormat, selectTable } from './importSession';
import { getTableLabel } from './importTable';

const INCOMING_LINES = ['Incoming', 'No,Date,From,Subject', '1,2026-03-02,Lab,One'];
const OUTGOING_LINES = ['Outgoing', 'No,Subject,To,Date', '1,Reply,Board,2026-03-03'];

async function openLines(lines: string[]) {
  const services = await createTestServices();
  return { services, session: await openFile(services, buildTextFile(lines, 'incoming.csv')) };
}

async function listRowNumbers(lines: string[]) {
  const { session } = await openLines(lines);
  return session.source.tables.map(({ rows }) => rows.map(({ rowNumber }) => rowNumber));
}

test('each table of a sheet has its own direction and columns', async () => {
  const { session } = await openLines([...INCOMING_LINES, '', ...OUTGOING_LINES]);

  const mappings = session.source.tables.map((table) => {
    const { direction, columnTargets } = selectTable(session, table).settings;
    return `${direction}: ${Object.values(columnTargets[direction]).join(' ')}`;
  });

  expect(mappings).toEqual([
    'in: registerNo documentDate organization title',
    'out: registerNo title organization documentDate',
  ]);
});

test('tables of one sheet are labelled with their rows', async () => {
  const { services, session } = await openLines([...INCOMING_LINES, '', ...OUTGOING_LINES]);

  expect(session.source.tables.map((table) => getTableLabel(services.localization.t, table))).toEqual([
    'Table in rows 2–3',
    'Table in rows 6–7',
  ]);
});

test.each([
  ['with more known headers', ['No,Date sent,To,Subject,Signed by', '1,2026-03-03,Board,Reply,Ana'], [5]],
  ['with equal headers and another direction', ['Outgoing', 'No,Date,From,Subject', '1,2026-03-03,A,B'], [6]],
  ['with headers in an unknown language', ['', 'Empfänger,Ausgang,Betreff', 'Amt,2026-03-03,Brief'], [6]],
  ['with a header of two rows', ['No,Letter,,Subject', ',Date,To,', '1,2026-03-03,Board,Reply'], [6]],
  ['with the year above its month and day', ['2026年,,主送单位,标题', '月,日,,', '3,3,市财政局,复函'], [6]],
  ['with year, month and day columns', ['年,月,日,主送单位,标题', '2026,3,3,市财政局,复函'], [5]],
])('a second table %s is separate', async (_, lines, rowNumbers) => {
  expect(await listRowNumbers([...INCOMING_LINES, ...lines])).toEqual([[3], rowNumbers]);
});

test('a table below one without records keeps its own header', async () => {
  const { session } = await openLines([...INCOMING_LINES.slice(0, 2), ...OUTGOING_LINES]);

  expect(session.table.columns.map(({ label }) => label)).toEqual(['No', 'Subject', 'To', 'Date']);
});

test('a title and header that repeat on each page start no table', async () => {
  expect(await listRowNumbers([...INCOMING_LINES, ...INCOMING_LINES])).toEqual([[3, 4, 5, 6]]);
});

test('a record without a date whose cells equal two headers starts no table', async () => {
  const lines = [...INCOMING_LINES, '', 'A,,Department,Request', '3,2026-03-04,Lab,Three'];

  expect(await listRowNumbers(lines)).toEqual([[3, 5, 6]]);
});

test('a change of encoding keeps the selected table', async () => {
  const { services, session } = await openLines([...INCOMING_LINES, ...OUTGOING_LINES]);
  const secondSession = selectTable(session, session.source.tables[1] ?? session.table);

  const { table } = await changeTextFormat(
    services,
    { session: secondSession, chosenFormat: { encoding: 'windows-1252' } },
    {},
  );

  expect(table.rows.map(({ rowNumber }) => rowNumber)).toEqual([6]);
});
