import { SEVERITIES } from '@lib/model/severity';
import { bandLook } from '@theme/severity';
import { colors } from '@theme/tokens';

const channels = (hex) => [1, 3, 5].map((start) => parseInt(hex.slice(start, start + 2), 16) / 255);
const over = (top, opacity, under) =>
  channels(top).map((value, index) => value * opacity + channels(under)[index] * (1 - opacity));

function luminance(rgb) {
  const [red, green, blue] = rgb.map((value) => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function contrast(text, background) {
  const [dark, light] = [luminance(channels(text)), luminance(background)].sort((a, b) => a - b);
  return (light + 0.05) / (dark + 0.05);
}

test.each(SEVERITIES)('%s text keeps a contrast of 4.5 on its fill and on its tinted badge', (band) => {
  const { fill, text, onFill } = bandLook[band];
  expect(contrast(onFill, channels(fill))).toBeGreaterThanOrEqual(4.5);
  expect(contrast(text, over(fill, 0.16, colors.card))).toBeGreaterThanOrEqual(4.5);
});

test('each band has a clearly larger marker than the one below, so that colour is not the only signal', () => {
  const sizes = SEVERITIES.map((band) => bandLook[band].markerSize);
  sizes.slice(1).forEach((size, index) => expect(size / sizes[index]).toBeGreaterThan(1.15));
});
