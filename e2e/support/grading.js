import { button } from './ui.js';

export const tab = (page, name) => page.getByRole('tab', { name, exact: true });

/** Types a number on the grading keypad, and taps the length or reason that saves it. */
export async function enterLine(page, number, tile) {
  for (const digit of String(number)) await button(page, digit).click();
  await button(page, tile).click();
}
