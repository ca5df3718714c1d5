import { BOARD_FORMATIONS, boardSchema, distanceBetween, playbackTracks, withPieceMoved } from '.';

const board = BOARD_FORMATIONS.doublesDefence;

test('every formation can be saved, and a piece off the floor cannot', () => {
  for (const formation of Object.values(BOARD_FORMATIONS))
    expect(boardSchema.parse(formation)).toEqual(formation);
  expect(boardSchema.safeParse(withPieceMoved(board, 4, { x: 9, y: 1 })).success).toBe(false);
});

test('the nearest player in the half meets each shot, then recovers', () => {
  // D is closer to the first shot than B is, but across the net.
  const [a, b, c, d, shuttle] = playbackTracks({
    ...board,
    path: [
      [3, 7],
      [1.6, 1.1],
    ],
  });
  expect(distanceBetween(b[1], shuttle[1])).toBeCloseTo(0.9);
  expect(b[2]).toEqual(b[0]);
  expect([a[1], d[1]]).toEqual([a[0], d[0]]);
  expect(c[2]).toEqual({ x: 1.6, y: 1.1 });
});
