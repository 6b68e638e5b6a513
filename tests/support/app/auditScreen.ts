import { listUnlabelledControls } from './accessibilityAudit';
import { listBareStrings } from './textAudit';

/** Whole-app tests call this before each press and at their end, so it sees every screen that they visit. */
export function auditScreen() {
  expect(listUnlabelledControls()).toEqual([]);
  expect(listBareStrings()).toEqual([]);
}
