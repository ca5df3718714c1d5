import { findWebLinks } from './webLinks';

test.each([
  ['地図はhttps://maps.example/gym?id=3です。', ['https://maps.example/gym?id=3']],
  ['See the form (https://forms.example/a1).', ['https://forms.example/a1']],
  ['https://video.example/aB3_x-', ['https://video.example/aB3_x-']],
  ['http://a.example/ and again http://a.example/', ['http://a.example/']],
  ['Bring indoor shoes', []],
])('%j contains the links %j', (text, expectedLinks) => {
  expect(findWebLinks(text)).toEqual(expectedLinks);
});
