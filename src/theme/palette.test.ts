import { palettes, type PaletteColor } from './palette';

const NON_TEXT_COLORS = [
  'background',
  'card',
  'popover',
  'subtle',
  'border',
  'primary',
  'onPrimary',
  'warningSquiggle',
  'scrim',
];

/** WCAG's relative luminance of a `#rrggbb` color. */
function getLuminance(color: string) {
  const [red, green, blue] = [1, 3, 5]
    .map((offset) => parseInt(color.slice(offset, offset + 2), 16) / 255)
    .map((channel) => (channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrast(first: string, second: string) {
  const ratio = (getLuminance(first) + 0.05) / (getLuminance(second) + 0.05);
  return Math.max(ratio, 1 / ratio);
}

test.each([
  ['light', 'background'],
  ['light', 'card'],
  ['dark', 'background'],
  ['dark', 'card'],
] as const)('every %s text color has a contrast of 4.5 on %s', (colorScheme, surface) => {
  const palette = palettes[colorScheme];
  const textColors = Object.keys(palette).filter(
    (name) => !NON_TEXT_COLORS.includes(name),
  ) as PaletteColor[];

  expect(textColors.filter((name) => getContrast(palette[name], palette[surface]) < 4.5)).toEqual(
    [],
  );
});
