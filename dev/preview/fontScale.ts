import type { TextProps } from 'react-native';

interface Fiber {
  memoizedProps: TextProps | null;
  return: Fiber | null;
}

const TEXT_SELECTOR = '[dir="auto"], [dir="auto"] span, input, textarea';

let fontScale = 1;

export function getFontScale(): number {
  return fontScale;
}

/**
 * react-native-web drops `allowFontScaling` and `maxFontSizeMultiplier` before
 * they reach the DOM, so they are read from the element's React ancestors.
 */
function getMaxMultiplier(element: HTMLElement): number {
  let fiber: Fiber | null | undefined = Object.entries(element).find(([key]) =>
    key.startsWith('__reactFiber$'),
  )?.[1];
  for (; fiber; fiber = fiber.return) {
    if (fiber.memoizedProps?.allowFontScaling === false) {
      return 1;
    }
    if (fiber.memoizedProps?.maxFontSizeMultiplier) {
      return fiber.memoizedProps.maxFontSizeMultiplier;
    }
  }
  return Infinity;
}

function scaleLength(length: string, multiplier: number): string {
  return length === 'normal' ? length : `calc(${length} * ${multiplier})`;
}

function scaleTextElements(): void {
  const elements = [...document.querySelectorAll<HTMLElement>(TEXT_SELECTOR)];
  // Nested text inherits its size, so all elements are measured unscaled first.
  elements.forEach(element => element.removeAttribute('data-font-scaled'));
  const measurements = elements.map(element => {
    const { fontSize, lineHeight } = getComputedStyle(element);
    return { element, fontSize, lineHeight };
  });
  for (const { element, fontSize, lineHeight } of measurements) {
    const multiplier = Math.min(fontScale, getMaxMultiplier(element));
    const { style } = element;
    style.setProperty('--scaled-font-size', scaleLength(fontSize, multiplier));
    style.setProperty(
      '--scaled-line-height',
      scaleLength(lineHeight, multiplier),
    );
    element.toggleAttribute('data-font-scaled', fontScale !== 1);
  }
}

const textObserver = new MutationObserver(scaleTextElements);

/** Emulates the phone's text size setting; 2 is 200%. */
export function setFontScale(scale: number): void {
  fontScale = scale;
  scaleTextElements();
  textObserver.disconnect();
  if (scale !== 1) {
    textObserver.observe(document.body, {
      attributeFilter: ['class'],
      childList: true,
      subtree: true,
    });
  }
  // Makes `Dimensions` notify its listeners.
  window.visualViewport?.dispatchEvent(new Event('resize'));
}
