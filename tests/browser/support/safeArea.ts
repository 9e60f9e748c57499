import type { Page } from "@playwright/test";

import { display } from "./display";

/** Runs in the page. */
function listElementsInInsets(insets: { top: number; bottom: number }): string[] {
  function isScrollable(element: Element | null): boolean {
    if (!element) return false;
    const { overflowY } = getComputedStyle(element);
    const hasOverflow = overflowY === "auto" && element.scrollHeight > element.clientHeight;
    return hasOverflow || isScrollable(element.parentElement);
  }

  return [...document.querySelectorAll("[role=button], [role=tab], [role=slider], [dir=auto]")]
    .filter((element) => element.checkVisibility() && !element.closest("[aria-hidden=true]"))
    .filter((element) => !isScrollable(element))
    .filter((element) => {
      const { top, bottom } = element.getBoundingClientRect();
      return top < insets.top || bottom > window.innerHeight - insets.bottom + 1;
    })
    .map((element) => element.ariaLabel ?? element.textContent);
}

/** Lists the controls and text beneath the status bar or the home bar that cannot scroll clear. */
export function findElementsInInsets(page: Page): Promise<string[]> {
  return page.evaluate(listElementsInInsets, display.insets);
}
