import { button, dialog } from './ui.js';

export async function closeSession(page) {
  await button(page, 'Close session').click();
  await button(dialog(page), 'Close session').click();
}

/** Types a number on the grading keypad, and taps the length or reason that saves it. */
export async function enterLine(page, number, tile) {
  for (const digit of String(number)) await button(page, digit).click();
  await button(page, tile).click();
}
