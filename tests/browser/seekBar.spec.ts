import type { Page } from "@playwright/test";

import { publishLessons, storeWatchedPercent } from "@tests/support/lessons";

import { expect, t, test } from "./support/fixtures";
import { pressButton } from "./support/reportActions";

/** Drags between two fractions of the bar's length. The pointer leaves the bar on its way. */
async function dragSeekBar(page: Page, startFraction: number, endFraction: number) {
  const { x, y, width, height } = await page.getByRole("slider").boundingBox();
  const movePointer = (fraction: number, sideOffset: number) =>
    width > height
      ? page.mouse.move(x + fraction * width, y + height / 2 + sideOffset, { steps: 4 })
      : page.mouse.move(x + width / 2 + sideOffset, y + fraction * height, { steps: 4 });
  await movePointer(startFraction, 0);
  await page.mouse.down();
  await movePointer(endFraction, 60);
  await page.mouse.up();
}

const getPositionSec = (page: Page) =>
  page.locator("video").evaluate((video: HTMLVideoElement) => video.currentTime);

// A lesson of 20 seconds, watched to 10.
test.beforeEach(async ({ page, phone, server }) => {
  const observer = await server.createObserver();
  await publishLessons(server, [{ title: "The count" }]);
  await storeWatchedPercent(server, "The count", 50);
  await phone.signIn(observer);
  await phone.launch("/training");
  await pressButton(page, t("training.actions.continueLesson"));
  await expect(page.getByText(t("training.player.resumed", { time: "00:10" }))).toBeVisible();
});

test("a drag moves the video to where it ends", async ({ page }) => {
  await dragSeekBar(page, 0.5, 0.2);

  expect(await getPositionSec(page)).toBeCloseTo(4, 0);
});

test("a drag stops at the furthest watched position", async ({ page }) => {
  await dragSeekBar(page, 0.1, 0.9);

  expect(await getPositionSec(page)).toBeCloseTo(10, 0);
});

test("a drag follows the rotated bar in full screen", async ({ page }) => {
  await pressButton(page, t("training.player.fullScreen"));

  await dragSeekBar(page, 0.5, 0.2);

  expect(await getPositionSec(page)).toBeCloseTo(4, 0);
});
