import { colors, gradients, tones } from './theme';

/** Relative luminance, as WCAG 2 defines it. */
function getLuminance(color: string) {
  const [red, green, blue] = [1, 3, 5]
    .map((index) => parseInt(color.slice(index, index + 2), 16) / 255)
    .map((channel) => (channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

// axe cannot measure text on a gradient, so the pairs are checked here too.
test.each([
  ...Object.values(gradients).flatMap((stops) => stops.map((stop) => [colors.textOnColor, stop])),
  ...Object.values(tones).map(({ foreground, background }) => [foreground, background]),
])('text of %s on %s has a contrast of at least 4.5', (foreground, background) => {
  const [darker, lighter] = [getLuminance(foreground), getLuminance(background)].sort(
    (first, second) => first - second,
  );
  expect((lighter + 0.05) / (darker + 0.05)).toBeGreaterThanOrEqual(4.5);
});
