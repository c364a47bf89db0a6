import { Dimensions } from 'react-native';

interface Fiber {
  memoizedProps: { maxFontSizeMultiplier?: number } | null;
  return: Fiber | null;
}

const SCALING_RULE = `[data-text-scale] {
  font-size: var(--scaled-font-size) !important;
  line-height: var(--scaled-line-height) !important;
}`;

/**
 * Imitates the phone's text size setting, which react-native-web does not have. As on a phone,
 * `fontScale` reports `textScale` and each text grows up to its `maxFontSizeMultiplier`.
 */
export function simulateTextScale(textScale: number): void {
  const setFontScale = () => Object.assign(Dimensions.get('window'), { fontScale: textScale });
  setFontScale();
  Dimensions.addEventListener('change', setFontScale);

  const styleSheet = new CSSStyleSheet();
  styleSheet.replaceSync(SCALING_RULE);
  document.adoptedStyleSheets.push(styleSheet);

  new MutationObserver(() => {
    // The unscaled sizes are read with the rule disabled.
    styleSheet.disabled = true;
    const texts = [...document.querySelectorAll<HTMLElement>('[dir=auto], [dir=auto] span')];
    const sizes = texts.map((text) => readScaledSizes(text, textScale));
    texts.forEach((text, index) => {
      text.dataset.textScale = '';
      text.style.setProperty('--scaled-font-size', sizes[index]!.fontSize);
      text.style.setProperty('--scaled-line-height', sizes[index]!.lineHeight);
    });
    styleSheet.disabled = false;
  }).observe(document.body, { childList: true, subtree: true });
}

function readScaledSizes(text: HTMLElement, textScale: number) {
  const scale = Math.min(textScale, findMaxFontSizeMultiplier(text));
  const { fontSize, lineHeight } = getComputedStyle(text);
  return {
    fontSize: `${parseFloat(fontSize) * scale}px`,
    lineHeight: lineHeight === 'normal' ? lineHeight : `${parseFloat(lineHeight) * scale}px`,
  };
}

/** react-native-web drops the prop, so it is read from React's tree. */
function findMaxFontSizeMultiplier(text: HTMLElement): number {
  const fiberEntry = Object.entries(text).find(([key]) => key.startsWith('__reactFiber$'));
  for (let fiber: Fiber | null = fiberEntry?.[1]; fiber; fiber = fiber.return) {
    const multiplier = fiber.memoizedProps?.maxFontSizeMultiplier;
    if (multiplier !== undefined) return multiplier;
  }
  return Infinity;
}
