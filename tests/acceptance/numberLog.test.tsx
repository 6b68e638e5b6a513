import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { FlatList } from 'react-native';

import { deleteRecord } from '../../src/domain/records/deleteRecord';
import { waitForRecordDetail } from '../support/app/recordFormActions';
import { openSettingsScreen } from '../support/app/settingsActions';
import { pressButton, pressControl } from '../support/app/userActions';
import { readPdfText } from '../support/exports/pdfInspection';
import { createIncomingRecord, createOutgoingRecord } from '../support/recordBuilders';
import { insertTestRecords } from '../support/register/bulkInserts';
import { createAdmCategory, renumberRecord } from '../support/register/numberingSetup';
import { createTestServices } from '../support/testServices';

async function listLineLabels() {
  const lines = await screen.findAllByLabelText(/, (In use|Deleted|Renumbered|Skipped), /);
  return lines.map(({ props }) => props['aria-label'] ?? props.accessibilityLabel);
}

test('an empty log says when numbers appear', async () => {
  await openSettingsScreen('Number log');

  expect(await screen.findByText('No incoming numbers yet')).toBeOnTheScreen();
});

test('every serial has a line that says what became of it', async () => {
  const services = await createTestServices();
  await deleteRecord(services, (await createIncomingRecord(services)).id);
  const record = await createIncomingRecord(services, { manualNumber: 'IN-2026-GEN-0005', title: 'Lease' });
  await renumberRecord(services, record.id);

  await openSettingsScreen('Number log', services);

  expect(await listLineLabels()).toEqual([
    'IN-2026-GEN-0001, Deleted, Its record was deleted',
    '2–4, Skipped, 3 numbers not assigned',
    'IN-2026-GEN-0005, Renumbered, Renumbered to IN-2026-GEN-0006',
    'IN-2026-GEN-0006, In use, Lease',
  ]);
});

test('a line opens its record', async () => {
  const services = await createTestServices();
  await createIncomingRecord(services, { title: 'Lease' });
  await openSettingsScreen('Number log', services);

  await pressButton('IN-2026-GEN-0001, In use, Lease');
  await waitForRecordDetail();

  expect(await screen.findByRole('heading', { name: 'Lease' })).toBeOnTheScreen();
});

test('the direction and the year choose the log', async () => {
  const services = await createTestServices();
  await createOutgoingRecord(services);
  await createOutgoingRecord(services, { documentDate: '2025-12-30' });
  await openSettingsScreen('Number log', services);

  await pressControl('radio', 'Outgoing');
  await pressButton('Year, 2026');
  await pressControl('radio', '2025');

  expect(await screen.findByLabelText(/^OUT-2025-GEN-0001, In use/)).toBeOnTheScreen();
});

test('choosing a sequence hides the others', async () => {
  const services = await createTestServices();
  await createIncomingRecord(services, { title: 'Lease' });
  await createIncomingRecord(services, { categoryId: await createAdmCategory(services) });
  await openSettingsScreen('Number log', services);

  await pressButton('Sequence');
  await pressControl('radio', 'GEN · General');

  await waitFor(async () => expect(await listLineLabels()).toEqual(['IN-2026-GEN-0001, In use, Lease']));
});

test('the next page loads at the end of the list', async () => {
  const services = await createTestServices();
  await insertTestRecords(services, 150);
  await openSettingsScreen('Number log', services);
  await screen.findByLabelText(/^IN-2026-GEN-0001, In use/);
  const getLogList = () => screen.UNSAFE_getAllByType(FlatList).at(-1)!;
  expect(getLogList().props.data).toHaveLength(100);

  fireEvent(getLogList(), 'endReached');

  await waitFor(() => expect(getLogList().props.data).toHaveLength(150));
});

test('the log is shared as a PDF', async () => {
  const services = await createTestServices();
  await createIncomingRecord(services, { title: 'Lease' });
  await openSettingsScreen('Number log', services);

  await pressButton('Export');
  await pressButton('Share');

  await waitFor(() => expect(services.shareSheet.sharedFiles).toHaveLength(1));
  expect(readPdfText(services.shareSheet.sharedFiles[0]!.bytes)).toContain('IN-2026-GEN-0001 In use Lease');
});
