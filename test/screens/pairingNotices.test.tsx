import { storeSessionDraft } from '@hanekumi/mobile/services/pairings/sessionDrafts';
import { api } from '@hanekumi/mobile/services/api/api';
import { router } from 'expo-router';
import { act, screen } from 'expo-router/testing-library';
import { renderApp } from '../app/renderApp';
import { pairingRequest } from '../pairing/sessions';
import { pressButton } from './support/pairings';

async function renderWithEvent() {
  const { fake } = await renderApp('/more', { arrange: ({ world }) => world.addEvent() });
  const [event] = await api.listUpcomingEvents();
  return { world: fake.world, event };
}

test('an admin is told of a second session of the event, and can switch members to it', async () => {
  const { world, event } = await renderWithEvent();
  const ownSession = world.savePairing(pairingRequest(event));
  const laterSession = world.savePairing({ ...pairingRequest(event), userId: world.addUser().id });
  act(() => router.push(`/pairings/${ownSession.id}`));
  await pressButton('Compare and choose');
  await pressButton('Switch to B');
  await screen.findByText('Members see these pairings.');
  expect(world.pairings.get(laterSession.id).isActive).toBe(true);
  expect(screen).toHavePathname(`/pairings/${laterSession.id}`);
});

test('the setup warns that generating replaces the unsaved session of the event', async () => {
  const { event } = await renderWithEvent();
  const { params, body } = pairingRequest(event);
  await act(() => storeSessionDraft({ id: params.sessionId, session: body }));
  act(() => router.push(`/pairings/new?eventId=${event.id}`));
  expect(await screen.findByText(/Generating new ones replaces them/)).toBeOnTheScreen();
});
