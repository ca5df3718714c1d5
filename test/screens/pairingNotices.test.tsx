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

test('a session links to the one that another admin saved later for the same event', async () => {
  const { world, event } = await renderWithEvent();
  const ownSession = world.savePairing(pairingRequest(event));
  const laterSession = world.savePairing({ ...pairingRequest(event), userId: world.addUser().id });
  act(() => router.push(`/pairings/${ownSession.id}`));
  await pressButton('Open the other set');
  expect(screen).toHavePathname(`/pairings/${laterSession.id}`);
});

test('the setup warns that generating replaces the unsaved session of the event', async () => {
  const { event } = await renderWithEvent();
  const { params, body } = pairingRequest(event);
  await act(() => storeSessionDraft({ id: params.sessionId, session: body }));
  act(() => router.push(`/pairings/new?eventId=${event.id}`));
  expect(await screen.findByText(/Generating new ones replaces them/)).toBeOnTheScreen();
});
