import { expect, t, test } from "./support/fixtures";
import { pressButton } from "./support/reportActions";
import { raiseAlarm } from "./support/sos";

test.use({ contextOptions: { reducedMotion: "reduce" } });

test.beforeEach(async ({ page, phone, server }) => {
  await phone.signIn(await server.createObserver());
  await phone.launch("/station");
  await pressButton(page, t("station.code.title"));
  await expect(page.getByRole("button", { name: t("common.close") })).toBeInViewport();
});

test("a swipe down closes a sheet", async ({ page }) => {
  const { x, y } = await page.getByRole("dialog").getByRole("heading").boundingBox();

  await page.mouse.move(x, y - 20);
  await page.mouse.down();
  await page.mouse.move(x, y + 400, { steps: 10 });
  await page.mouse.up();

  await expect(page.getByRole("dialog")).toBeHidden();
});

test("a tap above a sheet closes it", async ({ page }) => {
  await page.mouse.click(100, 200);

  await expect(page.getByRole("dialog")).toBeHidden();
});

test("a hold of SOS above a sheet replaces it with the alarm", async ({ page }) => {
  await raiseAlarm(page);

  await expect(page.getByRole("dialog")).toBeHidden();
});
