import { darkTheme, lightTheme, MEMBER_ACCENTS } from './tokens';

function getLuminance(color: string): number {
  const [red, green, blue] = [1, 3, 5]
    .map((offset) => parseInt(color.slice(offset, offset + 2), 16) / 255)
    .map((value) => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrast(first: string, second: string): number {
  const luminances = [getLuminance(first), getLuminance(second)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

const TEXT_COLORS = [
  ...Object.values(MEMBER_ACCENTS),
  'primary',
  'error',
  'secondaryText',
] as const;

test.each(Object.entries({ lightTheme, darkTheme }))(
  '%s text meets WCAG AA',
  (_name, { colors, tints }) => {
    const failingColors = TEXT_COLORS.filter((name) =>
      [tints[name], colors.background, colors.surface, colors.onPrimary].some(
        (background) => getContrast(colors[name], background) < 4.5,
      ),
    );

    expect(failingColors).toEqual([]);
  },
);
