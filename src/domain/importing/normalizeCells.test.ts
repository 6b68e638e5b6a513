import { describeReports, openFile, planFile } from '../../../tests/support/importRuns';
import { buildTextFile } from '../../../tests/support/spreadsheetFiles';
import { createTestServices } from '../../../tests/support/testServices';
import { analyzeValues } from './analyzeValues';

const FIRST_LINES = ['No,Date,From,Subject,Handler,Due,Status', '1,2026-03-02,Board,One,Ana,2026-03-20,Done'];

async function planLines(lines: string[]) {
  const services = await createTestServices();
  const plan = await planFile(services, buildTextFile(lines));
  return {
    values: plan.records.map(({ values }) => values),
    adjustments: describeReports(services, plan, 'adjusted'),
    rejections: describeReports(services, plan, 'rejected'),
  };
}

test.each([
  '"',
  '""""',
  '”',
  "''",
  '〃',
  '〃 〃',
  '同上',
  'Ditto',
  'ídem',
  'I\u0301dem',
  'Id.',
  'do.',
  '-do-',
  '- Do -',
])('%s repeats the value above', async (mark) => {
  const { values } = await planLines([...FIRST_LINES, `2,2026-03-03,${mark},Two`]);

  expect(values[1]?.organization).toBe('Board');
});

test.each(['DO', 'Do', 'ID', 'Ditto Ltd'])('%s is a name', async (name) => {
  const { values } = await planLines([...FIRST_LINES, `2,2026-03-03,${name},Two`]);

  expect(values[1]?.organization).toBe(name);
});

test('a ditto mark repeats the value of any column', async () => {
  const { values } = await planLines([...FIRST_LINES, '2,〃,〃,〃,〃,〃,〃']);

  expect(values[1]).toEqual({ ...values[0], registerNo: '2' });
});

test('a ditto mark repeats a part of a split date', async () => {
  const { values } = await planLines(['年,月,日,来文单位,标题', '2026,3,2,Lab,One', '〃,〃,5,Lab,Two']);

  expect(values[1]?.documentDate).toBe('2026-03-05');
});

test.each([
  ['another ditto mark', 'do.,2026-03-03,Two'],
  ['a heading', 'April,,'],
  ['a repeated header', 'From,Date,Subject'],
  ['a subtotal', 'Total,,1'],
])('a ditto mark below %s repeats the last value', async (_, line) => {
  const { values } = await planLines([
    'From,Date,Subject',
    'Board,2026-03-02,One',
    line,
    'do.,2026-04-01,End',
  ]);

  expect(values.at(-1)).toMatchObject({ title: 'End', organization: 'Board' });
});

test('a ditto mark below an empty cell takes nothing from an older record', async () => {
  const { values } = await planLines([
    ...FIRST_LINES,
    '2,2026-03-03,Lab,Two',
    '3,2026-03-04,Lab,End,〃,〃,〃',
  ]);

  expect(values[2]).toMatchObject({ handler: '', deadline: null, status: 'pending' });
});

test('a ditto mark repeats a sender that is named like a subtotal', async () => {
  const { values } = await planLines(['From,Date,Subject', 'Total,2026-03-03,Invoice', '〃,〃,Reminder']);

  expect(values[1]).toMatchObject({ organization: 'Total', documentDate: '2026-03-03' });
});

test('a ditto mark without a value above it is an empty cell', async () => {
  const { rejections } = await planLines(['Date,From,Subject', '2026-03-02,〃,One']);

  expect(rejections).toEqual(['2: It has no sender.']);
});

test('a replaced ditto mark is listed as adjusted', async () => {
  const { adjustments } = await planLines([...FIRST_LINES, '2,2026-03-03,〃,Two']);

  expect(adjustments).toEqual(['3: “〃” becomes “Board”, as in the row above.']);
});

test('a ditto mark in the status column raises no question', async () => {
  const file = buildTextFile([...FIRST_LINES, '2,2026-03-03,Lab,Two,,,〃']);

  const { statusQuestions } = await analyzeValues(await openFile(await createTestServices(), file));

  expect(statusQuestions).toEqual([]);
});

test('an outgoing row that repeats all but the recipient joins the letter above', async () => {
  const { values } = await planLines(['No,Sent,To,Subject', '7,2026-03-02,Lab,One', '",",Board,"']);

  expect(values).toMatchObject([{ registerNo: '7', organization: 'Lab; Board' }]);
});

test.each(['\u00a0', '\u2007', '\u202f'])('the no-break space %j becomes a plain space', async (space) => {
  const { values } = await planLines(['Date,From,Subject', `2026-03-02,Water${space}Board,One`]);

  expect(values[0]?.organization).toBe('Water Board');
});
