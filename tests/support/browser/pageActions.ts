import type { Page } from '@playwright/test';

type Name = string | RegExp;
type Role = Parameters<Page['getByRole']>[0];

/** A string matches the whole name. Of several visible matches, the last is the one on top. */
export function getControl(page: Page, role: Role, name: Name) {
  return page.getByRole(role, { name, exact: true }).filter({ visible: true }).last();
}

export function pressButton(page: Page, name: Name) {
  return getControl(page, 'button', name).click();
}

export function openTab(page: Page, name: Name) {
  return getControl(page, 'tab', name).click();
}

/** Presses the back button of the stack header. */
export function goBack(page: Page) {
  return page.getByLabel(/back$/i).filter({ visible: true }).last().click();
}

export function fillField(page: Page, label: Name, text: string) {
  return page.getByLabel(label, { exact: true }).filter({ visible: true }).last().fill(text);
}

export function answerDialog(page: Page, name: Name) {
  return page.getByTestId('dialog').getByRole('button', { name, exact: true }).click();
}

/** Presses the button whose name contains `fieldLabel`, then picks `date` (`YYYY-MM-DD`). */
export async function pickDate(page: Page, fieldLabel: Name, date: string) {
  await page.getByRole('button', { name: fieldLabel }).first().click();
  await page.getByTestId('date-picker').getByRole('textbox').fill(date);
  await page.getByTestId('date-picker').getByRole('button', { name: 'OK' }).click();
}
