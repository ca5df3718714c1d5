import { randomUUID } from 'node:crypto';
import { grantOperator } from '@hanekumi/server/src/modules/operators/operators.service';

/** Signs a new operator in to the console, on a laptop. */
export async function openConsole({ server, openApp }, options = {}) {
  const email = `${randomUUID().slice(0, 8)}@example.com`;
  await grantOperator(server.db, email);
  const laptop = { viewport: { width: 1180, height: 820 }, isMobile: false };
  const page = await openApp(null, '/admin', { ...laptop, ...options });

  await page.locator('[type=email]').fill(email);
  await page.getByRole('button').click();
  await page.locator('[name=code]').waitFor();
  await page.locator('[name=code]').fill(server.lastCodeFor(email));
  await page.getByRole('button').click();
  await page.getByRole('banner').waitFor();
  return page;
}
