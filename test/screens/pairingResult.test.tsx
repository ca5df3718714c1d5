import { randomUUID } from 'node:crypto';
import { printAsync } from 'expo-print';
import { screen } from 'expo-router/testing-library';
import { Share } from 'react-native';
import { getPlayerNames, pressButton, renderSavedSession, swapByTaps } from './support/pairings';

jest.mock('expo-print', () => ({ printAsync: jest.fn() }));

test('a swap made offline survives a restart', async () => {
  const app = await renderSavedSession();
  await app.setOffline(true);
  await swapByTaps('p0', 'p4');
  await app.restart();
  expect(await screen.findByText('Local')).toBeOnTheScreen();
  expect(getPlayerNames()).toEqual(['p4', 'p1', 'p2', 'p3', 'p0']);
});

test('undo restores a regenerated round', async () => {
  await renderSavedSession();
  const originalNames = getPlayerNames();
  await pressButton('Regenerate');
  expect(getPlayerNames()).not.toEqual(originalNames);
  await pressButton('Undo');
  expect(getPlayerNames()).toEqual(originalNames);
});

test('undo cannot revert a swap made before a round was marked as played', async () => {
  await renderSavedSession();
  await swapByTaps('p0', 'p4');
  await pressButton('Mark played');
  await pressButton('Undo');
  expect(screen.getByText('Round 1 of 2')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Undo' })).toBeDisabled();
});

test('a member sees no editing controls', async () => {
  await renderSavedSession({ canEdit: false });
  expect(getPlayerNames()).toHaveLength(5);
  expect(screen.queryByRole('button', { name: /p0|Regenerate|Mark played/ })).toBeNull();
});

test('choosing the shared version in a conflict discards the local swap', async () => {
  const { fake, request } = await renderSavedSession();
  const revisions = [...request.body.revisions, { writer: randomUUID(), edit: 1 }];
  fake.world.savePairing({ ...request, body: { ...request.body, revisions } });
  await swapByTaps('p0', 'p4');
  await pressButton('Compare versions');
  await pressButton('Use shared');
  await pressButton('Discard');
  expect(screen.getByText('Synced')).toBeOnTheScreen();
  expect(getPlayerNames()).toEqual(['p0', 'p1', 'p2', 'p3', 'p4']);
});

test('a rejected save shows its reason and keeps the edit', async () => {
  const { fake } = await renderSavedSession();
  fake.refusals.savePairingSession = 'too_many_pairings';
  await swapByTaps('p0', 'p4');
  expect(screen.getByText(/5,000 sets of pairings/)).toBeOnTheScreen();
  expect(getPlayerNames()[0]).toBe('p4');
});

test('a session deleted offline leaves the list at once', async () => {
  const app = await renderSavedSession();
  await app.setOffline(true);
  await pressButton('More actions');
  await pressButton('Delete pairings');
  await pressButton('Delete');
  await app.restart('/pairings');
  expect(await screen.findByText('No pairings yet')).toBeOnTheScreen();
});

test('a round is shared as plain text', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });
  await renderSavedSession();
  await pressButton('More actions');
  await pressButton('Share round 1');
  expect(share).toHaveBeenCalledWith({
    message: expect.stringMatching(/\n\nRound 1\nCourt 1: p0 & p1 vs p2 & p3\nResting: p4$/),
  });
});

test('printing sends one table per round', async () => {
  await renderSavedSession();
  await pressButton('More actions');
  await pressButton('Print');
  const [{ html }] = printAsync.mock.lastCall;
  expect(html.match(/<caption>.*?<\/caption>/g)).toEqual([
    '<caption>Round 1</caption>',
    '<caption>Round 2</caption>',
  ]);
});
