import { darkColors, lightColors, tones, type ColorName } from './colors';

type Channels = number[];

/** Blends a translucent color over `background`. */
function parseColor(color: string, background: Channels = [0, 0, 0]): Channels {
  if (color.startsWith('#')) {
    return [1, 3, 5].map(index => parseInt(color.slice(index, index + 2), 16));
  }
  const values = color.match(/[\d.]+/g)?.map(Number) ?? [];
  const alpha = values[3] ?? 1;
  return background.map((channel, index) => (values[index] ?? 0) * alpha + channel * (1 - alpha));
}

function calculateLuminance(channels: Channels): number {
  const [red = 0, green = 0, blue = 0] = channels
    .map(channel => channel / 255)
    .map(value => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

const textColors = ['text', 'textSecondary', 'textTertiary', 'link', 'success', 'warning', 'danger'] as const;
const pairs: { text: ColorName; fill: ColorName }[] = [
  ...textColors.flatMap(text => (['background', 'card', 'input'] as const).map(fill => ({ text, fill }))),
  ...Object.values(tones),
  { text: 'onPrimary', fill: 'primary' },
  { text: 'onGold', fill: 'gold' },
];

test.each([
  ['light', lightColors],
  ['dark', darkColors],
])('text in the %s theme has a contrast of at least 4.5', (_name, colors) => {
  const failingPairs = pairs.filter(({ text, fill }) => {
    const luminances = [parseColor(colors[text]), parseColor(colors[fill], parseColor(colors.card))].map(
      calculateLuminance,
    );
    return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05) < 4.5;
  });

  expect(failingPairs).toEqual([]);
});
