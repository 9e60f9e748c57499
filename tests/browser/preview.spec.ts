import { expect, test } from "./support/fixtures";

test("the session survives a restart without a network", async ({ page, phone, server }) => {
  await phone.signIn(await server.createObserver({ full_name: "Ana Silva" }));

  await phone.set({ networkMode: "offline" });
  await phone.launch("/profile");

  await expect(page.getByText("Ana Silva")).toBeVisible();
});

test("a wide window shows the app beside the phone's controls", async ({ page }) => {
  await page.setViewportSize({ width: 1280, height: 900 });
  await page.goto("/");

  await page.getByRole("button", { name: "Locked" }).click();

  await expect(page.frameLocator("iframe").getByText("Phone locked")).toBeVisible();
});
