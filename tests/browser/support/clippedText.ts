import type { Page } from "@playwright/test";

/** Runs in the page. */
function listClippedWords(): string[] {
  const clippedWords: string[] = [];
  const walker = document.createTreeWalker(document.body, NodeFilter.SHOW_TEXT);
  const range = document.createRange();
  for (let node = walker.nextNode(); node; node = walker.nextNode()) {
    const element = node.parentElement!.closest("[dir=auto]");
    if (!element?.checkVisibility()) continue;
    const bounds = element.getBoundingClientRect();
    const rightEdge = Math.min(bounds.right, window.innerWidth) + 1;
    for (const { 0: word, index } of node.textContent!.matchAll(/[\p{L}\d]+/gu)) {
      range.setStart(node, index);
      range.setEnd(node, index + word.length);
      const lines = [...range.getClientRects()];
      const isSplit = new Set(lines.map(({ top }) => top)).size > 1;
      if (isSplit || lines.some(({ right }) => right > rightEdge)) clippedWords.push(word);
    }
  }
  return clippedWords;
}

/** Lists the words, scrolled out of view or not, that are cut off or split across two lines. */
export function findClippedWords(page: Page): Promise<string[]> {
  return page.evaluate(listClippedWords);
}
