import { expect } from '@playwright/test';

export const press = (within, name) => within.getByRole('button', { name }).click();

/** Picks an entry of the open menu, and then agrees to the question that it asks, if it asks one. */
export async function pickFromMenu(page, entry, confirmLabel?) {
  await press(page.getByRole('dialog'), entry);
  if (confirmLabel) await press(page.getByRole('alertdialog'), confirmLabel);
  await expect(page.getByRole('dialog')).toHaveCount(0);
}
