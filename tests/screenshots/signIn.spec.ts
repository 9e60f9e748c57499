import type { Page } from "@playwright/test";

import { expect, seededObserver, t, test } from "../browser/support/fixtures";

function pressButton(page: Page, name: string) {
  return page.getByRole("button", { name, exact: true }).click();
}

test("sign-in", async ({ page, phone, capture }) => {
  const password = page.getByLabel(t("auth.password"), { exact: true });
  await expect(password).toBeVisible();
  await capture("sign-in");

  await pressButton(page, t("auth.signIn"));
  await expect(page.getByText(t("auth.passwordRequired"))).toBeVisible();
  await capture("sign-in-field-errors");

  await page.getByLabel(t("auth.login")).fill(seededObserver.observerCode);
  await password.fill("not-the-password");
  await pressButton(page, t("auth.signIn"));
  await expect(page.getByText(t("auth.failures.wrongCredentials.title"))).toBeVisible();
  await capture("sign-in-wrong-credentials");

  const body = JSON.stringify({ code: "too_many_attempts", detail: "Too many attempts" });
  await phone.injectFault("POST /auth/login", { status: 429, body }, 1);
  await pressButton(page, t("auth.signIn"));
  await expect(page.getByText(t("auth.failures.tooManyAttempts.title"))).toBeVisible();
  await capture("sign-in-too-many-attempts");

  await phone.set({ networkMode: "offline" });
  await pressButton(page, t("auth.signIn"));
  await expect(page.getByText(t("auth.failures.offline.title"))).toBeVisible();
  await capture("sign-in-offline");

  await phone.set({ networkMode: "hanging" });
  await pressButton(page, t("auth.signIn"));
  await expect(page.getByText(t("auth.signingIn"))).toBeVisible();
  await capture("sign-in-submitting");
});

test("session ended", async ({ page, phone, server, capture }) => {
  await phone.signIn(await server.createObserver());
  await server.query("DELETE FROM observer_sessions RETURNING id");
  await phone.sync();
  await expect(page.getByText(t("auth.session.expired.title"))).toBeVisible();
  await capture("sign-in-session-ended");
});

test("account disabled", async ({ page, phone, server, capture }) => {
  const account = await server.createObserver();
  await phone.signIn(account);
  await server.coordinator.POST("/staff/observers/{observerCode}/disable", {
    params: { path: { observerCode: account.observerCode } },
  });
  await phone.sync();
  await expect(page.getByText(t("auth.session.disabled.title"))).toBeVisible();
  await capture("sign-in-account-disabled");
});

test("password reset", async ({ page, phone, capture }) => {
  await page.getByLabel(t("auth.login")).fill(seededObserver.email);
  await pressButton(page, t("auth.forgotPassword"));
  await expect(page.getByText(t("auth.reset.introduction"))).toBeVisible();
  await capture("reset-form");

  await phone.set({ networkMode: "offline" });
  await pressButton(page, t("auth.reset.send"));
  await expect(page.getByText(t("auth.reset.offline"))).toBeVisible();
  await capture("reset-offline");

  await phone.set({ networkMode: "online" });
  await pressButton(page, t("auth.reset.send"));
  await expect(page.getByText(t("auth.reset.sentTitle"))).toBeVisible();
  await capture("reset-sent");
});
