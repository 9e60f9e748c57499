import type { Page } from "@playwright/test";

import { expect, seededObserver, t, test } from "../browser/support/fixtures";
import { pressButton } from "../browser/support/reportActions";

/** Queues a write without a payload, which the server refuses. */
function enqueueEmptyItem(page: Page, kind: string) {
  return page.evaluate((itemKind) => {
    const { outbox, services } = window.preview!.runtime.session.store.getState().observer!;
    const handler = { kind: itemKind, lane: "data", send: async () => {} } as const;
    outbox.enqueue(handler, { id: services.createId(), payload: {} });
    return outbox.drain();
  }, kind);
}

test.beforeEach(async ({ server }) => {
  await server.setClock(Date.parse("2027-03-14T10:42:00Z"));
  await server.seed();
});

test("Home", async ({ page, phone, capture }) => {
  await phone.signIn();
  await expect(page.getByRole("progressbar").first()).toBeVisible();
  await capture("home");

  await phone.setPermissions({ microphone: "blocked" });
  await phone.set({ networkMode: "offline" });
  await expect(page.getByText(t("common.offline"))).toBeVisible();
  await capture("home-offline");
});

test("Home's first load", async ({ page, phone, capture }) => {
  await phone.injectFault("GET /forms", "hangRequest");
  await page.evaluate(async ({ observerCode: login, password }) => {
    const { settings, session } = window.preview!.runtime;
    await settings.update({ hasSeenPermissions: true });
    await session.signIn({ login, password });
  }, seededObserver);
  await expect(page.getByLabel(t("common.loading"))).toBeVisible();
  await capture("home-loading");

  await phone.set({ networkMode: "offline" });
  await phone.launch();
  await expect(page.getByText(t("common.loadFailed.offlineTitle"))).toBeVisible();
  await capture("home-load-failed-offline");

  const body = JSON.stringify({ code: "unavailable", detail: "Unavailable" });
  await phone.injectFault("GET /forms", { status: 503, body });
  await phone.set({ networkMode: "online" });
  await expect(page.getByText(t("common.loadFailed.title"))).toBeVisible();
  await capture("home-load-failed");
});

test("Profile", async ({ page, phone, capture }) => {
  await phone.signIn();
  await pressButton(page, t("profile.title"));
  await expect(page.getByText(seededObserver.fullName)).toBeVisible();
  await capture("profile");

  await phone.setPermissions({ microphone: "blocked" });
  await expect(page.getByText(t("profile.permissions.missing", { count: 1 }))).toBeVisible();
  await capture("profile-permission-missing");

  await pressButton(page, t("profile.language.title"));
  await expect(page.getByText(t("profile.language.followPhone"))).toBeInViewport();
  await capture("profile-language");
  await page.getByText(t("profile.language.followPhone")).click();

  await pressButton(page, t("profile.signOut.action"));
  await expect(page.getByText(t("profile.signOut.confirm"))).toBeInViewport();
  await capture("profile-sign-out");
});

test("sign-out blocked", async ({ page, phone, capture }) => {
  await phone.signIn();
  await enqueueEmptyItem(page, "quiz-attempt");
  await phone.set({ networkMode: "offline" });
  await enqueueEmptyItem(page, "package-receipt");
  await pressButton(page, t("profile.title"));
  await pressButton(page, t("profile.signOut.action"));
  await expect(page.getByText(t("profile.blocked.refused"))).toBeVisible();
  await capture("profile-sign-out-blocked");

  await pressButton(page, t("profile.stopTrying.action"));
  await expect(page.getByText(t("profile.stopTrying.title"))).toBeInViewport();
  await capture("profile-stop-trying");
});

test("unknown route", async ({ page, phone, capture }) => {
  await phone.signIn();
  await phone.launch("/unknown");
  await expect(page.getByText(t("common.notFound.title"))).toBeVisible();
  await capture("not-found");
});

test("render error", async ({ page, phone, capture, expectedErrors }) => {
  expectedErrors.push(/TypeError/);
  const body = JSON.stringify({ serverTime: new Date().toISOString() });
  await phone.injectFault("GET /me", { status: 200, body });
  await phone.signIn();
  await expect(page.getByText(t("common.renderError.title"))).toBeVisible();
  await capture("render-error");
});
