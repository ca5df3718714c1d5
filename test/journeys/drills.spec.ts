import { centreOf, choose, dragWithoutDropping, press } from './support/courtTools';
import { expect, test } from './support/fixtures';

const piece = (page, name) => centreOf(page.getByRole('img', { name, exact: true }));

async function tapShots(page, ...positions) {
  await choose(page, 'Shots');
  for (const position of positions) await page.getByTestId('board').click({ position });
}

async function saveDrill(page, name) {
  await press(page, 'Save');
  await page.getByLabel('Drill name').fill(name);
  await press(page.getByRole('dialog'), 'Save');
  await expect(page.getByRole('dialog')).toBeHidden();
}

test('a touch drag moves the shuttle', async ({ openApp }) => {
  const page = await openApp(null, '/board', { hasTouch: true });
  const target = await centreOf(page.getByTestId('board'));
  await expect.poll(async () => (await piece(page, 'Shuttle')).y).toBeGreaterThan(target.y);
  const start = await piece(page, 'Shuttle');
  const devTools = await page.context().newCDPSession(page);
  const sendTouch = (type, ...touchPoints) =>
    devTools.send('Input.dispatchTouchEvent', { type, touchPoints });

  await sendTouch('touchStart', start);
  await sendTouch('touchMove', { x: start.x, y: target.y });
  await sendTouch('touchMove', target);
  await sendTouch('touchEnd');
  await expect.poll(() => piece(page, 'Shuttle')).toEqual(target);
});

test('pieces are dragged and arrows drawn, and the board plays back as a drill', async ({
  openApp,
  server,
}) => {
  const page = await openApp(await server.addUser(), '/board');
  await press(page, 'Formation');
  await press(page, 'Singles');
  await expect(page.getByRole('img', { name: /^Player/ })).toHaveCount(2);

  const base = await piece(page, 'Player A');
  const corner = { x: base.x - 90, y: base.y + 110 };
  await dragWithoutDropping(page, base, corner);
  await expect.poll(() => piece(page, 'Player A')).toEqual(corner);
  await page.mouse.up();
  await press(page, 'Undo');
  await expect.poll(() => piece(page, 'Player A')).toEqual(base);
  await page.mouse.click(base.x, base.y);
  await expect(page.getByRole('img', { name: 'Player A' })).toHaveCSS('outline-style', 'solid');
  await page.mouse.click(corner.x, corner.y);

  await choose(page, 'Arrow');
  await dragWithoutDropping(page, corner, base);
  await page.mouse.up();
  await expect(page.getByTestId('arrow')).toHaveCount(1);
  await press(page, 'Clear arrows and shots');
  await expect(page.getByTestId('arrow')).toHaveCount(0);
  await press(page, 'Undo');
  await tapShots(page, { x: 60, y: 60 }, { x: 220, y: 400 });

  await page.reload();
  await expect(page.getByTestId('arrow')).toHaveCount(1);
  await expect.poll(() => piece(page, 'Player A')).toEqual(corner);
  await saveDrill(page, 'Clear and drop');
  await press(page, 'Open');
  await expect(page.getByText('2 shots')).toBeVisible();
  await expect
    .poll(async () => (await piece(page, 'Shuttle')).y, { intervals: [100] })
    .toBeLessThan(250);
});

test('drills and a menu made offline reach another phone, and run on its timer', async ({
  openApp,
  server,
}) => {
  const user = await server.addUser();
  const page = await openApp(user, '/drills');
  await expect(page.getByText('No drills yet')).toBeVisible();
  await page.route('**/api/**', (route) => route.abort());
  for (const name of ['Clears', 'Drops']) {
    await press(page, 'New drill');
    await tapShots(page, { x: 60, y: 60 });
    await saveDrill(page, name);
  }

  await page.getByRole('tab', { name: 'Practice menus' }).click();
  await press(page, 'New menu');
  await page.getByLabel('Menu name').fill('Tuesday');
  await press(page, 'Save');
  await expect(page.getByText('Add at least one drill.')).toBeVisible();
  for (const name of ['Clears', 'Drops']) {
    await page.getByRole('button', { name: /^Add a drill/ }).click();
    await choose(page, name);
  }
  const drops = page.getByTestId('menu-item').filter({ hasText: 'Drops' });
  await press(drops, 'Increase Time');
  await press(drops, 'More actions');
  await press(page, 'Move up');
  await expect(page.getByTestId('menu-item').first()).toContainText('Drops');
  await press(page, 'Save');
  await expect(page.getByText('2 drills · 7:10')).toBeVisible();

  await page.unrouteAll();
  await page.reload();
  await expect
    .poll(() => server.query('select name from practice_menus where user_id = $1', [user.id]))
    .toEqual([{ name: 'Tuesday' }]);

  const other = await openApp(user, '/drills');
  await other.getByRole('button', { name: /^Clears/ }).click();
  await press(other, 'Edit');
  await saveDrill(other, 'High clears');
  await press(other, 'Back');
  await other.getByRole('tab', { name: 'Practice menus' }).click();
  await press(other, 'Start Tuesday');
  await expect(other.getByText('Next: Drops')).toBeVisible();
  await press(other, 'Pause');
  await press(other, 'Skip ahead');
  await expect(other.getByRole('timer')).toHaveText('3:30');
  await press(other, 'Skip ahead');
  await expect(other.getByText('Next: High clears')).toBeVisible();

  await page.getByRole('button', { name: /^Drops/ }).click();
  await press(page, 'Delete');
  await expect(page.getByRole('button', { name: 'Undo' })).toBeVisible();
  await page.reload();
  await page.getByRole('tab', { name: 'Practice menus' }).click();
  await expect(page.getByText('1 drill · 3:10')).toBeVisible();
});
