import { joinLinkRoute, joinLinkUrl } from './joinLinks';

test.each([
  [joinLinkUrl('https://club.example', 'invite', 'ab12'), '/invite/ab12'],
  [joinLinkUrl('http://192.168.1.4:8081', 'friend', 'ab12'), '/friend/ab12'],
  ['hanekumi://invite/ab12', '/invite/ab12'],
  [' https://club.example/invite/ab12/?openExternalBrowser=1\n', '/invite/ab12'],
  ['招待です。https://club.example/invite/ab12からどうぞ', '/invite/ab12'],
  ['https://club.example/invite/', null],
  ['https://club.example/invite/ab12/../../account', '/invite/ab12'],
  ['https://shop.example/coupon?next=/invite/ab12', null],
  ['WIFI:S:gym;;', null],
])('%j leads to %j', (text, route) => {
  expect(joinLinkRoute(text)).toBe(route);
});
