import { fireEvent, screen } from '@testing-library/react-native';
import { FlatList } from 'react-native';

import type { NewRecord } from '../../../src/domain/records/insertRecords';
import { insertLetters } from '../register/bulkInserts';
import { createTestServices } from '../testServices';
import { renderApp } from './renderApp';
import { fillField, openTab, pressControl } from './userActions';

/** Launches the app with "Letter 1" to "Letter N", one for each element of `records`. */
export async function renderLetters(records: Partial<NewRecord>[]) {
  const services = await createTestServices();
  await insertLetters(services, records.length, (index) => ({ ...records[index] }));
  return renderApp(services);
}

/** A row's label starts with the record's title. */
function matchRow(title: string): RegExp {
  return new RegExp(`^${title},`);
}

export function findRow(title: string) {
  return screen.findByLabelText(matchRow(title));
}

export function queryRow(title: string) {
  return screen.queryByLabelText(matchRow(title));
}

export function openRow(title: string) {
  return pressControl('button', matchRow(title));
}

export async function longPressRow(title: string) {
  fireEvent(await findRow(title), 'longPress');
  await screen.findByText('1 selected');
}

export function toggleRow(title: string) {
  return pressControl('checkbox', matchRow(title));
}

/** The titles of the rows on screen, top to bottom. */
export function listRowTitles(): string[] {
  const rows = screen.queryAllByLabelText(/^[^,]+, (IN|OUT)-/);
  return rows.map((row) => String(row.props.accessibilityLabel).replace(/,.*/, ''));
}

/** Tests have no layout, so the list never scrolls by itself and mounts only its first rows. */
export function getList() {
  return screen.UNSAFE_getByType(FlatList);
}

export async function searchFor(query: string) {
  await openTab('Search');
  await fillField('Search records', query);
}
