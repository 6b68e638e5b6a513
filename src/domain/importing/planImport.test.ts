import {
  describeReports,
  importFile,
  listRecordFields,
  openFile,
  planFile,
} from '../../../tests/support/importRuns';
import { createIncomingRecord } from '../../../tests/support/recordBuilders';
import { buildTextFile } from '../../../tests/support/spreadsheetFiles';
import { createTestServices } from '../../../tests/support/testServices';
import { deleteRecord } from '../records/deleteRecord';
import { analyzeValues } from './analyzeValues';

function buildIncomingFile(rows: string[], lastHeader = 'Notes') {
  return buildTextFile([`No,Received,From,Subject,${lastHeader}`, ...rows]);
}

function buildOutgoingFile(rows: string[]) {
  return buildTextFile(['No,Sent,To,Subject', ...rows]);
}

describe('numbers', () => {
  test('unnumbered rows continue after the kept numbers, in date order', async () => {
    const services = await createTestServices();
    const rows = [',2026-03-09,Lab,Late', '-,2026-03-01,Lab,Early', 'IN-2026-GEN-0040,2026-03-05,Lab,Kept'];

    await importFile(services, buildIncomingFile(rows));

    expect(await listRecordFields(services)).toMatchObject([
      { title: 'Early', registerNo: 'IN-2026-GEN-0041' },
      { title: 'Kept', registerNo: 'IN-2026-GEN-0040' },
      { title: 'Late', registerNo: 'IN-2026-GEN-0042' },
    ]);
  });

  test('rejects a number that another record has', async () => {
    const services = await createTestServices();
    await createIncomingRecord(services, { title: 'Road works' });

    const plan = await planFile(services, buildIncomingFile(['in-2026-gen-0001,2026-03-02,Lab,Results']));

    expect(describeReports(services, plan, 'rejected')).toEqual(['2: Number already used by Road works']);
  });

  test('rejects the number of a deleted record', async () => {
    const services = await createTestServices();
    await deleteRecord(services, (await createIncomingRecord(services, { title: 'Results' })).id);

    const plan = await planFile(services, buildIncomingFile(['IN-2026-GEN-0001,2026-03-02,Lab,Results']));

    expect(describeReports(services, plan, 'rejected')).toEqual([expect.stringContaining('deleted record')]);
  });

  test('rows of one number that differ in more than the recipient do not merge', async () => {
    const services = await createTestServices();

    const plan = await planFile(
      services,
      buildOutgoingFile(['7,2026-03-02,Lab,One', '7,2026-03-02,Board,Two']),
    );

    expect(describeReports(services, plan, 'rejected')).toEqual(['3: Number 7 is already used by row 2.']);
  });

  test('incoming rows of one number never merge', async () => {
    const services = await createTestServices();

    const plan = await planFile(
      services,
      buildIncomingFile(['7,2026-03-02,Lab,One', '7,2026-03-02,Board,One']),
    );

    expect(describeReports(services, plan, 'rejected')).toEqual(['3: Number 7 is already used by row 2.']);
  });

  test('recipients past the length limit are all kept in the notes', async () => {
    const recipients = ['A', 'B', 'C'].map((letter) => letter.repeat(50));
    const file = buildOutgoingFile(recipients.map((recipient) => `7,2026-03-02,${recipient},One`));

    const { records } = await planFile(await createTestServices(), file);

    expect(records.map(({ values }) => values.notes)).toEqual([`Recipient: ${recipients.join('; ')}`]);
  });
});

describe('numbers that restart each year', () => {
  const rows = ['1,2025-03-02,Lab,Old', '1,2026-03-02,Lab,New'];

  test('are noticed within a file', async () => {
    expect((await planFile(await createTestServices(), buildIncomingFile(rows))).hasNumbersThatRestart).toBe(
      true,
    );
  });

  test('are noticed against an earlier import', async () => {
    const services = await createTestServices();
    await importFile(services, buildIncomingFile(rows.slice(0, 1)));

    expect((await planFile(services, buildIncomingFile(rows.slice(1)))).hasNumbersThatRestart).toBe(true);
  });

  test('get their year on request', async () => {
    const services = await createTestServices();

    await importFile(services, buildIncomingFile(rows), { appendsYear: true });

    expect(await listRecordFields(services)).toMatchObject([
      { registerNo: '1/2025' },
      { registerNo: '1/2026' },
    ]);
  });

  test.each([
    ['2026', '2026/2026'],
    ['12026', '12026/2026'],
    ['2026-15', '2026-15'],
  ])('%s becomes %s', async (registerNo, expectedRegisterNo) => {
    const file = buildIncomingFile([`${registerNo},2026-03-02,Lab,One`]);

    const { records } = await planFile(await createTestServices(), file, { appendsYear: true });

    expect(records[0]?.values.registerNo).toBe(expectedRegisterNo);
  });

  test('are present in a second import that does not append the year', async () => {
    const services = await createTestServices();
    await importFile(services, buildIncomingFile(rows), { appendsYear: true });

    expect(describeReports(services, await planFile(services, buildIncomingFile(rows)), 'present')).toEqual([
      '2: It is in your register as 1/2025.',
      '3: It is in your register as 1/2026.',
    ]);
  });
});

describe('unnumbered rows', () => {
  const row = ',2026-03-02,Lab,Results';

  test('three equal rows against two records add one', async () => {
    const services = await createTestServices();
    await importFile(services, buildIncomingFile([row, row]));

    const plan = await planFile(services, buildIncomingFile([row, row, row]));

    expect(plan.records.map(({ rowNumber }) => rowNumber)).toEqual([4]);
  });

  test('do not match a record that a numbered row matches', async () => {
    const services = await createTestServices();
    await importFile(services, buildIncomingFile([`7${row}`]));

    const plan = await planFile(services, buildIncomingFile([row, `7${row}`]));

    expect(plan.records.map(({ rowNumber }) => rowNumber)).toEqual([2]);
  });
});

describe('categories', () => {
  test.each([
    ['HR', { code: 'HR', name: 'HR' }],
    ['HR · Personnel', { code: 'HR', name: 'Personnel' }],
    ['Jurídico', { code: 'JUR', name: 'Jurídico' }],
    ['General affairs', { code: 'GEN2', name: 'General affairs' }],
    ['通知', { code: 'C1', name: '通知' }],
  ])('%s creates its category', async (text, category) => {
    const file = buildIncomingFile(
      [`,2026-03-02,Lab,One,${text}`, `,2026-03-02,Lab,Two,${text}`],
      'Category',
    );

    expect((await planFile(await createTestServices(), file)).newCategories).toEqual([category]);
  });

  test.each(['general', 'gen', '-'])('%s uses the existing category', async (text) => {
    const file = buildIncomingFile([`,2026-03-02,Lab,One,${text}`], 'Category');

    expect((await planFile(await createTestServices(), file)).records).toMatchObject([
      { categoryCode: 'GEN' },
    ]);
  });

  test('a rejected row creates none', async () => {
    const file = buildIncomingFile(['IN-2026-FIN-0001,2026-02-30,Lab,One']);

    expect((await planFile(await createTestServices(), file)).newCategories).toEqual([]);
  });
});

describe('statuses', () => {
  const buildStatusFile = (words: string[]) =>
    buildIncomingFile(
      words.map((word) => `,2026-03-02,Lab,One,${word}`),
      'Status',
    );

  test.each([
    ['CLOSED', 'completed'],
    ['En trámite', 'in_progress'],
    ['Cerrada', 'completed'],
    ['已归档', 'archived'],
    ['N/A', 'pending'],
  ])('%s is %s', async (word, status) => {
    const { records } = await planFile(await createTestServices(), buildStatusFile([word]));

    expect(records[0]?.values.status).toBe(status);
  });

  test('asks once about each unknown word, the commonest first', async () => {
    const session = await openFile(await createTestServices(), buildStatusFile(['✓', 'On hold', 'ON HOLD']));

    expect((await analyzeValues(session)).statusQuestions).toMatchObject([
      { word: 'On hold', rowCount: 2 },
      { word: '✓', rowCount: 1 },
    ]);
  });

  test('a word that means void voids the record and is its reason', async () => {
    const services = await createTestServices();

    await importFile(services, buildStatusFile(['Anulado']));

    expect(await listRecordFields(services)).toMatchObject([{ voidReason: 'Anulado' }]);
  });
});

test('rejects a row whose notes would have to be cut', async () => {
  const services = await createTestServices();

  const plan = await planFile(services, buildIncomingFile([`7,2026-03-02,Lab,One,${'x'.repeat(2001)}`]));

  expect(describeReports(services, plan, 'rejected')).toEqual([
    '2: Its notes would have 2,001 characters. The limit is 2,000.',
  ]);
});
