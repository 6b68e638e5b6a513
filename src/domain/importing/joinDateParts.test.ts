import { describeReports, planFile } from '../../../tests/support/importRuns';
import { buildTextFile, buildWorkbookFile, buildWorksheet } from '../../../tests/support/spreadsheetFiles';
import { createTestServices } from '../../../tests/support/testServices';

async function planLines(lines: string[]) {
  const services = await createTestServices();
  const plan = await planFile(services, buildTextFile(lines));
  return {
    values: plan.records.map(({ values }) => values),
    rejections: describeReports(services, plan, 'rejected'),
  };
}

test.each([
  [['Year,Month,Day,From,Subject', '2025,3,4,Lab,One']],
  [['From,Month,Day,Year,Subject', 'Lab,March,4,25,One']],
  [['Día de entrada;Mes de entrada;Año de entrada;Remitente;Asunto', '04;03;25;Lab;One']],
  [['年,月,日,来文单位,标题', '2025年,3月,4日,Lab,One']],
  [['年,月,日,來文機關,主旨', '114,3,4,Lab,One']],
  [['2025年收文登记簿,,,', '月,日,来文单位,标题', '3,4,Lab,One']],
  [['Incoming mail 2025,,,', 'Day,Month,From,Subject', '4,3,Lab,One']],
  [['2025年,,来文单位,标题', '月,日,,', '3,4,Lab,One']],
])('joins the date of %j', async (lines) => {
  expect(await planLines(lines)).toMatchObject({
    values: [{ documentDate: '2025-03-04', organization: 'Lab', title: 'One', notes: '' }],
    rejections: [],
  });
});

test('each split date takes its field from the merged header above it', async () => {
  const worksheet = buildWorksheet(
    [
      ['标题', '成文日期', '', '', '收文日期', '', '', '来文单位'],
      ['', '年', '月', '日', '年', '月', '日'],
      ['通知', 2024, 12, 30, 2025, 1, 2, '市财政局'],
    ],
    ['A1:A2', 'B1:D1', 'E1:G1', 'H1:H2'],
  );

  const { records } = await planFile(await createTestServices(), buildWorkbookFile({ 收文: worksheet }));

  expect(records).toMatchObject([{ values: { letterDate: '2024-12-30', documentDate: '2025-01-02' } }]);
});

test('headers that repeat on each page are not records', async () => {
  const headerLines = ['2025年,,来文单位,标题', '月,日,,'];

  expect(await planLines([...headerLines, '3,4,Lab,One', ...headerLines, '3,5,Lab,Two'])).toMatchObject({
    values: [{ documentDate: '2025-03-04' }, { documentDate: '2025-03-05' }],
    rejections: [],
  });
});

test('a month that does not exist is not read as the day', async () => {
  const { rejections } = await planLines(['Day,Month,Year,From,Subject', '3,13,2025,Lab,One']);

  expect(rejections).toEqual(['2: There is no such date as 2025-13-3 (Date).']);
});

test('rejects a month and day when nothing states the year', async () => {
  const { rejections } = await planLines(['Month,Day,From,Subject', '3,4,Lab,One']);

  expect(rejections).toEqual(['2: “4 Mar” in Date is not a date with a day, month and year.']);
});

test('the year of the title is not used when a heading states another', async () => {
  const lines = ['2025年收文,,,', '月,日,来文单位,标题', '12,30,Lab,One', '2026年,,,', '1,2,Lab,Two'];

  expect((await planLines(lines)).values).toEqual([]);
});

test('a column of weekdays is not part of a date', async () => {
  const { values } = await planLines(['Month,Day,Date,From,Subject', 'March,Tuesday,2025-03-04,Lab,One']);

  expect(values).toMatchObject([{ documentDate: '2025-03-04' }]);
});
