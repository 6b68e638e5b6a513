import fc from 'fast-check';

import { createIncomingRecord } from '../../../../tests/support/recordBuilders';
import { saveFormat, summarizeLog } from '../../../../tests/support/register/numberingSetup';
import { createTestServices, type TestServices } from '../../../../tests/support/testServices';
import { createCategory, listCategories } from '../../categories/categories';

const YEARS = [2025, 2026, 2062];

const operationArbitrary = fc.record({
  kind: fc.constantFrom('createRecord', 'createRecord', 'changeFormat', 'createCategory'),
  pattern: fc.constantFrom('{YEAR}-{CAT}-{SERIAL}', '{YEAR}-{SERIAL}', '{CAT}-{SERIAL}', '{SERIAL}'),
  sharesSequence: fc.boolean(),
  year: fc.constantFrom(...YEARS),
  categoryIndex: fc.nat(),
});

type Operation = typeof operationArbitrary extends fc.Arbitrary<infer Value> ? Value : never;

async function applyOperation(services: TestServices, operation: Operation) {
  const { kind, pattern, sharesSequence, year, categoryIndex } = operation;
  if (kind === 'changeFormat') return saveFormat(services, { pattern, sharesSequence });
  const categories = await listCategories(services.database);
  if (kind === 'createCategory')
    return createCategory(services, { code: `C${categories.length}`, name: 'New' });
  const categoryId = categories[categoryIndex % categories.length]?.id;
  return createIncomingRecord(services, { documentDate: `${year}-03-02`, categoryId });
}

test('automatic numbering shows no skipped serial, whatever formats and categories it passes through', async () => {
  const operations = fc.array(operationArbitrary, { minLength: 20, maxLength: 30 });
  const property = fc.asyncProperty(operations, async (operationList) => {
    const services = await createTestServices();
    for (const operation of operationList) await applyOperation(services, operation);

    const lines = await Promise.all(YEARS.map((year) => summarizeLog(services, { year })));

    expect(lines.flat().filter((line) => line.endsWith('skipped'))).toEqual([]);
  });

  await fc.assert(property, { seed: 5, numRuns: 10 });
});
