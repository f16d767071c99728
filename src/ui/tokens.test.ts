import { darkTheme, lightTheme } from './tokens';

function luminance(hex: string) {
  const [red, green, blue] = [1, 3, 5].map((at) => {
    const channel = parseInt(hex.slice(at, at + 2), 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red! + 0.7152 * green! + 0.0722 * blue!;
}

function contrast(pair: string[]) {
  const levels = pair.map((color) => luminance(color) + 0.05);
  return Math.max(...levels) / Math.min(...levels);
}

test.each([lightTheme, darkTheme])(
  'every ink has a contrast of 4.5 on its grounds (dark: $isDark)',
  ({ colors, sports }) => {
    const inks = [colors.text, colors.muted, colors.success, colors.warning, colors.danger];
    const pairs = [
      ...inks.flatMap((ink) =>
        [colors.background, colors.surface, colors.fill].map((ground) => [ink, ground]),
      ),
      [colors.success, colors.successSoft],
      [colors.warning, colors.warningSoft],
      [colors.danger, colors.dangerSoft],
      ...Object.values(sports).flatMap(({ solid, soft }) =>
        [soft, colors.background, colors.surface, colors.inverse].map((other) => [solid, other]),
      ),
    ];
    expect(pairs.filter((pair) => contrast(pair) < 4.5)).toEqual([]);
  },
);
