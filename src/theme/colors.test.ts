import { DARK, HUES, LIGHT } from './colors';

function luminance(hex) {
  const [red, green, blue] = [1, 3, 5]
    .map((start) => parseInt(hex.slice(start, start + 2), 16) / 255)
    .map((value) => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function contrast(first, second) {
  const [darker, lighter] = [luminance(first), luminance(second)].sort((a, b) => a - b);
  return (lighter + 0.05) / (darker + 0.05);
}

const PAIRS = [
  ...['text', 'muted', ...HUES].flatMap((tone) => ['page', 'card', 'inset', 'raised'].map((ground) => [tone, ground])),
  ...HUES.flatMap((hue) => [hue, 'text', 'muted'].map((tone) => [tone, `${hue}Soft`])),
  ...HUES.map((hue) => ['onHue', hue]),
  ['onNotice', 'notice'],
  ['noticeAction', 'notice'],
];

test.each([
  ['light', LIGHT],
  ['dark', DARK],
])('all text has a contrast of 4.5 or more in the %s theme', (_, colors) => {
  expect(PAIRS.filter(([tone, ground]) => contrast(colors[tone], colors[ground]) < 4.5)).toEqual([]);
});
