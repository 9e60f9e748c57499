import type { Page } from "@playwright/test";

import { resolveAsTeam, switchTracking } from "@tests/support/securityTeam";

import { expect, t, test } from "../browser/support/fixtures";
import { holdSos, pressSos, raiseAlarm } from "../browser/support/sos";

const SLOW = { timeout: 20_000 };

test.beforeEach(async ({ phone, server }) => {
  await server.setClock(Date.parse("2027-03-14T10:42Z"));
  await server.seed();
  await phone.signIn();
});

/** Replaces a method of the fake phone's clock, for a state that would pass before its capture. */
function stopClock(page: Page, method: "setTimeout" | "getTime") {
  return page.evaluate((name) => {
    const { clock } = window.preview.phone.app.services;
    const time = clock.getTime();
    const replacements = { setTimeout: () => () => {}, getTime: () => time };
    Object.assign(clock, { [name]: replacements[name] });
  }, method);
}

test("the hold and the cancel bar", async ({ page, phone, capture }) => {
  await stopClock(page, "setTimeout");
  await pressSos(page);
  await capture("sos-holding");
  await page.mouse.up();

  await page.getByRole("tab", { name: t("common.tabs.station") }).click();
  await page.getByRole("button", { name: t("station.code.title") }).click();
  await pressSos(page);
  await capture("sos-holding-over-sheet");
  await page.mouse.up();
  await page.getByRole("button", { name: t("common.close"), exact: true }).click();
  await expect(page.getByRole("dialog")).toBeHidden();

  await pressSos(page);
  await capture("sos-holding-small");
  await page.mouse.up();
  await capture("sos-tap");

  await phone.launch();
  await stopClock(page, "getTime");
  await holdSos(page);
  await capture("sos-cancel-bar");
});

test("an alarm that the team receives", async ({ page, phone, server, capture }) => {
  await raiseAlarm(page);
  await expect(page.getByText(t("sos.recording.soundAndVideo"))).toBeVisible();
  await capture("sos-active");

  await phone.set({ isInCall: true });
  await expect(page.getByText(t("sos.recording.interrupted"))).toBeVisible();
  await capture("sos-sound-interrupted");
  await phone.set({ isInCall: false });

  await page.getByRole("button", { name: t("sos.stop.action") }).click();
  await capture("sos-stop-confirmation");
  await page.getByRole("button", { name: t("sos.stop.keep"), exact: true }).click();

  await page.getByRole("button", { name: t("sos.hideLabel") }).click();
  await capture("sos-red-bar");

  await page.getByRole("button", { name: t("profile.title") }).click();
  await page.getByRole("button", { name: t("profile.signOut.action") }).click();
  await expect(page.getByText(t("profile.blocked.alarm"))).toBeInViewport();
  await capture("profile-sign-out-blocked-by-alarm");
  await page.getByRole("button", { name: t("common.close"), exact: true }).click();

  await resolveAsTeam(server);
  await expect(page.getByRole("button", { name: t("sos.resolved.title") }).last()).toBeVisible(
    SLOW,
  );
  await capture("sos-resolved");
});

test("an alarm without signal", async ({ page, phone, capture }) => {
  await phone.set({ networkMode: "hanging" });
  await raiseAlarm(page, t("sos.title.undelivered"));
  await capture("sos-not-delivered");

  await expect.poll(async () => (await phone.getState()).isComposerOpen, SLOW).toBe(true);
  await phone.returnToApp();
  await capture("sos-offline-sms");
});

test("an alarm without permissions", async ({ page, phone, capture }) => {
  await phone.setPermissions({ location: "blocked", microphone: "blocked", camera: "blocked" });
  await raiseAlarm(page);
  await capture("sos-permissions-missing");
});

test("sound only while unlocked", async ({ page, phone, capture }) => {
  await phone.setPermissions({ notifications: "blocked" });
  await raiseAlarm(page, t("sos.recording.foregroundOnly"));
  await capture("sos-sound-while-unlocked");
});

test("an alarm with storage full", async ({ page, phone, capture, expectedErrors }) => {
  expectedErrors.push(/^Storing (an )?alarm/, /^Queueing kind=alarm/);
  await phone.set({ isStorageFull: true });
  await raiseAlarm(page);
  await capture("sos-storage-full");
});

test("an alarm with storage nearly full", async ({ page, phone, capture }) => {
  await phone.set({ freeBytes: 100 * 1024 ** 2 });
  await phone.injectFault(/\/clips$/, "loseRequest");
  await raiseAlarm(page);
  // Each lock closes a clip, and video pauses once several wait.
  await expect(async () => {
    await phone.set({ isLocked: true });
    await phone.set({ isLocked: false });
    await expect(page.getByText(t("sos.recording.videoPaused"))).toBeVisible({ timeout: 2_500 });
  }).toPass();
  await capture("sos-video-paused");
});

test("an alarm that outlives its session", async ({ page, phone, server, capture }) => {
  await raiseAlarm(page);
  await server.query("DELETE FROM observer_sessions RETURNING id");
  await phone.sync();
  await expect.poll(async () => (await phone.getState()).isComposerOpen).toBe(true);
  await phone.returnToApp();
  await capture("sos-session-ended");
});

test("the Permissions check", async ({ page, phone, capture }) => {
  await phone.setPermissions({ backgroundLocation: "blocked", microphone: "missing" });
  await phone.launch("/permissions");
  await capture("permissions-missing");

  await phone.set({ isBatteryOptimized: true });
  await phone.setPermissions({ backgroundLocation: "granted", microphone: "granted" });
  await expect(page.getByText(t("permissions.readyHeading"))).toBeVisible();
  await capture("permissions-granted");

  await phone.set({ isBatteryOptimized: false });
  await phone.setPermissions({
    location: "missing",
    microphone: "missing",
    camera: "missing",
    notifications: "missing",
  });
  await phone.launch("/permissions?isFirstRun=true");
  await capture("permissions-first-run");
});

test("tracking on Home", async ({ page, phone, server, capture }) => {
  await switchTracking(server, { enabled: true });
  await phone.sync();
  await expect(page.getByText(t("sos.tracking.on"))).toBeVisible();
  await capture("tracking-on");

  await phone.setPermissions({ location: "blocked" });
  await expect(page.getByText(t("sos.tracking.unavailable"))).toBeVisible();
  await capture("tracking-unavailable");
});
