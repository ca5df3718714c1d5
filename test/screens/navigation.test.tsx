import { useReturnPath } from '@hanekumi/mobile/store/returnPath';
import { router } from 'expo-router';
import { act, fireEvent, screen } from 'expo-router/testing-library';
import { renderApp, wait } from '../app/renderApp';
import { pressButton } from './support/pairings';

test('going back after joining from the scanner returns to the groups', async () => {
  const { fake } = await renderApp('/groups');
  const group = fake.world.addGroup({});
  fake.handlers.acceptInvite = () => ({
    groupId: group.id,
    groupName: group.name,
    wasMember: false,
  });
  await pressButton('Join with a QR code');
  const inviteUrl = `http://localhost/invite/${'a'.repeat(32)}`;
  fireEvent.changeText(screen.getByLabelText('Or paste a link'), inviteUrl);
  await pressButton('Open the link');
  expect(screen).toHavePathname(`/groups/${group.id}`);

  await pressButton('Back');
  expect(screen).toHavePathname('/groups');
});

test('a notification opens one screen while a court tool has opened a signed-in one', async () => {
  await renderApp('/more');
  await pressButton('Timer');
  act(() => router.push('/settings'));
  await act(async () => useReturnPath.setState({ path: '/unsent' }));
  await wait(100);
  await pressButton('Back');
  expect(screen).toHavePathname('/settings');
});
