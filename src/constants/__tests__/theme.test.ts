import { PALETTES } from '../theme';

const SURFACES_OF_INK = {
  text: ['ground', 'card', 'accentTint', 'yellow', 'green', 'blue', 'pink'],
  quiet: ['ground', 'card', 'accentTint'],
  accent: ['ground', 'card', 'accentTint'],
  onAccent: ['accent', 'danger'],
  good: ['card', 'goodTint'],
  danger: ['ground', 'card'],
};

function luminance(hex) {
  const [red, green, blue] = hex.match(/\w\w/g).map((pair) => {
    const level = parseInt(pair, 16) / 255;
    return level <= 0.04045 ? level / 12.92 : ((level + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function contrast(...colours) {
  const [dark, light] = colours.map(luminance).sort((a, b) => a - b);
  return (light + 0.05) / (dark + 0.05);
}

test.each(Object.entries(PALETTES))(
  'all text in the %s theme has a contrast of 4.5',
  (_, palette) => {
    const faint = Object.entries(SURFACES_OF_INK).flatMap(([ink, surfaces]) =>
      surfaces
        .filter((surface) => contrast(palette[ink], palette[surface]) < 4.5)
        .map((surface) => `${ink} on ${surface}`),
    );
    expect(faint).toEqual([]);
  },
);
