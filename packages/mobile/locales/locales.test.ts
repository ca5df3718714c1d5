import { en } from './en';
import { ja } from './ja';

function flatten(texts, path = '') {
  return Object.entries(texts).flatMap(([key, value]) =>
    typeof value === 'string' ? [[path + key, value]] : flatten(value, `${path}${key}.`),
  );
}

/** English may spell out a count of one, where Japanese has a single form. */
function placeholders([key, text]) {
  const names = Array.from(text.matchAll(/{{\s*(\w+)/g), ([, name]) => name);
  const needed = names.filter((name) => !(name === 'count' && key.endsWith('_one')));
  return [key, [...new Set(needed)].sort()];
}

test('both languages have the same keys, with the same placeholders', () => {
  const [english, japanese] = [en, ja].map((texts) =>
    Object.fromEntries(flatten(texts).map(placeholders)),
  );
  expect(japanese).toEqual(english);
});
