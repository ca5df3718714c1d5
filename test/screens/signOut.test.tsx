import { shareFile } from '@hanekumi/mobile/services/files/shareFile';
import { storeSessionDraft } from '@hanekumi/mobile/services/pairings/sessionDrafts';
import { deleteRecords } from '@hanekumi/mobile/services/records/recordWrites';
import { namePlayer, scoreRally, useScoreboard } from '@hanekumi/mobile/store/scoreboard';
import { useStrategyBoard } from '@hanekumi/mobile/store/strategyBoard';
import { startTimer, useTimer } from '@hanekumi/mobile/store/timer';
import { BOARD_FORMATIONS, DEFAULT_TIMER_PLAN, planSegments } from '@hanekumi/shared';
import { File } from 'expo-file-system';
import { act, fireEvent, screen } from 'expo-router/testing-library';
import { shareAsync } from 'expo-sharing';
import { aCost } from '../api/recordBuilders';
import { renderApp, wait } from '../app/renderApp';
import { pairingRequest } from '../pairing/sessions';
import { pressButton } from './support/pairings';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

async function signOut() {
  await pressButton('Sign out');
  fireEvent.press(screen.getAllByRole('button', { name: 'Sign out' }).at(-1));
  await screen.findByLabelText('E-mail address');
  await wait(200);
}

test('signing out warns of unsaved pairings', async () => {
  await renderApp('/more');
  const { params, body } = pairingRequest(null);
  await act(() => storeSessionDraft({ id: params.sessionId, session: body }));
  await pressButton('Sign out');
  expect(screen.getByText(/unsaved pairings/)).toBeOnTheScreen();
});

test('signing out clears the content of the court tools', async () => {
  await renderApp('/more');
  namePlayer(0, 0, 'Aiko');
  scoreRally(0);
  useStrategyBoard.setState({ board: BOARD_FORMATIONS.singles });
  startTimer({ segments: planSegments(DEFAULT_TIMER_PLAN), menu: { name: 'Monday', drills: [] } });
  await signOut();
  expect(useScoreboard.getState().names.flat()).toEqual(['', '', '', '']);
  expect(useScoreboard.getState().log.game.rallies).toEqual([]);
  expect(useStrategyBoard.getState().board).toEqual(BOARD_FORMATIONS.doublesServe);
  expect(useTimer.getState().run).toBeNull();
});

test('signing out withdraws the offer to undo a deletion', async () => {
  await renderApp('/more');
  await act(() => deleteRecords(aCost()));
  expect(screen.getByRole('button', { name: 'Undo' })).toBeOnTheScreen();
  await signOut();
  expect(screen.queryByRole('button', { name: 'Undo' })).toBeNull();
});

test('signing out deletes an exported file from the cache', async () => {
  await renderApp('/more');
  await shareFile({ name: 'attendance.csv', mimeType: 'text/csv', text: 'Aiko,yes' });
  const file = new File(shareAsync.mock.lastCall[0]);
  expect(file.exists).toBe(true);
  await signOut();
  expect(file.exists).toBe(false);
});
