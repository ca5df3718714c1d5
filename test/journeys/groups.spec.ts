import { fillFirstProfile, signInByMail } from './support/accounts';
import { pointCameraAt } from './support/camera';
import { expect, test } from './support/fixtures';
import { pickFromMenu, press } from './support/pressing';

const heading = (page, name) => page.getByRole('heading', { name, exact: true });

test('an expired invite says so and makes no member @acceptance-12', async ({
  openApp,
  server,
}) => {
  const [owner, visitor] = await Promise.all([server.addUser(), server.addUser()]);
  const group = await server.addGroup(owner);
  const invite = await owner.api.createInvite({ body: { groupId: group.id } });
  await server.query(
    `update invites set expires_at = expires_at - interval '7 days' where id = $1`,
    [invite.id],
  );

  const page = await openApp(visitor, invite.url);
  await expect(heading(page, 'Invite expired')).toBeVisible();
  expect(await visitor.api.listGroups()).toEqual([]);
  await press(page, 'Go to Home');
  await expect(page.getByRole('tab', { name: 'Home', selected: true })).toBeVisible();
});

test('a new club gains members by link and by QR code', async ({ openApp, server }) => {
  const admin = await openApp(await server.addUser({ displayName: 'Aiko' }), '/groups');
  await press(admin, 'Create a group');
  await admin.getByLabel('Group name').fill('Tuesday Club');
  await press(admin, 'Create group');
  await press(admin, 'Invite members');

  await test.step('a link survives sign-up, and admits one person', async () => {
    const newcomer = await openApp(null, await admin.getByText(/\/invite\//).textContent());
    await expect(newcomer.getByText('Sign in to join Tuesday Club')).toBeVisible();
    await signInByMail(newcomer, server, 'invited@example.com');
    await fillFirstProfile(newcomer, 'Chie');
    await expect(heading(newcomer, 'Tuesday Club')).toBeVisible();
    await expect(heading(admin, 'Invite expired')).toBeVisible();
  });

  await test.step('a fresh invite can be revoked', async () => {
    await press(admin, 'Make a new invite');
    await press(admin, 'Revoke');
    await press(admin.getByRole('alertdialog'), 'Revoke');
    await expect(heading(admin, 'Invite expired')).toBeVisible();
  });

  await test.step('a code for the whole gym is scanned off the screen', async () => {
    await press(admin, 'Invite several people');
    await admin.getByLabel('Number of people').fill('１２');
    await pickFromMenu(admin, 'Create invite');
    const scanner = await openApp(await server.addUser({ displayName: 'Dai' }), '/groups');
    await pointCameraAt(scanner, await admin.getByRole('img', { name: 'QR code' }).screenshot());
    await press(scanner, 'Join with a QR code');
    await expect(heading(scanner, 'Tuesday Club')).toBeVisible();
    await expect.poll(() => scanner.evaluate(() => window.cameraStream.active)).toBe(false);
    await expect(admin.getByRole('button', { name: '11 of 12 places left' })).toBeVisible();
  });

  await press(admin, 'Back');
  await admin.getByRole('tab', { name: 'Members' }).click();
  await expect(admin.getByRole('button', { name: /Aiko|Chie|Dai/ })).toHaveCount(3);
});

test('an owner arranges roles, hands over and leaves, and the heir deletes the group', async ({
  openApp,
  server,
}) => {
  const [aiko, ben, chie] = await Promise.all(
    ['Aiko', 'Ben', 'Chie'].map((displayName) => server.addUser({ displayName })),
  );
  const group = await server.addGroup(aiko, { members: [ben, chie] });
  const page = await openApp(aiko, `/groups/${group.id}?tab=members`);

  await press(page, 'More actions');
  await press(page, 'Rename group');
  await page.getByLabel('Group name').fill('Friday Club');
  await pickFromMenu(page, 'Save');
  await expect(heading(page, 'Friday Club')).toBeVisible();

  await press(page, 'Ben');
  await pickFromMenu(page, 'Make admin');
  await press(page, 'Chie');
  await pickFromMenu(page, 'Remove from group', 'Remove');
  await expect(page.getByText('2 members')).toBeVisible();
  await press(page, /Ben.*Admin/);
  await pickFromMenu(page, 'Hand over the group', 'Hand over');
  await expect(page.getByRole('button', { name: /Ben.*Owner/ })).toBeVisible();
  await press(page, 'More actions');
  await pickFromMenu(page, 'Leave group', 'Leave');
  await expect(heading(page, 'No groups yet')).toBeVisible();

  const heir = await openApp(ben, '/groups');
  await press(heir, /^Friday Club/);
  await press(heir, 'More actions');
  await pickFromMenu(heir, 'Delete group', 'Delete');
  await expect(heading(heir, 'No groups yet')).toBeVisible();
  expect(await server.query('select from groups where id = $1', [group.id])).toEqual([]);
});
