import { colors, pulse, theme } from '../../src/config/theme';

const channels = hex =>
  hex
    .match(/\w\w/g)
    .slice(0, 3)
    .map(pair => parseInt(pair, 16) / 255);

function luminance(rgb) {
  const [r, g, b] = rgb.map(c =>
    c <= 0.04045 ? c / 12.92 : ((c + 0.055) / 1.055) ** 2.4,
  );
  return 0.2126 * r + 0.7152 * g + 0.0722 * b;
}

const contrast = (light, dark) =>
  (luminance(light) + 0.05) / (luminance(dark) + 0.05);

test.each(['text', 'secondaryText', 'red', 'yellow', 'green', 'grey'])(
  '%s has 7:1 against the background, and under the text on it',
  name => {
    for (const dark of [colors.background, colors.textOnFill]) {
      expect(
        contrast(channels(colors[name]), channels(dark)),
      ).toBeGreaterThanOrEqual(7);
    }
  },
);

test('text keeps 7:1 on a red tile at the height of its pulse', () => {
  const wash = channels(colors.red).map(channel => channel * pulse.strongest);
  expect(colors.background).toBe('#000000');
  expect(contrast(channels(colors.text), wash)).toBeGreaterThanOrEqual(7);
});

test('Paper is given greys only, and no type under 14 pt', () => {
  const { elevation, ...flat } = theme.colors;
  const tinted = Object.values({ ...elevation, ...flat }).filter(
    hex => new Set(channels(hex)).size > 1,
  );
  expect(tinted).toEqual([]);
  expect(Object.values(theme.fonts).filter(font => font.fontSize < 14)).toEqual(
    [],
  );
});
