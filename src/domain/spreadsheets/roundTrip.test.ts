import fc from 'fast-check';

import { readExportFile } from '../../../tests/support/exports/pdfInspection';
import { importFile, listRecordFields } from '../../../tests/support/importRuns';
import { getDefaultCategoryId } from '../../../tests/support/recordBuilders';
import { createTestServices } from '../../../tests/support/testServices';
import { CATALOGS } from '../../i18n/localization';
import { createCategory } from '../categories/categories';
import { addDays } from '../dates/calendarDates';
import { createRecord } from '../records/createRecord';
import { DIRECTIONS, RECORD_LIMITS, RECORD_STATUSES } from '../records/record';
import { voidRecord } from '../records/voidRecord';
import { exportSpreadsheet } from './exportSpreadsheet';

/** Text that a spreadsheet program, a parser or the importer could take for something else. */
const AWKWARD_TEXTS = [
  ...['=1+1', "'=1", "''+1", "'a", '-', '@', 'N/A', '00417', '3/4', '1E5', 'TRUE', '2026-03-02', '#REF!'],
  ...['"', '","', 'a;b;c;d', '\t', '\n', '\r\n', ' ', '<b>&amp;</b>', '<![CDATA[x]]>', '_x0041_', '\\n'],
  ...['Total', 'Sender', 'Title', 'Incoming', 'Sở Tài chính', '预算', 'عقد', '😀'],
  ...['同上', 'ditto', 'a\u00a0b', ','],
];

function buildText(limit: number) {
  const fragment = fc.oneof(fc.constantFrom(...AWKWARD_TEXTS), fc.string({ unit: 'grapheme', maxLength: 8 }));
  const shortText = fc.array(fragment, { maxLength: 3 }).map((fragments) => fragments.join(''));
  return fc
    .oneof({ weight: 9, arbitrary: shortText }, { weight: 1, arbitrary: fc.constant('😀'.repeat(limit)) })
    .filter((text) => Array.from(text).length <= limit);
}

function buildRequiredText(limit: number) {
  return buildText(limit).filter((text) => text.trim() !== '');
}

const dates = fc.integer({ min: -50_000, max: 3000 }).map((dayCount) => addDays('2026-01-01', dayCount));

const recordSeeds = fc.record({
  direction: fc.constantFrom(...DIRECTIONS),
  title: buildRequiredText(RECORD_LIMITS.title),
  organization: buildRequiredText(RECORD_LIMITS.organization),
  documentDate: dates,
  externalDocNo: buildText(RECORD_LIMITS.externalDocNo),
  letterDate: fc.option(dates),
  handler: buildText(RECORD_LIMITS.handler),
  signer: buildText(RECORD_LIMITS.signer),
  status: fc.constantFrom(...RECORD_STATUSES),
  archiveLocation: buildText(RECORD_LIMITS.archiveLocation),
  notes: buildText(RECORD_LIMITS.notes),
  deadlineDayCount: fc.option(fc.nat(90)),
  numberPrefix: fc.option(fc.constantFrom('00', '=', '办发〔2026〕', '3/'), { freq: 2 }),
  isInSecondCategory: fc.boolean(),
  voidReason: fc.option(buildRequiredText(RECORD_LIMITS.voidReason), { freq: 2 }),
});

const ledgers = fc.record({
  seeds: fc.array(recordSeeds, { minLength: 1, maxLength: 10, size: 'max' }),
  category: fc.record({ code: fc.constantFrom('FIN', 'NA', '007', '1E5'), name: buildRequiredText(60) }),
  exportsOneDirection: fc.boolean(),
  languageTag: fc.constantFrom(...Object.keys(CATALOGS)),
});

type Ledger = typeof ledgers extends fc.Arbitrary<infer Value> ? Value : never;

async function createLedger({ seeds, category, languageTag }: Ledger) {
  const services = await createTestServices({ languageTag });
  const defaultCategoryId = await getDefaultCategoryId(services);
  const secondCategory = await createCategory(services, category);
  for (const [index, seed] of seeds.entries()) {
    const { deadlineDayCount, numberPrefix, isInSecondCategory, voidReason, ...fields } = seed;
    const record = await createRecord(services, {
      ...fields,
      categoryId: isInSecondCategory ? secondCategory.id : defaultCategoryId,
      deadline: deadlineDayCount === null ? null : addDays(fields.documentDate, deadlineDayCount),
      manualNumber: numberPrefix === null ? undefined : `${numberPrefix}${index}`,
    });
    if (voidReason !== null) await voidRecord(services, { recordId: record.id, reason: voidReason });
  }
  return services;
}

/** A new install has named GEN in its own language, and an import never renames a category. */
function omitDefaultCategoryName<Fields extends { categoryCode?: string }>(fields: Fields) {
  return fields.categoryCode === 'GEN' ? { ...fields, categoryName: undefined } : fields;
}

test.each(['csv', 'xlsx'] as const)(
  'every field of a %s export imports into a new install',
  async (format) => {
    const property = fc.asyncProperty(ledgers, async (ledger) => {
      const services = await createLedger(ledger);
      const direction = ledger.exportsOneDirection ? ledger.seeds[0]?.direction : undefined;
      const exportFile = await exportSpreadsheet(services, { filter: { direction }, format, title: 'Mail' });
      const newServices = await createTestServices();

      await importFile(newServices, {
        name: `Mail.${format}`,
        bytes: await readExportFile(services, exportFile),
      });

      const exportedFields = (await listRecordFields(services)).filter(
        (fields) => !direction || fields.direction === direction,
      );
      expect((await listRecordFields(newServices)).map(omitDefaultCategoryName)).toEqual(
        exportedFields.map(omitDefaultCategoryName),
      );
    });

    // Shrinking opens two registers for each attempt, which outlasts the test timeout.
    await fc.assert(property, { seed: 6, numRuns: 30, endOnFailure: true });
  },
);
