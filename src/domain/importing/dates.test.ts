import { describeReports, openFile, planFile } from '../../../tests/support/importRuns';
import { buildTextFile, buildWorkbookFile, buildWorksheet } from '../../../tests/support/spreadsheetFiles';
import { createTestServices } from '../../../tests/support/testServices';
import { analyzeValues } from './analyzeValues';
import { parseDateText } from './parseDateText';

function buildDateFile(rows: string[]) {
  return buildTextFile([
    'From;Subject;Received;Due',
    ...rows.map((row, index) => `Board;Letter ${index};${row}`),
  ]);
}

async function planDates(rows: string[]) {
  const { records } = await planFile(await createTestServices(), buildDateFile(rows));
  return records.map(({ values }) => values.documentDate);
}

async function listOfferedOrders(rows: string[]) {
  const { dateQuestions } = await analyzeValues(
    await openFile(await createTestServices(), buildDateFile(rows)),
  );
  return dateQuestions.map(({ choices }) => choices.map(({ order }) => order));
}

test.each([
  '2026-03-02',
  '2026/3/2',
  '2026.03.02',
  '20260302',
  '2026-03-02 23:59:59',
  '2026-03-02T23:30:00-08:00',
  '2026-03-02T00:00:00.000Z',
  '2 March 2026',
  '2nd of March, 2026',
  '02-Mar-26',
  '02MAR2026',
  'March 2, 2026 3:05 PM',
  'Mar. 2nd 2026 at 9 am',
  'Monday, 2 March 2026',
  '2 de marzo de 2026',
  'lunes, 2 de marzo del 2026',
  '2026年3月2日',
  '26年3月2日',
  '2026年03月02日 下午3:05',
  '2026年3月2日星期一',
  '2026年3月2日 10时',
  '2026年3月2日下午3点30分',
  '二〇二六年三月二日',
  '二○二六年三月二日',
  '二O二六年三月二号',
  '二零二六年三月二日（星期一）',
  '中華民國一一五年三月二日',
  '民國一百一十五年三月二日',
  '２０２６－０３－０２',
  '2\u00a0March\u00a02026',
  '2º de marzo de 2026',
  'ngày 02 tháng 3 năm 2026',
  '115/03/02',
  '民國115年3月2日',
  '46083',
  '46083.75',
])('%s is 2 March 2026 in every order', (text) => {
  expect(parseDateText(text, { uses1904Dates: false })).toEqual({
    dayFirst: '2026-03-02',
    monthFirst: '2026-03-02',
    yearFirst: '2026-03-02',
  });
});

test.each([
  ['二〇二六年元月十日', '2026-01-10'],
  ['二〇二六年十月十五日', '2026-10-15'],
  ['二〇二六年十一月二十日', '2026-11-20'],
  ['二〇一〇年十二月三十一日', '2010-12-31'],
  ['二〇二六年三月廿五日', '2026-03-25'],
  ['民國一百零五年三月卅日', '2016-03-30'],
  ['二〇二六年二月三十日', null],
  ['mar 24/03/2026', '2026-03-24'],
])('%s is %s', (text, date) => {
  expect(parseDateText(text, { uses1904Dates: false })?.dayFirst).toBe(date);
});

test.each(['ASAP', 'March 2026', '2 March', '3/4', '2026', '10 working days', '2 March 2026 or later'])(
  '%s is not a date',
  (text) => {
    expect(parseDateText(text, { uses1904Dates: false })).toBeNull();
  },
);

test('one date past the 12th decides the order of the whole column', async () => {
  expect(await planDates(['03/04/2026', '25/04/2026'])).toEqual(['2026-04-03', '2026-04-25']);
});

test('another date column decides the order of a column that leaves it open', async () => {
  expect(await planDates(['03/04/2026;04/25/2026'])).toEqual(['2026-03-04']);
});

test('a date column that fills no field decides the order too', async () => {
  const file = buildTextFile(['From,Subject,Received,Date closed', 'Board,One,03/04/2026,04/25/2026']);

  const { records } = await planFile(await createTestServices(), file);

  expect(records[0]?.values.documentDate).toBe('2026-03-04');
});

test('reads a Russian date that ends in the word for year', async () => {
  expect(await planDates(['25.03.2026 г.'])).toEqual(['2026-03-25']);
});

test.each(['25/03/1026', '25/03/2206'])('rejects the mistyped year of %s', async (text) => {
  expect(await planDates([text])).toEqual([]);
});

describe('a date without a year', () => {
  async function planUnderTitle(title: string, dateText: string) {
    const services = await createTestServices();
    const file = buildTextFile([`${title};;`, 'From;Subject;Received', `Board;One;${dateText}`]);
    return { services, plan: await planFile(services, file) };
  }

  test.each(['3月2日', '三月二日', '2 March', '02-Mar'])(
    '%s takes the year of the title',
    async (dateText) => {
      const { plan } = await planUnderTitle('2025年收文登记簿', dateText);

      expect(plan.records[0]?.values.documentDate).toBe('2025-03-02');
    },
  );

  test('takes a year that the title states in Chinese numerals', async () => {
    const { plan } = await planUnderTitle('二〇二五年度收文登记簿', '3月2日');

    expect(plan.records[0]?.values.documentDate).toBe('2025-03-02');
  });

  test('is listed as adjusted', async () => {
    const { services, plan } = await planUnderTitle('Mail 2025', '2 March');

    expect(describeReports(services, plan, 'adjusted')).toEqual([
      '3: “2 March” has no year, so it takes 2025 from the sheet’s title.',
    ]);
  });

  test.each([
    ['Mail', '2 March'],
    ['Mail 2024/25', '2 March'],
    ['Mail 2024 to 2025', '2 March'],
    ['Mail 2025', '2/3'],
  ])('is rejected under the title %s when it is %s', async (title, dateText) => {
    const { plan } = await planUnderTitle(title, dateText);

    expect(plan.reports.rejected).toHaveLength(1);
  });
});

test('dates that read alike in both orders need no question', async () => {
  expect(await planDates(['03/03/2026', '2026-04-05'])).toEqual(['2026-03-03', '2026-04-05']);
});

test('two-digit years fall between 1960 and 2059', async () => {
  expect(await planDates(['25.03.98', '26.03.05'])).toEqual(['1998-03-25', '2005-03-26']);
});

test('asks when the two-digit year may come first', async () => {
  expect(await listOfferedOrders(['26/03/02', '26/03/25'])).toEqual([['dayFirst', 'yearFirst']]);
});

test('asks when a column mixes both orders', async () => {
  expect(await listOfferedOrders(['25/04/2026', '04/26/2026'])).toEqual([['dayFirst', 'monthFirst']]);
});

test('rejects the rows that contradict the chosen order', async () => {
  const services = await createTestServices();

  const plan = await planFile(services, buildDateFile(['25/04/2026', '04/26/2026']), {
    dateOrders: { 2: 'dayFirst' },
  });

  expect(describeReports(services, plan, 'rejected')).toEqual([
    '3: There is no such date as 04/26/2026 (Received).',
  ]);
});

test.each(['-', '—', 'N/A', 'n.a.', '无'])('%s is an empty deadline', async (text) => {
  const { records } = await planFile(await createTestServices(), buildDateFile([`2026-03-02;${text}`]));

  expect(records[0]?.values).toMatchObject({ deadline: null, notes: '' });
});

test('a row without a date takes that of the row above on request', async () => {
  const file = buildDateFile(['2026-03-02', '', '2026-03-05', '-', '-do-']);

  const { records } = await planFile(await createTestServices(), file, { usesDateAbove: true });

  expect(records.map(({ values }) => values.documentDate.slice(-2))).toEqual(['02', '02', '05', '05', '05']);
});

test('a deadline in words moves to the notes', async () => {
  const { records } = await planFile(await createTestServices(), buildDateFile(['2026-03-02;ASAP']));

  expect(records[0]?.values).toMatchObject({ deadline: null, notes: 'Due: ASAP' });
});

test('a workbook with the 1904 date system gives the dates that it shows', async () => {
  const worksheet = buildWorksheet([
    ['Received', 'From', 'Subject', 'Due'],
    [{ t: 'n', v: 44621, z: 'd-mmm-yy' }, 'Board', 'Notice', 44622],
  ]);
  const file = buildWorkbookFile({ Mail: worksheet }, { uses1904Dates: true });

  const { records } = await planFile(await createTestServices(), file);

  expect(records[0]?.values).toMatchObject({ documentDate: '2026-03-02', deadline: '2026-03-03' });
});
