import { randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import { expect, test } from './support/fixtures';
import { pickFromMenu, press } from './support/pressing';

async function smallClub(server) {
  const [aiko, ben] = await Promise.all(
    ['Aiko', 'Ben'].map((displayName) => server.addUser({ displayName })),
  );
  const { id: groupId } = await server.addGroup(aiko, { members: [ben] });
  const say = (user, body) =>
    user.api.sendMessage({ params: { groupId, messageId: randomUUID() }, body: { body } });
  return { aiko, ben, groupId, say };
}

const bubble = (page, name) => page.getByRole('button', { name, exact: true });

async function send(page, text) {
  await page.getByRole('textbox', { name: 'Message' }).fill(text);
  await press(page, 'Send');
}

test('two people chat, and delete, report and block', async ({ openApp, server }) => {
  const { aiko, ben, groupId, say } = await smallClub(server);
  for (let n = 1; n <= 55; n++) await say(aiko, `Notice ${n}`);
  const member = await openApp(ben, '/groups');
  const admin = await openApp(aiko, `/groups/${groupId}?tab=chat`);

  await test.step('unread messages are counted, and older ones load on scrolling', async () => {
    await expect(member.getByRole('tab', { name: 'Groups 55' })).toBeVisible();
    await press(member, 'Chat of Sakura Club (55)');
    await expect(bubble(member, 'Notice 55')).toBeInViewport();
    await expect.poll(() => ben.api.listUnreadChats()).toEqual([]);
    await member.getByTestId('chat-messages').hover();
    await expect(async () => {
      await member.mouse.wheel(0, -1500);
      await expect(bubble(member, 'Notice 1')).toBeInViewport({ timeout: 300 });
    }).toPass({ intervals: [0] });
  });

  await test.step('a message whose answer is lost arrives once', async () => {
    await member.route('**/messages/*', (route) => route.fetch().then(() => route.abort()), {
      times: 1,
    });
    const resent = member.waitForResponse(
      (response) => /messages\//.test(response.url()) && response.ok(),
    );
    await send(member, 'I will bring <b>shuttles</b>');
    await resent;
    await expect(bubble(member, 'I will bring <b>shuttles</b>')).toBeInViewport();
    await expect(bubble(admin, 'I will bring <b>shuttles</b>')).toBeInViewport();
  });

  await test.step('a reported message is deleted from both open chats', async () => {
    await press(member, 'Notice 55');
    await pickFromMenu(member, 'Report to admins', 'Report');
    await press(admin, '1 reported message');
    await press(admin, 'Delete');
    await press(admin.getByRole('alertdialog'), 'Delete');
    await expect(admin.getByText('Nothing to review')).toBeVisible();
    await expect(member.getByText('Message deleted')).toBeVisible();
    await expect(bubble(member, 'Notice 55')).toBeHidden();
  });

  await press(member, 'Notice 54');
  await pickFromMenu(member, 'Block', 'Block');
  await expect(member.getByTestId('chat-messages').getByRole('button')).toHaveText([
    'I will bring <b>shuttles</b>',
  ]);

  await member.context().setOffline(true);
  await expect(member.getByRole('status').getByText('You are offline').first()).toBeVisible();
  await expect(member.getByRole('textbox', { name: 'Message' })).not.toBeEditable();
});

test('a friend made by link is added to a group', async ({ openApp, server }) => {
  const { aiko, ben } = await smallClub(server);
  const admin = await openApp(aiko, '/more');
  await press(admin, 'Friends');
  await press(admin, 'My QR code and link');
  const link = await admin.getByText(/\/friend\//).textContent();

  const stranger = await openApp(await server.addUser({ displayName: 'Chie' }), '/scan');
  await expect(stranger.getByText('The camera is not available')).toBeVisible();
  await stranger.getByLabel('Or paste a link').fill(link);
  await press(stranger, 'Open the link');
  await press(stranger, 'Send friend request');
  await expect(stranger.getByText('Your request is waiting')).toBeVisible();

  await press(admin, 'Back');
  await press(admin, 'Accept');
  await expect(admin.getByText('My friends')).toBeVisible();
  await press(admin, 'Back');
  await admin.getByRole('tab', { name: 'Groups' }).click();
  await press(admin, /^Sakura Club/);
  await press(admin, 'Invite');
  await press(admin, 'Add from friends');
  await admin.getByRole('checkbox', { name: 'Chie' }).click();
  await press(admin, 'Add to group');
  await expect(admin.getByRole('button', { name: 'Chie' })).toBeVisible();
  await stranger.goto('/groups');
  await expect(stranger.getByText('3 members')).toBeVisible();

  await press(admin, 'Ben');
  await pickFromMenu(admin, 'Send friend request');
  await expect.poll(() => ben.api.listFriends()).toMatchObject([{ status: 'received' }]);
});

test('an only admin exports her data, hands over, and deletes her account', async ({
  openApp,
  server,
}) => {
  const { aiko, ben, groupId, say } = await smallClub(server);
  await say(aiko, 'Thank you all');
  const page = await openApp(aiko, '/account');

  const download = page.waitForEvent('download');
  await press(page, 'Export my data');
  expect(JSON.parse(await readFile(await (await download).path(), 'utf8'))).toMatchObject({
    account: { email: aiko.email },
    chat: { messages: [{ body: 'Thank you all' }] },
  });

  await expect(page.getByRole('button', { name: 'Delete my account' })).toBeDisabled();
  await press(page, 'Choose who takes over');
  await press(page, 'Ben');
  await pickFromMenu(page, 'Hand over the group', 'Hand over');
  await expect(page.getByRole('button', { name: /Ben.*Owner/ })).toBeVisible();
  await press(page, 'Back');
  await press(page, 'Delete my account');
  await press(page, 'Delete for good');
  await expect(page.getByText('Your account has been deleted')).toBeVisible();
  await expect(page.getByLabel('E-mail address')).toBeVisible();
  expect(await page.evaluate(() => JSON.stringify(localStorage))).not.toContain(aiko.id);

  const heir = await openApp(ben, `/groups/${groupId}?tab=chat`);
  await expect(heir.getByTestId('chat-messages')).toContainText('Deleted accountThank you all');
});
