import { describeReports, openFile, planFile } from '../../../tests/support/importRuns';
import { buildTextFile } from '../../../tests/support/spreadsheetFiles';
import { createTestServices } from '../../../tests/support/testServices';
import { analyzeValues } from './analyzeValues';

test('lists titles, headings, repeated headers and totals as rows that are not records', async () => {
  const services = await createTestServices();
  const file = buildTextFile([
    'Incoming mail,,,,',
    'No,Date,From,Subject,Status',
    'March,,,,',
    '1,2026-03-02,Board,One,Done',
    'No,Date,From,Subject,Status',
    '2,,,,',
    ',,Total,1,',
  ]);

  const plan = await planFile(services, file);

  expect(describeReports(services, plan, 'skipped')).toEqual([
    '1: It is above the column headers.',
    '3: It has no date and describes no document.',
    '5: It repeats the column headers or the title.',
    '6: It has no date and describes no document.',
    '7: It has no date and describes no document.',
  ]);
});

test('a record without a date is rejected, not skipped', async () => {
  const services = await createTestServices();

  const plan = await planFile(
    services,
    buildTextFile(['Date,From,Subject', ',Board,One', ',Total Energies,Two']),
  );

  expect(describeReports(services, plan, 'rejected')).toEqual(['2: It has no date.', '3: It has no date.']);
});

test.each([
  ['an unreadable date and unmapped columns', ['№,Дата,От кого', '1,25.03.2026,', '2,26 марта 2026,']],
  ['no date and unmapped columns', ['№,Дата,От кого', '1,25.03.2026,ИФНС', '2,,ПФР']],
  ['only a number and a note', ['No,Date,From,Subject,Notes', '2,,,,Number spoiled']],
  ['an unreadable date and a sender named Total', ['From,Subject,Date', 'Total,Fuel card,early March']],
])('a row with %s is rejected, not skipped', async (_, lines) => {
  const { reports } = await planFile(await createTestServices(), buildTextFile(lines));

  expect(reports.rejected.at(-1)?.row.rowNumber).toBe(lines.length);
});

test('a first row with an unreadable date is not taken for a header', async () => {
  const file = buildTextFile(['25 марта 2026,ИФНС,Требование', '26.03.2026,ПФР,Запрос']);

  const { table } = await openFile(await createTestServices(), file);

  expect(table.rows.map(({ rowNumber }) => rowNumber)).toEqual([1, 2]);
});

describe.each([
  ['column numbers', '1,2,3,4,5'],
  ['a total', ',,Total requests,,12'],
  ['a sign-off line', '填表人：赵敏,,,负责人：刘伟,'],
  ['a template row that only its formulas fill', '2,,,,Overdue,0'],
])('%s', (_, line) => {
  const file = buildTextFile(['No,Date,From,Subject,Status,Days open', line, '1,2026-03-02,Board,One,Done']);

  test('is left out', async () => {
    const { reports } = await planFile(await createTestServices(), file);

    expect(reports.skipped.map(({ row }) => row.rowNumber)).toEqual([2]);
  });

  test('raises no question about its status cell', async () => {
    const session = await openFile(await createTestServices(), file);

    expect((await analyzeValues(session)).statusQuestions).toEqual([]);
  });
});
