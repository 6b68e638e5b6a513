import { readCells } from '../../../tests/support/importRuns';
import { buildTextFile, buildWorkbookFile, buildWorksheet } from '../../../tests/support/spreadsheetFiles';

const HEADERS = ['No', 'Received', 'Subject'];

test.each(['xlsx', 'xls', 'ods', 'xlml'] as const)('reads text and date cells of %s', async (bookType) => {
  const worksheet = buildWorksheet([HEADERS, ['007', { t: 'n', v: 46083.5, z: 'm/d/yy' }, ' Sở 预算 ']]);

  expect(await readCells(buildWorkbookFile({ Mail: worksheet }, { bookType }))).toEqual([
    ['007', '2026-03-02', 'Sở 预算'],
  ]);
});

test.each([
  [{ v: 7, z: '0000' }, '0007'],
  [{ v: 7, z: '"IN-"000' }, 'IN-007'],
  [{ v: 202603020001 }, '202603020001'],
])('reads the numeric cell %j as %s', async (cell, text) => {
  const worksheet = buildWorksheet([HEADERS, [{ t: 'n', ...cell }, '2026-03-02', 'One']]);

  expect((await readCells(buildWorkbookFile({ Mail: worksheet })))[0]?.[0]).toBe(text);
});

test('reads an HTML table that is named .xls', async () => {
  const rows = ['<tr><td>No</td><td>Subject</td></tr>', '<tr><td>007</td><td>3/4 Müller</td></tr>'];

  expect(await readCells(buildTextFile(['<html><table>', ...rows, '</table></html>'], 'mail.xls'))).toEqual([
    ['007', '3/4 Müller'],
  ]);
});
