import { screen } from '@testing-library/react-native';

import { renderApp } from './app/renderApp';
import { openTab, pressButton } from './app/userActions';
import type { TestFile } from './spreadsheetFiles';
import type { TestServices } from './testServices';

export async function chooseFile(file: TestFile, seededServices?: TestServices) {
  const services = await renderApp(seededServices);
  services.documentPicker.queuedFiles.push(file);
  await openTab('Settings');
  await pressButton('Import a spreadsheet');
  await pressButton('Choose a file');
  return services;
}

export async function continueTo(heading: string | RegExp) {
  await pressButton('Continue');
  await screen.findByRole('heading', { name: heading });
}

export async function openColumns(file: TestFile, seededServices?: TestServices) {
  const services = await chooseFile(file, seededServices);
  await continueTo('Check the columns');
  return services;
}

export async function openPreview(file: TestFile, seededServices?: TestServices) {
  const services = await openColumns(file, seededServices);
  await continueTo(/ready$|^Nothing to add$/);
  return services;
}

export async function runImport() {
  await pressButton(/^Import [\d,]+ records?$/);
  await screen.findByRole('heading', { name: /imported$/ });
}
