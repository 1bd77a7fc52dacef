import { colors, opacities, typography, type ColorName } from './theme';

const MIN_TEXT_CONTRAST = 4.5;
const SURFACES = ['background', 'surface', 'surfaceInset', 'surfaceRaised'] as const;
const TONES = ['accent', 'success', 'warning', 'danger', 'violet', 'blue', 'textMuted'] as const;

function getChannels(name: ColorName): number[] {
  return [1, 3, 5].map((offset) => parseInt(colors[name].slice(offset, offset + 2), 16) / 255);
}

/** WCAG 2 relative luminance. */
function computeLuminance(channels: number[]): number {
  const [red, green, blue] = channels.map((channel) =>
    channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4,
  );
  return 0.2126 * red! + 0.7152 * green! + 0.0722 * blue!;
}

function computeContrast(lighter: number[], darker: number[]): number {
  return (computeLuminance(lighter) + 0.05) / (computeLuminance(darker) + 0.05);
}

test.each([...TONES, 'textPrimary', 'textSecondary'] as const)(
  '%s text is readable on every surface',
  (name) => {
    const contrasts = SURFACES.map((surface) =>
      computeContrast(getChannels(name), getChannels(surface)),
    );
    expect(Math.min(...contrasts)).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
  },
);

test.each(TONES)('a %s badge is readable on its own fill over a panel', (tone) => {
  const text = getChannels(tone);
  const fill = getChannels('surface').map(
    (channel, index) => channel + (text[index]! - channel) * opacities.fill,
  );
  expect(computeContrast(text, fill)).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
});

test('the border of a field has a contrast of 3 on a panel', () => {
  expect(computeContrast(getChannels('borderInput'), getChannels('surface'))).toBeGreaterThan(3);
});

test('no text style is under 11 points', () => {
  const fontSizes = Object.values(typography).map(({ fontSize }) => fontSize);
  expect(Math.min(...fontSizes)).toBeGreaterThanOrEqual(11);
});
