import type { Page } from "@playwright/test";
import type { TextProps } from "react-native";

/** The part of React's tree node that holds a component's props. */
interface Fiber {
  memoizedProps: TextProps;
  return: Fiber;
}

/** Runs in the page. react-native-web drops the two scaling props, so they are read from React. */
function scaleTextElements(fontScale: number): void {
  window.previewFontScale = fontScale;
  const scales = new WeakMap<Element, number>();

  function getScale(element: HTMLElement): number {
    const [, hostFiber] = Object.entries(element).find(([key]) => key.startsWith("__reactFiber"))!;
    let fiber: Fiber = hostFiber.return;
    // Context providers lie between a Text and its element.
    while (!("style" in fiber.memoizedProps)) fiber = fiber.return;
    // As on a phone, nested text inherits its parent's limit.
    const inheritedScale = scales.get(element.parentElement!) ?? fontScale;
    const { allowFontScaling = true, maxFontSizeMultiplier = inheritedScale } = fiber.memoizedProps;
    return allowFontScaling ? Math.min(fontScale, maxFontSizeMultiplier) : 1;
  }

  new MutationObserver(() => {
    for (const element of document.querySelectorAll<HTMLElement>("[dir=auto], [dir=auto] span")) {
      if (scales.has(element)) continue;
      const scale = getScale(element);
      scales.set(element, scale);
      const { fontSize, lineHeight } = getComputedStyle(element);
      element.style.fontSize = `calc(${fontSize} * ${scale})`;
      if (lineHeight !== "normal") element.style.lineHeight = `calc(${lineHeight} * ${scale})`;
    }
  }).observe(document, { childList: true, subtree: true });
}

/** Scales text as a phone's font size setting does, from the next page load on. */
export async function emulateFontScale(page: Page, fontScale: number): Promise<void> {
  if (fontScale !== 1) await page.addInitScript(scaleTextElements, fontScale);
}
