import { printLedger, widenPrinterFonts } from '../../../tests/support/exports/exportFixtures';
import { readPageTexts, readPdfText } from '../../../tests/support/exports/pdfInspection';
import { insertTestRecords } from '../../../tests/support/register/bulkInserts';
import { createTestServices } from '../../../tests/support/testServices';
import { createCategory } from '../categories/categories';
import { RECORD_LIMITS } from '../records/record';
import { updateSettings } from '../settings/settings';

const TITLES = [
  'Notice of water main works',
  'QUARTERLY AUDIT: REQUEST FOR THE LEDGERS OF ALL DEPARTMENTS AND WARDS',
  '关于年度预算的通知，以及各部门提交材料的要求',
  'طلب تجديد عقد الإيجار للمبنى الملحق',
  'Жалоба жильцов на шумные ночные работы',
  'Quyết định bổ nhiệm 🎉 👩‍👩‍👧 🇻🇳',
];

function repeatToLength(text: string, length: number): string {
  return Array.from(text.repeat(length)).slice(0, length).join('').trim();
}

function buildLongestValues(text: string) {
  const entries = Object.entries(RECORD_LIMITS).map(([name, limit]) => [name, repeatToLength(text, limit)]);
  return { ...Object.fromEntries(entries), letterDate: '2026-02-28', deadline: '2026-09-30' };
}

function expectHeaderAndNumberOnEveryPage(
  pages: string[],
  header = /Register number Received Sender .* Notes/,
) {
  pages.forEach((page, index) => {
    expect(page).toMatch(header);
    expect(page.match(/Page \d+ of \d+/g)).toEqual([`Page ${index + 1} of ${pages.length}`]);
  });
}

describe.each([
  { font: 'the default font', prepare: () => undefined },
  { font: 'a font 15% wider', prepare: widenPrinterFonts },
])('with $font', ({ prepare }) => {
  test.each([5, 120, 2000])(
    '%i records each appear once, on numbered pages with headers',
    async (recordCount) => {
      const services = await createTestServices();
      prepare(services);
      const records = await insertTestRecords(services, recordCount, (index) => ({
        title: TITLES[index % TITLES.length],
        notes: 'Called the sender. '.repeat(index % 9).trim(),
        voidReason: index % 17 === 3 ? 'Registered twice' : null,
      }));

      const pages = readPageTexts(await printLedger(services));

      expect(pages.join(' ').match(/IN-2026-GEN-\d+/g)).toEqual(records.map((record) => record.registerNo));
      expectHeaderAndNumberOnEveryPage(pages);
    },
  );

  test('the longest values in every script stay on their pages, on Letter paper', async () => {
    const services = await createTestServices({ languageTag: 'en-US' });
    prepare(services);
    const texts = [
      'W',
      'm@',
      'ЖШЩ',
      '预算',
      'سش ص',
      '🎉',
      'illicit trifle ',
      'a\n',
      'नमस्ते ',
      'สวัสดี',
      'Wide Mammoth ',
    ];
    await updateSettings(services.database, { officeName: repeatToLength('办公室', 120) });
    const category = await createCategory(services, { code: 'WWWWWWWW', name: 'W'.repeat(60) });
    await insertTestRecords(services, texts.length, (index) => ({
      ...buildLongestValues(texts[index]),
      categoryId: category.id,
      manualNumber: `${index}`.padEnd(100, 'W'),
    }));

    expectHeaderAndNumberOnEveryPage(readPageTexts(await printLedger(services)));
  });

  test.each([
    { script: 'Latin', translate: (label: string) => `${label}${'o'.repeat(Math.ceil(label.length * 0.3))}` },
    {
      script: 'Chinese',
      translate: (label: string) => '档案存放位置编号'.slice(0, Math.ceil(label.length / 2)),
    },
  ])('longer $script labels keep the pages intact', async ({ translate }) => {
    const services = await createTestServices({ languageTag: 'en-US' });
    prepare(services);
    const { t } = services.localization;
    services.localization.t = (key, values) =>
      key.startsWith('common.') ? translate(t(key, values)) : t(key, values);
    await insertTestRecords(services, 40, () => ({ ...buildLongestValues('Water Board '), notes: 'Called' }));

    const pages = readPageTexts(await printLedger(services));

    expectHeaderAndNumberOnEveryPage(pages, new RegExp(translate('Title')));
  });
});

test('no character of the longest values is lost', async () => {
  const services = await createTestServices();
  // No other text in the document has these letters, so each identifies one field.
  const letters = {
    title: 'б',
    organization: 'г',
    externalDocNo: 'д',
    handler: 'ж',
    archiveLocation: 'и',
    notes: '预',
    voidReason: 'ю',
  };
  const values = Object.entries(letters).map(([name, letter]) => [name, letter.repeat(RECORD_LIMITS[name])]);
  await insertTestRecords(services, 3, () => Object.fromEntries(values));

  const text = readPdfText(await printLedger(services));

  for (const [name, letter] of Object.entries(letters)) {
    expect([name, text.split(letter).length - 1]).toEqual([name, 3 * RECORD_LIMITS[name]]);
  }
});

test('2,000 characters of notes continue on the next page', async () => {
  const services = await createTestServices();
  const lines = Array.from({ length: 80 }, (_, index) => `Item ${1000 + index} was handed over`);
  await insertTestRecords(services, 1, () => ({ notes: lines.join('\n').slice(0, RECORD_LIMITS.notes) }));

  const pages = readPageTexts(await printLedger(services));

  expect(pages[1]).toContain('Continued from the previous page');
  expect(pages.join(' ').match(/Item \d+/g)).toEqual(lines.slice(0, 77).map((line) => line.slice(0, 9)));
});
