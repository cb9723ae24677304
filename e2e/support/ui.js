import { expect } from '@playwright/test';

// Screens under the one in front stay in the page, hidden. Role queries pass over them; text queries must be told to.

export const button = (scope, name) => scope.getByRole('button', { name, exact: true });
export const tab = (scope, name) => scope.getByRole('tab', { name, exact: true });
export const choice = (scope, name) => scope.getByRole('radio', { name, exact: true });
/** A filter, whatever count follows its name. */
export const chip = (scope, name) => scope.getByRole('radio', { name });
export const field = (scope, label) => scope.getByLabel(label, { exact: true }).filter({ visible: true });
export const text = (scope, words) => scope.getByText(words).filter({ visible: true });
export const byId = (scope, testId) => scope.getByTestId(testId).filter({ visible: true });
export const row = (scope, words) => byId(scope, 'row').filter({ hasText: words });
export const dialog = (page) => page.getByRole('dialog').last();

/** Types into text and date fields, by their labels. */
export async function fill(scope, values) {
  for (const [label, value] of Object.entries(values)) await field(scope, label).fill(String(value));
}

/** Chooses in a picker. `scope` narrows the search for the picker itself, for instance to one line. */
export async function pick(page, label, option, scope = page) {
  await scope.getByRole('combobox', { name: label, exact: true }).click();
  // The screen below can hold a choice of the same name, and is there before the picker's list is.
  await choice(page, option).and(page.getByTestId('option')).last().click();
}

/** Waits until the queue is empty and the tablet has heard from the server. */
export const synced = (page) => expect(page.getByTestId('sync-state')).toContainText('Synced');

/** Signs in as a user does, waits for the first sync, and then opens `path` if given. */
export async function signIn(page, { email, password }, path) {
  await page.goto('/');
  await fill(page, { Email: email, Password: password });
  await button(page, 'Sign in').click();
  await synced(page);
  if (path) await page.goto(path);
}
