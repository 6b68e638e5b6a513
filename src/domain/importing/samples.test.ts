import { execFileSync } from 'node:child_process';

import { printLedger } from '../../../tests/support/exports/exportFixtures';
import { readPdfText } from '../../../tests/support/exports/pdfInspection';
import {
  describeReports,
  importFile,
  listRecordFields,
  openFile,
  planFile,
} from '../../../tests/support/importRuns';
import { readSampleFile } from '../../../tests/support/spreadsheetFiles';
import { createTestServices } from '../../../tests/support/testServices';
import { listCategories } from '../categories/categories';
import { previewNumber } from '../numbering/previewNumber';
import { analyzeValues } from './analyzeValues';

const EMPTY_FIELDS = { direction: 'in', letterDate: null, signer: '', voidReason: null };

const CLEAN_RECORDS = [
  {
    registerNo: 'IN-2026-GEN-0409',
    documentDate: '2026-03-02',
    organization: 'Water Board',
    externalDocNo: 'WB/26/118',
    title: 'Notice of water main works',
    handler: 'J. Rivera',
    deadline: '2026-03-20',
    status: 'pending',
    archiveLocation: '',
    notes: '',
    categoryCode: 'GEN',
  },
  {
    registerNo: 'IN-2026-GEN-0410',
    documentDate: '2026-03-04',
    organization: 'Müller & Söhne',
    externalDocNo: '00417',
    title: 'Invoice query, “annex” roof; €1,250',
    handler: 'A. Chen',
    deadline: null,
    status: 'completed',
    archiveLocation: '',
    notes: 'Called back\nLeft a message',
    categoryCode: 'GEN',
  },
  {
    registerNo: 'IN-2026-FIN-0088',
    documentDate: '2026-03-13',
    organization: 'Société Générale d’Audit',
    externalDocNo: '3/4',
    title: 'Request for ledgers',
    handler: 'J. Rivera',
    deadline: '2026-04-03',
    status: 'in_progress',
    archiveLocation: '',
    notes: '',
    categoryCode: 'FIN',
  },
  {
    registerNo: 'IN-2026-GEN-0412',
    documentDate: '2026-03-25',
    organization: 'County Fire Service',
    externalDocNo: '1E5',
    title: 'Inspection findings',
    handler: '',
    deadline: null,
    status: 'archived',
    archiveLocation: 'Cabinet 3 / Box 12',
    notes: '',
    categoryCode: 'GEN',
  },
].map((record) => ({ ...EMPTY_FIELDS, ...record }));

const CLEAN_FILE_NAMES = [
  'incoming-clean.csv',
  'incoming-semicolon-windows-1252.csv',
  'incoming-tab-utf16.txt',
  'incoming-title-rows.xlsx',
];

test.each(CLEAN_FILE_NAMES)('%s gives the four records with the suggested columns', async (fileName) => {
  const services = await createTestServices();

  await importFile(services, readSampleFile(fileName));

  expect(await listRecordFields(services)).toMatchObject(CLEAN_RECORDS);
});

test('the counters continue after the imported numbers', async () => {
  const services = await createTestServices();

  await importFile(services, readSampleFile('incoming-clean.csv'));

  const categories = await listCategories(services.database);
  const nextNumbers = categories.map(({ id }) =>
    previewNumber(services.database, { direction: 'in', documentDate: '2026-04-01', categoryId: id }),
  );
  expect(await Promise.all(nextNumbers)).toEqual(['IN-2026-FIN-0089', 'IN-2026-GEN-0413']);
});

// Jest cannot change the time zone of its own process.
test.each(['Pacific/Kiritimati', 'America/Los_Angeles'])('date cells keep their day in %s', (timeZone) => {
  const script = `
    const { parseZippedWorkbook } = require('./src/domain/spreadsheets/parseWorkbook');
    const { readSampleFile } = require('./tests/support/spreadsheetFiles');
    const [, { rows }] = parseZippedWorkbook(readSampleFile('incoming-title-rows.xlsx').bytes);
    console.log(JSON.stringify(rows.slice(2).map(({ cells }) => cells[1])));`;

  const output = execFileSync('node_modules/.bin/tsx', ['--eval', script], {
    env: { ...process.env, TZ: timeZone },
  });

  expect(JSON.parse(output.toString())).toEqual(CLEAN_RECORDS.map(({ documentDate }) => documentDate));
});

describe('incoming-ambiguous-dates.csv', () => {
  const file = readSampleFile('incoming-ambiguous-dates.csv');

  test('asks whether 03/04/2026 is 3 April or 4 March', async () => {
    const { dateQuestions } = await analyzeValues(await openFile(await createTestServices(), file));

    expect(dateQuestions.map(({ choices }) => choices)).toEqual([
      [
        { order: 'dayFirst', exampleText: '03/04/2026', exampleDate: '2026-04-03' },
        { order: 'monthFirst', exampleText: '03/04/2026', exampleDate: '2026-03-04' },
      ],
    ]);
  });

  test('is not planned before the answer', async () => {
    await expect(planFile(await createTestServices(), file)).rejects.toThrow('lacks an answer');
  });

  test.each([
    ['dayFirst', '2026-04-03', '2026-06-05'],
    ['monthFirst', '2026-03-04', '2026-05-06'],
  ] as const)(
    'numbers its records in date order after the answer %s',
    async (order, firstDate, secondDate) => {
      const services = await createTestServices();

      await importFile(services, file, { dateOrders: { 0: order } });

      expect(await listRecordFields(services)).toMatchObject([
        { registerNo: 'IN-2026-GEN-0001', documentDate: firstDate },
        { registerNo: 'IN-2026-GEN-0002', documentDate: secondDate },
      ]);
    },
  );
});

describe('incoming-row-problems.csv', () => {
  const file = readSampleFile('incoming-row-problems.csv');

  test('shortens a long title and keeps its full text in the notes', async () => {
    const services = await createTestServices();
    const fullTitle = 'Request for all correspondence about the annex building. '.repeat(8).trim();

    await importFile(services, file);

    const [record] = await listRecordFields(services);
    expect(record).toMatchObject({ title: `${fullTitle.slice(0, 199)}…`, notes: `Title: ${fullTitle}` });
  });

  test('reports the shortened title', async () => {
    const services = await createTestServices();

    expect(describeReports(services, await planFile(services, file), 'adjusted')).toEqual([
      '2: Title is shortened to 200 characters. The full text is in the notes.',
    ]);
  });

  test('lists each rejected row with its cause', async () => {
    const services = await createTestServices();

    expect(describeReports(services, await planFile(services, file), 'rejected')).toEqual([
      '3: It has no sender.',
      '4: There is no such date as 2026-02-30 (Received).',
      '5: The deadline cannot be before the received date. Choose a later date.',
      '7: Number 26-005 is already used by row 6.',
    ]);
  });

  test('imports the row without a sender once the placeholder is accepted', async () => {
    const services = await createTestServices();

    await importFile(services, file, { usesPlaceholderOrganization: true });

    expect(await listRecordFields(services)).toMatchObject([
      { registerNo: '26-001' },
      { registerNo: '26-002', organization: 'Unknown sender' },
      { registerNo: '26-005', title: '=SUM(A1:A9) <b>rent</b>' },
    ]);
  });

  test('prints a formula with markup as literal text', async () => {
    const services = await createTestServices();

    await importFile(services, file);

    expect(readPdfText(await printLedger(services))).toContain('=SUM(A1:A9) <b>rent</b>');
  });
});

test('outgoing-chinese.csv gives one record for a letter to two recipients', async () => {
  const services = await createTestServices();

  await importFile(services, readSampleFile('outgoing-chinese.csv'));

  expect(await listRecordFields(services)).toMatchObject([
    {
      direction: 'out',
      registerNo: '办发〔2026〕7号',
      documentDate: '2026-03-02',
      organization: '市财政局; 市审计局',
      title: '关于年度预算的通知',
      signer: '王主任',
      notes: '',
    },
    { registerNo: '办发〔2026〕9号', documentDate: '2026-03-19', organization: '市水务局' },
  ]);
});

test.each([
  ...CLEAN_FILE_NAMES,
  'incoming-ambiguous-dates.csv',
  'incoming-row-problems.csv',
  'outgoing-chinese.csv',
])('a second import of %s adds nothing', async (fileName) => {
  const services = await createTestServices();
  const settings = { dateOrders: { 0: 'dayFirst' }, usesPlaceholderOrganization: true } as const;
  const { plan: firstPlan } = await importFile(services, readSampleFile(fileName), settings);

  const secondPlan = await planFile(services, readSampleFile(fileName), settings);

  expect(secondPlan.records).toEqual([]);
  expect(secondPlan.reports.rejected).toEqual(firstPlan.reports.rejected);
});
