import { AxeBuilder } from "@axe-core/playwright";
import { expect, type Page } from "@playwright/test";
import path from "node:path";

import { findClippedWords } from "./clippedText";
import { display } from "./display";
import { findElementsInInsets } from "./safeArea";

const OUTPUT_DIRECTORY = path.resolve(__dirname, "../../../screenshots", display.name);
const TRANSITION_MS = 400;

async function findSeriousViolations(page: Page): Promise<string[]> {
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .options({ resultTypes: ["violations"] })
    .analyze();
  return violations
    .filter(({ impact }) => impact === "serious" || impact === "critical")
    .flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.html}\n${node.failureSummary}`));
}

/**
 * Writes screenshots/<display>/<name>.png. A clipped word, an element outside the safe area or a
 * serious axe violation fails.
 */
export async function captureState(page: Page, name: string): Promise<void> {
  await page.evaluate(() => document.fonts.ready);
  await page.waitForTimeout(TRANSITION_MS);
  await page.screenshot({
    path: path.join(OUTPUT_DIRECTORY, `${name}.png`),
    style: ".system-banners { display: none }",
  });
  expect.soft(await findClippedWords(page), `Clipped words in ${name}`).toEqual([]);
  expect.soft(await findElementsInInsets(page), `Safe area of ${name}`).toEqual([]);
  expect.soft(await findSeriousViolations(page), `Accessibility of ${name}`).toEqual([]);
}
