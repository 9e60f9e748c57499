import { expect, t, test } from "../browser/support/fixtures";
import {
  fillTurnout,
  findText,
  pressButton,
  seedElectionDay,
  TURNOUT_TITLE,
} from "../browser/support/reportActions";

test.beforeEach(async ({ page, phone, server }) => {
  await seedElectionDay(server);
  await phone.signIn();
  await phone.launch("/reports");
  await fillTurnout(page);
});

test("a busy server", async ({ page, phone, capture }) => {
  const body = JSON.stringify({ code: "unavailable", detail: "Injected" });
  await phone.injectFault("POST /reports", { status: 503, body });
  await pressButton(page, t("reports.form.send"));
  await expect(findText(page, t("reports.details.serverBusy"))).toBeVisible();
  await capture("report-result-server-busy");

  await phone.injectFault("POST /reports", "hangRequest");
  await pressButton(page, t("reports.result.sendNow"));
  await pressButton(page, t("reports.back"));
  await findText(page, t("reports.details.sending")).scrollIntoViewIfNeeded();
  await capture("reports-list-sending");
});

test("photos that a reinstall lost", async ({ page, phone, capture }) => {
  await phone.injectFault(/^POST \/reports\/.+\/photos$/, "loseRequest");
  await pressButton(page, t("reports.form.send"));
  await expect(findText(page, t("reports.result.photosPending.title"))).toBeVisible();
  await page.evaluate(() => window.preview!.erase());
  await phone.launch();
  await phone.signIn();
  await phone.launch("/reports");

  await pressButton(page, TURNOUT_TITLE);
  await expect(findText(page, t("reports.result.photosMissing.title"))).toBeVisible();
  await capture("report-result-photos-missing");
  await pressButton(page, t("reports.result.viewAnswers"));
  await capture("report-answers-photos-missing");
});
