import { createHash } from "node:crypto";

import { display } from "../browser/support/display";
import { expect, test } from "../browser/support/fixtures";

const TOKEN = "reset-token";
const PASSWORD = "a few easy words";

test("the server's password reset page", async ({ page, server, capture }) => {
  await server.createObserver();
  const tokenHash = createHash("sha256").update(TOKEN).digest("hex");
  await server.query(`
    INSERT INTO password_reset_tokens (token_hash, observer_id, expires_at)
    SELECT '${tokenHash}', id, now() + interval '1 hour' FROM observers RETURNING token_hash`);
  const url = `${server.url}/auth/reset-password?token=${TOKEN}&language=${display.language}`;

  async function submitPasswords(confirmation: string): Promise<void> {
    await page.locator("#password").fill(PASSWORD);
    await page.locator("#confirmation").fill(confirmation);
    await page.getByRole("button").click();
  }

  await page.goto(url);
  await capture("reset-page-form");

  await submitPasswords("other words");
  await expect(page.getByRole("alert")).toBeVisible();
  await capture("reset-page-mismatch");

  await submitPasswords(PASSWORD);
  await expect(page.getByRole("button")).toBeHidden();
  await capture("reset-page-done");

  await page.goto(url);
  await capture("reset-page-expired");
});
