import { fixedColors, palettes, tones } from './palettes';

function luminance(hex) {
  const [red, green, blue] = hex
    .match(/\w\w/g)
    .map((pair) => parseInt(pair, 16) / 255)
    .map((value) => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

/** WCAG's contrast ratio. */
function contrast(...colors) {
  const [darker, lighter] = colors.map(luminance).sort((a, b) => a - b);
  return (lighter + 0.05) / (darker + 0.05);
}

const on = (grounds, inks) => inks.flatMap((ink) => grounds.map((ground) => [ink, ground]));
const surfaces = ['page', 'card', 'inset', 'neutralTint'];
const tints = tones.map((tone) => `${tone}Tint`);

const textPairs = [
  ...on(surfaces, ['text', 'secondary', 'faint', ...tones]),
  ...on(tints, ['text', 'secondary', 'faint']),
  ...tones.map((tone) => [tone, `${tone}Tint`]),
  ...on([...tones, 'text'], ['onSolid']),
  ...on(['court', 'courtSurround'], ['courtLine', 'courtMark']),
];
const shapePairs = [
  ...on(surfaces, ['outline']),
  ...on(tints, tones),
  ...on(['card'], ['chartBar', 'chartBarMuted']),
];

describe.each(Object.entries(palettes))('the %s palette', (_, colors) => {
  const below = (least, pairs) =>
    pairs.filter(([ink, ground]) => contrast(colors[ink], colors[ground]) < least);

  test('keeps text at 4.5 on every ground', () => expect(below(4.5, textPairs)).toEqual([]));
  test('keeps outlines, icons and bars at 3', () => expect(below(3, shapePairs)).toEqual([]));
});

test('every level badge carries white text', () => {
  expect(fixedColors.levels.filter((fill) => contrast(fill, fixedColors.white) < 4.5)).toEqual([]);
});
