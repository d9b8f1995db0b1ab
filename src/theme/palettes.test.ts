import { patientPalette, staffPalette } from './palettes';

function luminance(hex) {
  const [red, green, blue] = hex.match(/\w\w/g).map((pair) => {
    const value = parseInt(pair, 16) / 255;
    return value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function contrast(pair) {
  const [darker, lighter] = pair.map(luminance).sort((a, b) => a - b);
  return (lighter + 0.05) / (darker + 0.05);
}

test.each([
  ['patient light', patientPalette('light')],
  ['patient dark', patientPalette('dark')],
  ['staff light', staffPalette('light')],
  ['staff dark', staffPalette('dark')],
])('every text of the %s palette has a contrast of 4.5 on its ground', (_, colors) => {
  const pairs = [
    [colors.onPrimary, colors.primary],
    [colors.onForward, colors.forward],
    [colors.onDanger, colors.danger],
    [colors.onHeader, colors.headerTo],
    [colors.textSecondary, colors.page],
    [colors.textSecondary, colors.card],
    ...Object.values(colors.tones).flatMap(({ ink, tint }) =>
      [tint, colors.page, colors.card].map((ground) => [ink, ground]),
    ),
  ];
  expect(pairs.filter((pair) => contrast(pair) < 4.5)).toEqual([]);
});
