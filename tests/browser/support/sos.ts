import type { Page } from "@playwright/test";

import { expect, t } from "./fixtures";

export async function pressSos(page: Page): Promise<void> {
  await page
    .getByRole("button", { name: t("sos.name"), exact: true })
    .last()
    .hover();
  await page.mouse.down();
}

/** Holds the button until the cancel bar appears. */
export async function holdSos(page: Page): Promise<void> {
  await pressSos(page);
  await expect(page.getByText(t("sos.arming.title"))).toBeVisible({ timeout: 10_000 });
  await page.mouse.up();
}

/** Raises an alarm and waits for its screen to show `text`. */
export async function raiseAlarm(page: Page, text: string = t("sos.title.active")): Promise<void> {
  await holdSos(page);
  await expect(page.getByText(text)).toBeVisible({ timeout: 10_000 });
}
