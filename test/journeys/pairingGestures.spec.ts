import { pairingRequest } from '../pairing/sessions';
import { nightSetup } from '../pairing/setups';
import { expect, test } from './support/fixtures';
import {
  expectVisibleRound,
  getButton,
  getPlayerTile,
  readRound,
  swapNames,
} from './support/pairings';

const TOUCH_DEVICE = { hasTouch: true, isMobile: true };
const MOVE_STEP_COUNT = 8;

async function openSession({ openApp, server }, courtCount, contextOptions = {}) {
  const user = await server.addUser();
  const setup = nightSetup('-'.repeat(4 * courtCount + 1), courtCount, 3);
  const { id } = await user.api.savePairingSession(pairingRequest(null, setup));
  const page = await openApp(user, `/pairings/${id}`, contextOptions);
  return { page, round: await readRound(page, 1) };
}

async function getTileCentre(page, name) {
  const { x, y, width, height } = await getPlayerTile(page, name).boundingBox();
  return { x: x + width / 2, y: y + height / 2 };
}

/** Playwright's touchscreen only taps, so this sends touch events through the DevTools protocol. */
async function startTouch(page, startPoint) {
  const client = await page.context().newCDPSession(page);
  const sendEvent = (type, touchPoints) =>
    client.send('Input.dispatchTouchEvent', { type, touchPoints });
  let position = startPoint;
  await sendEvent('touchStart', [position]);
  return {
    async moveTo(target) {
      for (let step = 1; step <= MOVE_STEP_COUNT; step++) {
        const interpolate = (axis) =>
          position[axis] + ((target[axis] - position[axis]) * step) / MOVE_STEP_COUNT;
        await sendEvent('touchMove', [{ x: interpolate('x'), y: interpolate('y') }]);
      }
      position = target;
    },
    release: () => sendEvent('touchEnd', []),
  };
}

test('a mouse drag swaps a player with one who rests, and undo reverts it', async ({
  openApp,
  server,
}) => {
  const { page, round } = await openSession({ openApp, server }, 2);
  const [source, target] = [round.playing[0], round.resting[0]];
  await getPlayerTile(page, source).dragTo(getPlayerTile(page, target), { steps: MOVE_STEP_COUNT });
  await expectVisibleRound(page, swapNames(round, source, target));

  await getButton(page, 'Undo').click();
  await expectVisibleRound(page, round);
});

test('a touch drag auto-scrolls to a court below the screen', async ({ openApp, server }) => {
  const { page, round } = await openSession({ openApp, server }, 6, TOUCH_DEVICE);
  const [source, target] = [round.playing[0], round.playing.at(-1)];
  await expect(getPlayerTile(page, target)).not.toBeInViewport();

  const touch = await startTouch(page, await getTileCentre(page, source));
  await expect(page.getByTestId('drag-overlay')).toBeAttached();
  await touch.moveTo({ x: 200, y: 760 });
  await page.waitForFunction(
    (element) => element.scrollTop + element.clientHeight >= element.scrollHeight - 1,
    await page.getByTestId('round-page').elementHandle(),
  );
  await touch.moveTo(await getTileCentre(page, target));
  await touch.release();
  await expectVisibleRound(page, swapNames(round, source, target));
});

test('a swipe across the tiles shows the next round and swaps nobody', async ({
  openApp,
  server,
}) => {
  const { page, round } = await openSession({ openApp, server }, 2, TOUCH_DEVICE);
  // A paused clock keeps a slow machine from turning the swipe into a long press.
  await page.clock.install();
  await page.clock.pauseAt(Date.now() + 60_000);
  const touch = await startTouch(page, await getTileCentre(page, round.playing[2]));
  await touch.moveTo(await getTileCentre(page, round.playing[0]));
  await touch.release();
  await page.clock.resume();

  await expect(page.getByRole('heading', { name: 'Round 2 of 3' })).toBeVisible();
  expect(await readRound(page, 1)).toEqual(round);
});
