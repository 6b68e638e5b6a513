import { createAdmCategory, saveFormat } from '../../../tests/support/register/numberingSetup';
import { createIncomingRecord } from '../../../tests/support/recordBuilders';
import { createTestServices, type TestServices } from '../../../tests/support/testServices';
import { setNextSerial } from './nextNumbers';

let services: TestServices;

beforeEach(async () => {
  services = await createTestServices({ now: '2026-03-18T09:41' });
});

async function takeNumber(overrides?: Parameters<typeof createIncomingRecord>[1]) {
  return (await createIncomingRecord(services, overrides)).registerNo;
}

describe('after a shared sequence is replaced by one for each category', () => {
  beforeEach(async () => {
    await saveFormat(services, { sharesSequence: true });
    await takeNumber({ manualNumber: 'IN-2026-GEN-0005' });
  });

  test('a new category starts at 1', async () => {
    await saveFormat(services);

    expect(await takeNumber({ categoryId: await createAdmCategory(services) })).toBe('IN-2026-ADM-0001');
  });

  test('a new category continues after the shared sequence when a typed number had its code', async () => {
    await takeNumber({ manualNumber: 'IN-2026-ADM-0006' });
    await saveFormat(services);

    expect(await takeNumber({ categoryId: await createAdmCategory(services) })).toBe('IN-2026-ADM-0007');
  });

  test('a new category continues after the shared sequence once that is used again', async () => {
    await saveFormat(services);
    const categoryId = await createAdmCategory(services);
    await takeNumber({ categoryId });
    await saveFormat(services, { sharesSequence: true });
    await takeNumber();
    await saveFormat(services);

    expect(await takeNumber({ categoryId })).toBe('IN-2026-ADM-0007');
  });
});

describe('after a continuous sequence is replaced by yearly ones', () => {
  const YEARLY_FORMAT = { pattern: '{YEAR}-{SERIAL}' };

  beforeEach(async () => {
    await saveFormat(services, { pattern: '{SERIAL}' });
    await takeNumber({ manualNumber: 'IN-0005' });
  });

  test.each([
    ['the year of its use continues after it', '2026-03-02', 'IN-2026-0006'],
    ['a later year starts at 1', '2027-01-01', 'IN-2027-0001'],
    ['an earlier year starts at 1', '2025-12-31', 'IN-2025-0001'],
  ])('%s', async (_rule, documentDate, expectedNo) => {
    await saveFormat(services, YEARLY_FORMAT);

    expect(await takeNumber({ documentDate })).toBe(expectedNo);
  });

  test('the year of a backdated record continues after it', async () => {
    await takeNumber({ documentDate: '2025-12-31' });
    await saveFormat(services, YEARLY_FORMAT);

    expect(await takeNumber({ documentDate: '2025-12-31' })).toBe('IN-2025-0007');
  });

  test('a new category starts at 1', async () => {
    await saveFormat(services);

    expect(await takeNumber({ categoryId: await createAdmCategory(services) })).toBe('IN-2026-ADM-0001');
  });

  test('a year in which only its next number was set continues after it', async () => {
    services.clock.setNow('2027-01-04T09:00');
    const sequence = { direction: 'in', sequenceYear: 0, sequenceCategoryCode: '' } as const;
    await setNextSerial(services, { sequence, nextSerial: 412 });
    await saveFormat(services, YEARLY_FORMAT);

    expect(await takeNumber({ documentDate: '2027-01-04' })).toBe('IN-2027-0412');
  });

  test('the next year starts at 1 although a record had a mistyped future year', async () => {
    await takeNumber({ documentDate: '2062-03-02' });
    services.clock.setNow('2027-01-04T09:00');
    await saveFormat(services, YEARLY_FORMAT);

    expect(await takeNumber({ documentDate: '2027-01-04' })).toBe('IN-2027-0001');
  });

  test('the next year starts at 1 although a number with a mistyped future year joined it later', async () => {
    await takeNumber({ manualNumber: 'No. 6', documentDate: '2062-03-02' });
    await saveFormat(services, { pattern: 'No. {SERIAL}', hasDirectionPrefix: false });
    await saveFormat(services, YEARLY_FORMAT);

    expect(await takeNumber({ documentDate: '2027-01-04' })).toBe('IN-2027-0001');
  });

  test('the next year starts at 1 although the clock was in a future year for one record', async () => {
    services.clock.setNow('2062-03-02T09:00');
    await takeNumber({ documentDate: '2062-03-02' });
    services.clock.setNow('2026-03-19T09:00');
    await takeNumber();
    await saveFormat(services, YEARLY_FORMAT);

    expect(await takeNumber({ documentDate: '2027-01-04' })).toBe('IN-2027-0001');
  });
});
