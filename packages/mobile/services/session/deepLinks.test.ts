import { getProtectedPath } from './deepLinks';

test.each([
  ['https://club.example/events/42', '/events/42'],
  ['http://localhost:8081/groups/7?tab=chat', '/groups/7?tab=chat'],
  ['hanekumi://matches/new', '/matches/new'],
  ['hanekumi:///friends', '/friends'],
  ['https://club.example', null],
  ['hanekumi://timer', null],
  ['hanekumi://sign-in-return?code=1', null],
])('the protected path of %s is %s', (url, expected) => {
  expect(getProtectedPath(url)).toBe(expected);
});
