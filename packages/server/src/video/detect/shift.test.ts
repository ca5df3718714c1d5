import { findShift } from './shift';

test('a region without texture takes the prior shift', () => {
  const frame = { width: 32, height: 32, pixels: new Uint8Array(1024).fill(128) };
  const centreIndex = 16 * 32 + 16;
  const cameraShift = { x: 3, y: -2 };
  expect(findShift(frame, frame, [centreIndex], cameraShift)).toEqual(cameraShift);
});
