import { expect, test } from 'vitest';

import { avatarColors, colors, statusTones, textTones, washes } from '@/theme';

function channels(color) {
  return color.startsWith('#')
    ? [...color.match(/\w\w/g).map((pair) => parseInt(pair, 16)), 1]
    : color.match(/[\d.]+/g).map(Number);
}

/** The colour that results from laying each layer over the one before. */
function flatten(layers) {
  return layers
    .map(channels)
    .reduce((below, above) => below.map((value, i) => value + (above[i] - value) * above[3]));
}

function luminance(layers) {
  const [red, green, blue] = flatten(layers).map((value) =>
    value <= 10 ? value / 3294 : ((value / 255 + 0.055) / 1.055) ** 2.4,
  );
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function contrast(text, ...ground) {
  const [darker, lighter] = [luminance([...ground, text]), luminance(ground)].sort((a, b) => a - b);
  return (lighter + 0.05) / (darker + 0.05);
}

const darkTones = Object.entries(textTones).filter(([name]) => !name.startsWith('onDark'));

test.each(darkTones)('%s text holds 4.5 to 1 on every wash', (_, text) => {
  for (const wash of Object.values(washes))
    expect(contrast(text, wash)).toBeGreaterThanOrEqual(4.5);
});

test.each(Object.entries(statusTones))(
  'a %s chip is readable over pure white',
  (_, { fill, text }) => {
    expect(contrast(textTones[text], colors.white, fill)).toBeGreaterThanOrEqual(4.5);
  },
);

test('captions over a white photo, initials and filled buttons are readable', () => {
  const ratios = [
    contrast(colors.onDarkSecondary, colors.white, colors.scrim),
    contrast(colors.onDark, colors.dangerFill),
    ...avatarColors.map((color) => contrast(colors.text, color)),
  ];
  expect(Math.min(...ratios)).toBeGreaterThanOrEqual(4.5);
});
