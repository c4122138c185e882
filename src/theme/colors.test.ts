import { DARK_THEME_COLORS, LIGHT_THEME_COLORS } from './colors';

const TEXT_BACKGROUNDS = {
  text: [
    'background',
    'gradientStart',
    'surface',
    'surfaceMuted',
    'surfaceSunken',
    'accentMuted',
    'highlight',
    'successMuted',
    'errorMuted',
  ],
  textMuted: ['background', 'gradientStart', 'surface', 'surfaceMuted'],
  onPrimary: ['primary'],
  onAccent: ['accent', 'accentStrong'],
  onEmphasis: ['surfaceEmphasis'],
  onEmphasisMuted: ['surfaceEmphasis'],
  accent: ['surfaceEmphasis'],
  onStatus: ['success', 'error', 'flag'],
  success: ['surface', 'successMuted'],
  error: ['surface', 'errorMuted'],
};

function computeLuminance(hexColor) {
  const [red, green, blue] = hexColor.match(/\w\w/g).map(hex => {
    const channel = parseInt(hex, 16) / 255;
    return channel <= 0.04045
      ? channel / 12.92
      : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

describe.each([
  ['light', LIGHT_THEME_COLORS],
  ['dark', DARK_THEME_COLORS],
])('the %s theme', (_, colors) => {
  const pairs = Object.entries(TEXT_BACKGROUNDS).flatMap(
    ([text, backgrounds]) => backgrounds.map(background => [text, background]),
  );

  test.each(pairs)('%s on %s has a contrast of 4.5', (text, background) => {
    const luminances = [colors[text], colors[background]].map(
      color => computeLuminance(color) + 0.05,
    );
    expect(
      Math.max(...luminances) / Math.min(...luminances),
    ).toBeGreaterThanOrEqual(4.5);
  });
});
