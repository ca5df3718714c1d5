import { selectLabelledPins } from './selectLabelledPins';

// One screen point is 0.001 degrees.
const VIEWPORT = { south: 35, north: 36, west: 139, east: 140 };
const MAP_SIZE = { width: 1000, height: 1000 };

const createMarker = (x, y) => ({ lat: 36 - y / 1000, lng: 139 + x / 1000 });
const select = (pins, clusters = []) => [
  ...selectLabelledPins({ pins, clusters }, VIEWPORT, MAP_SIZE),
];

test('a pin has no label when a cluster is just below it', () => {
  expect(select([createMarker(500, 500)], [createMarker(500, 560)])).toEqual([]);
});

test('a pin has a label when a cluster is just above it', () => {
  const pin = createMarker(500, 500);
  expect(select([pin], [createMarker(500, 440)])).toEqual([pin]);
});

test('only the first of two overlapping labels is shown', () => {
  const pins = [createMarker(500, 500), createMarker(600, 500)];
  expect(select(pins)).toEqual([pins[0]]);
});
