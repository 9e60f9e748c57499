import { expect, t, test } from "../browser/support/fixtures";

const TABS = [
  { tab: "reports", route: "GET /forms" },
  { tab: "training", route: "GET /lessons" },
  { tab: "messages", route: "GET /messages" },
  { tab: "station", route: "GET /me" },
] as const;

for (const { tab, route } of TABS) {
  test(`the first load of ${tab}`, async ({ page, phone, server, capture }) => {
    await server.seed();
    await phone.injectFault(route, "loseRequest");
    await phone.signIn();
    await page.getByRole("tab", { name: t(`common.tabs.${tab}`) }).click();
    const retryButton = page.getByRole("button", { name: t("common.retry") });
    await expect(retryButton).toBeVisible();
    await capture(`${tab}-load-failed`);

    await phone.injectFault(route, "hangRequest");
    await retryButton.click();
    await expect(page.getByRole("progressbar", { name: t("common.loading") })).toBeVisible();
    await capture(`${tab}-loading`);
  });
}
