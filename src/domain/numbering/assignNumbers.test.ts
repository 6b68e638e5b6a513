import {
  createIncomingRecord,
  createOutgoingRecord,
  getDefaultCategoryId,
} from '../../../tests/support/recordBuilders';
import {
  createAdmCategory,
  renumberRecord,
  saveFormat,
  setDefaultNextSerial,
} from '../../../tests/support/register/numberingSetup';
import { createTestServices, type TestServices } from '../../../tests/support/testServices';
import { describeError } from '../errors/domainError';
import { deleteRecord } from '../records/deleteRecord';
import { assignNumbers } from './assignNumbers';
import { listCounters } from './counters';
import { previewNumber } from './previewNumber';
import { freeNumbers } from './retireNumbers';

let services: TestServices;

beforeEach(async () => {
  services = await createTestServices();
});

async function takeNumber(overrides?: Parameters<typeof createIncomingRecord>[1]) {
  return (await createIncomingRecord(services, overrides)).registerNo;
}

function getRefusal(manualNumber: string) {
  return takeNumber({ manualNumber }).catch((error) => describeError(services.localization.t, error));
}

/** Assigns to the record ids `record-0`, `record-1` and so on. Undefined requests an automatic number. */
async function assignBatch(registerNos: (string | undefined)[]) {
  const fields = {
    direction: 'in',
    documentDate: '2026-03-02',
    categoryId: await getDefaultCategoryId(services),
  } as const;
  const requests = registerNos.map((registerNo, index) => ({
    ...fields,
    recordId: `record-${index}`,
    registerNo,
  }));
  return services.database
    .transaction()
    .execute((transaction) => assignNumbers(transaction, requests, '2026-03-02T09:00:00.000Z'));
}

describe('automatic numbers', () => {
  test('count separately for each category', async () => {
    await takeNumber();

    expect(await takeNumber({ categoryId: await createAdmCategory(services) })).toBe('IN-2026-ADM-0001');
  });

  test('count separately for each year', async () => {
    await takeNumber();

    expect(await takeNumber({ documentDate: '2027-01-01' })).toBe('IN-2027-GEN-0001');
  });

  test('count separately for each direction', async () => {
    await takeNumber();

    expect((await createOutgoingRecord(services)).registerNo).toBe('OUT-2026-GEN-0001');
  });

  test('grow from 9999 to 10000', async () => {
    await setDefaultNextSerial(services, 9999);

    expect([await takeNumber(), await takeNumber()]).toEqual(['IN-2026-GEN-9999', 'IN-2026-GEN-10000']);
  });

  test('skip a text that another sequence produced', async () => {
    await saveFormat(services, { pattern: '{YY}-{SERIAL}' });
    await takeNumber({ documentDate: '1926-03-02' });

    expect(await takeNumber()).toBe('IN-26-0002');
  });

  test('are not used up by a preview', async () => {
    const input = {
      direction: 'in',
      documentDate: '2026-03-02',
      categoryId: await getDefaultCategoryId(services),
    } as const;

    const previewNo = await previewNumber(services.database, input);

    expect(await takeNumber()).toBe(previewNo);
  });
});

describe('a given number', () => {
  test('moves the counter up when it fits the format', async () => {
    await takeNumber({ manualNumber: 'IN-2026-GEN-0040' });

    expect(await takeNumber()).toBe('IN-2026-GEN-0041');
  });

  test('never moves the counter down', async () => {
    await setDefaultNextSerial(services, 412);
    await takeNumber({ manualNumber: 'IN-2026-GEN-0007' });

    expect(await takeNumber()).toBe('IN-2026-GEN-0412');
  });

  test('moves the counter of the year that it contains', async () => {
    await takeNumber({ manualNumber: 'IN-2025-GEN-0040', documentDate: '2026-01-02' });

    expect(await takeNumber({ documentDate: '2025-12-31' })).toBe('IN-2025-GEN-0041');
  });

  test('does not move the counter of its record’s year when it contains another', async () => {
    await takeNumber({ manualNumber: 'IN-2025-GEN-0040', documentDate: '2026-01-02' });

    expect(await takeNumber()).toBe('IN-2026-GEN-0001');
  });

  test('moves no counter when it does not fit the format', async () => {
    await takeNumber({ manualNumber: 'Annex 40' });

    expect(await takeNumber()).toBe('IN-2026-GEN-0001');
  });

  test.each([
    ['case', 'Décision 7', 'DÉCISION 7'],
    ['composition', 'Décision 7', 'De\u0301cision 7'],
    ['width', 'A-7', 'Ａ－７'],
    ['an invisible character', 'A-7', 'A-\u200b7'],
  ])('is refused when it differs from one in use only by %s', async (_difference, usedNo, typedNo) => {
    await takeNumber({ manualNumber: usedNo, title: 'Budget' });

    expect(await getRefusal(typedNo)).toBe('Number already used by Budget');
  });

  test('is refused when it belonged to a deleted record', async () => {
    const record = await createIncomingRecord(services);
    await deleteRecord(services, record.id);

    expect(await getRefusal(record.registerNo)).toMatch('IN-2026-GEN-0001 belonged to a deleted record');
  });

  test('is refused when its record was renumbered', async () => {
    const record = await createIncomingRecord(services);
    await renumberRecord(services, record.id);

    expect(await getRefusal(record.registerNo)).toMatch('renumbered to IN-2026-GEN-0002');
  });

  test.each([' ', 'N'.repeat(101)])('is refused when it is blank or too long', async (registerNo) => {
    await expect(assignBatch([registerNo])).rejects.toMatchObject({ code: 'numbering.errors.invalidNumber' });
  });

  test('may equal a number of the other direction', async () => {
    await createOutgoingRecord(services, { manualNumber: '7/2026' });

    expect(await takeNumber({ manualNumber: '7/2026' })).toBe('7/2026');
  });
});

describe('a batch', () => {
  test('continues its automatic numbers after its given ones', async () => {
    const registerNos = await assignBatch([undefined, 'IN-2026-GEN-0005', undefined]);

    expect(registerNos).toEqual(['IN-2026-GEN-0006', 'IN-2026-GEN-0005', 'IN-2026-GEN-0007']);
  });

  test('is refused when it gives one number twice', async () => {
    await expect(assignBatch(['A-1', 'a-1'])).rejects.toMatchObject({
      code: 'numbering.errors.taken.repeated',
    });
  });

  test('can be freed, which restores the counters', async () => {
    await setDefaultNextSerial(services, 412);
    const counters = await listCounters(services.database);
    await assignBatch(['IN-2026-GEN-0412', 'IN-2026-GEN-0900']);

    await services.database
      .transaction()
      .execute((transaction) => freeNumbers(transaction, { recordIds: ['record-0', 'record-1'], counters }));

    expect(await takeNumber()).toBe('IN-2026-GEN-0412');
  });
});
