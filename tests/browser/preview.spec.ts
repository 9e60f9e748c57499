import { expect, seededObserver, test } from "./support/fixtures";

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

test("Reinstall in the control panel erases the session", async ({ page, server }) => {
  await server.seed();
  await page.setViewportSize({ width: 1280, height: 900 });
  await page.goto("/");
  const app = page.frameLocator("iframe");
  await page.getByRole("button", { name: seededObserver.observerCode }).click();
  await expect(app.getByRole("button", { name: "SOS" })).toBeVisible();

  await page.getByRole("button", { name: "Reinstall" }).click();

  await expect(app.getByText("Accounts are issued by your coordinator")).toBeVisible();
  await expect(page.getByRole("button", { name: "Reinstall" })).toBeVisible();
});
