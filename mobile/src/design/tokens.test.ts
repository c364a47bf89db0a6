import { COMPOUND_CATEGORIES } from '@/core/model';
import { darkColors, lightColors, tones } from './tokens';

const MIN_TEXT_CONTRAST = 4.5;

/** The relative luminance of WCAG 2. */
function calculateLuminance(hexColor: string) {
  const [red, green, blue] = [1, 3, 5]
    .map((offset) => parseInt(hexColor.slice(offset, offset + 2), 16) / 255)
    .map((channel) => (channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function calculateContrast(firstColor: string, secondColor: string) {
  const luminances = [firstColor, secondColor].map(calculateLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

const TEXT_AND_BACKGROUND_PAIRS = [
  ...['text', 'secondaryText', 'accent', 'error'].flatMap((text) =>
    ['background', 'surface', 'field'].map((background) => [text, background]),
  ),
  ...Object.values(tones).map(({ foreground, background }) => [foreground, background]),
  ...COMPOUND_CATEGORIES.map((category) => ['onAccent', category]),
  ['onGradient', 'gradientStart'],
  ['onGradient', 'gradientEnd'],
  ['onToast', 'toast'],
  ['toastAction', 'toast'],
];

test.each([
  ['light', lightColors],
  ['dark', darkColors],
])('text has a contrast of at least 4.5:1 in the %s theme', (_, colors) => {
  const failingPairs = TEXT_AND_BACKGROUND_PAIRS.filter(
    ([text, background]) => calculateContrast(colors[text], colors[background]) < MIN_TEXT_CONTRAST,
  );

  expect(failingPairs).toEqual([]);
});
