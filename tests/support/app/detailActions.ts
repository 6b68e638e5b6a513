import { screen } from '@testing-library/react-native';

import { buildAppLink } from '../../../src/domain/links/appLinks';
import type { TestServices } from '../testServices';
import { waitForRecordDetail } from './recordFormActions';
import { renderApp } from './renderApp';
import { pressButton } from './userActions';

/** Launches the app as a scanned label does. */
export function launchWithRecordLink(services: TestServices, recordId: string) {
  services.links.initialUrl = buildAppLink({ screen: 'record', recordId });
  return renderApp(services);
}

export async function launchOnRecordDetail(services: TestServices, recordId: string) {
  await launchWithRecordLink(services, recordId);
  await waitForRecordDetail();
}

export async function chooseMenuAction(name: 'Export PDF' | 'Print label' | 'Void' | 'Delete') {
  await pressButton('More actions');
  await pressButton(name);
}

export function findCurrentStatus(name: string) {
  return screen.findByRole('radio', { name, checked: true });
}
