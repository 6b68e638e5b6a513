import { createIncomingRecord, createOutgoingRecord } from '../../../tests/support/recordBuilders';
import {
  createAdmCategory,
  saveFormat,
  setDefaultNextSerial,
} from '../../../tests/support/register/numberingSetup';
import { createTestServices, type TestServices } from '../../../tests/support/testServices';
import { describeError } from '../errors/domainError';
import { getRecord } from '../records/getRecord';
import { setNextSerial } from './nextNumbers';

let services: TestServices;
let admId: string;

beforeEach(async () => {
  services = await createTestServices();
  admId = await createAdmCategory(services);
});

async function takeNumber(overrides?: Parameters<typeof createIncomingRecord>[1]) {
  return (await createIncomingRecord(services, overrides)).registerNo;
}

describe('a format', () => {
  test.each([
    {
      expected: 'IN-2026-ADM-0001',
      serial: 1,
      pattern: '{YEAR}-{CAT}-{SERIAL}',
      serialPadding: 4,
      hasDirectionPrefix: true,
    },
    { expected: '15/2026/QĐ-UBND', serial: 15, pattern: '{SERIAL}/{YEAR}/QĐ-UBND', serialPadding: 1 },
    {
      expected: '001/ADM/III/2026',
      serial: 1,
      pattern: '{SERIAL}/{CAT}/{MONTH_ROMAN}/{YEAR}',
      serialPadding: 3,
    },
    { expected: '国办发〔2026〕7号', serial: 7, pattern: '国办发〔{YEAR}〕{SERIAL}号', serialPadding: 1 },
    { expected: '0000412/2026', serial: 412, pattern: '{SERIAL}/{YEAR}', serialPadding: 7 },
    { expected: '2603-00000009', serial: 9, pattern: '{YY}{MONTH}-{SERIAL}', serialPadding: 8 },
  ])('produces $expected', async ({ expected, serial, ...format }) => {
    await saveFormat(services, { hasDirectionPrefix: false, sharesSequence: true, ...format });
    const sequence = { direction: 'in', sequenceYear: 2026, sequenceCategoryCode: '' } as const;
    await setNextSerial(services, { sequence, nextSerial: serial });

    expect(await takeNumber({ categoryId: admId })).toBe(expected);
  });

  test('without a category token shares one sequence', async () => {
    await saveFormat(services, { pattern: '{YEAR}-{SERIAL}' });
    await takeNumber();

    expect(await takeNumber({ categoryId: admId })).toBe('IN-2026-0002');
  });

  test('without a year token does not restart', async () => {
    await saveFormat(services, { pattern: '{CAT}-{SERIAL}' });
    await takeNumber();

    expect(await takeNumber({ documentDate: '2027-01-01' })).toBe('IN-GEN-0002');
  });

  test('applies to its own direction only', async () => {
    await saveFormat(services, { pattern: '{SERIAL}' });

    expect((await createOutgoingRecord(services)).registerNo).toBe('OUT-2026-GEN-0001');
  });

  test.each([
    ['{YEAR}-{DAY}-{SERIAL}', '{DAY} is not a known'],
    ['{YEAR-{SERIAL}', '{YEAR is not a known'],
    ['{YEAR}-{CAT}', 'Add {SERIAL}'],
    ['{SERIAL}-{SERIAL}', 'only once'],
    [`{SERIAL}${'x'.repeat(53)}`, 'at most 60 characters'],
  ])('with the pattern %s is refused, with the cause', async (pattern, expectedMessage) => {
    const error = await saveFormat(services, { pattern }).catch((thrown) => thrown);

    expect(describeError(services.localization.t, error)).toMatch(expectedMessage);
  });
});

describe('a format change', () => {
  test('alters no existing number', async () => {
    const record = await createIncomingRecord(services);

    await saveFormat(services, { pattern: '{SERIAL}/{YEAR}' });

    expect((await getRecord(services.database, record.id)).registerNo).toBe('IN-2026-GEN-0001');
  });

  test('to a shared sequence continues after the highest category', async () => {
    await takeNumber({ manualNumber: 'IN-2026-GEN-0005' });
    await takeNumber({ categoryId: admId });

    await saveFormat(services, { sharesSequence: true });

    expect(await takeNumber({ categoryId: admId })).toBe('IN-2026-ADM-0006');
  });

  test('to a sequence for each category continues after the shared one', async () => {
    await saveFormat(services, { sharesSequence: true });
    await takeNumber({ manualNumber: 'IN-2026-GEN-0005' });

    await saveFormat(services, { sharesSequence: false });

    expect(await takeNumber({ categoryId: admId })).toBe('IN-2026-ADM-0006');
  });

  test('that is reverted before any save leaves no gap', async () => {
    await takeNumber({ manualNumber: 'IN-2026-GEN-0005' });
    await takeNumber({ categoryId: admId });

    await saveFormat(services, { sharesSequence: true });
    await saveFormat(services, { sharesSequence: false });

    expect(await takeNumber({ categoryId: admId })).toBe('IN-2026-ADM-0002');
  });

  test('keeps a next number that was set before it', async () => {
    await setDefaultNextSerial(services, 412);

    await saveFormat(services, { pattern: '{SERIAL}' });

    expect(await takeNumber()).toBe('IN-0412');
  });

  test('does not override a next number that is lowered after it', async () => {
    await saveFormat(services, { sharesSequence: true });
    await takeNumber({ manualNumber: 'IN-2026-GEN-4120' });
    await saveFormat(services, { sharesSequence: false });

    await setDefaultNextSerial(services, 412);

    expect(await takeNumber()).toBe('IN-2026-GEN-0412');
  });

  test('continues after earlier numbers that fit only the new format', async () => {
    await takeNumber({ manualNumber: '15/2026/QĐ-UBND' });

    await saveFormat(services, {
      pattern: '{SERIAL}/{YEAR}/QĐ-UBND',
      serialPadding: 1,
      hasDirectionPrefix: false,
    });

    expect(await takeNumber()).toBe('16/2026/QĐ-UBND');
  });
});
