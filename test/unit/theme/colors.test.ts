import { type ColorRole, DARK_COLORS, LIGHT_COLORS, TONE_ROLES } from '@/presentation/theme/colors';

const SURFACE_ROLES: ColorRole[] = ['background', 'card', 'surface', 'selected', 'raised'];
const TEXT_ROLES: ColorRole[] = ['text', 'muted', 'primary', 'success', 'warning', 'error', 'info'];

const TEXT_PAIRS: [ColorRole, ColorRole][] = [
  ...TEXT_ROLES.flatMap((text) => SURFACE_ROLES.map((surface): [ColorRole, ColorRole] => [text, surface])),
  ...Object.values(TONE_ROLES).map(({ foreground, fill }): [ColorRole, ColorRole] => [foreground, fill]),
  ['on-primary', 'primary'],
];

// WCAG 2.2, "relative luminance" and "contrast ratio".
function getLuminance(color: string) {
  const [red, green, blue] = [1, 3, 5].map((index) => {
    const channel = parseInt(color.slice(index, index + 2), 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrastRatio(firstColor: string, secondColor: string) {
  const luminances = [firstColor, secondColor].map(getLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

describe.each([
  ['light', LIGHT_COLORS],
  ['dark', DARK_COLORS],
])('%s theme', (_name, colors) => {
  test('gives text a contrast of at least 4.5 on every surface', () => {
    const failingPairs = TEXT_PAIRS.filter(
      ([text, surface]) => getContrastRatio(colors[text], colors[surface]) < 4.5,
    );

    expect(failingPairs).toEqual([]);
  });

  test.each(['background', 'card', 'raised'] as const)(
    'gives control outlines a contrast of 3 on %s',
    (surface) => {
      expect(getContrastRatio(colors.outline, colors[surface])).toBeGreaterThanOrEqual(3);
    },
  );
});
