import { fireEvent, screen } from 'expo-router/testing-library';
import { renderApp, wait } from '../../app/renderApp';
import { pairingRequest } from '../../pairing/sessions';
import { nightSetup } from '../../pairing/setups';

export async function pressButton(name) {
  fireEvent.press(await screen.findByRole('button', { name }));
  await wait(200);
  // A menu action runs on a timer that starts once the sheet has rendered as closed.
  await wait(200);
}

/** Court order first, then the resting players. */
export const getPlayerNames = () =>
  screen.getAllByTestId('player-name').map((text) => text.props.children);

export async function swapByTaps(firstName, secondName) {
  await pressButton(`${firstName}, Level 3`);
  await pressButton(`${secondName}, Level 3`);
}

/** Opens a saved session whose first round is p0 and p1 against p2 and p3, with p4 resting. */
export async function renderSavedSession({ canEdit = true } = {}) {
  const request = pairingRequest(null, nightSetup('-----', 1, 2));
  request.body.result[0] = [{ teamA: ['p0', 'p1'], teamB: ['p2', 'p3'] }];
  const app = await renderApp(`/pairings/${request.params.sessionId}`, {
    arrange: ({ world }) => Object.assign(world.savePairing(request), { canEdit }),
  });
  await screen.findByText('Round 1 of 2');
  return { ...app, request };
}
