import { suggestShuttleSpeed } from '.';

test.each([
  [4, [-20, 9, 9.4]],
  [3.5, [9.5, 10, 14.4]],
  [3, [14.5, 20, 22.4]],
  [2, [22.5, 27.4]],
  [1, [27.5, 28, 45]],
])('speed %d is suggested at %j °C', (speed, temperatures) => {
  for (const celsius of temperatures) expect(suggestShuttleSpeed(celsius).speed).toBe(speed);
});
