import { changedPixels } from './regions';

const STATIC_CAMERA = { x: 0, y: 0 };
const createFrame = (luma) => ({ width: 32, height: 32, pixels: new Uint8Array(1024).fill(luma) });

test('a 10% flicker on a bright floor changes no pixel', () => {
  expect(changedPixels(createFrame(200), createFrame(220), STATIC_CAMERA)).toEqual([]);
});

test('the same luma difference in a dark area changes pixels', () => {
  expect(changedPixels(createFrame(30), createFrame(50), STATIC_CAMERA)).not.toEqual([]);
});
