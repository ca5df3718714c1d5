import { expect } from '@playwright/test';

/** From the sign-in screen, with the code that the server really mailed. */
export async function signInByMail(page, server, email) {
  await page.getByLabel('E-mail address').fill(email);
  await page.getByRole('button', { name: 'Send me a code' }).click();
  await expect(page.getByLabel('Code', { exact: true })).toBeVisible();
  await page.getByLabel('Code', { exact: true }).fill(server.lastCodeFor(email));
  await page.getByRole('button', { name: 'Sign in', exact: true }).click();
}

export async function fillFirstProfile(page, name) {
  await page.getByLabel('Display name').fill(name);
  await page.getByRole('radio', { name: 'Woman' }).click();
  await page.getByRole('radio', { name: 'Intermediate' }).click();
  await page.getByRole('button', { name: 'Get started' }).click();
}
