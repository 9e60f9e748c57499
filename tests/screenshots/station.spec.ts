import { expect, seededObserver, t, test } from "../browser/support/fixtures";

test.beforeEach(({ server }) => server.setClock(Date.parse("2027-03-14T10:42Z")));

test("My station", async ({ page, phone, server, capture }) => {
  await server.seed();
  await phone.signIn();
  await phone.launch("/station");
  await expect(page.getByText(t("station.code.enlarge"))).toBeVisible();
  await capture("station");

  await page.getByRole("button", { name: t("station.code.title") }).click();
  await expect(page.getByRole("img", { name: t("station.code.qr") })).toBeVisible();
  await capture("station-code-enlarged");

  await page.getByRole("button", { name: t("common.close") }).click();
  await phone.set({ networkMode: "offline" });
  await expect(page.getByText(t("station.offline"))).toBeVisible();
  await capture("station-offline");

  await page.getByRole("button", { name: t("station.package.tile") }).scrollIntoViewIfNeeded();
  await capture("station-schedule");
});

test("My station without a partner or a schedule", async ({ page, phone, server, capture }) => {
  await phone.signIn(await server.createObserver({ observer_code: "T4R8C2HD" }));
  await phone.launch("/station");
  await page.getByText(t("station.schedule.noneTitle")).scrollIntoViewIfNeeded();
  await capture("station-no-partner-no-schedule");
});

test("package pickup", async ({ page, phone, server, capture }) => {
  await server.seed();
  await phone.signIn();
  await phone.launch("/package");
  await phone.setPermissions({ camera: "missing" });
  await expect(page.getByText(t("station.package.cameraDenied"))).toBeVisible();
  await capture("package-camera-denied");

  await page.getByRole("button", { name: t("common.camera.allow") }).click();
  await expect(page.getByText(t("station.package.hint"))).toBeVisible();
  await capture("package-scanning");

  await phone.scan("ANOTHER-PACKAGE");
  await expect(page.getByText(t("station.package.wrongPackage.title"))).toBeVisible();
  await capture("package-not-yours");

  await page.getByRole("button", { name: t("station.package.scanAgain") }).click();
  await phone.set({ networkMode: "offline" });
  await phone.scan(seededObserver.packageCode);
  await expect(page.getByText(t("station.package.waiting.title"))).toBeVisible();
  await capture("package-confirmed-offline");

  await phone.set({ networkMode: "online" });
  await expect(page.getByText(t("station.package.delivered.message"))).toBeVisible();
  await capture("package-confirmed");

  await phone.launch("/package");
  await expect(page.getByText(t("station.package.confirmedEarlier"))).toBeVisible();
  await capture("package-already-confirmed");

  await page.getByRole("button", { name: t("station.package.done") }).click();
  await page.getByRole("button", { name: t("station.package.tile") }).scrollIntoViewIfNeeded();
  await capture("home-package-confirmed");
});
