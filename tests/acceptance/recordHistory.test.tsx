import { screen } from '@testing-library/react-native';

import type { RegisterRecord } from '../../src/domain/records/record';
import { updateRecord } from '../../src/domain/records/updateRecord';
import { launchOnRecordDetail } from '../support/app/detailActions';
import { pressButton } from '../support/app/userActions';
import { createIncomingRecord } from '../support/recordBuilders';
import { createTestServices, type TestServices } from '../support/testServices';

let services: TestServices;
let record: RegisterRecord;

beforeEach(async () => {
  services = await createTestServices();
  record = await createIncomingRecord(services, { handler: 'J. Rivera' });
});

test('a status change appears at once, with its old and new value and its time', async () => {
  await launchOnRecordDetail(services, record.id);
  services.clock.setNow('2026-03-18T14:05:00');

  await pressButton('Mark in progress');

  expect(
    await screen.findByLabelText('Status changed from “Pending” to “In progress”, 18 Mar 2026, 14:05'),
  ).toBeOnTheScreen();
});

test('the full history lists every entry, newest first', async () => {
  for (const handler of ['A', 'B', 'C'])
    await updateRecord(services, { recordId: record.id, input: { handler } });
  await launchOnRecordDetail(services, record.id);

  await pressButton('Full history, 4 entries');
  await screen.findByText(/History cannot be edited/);

  expect(screen.getAllByLabelText(/, 18 Mar 2026/).map((row) => row.props['aria-label'])).toEqual([
    expect.stringContaining('Handler changed from “B” to “C”'),
    expect.stringContaining('Handler changed from “A” to “B”'),
    expect.stringContaining('Handler changed from “J. Rivera” to “A”'),
    expect.stringContaining('Registered: IN-2026-GEN-0001'),
  ]);
});
