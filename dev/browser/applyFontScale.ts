import type { Page } from 'playwright-core';

interface Fiber {
  return: Fiber | null;
  memoizedProps: { allowFontScaling?: boolean; maxFontSizeMultiplier?: number } | null;
}

/**
 * Scales the text on `page` as a phone's font size setting would. react-native-web has no font
 * scale and omits the two props that limit it from the DOM, so they are read from React's fibers.
 */
export async function applyFontScale(page: Page, fontScale: number): Promise<void> {
  await page.evaluate((requestedScale) => {
    const elements = Array.from(
      document.querySelectorAll<HTMLElement>('[dir], span, input, textarea'),
    );
    const changes = elements.map((element) => {
      const fiberKey = Object.keys(element).find((key) => key.startsWith('__reactFiber')) ?? '';
      let fiber: Fiber | null = Reflect.get(element, fiberKey);
      let scale = requestedScale;
      for (; fiber; fiber = fiber.return) {
        const props = fiber.memoizedProps;
        scale = Math.min(
          scale,
          props?.allowFontScaling === false ? 1 : (props?.maxFontSizeMultiplier ?? scale),
        );
      }
      const style = getComputedStyle(element);
      return {
        element,
        fontSize: `${parseFloat(style.fontSize) * scale}px`,
        lineHeight: `${parseFloat(style.lineHeight) * scale}px`,
      };
    });
    changes.forEach((change) => {
      change.element.style.fontSize = change.fontSize;
      change.element.style.lineHeight = change.lineHeight;
    });
  }, fontScale);
}
