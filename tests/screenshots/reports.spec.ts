import { expect, t, test } from "../browser/support/fixtures";
import {
  chooseOption,
  fillTurnout,
  findText,
  pressButton,
  seedElectionDay,
  SEED_TIME,
  TURNOUT_TITLE,
  typeAnswer,
  VOTED_LABEL,
} from "../browser/support/reportActions";

const MINUTE_MS = 60_000;
const PHOTO_ROUTE = /^POST \/reports\/.+\/photos$/;

function createRefusal(status: number, code: string) {
  return { status, body: JSON.stringify({ code, detail: "Injected" }) };
}

test("without forms", async ({ page, phone, server, capture }) => {
  await phone.signIn(await server.createObserver());
  await phone.launch("/reports");
  await expect(findText(page, t("reports.list.emptyTitle"))).toBeVisible();
  await capture("reports-empty");
  await phone.launch("/report/withdrawn");
  await capture("report-unavailable");
  await phone.launch("/");
  await capture("home-report-no-forms");
});

test("every report sent", async ({ page, phone, server, capture }) => {
  await server.setClock(SEED_TIME);
  const form = {
    formKey: "turnout",
    title: TURNOUT_TITLE,
    opensAt: new Date(SEED_TIME).toISOString(),
    closesAt: new Date(SEED_TIME + 60 * MINUTE_MS).toISOString(),
    isRepeatable: false,
    fields: [{ id: "voted", label: VOTED_LABEL, kind: "number", required: true }],
    sumChecks: [],
  };
  await server.coordinator.POST("/staff/forms", { body: [form] });
  await phone.signIn(await server.createObserver());
  await capture("home-report-open");
  await pressButton(page, t("reports.home.start"));
  await typeAnswer(page, VOTED_LABEL, "412");
  await pressButton(page, t("reports.form.send"));
  await expect(findText(page, t("reports.result.sent.title"))).toBeVisible();
  await phone.launch("/");
  await capture("home-report-all-sent");
});

test.describe("on election day", () => {
  test.beforeEach(async ({ phone, server }) => {
    await seedElectionDay(server);
    await phone.signIn();
    await phone.launch("/reports");
  });

  test("a report on its way", async ({ page, phone, capture }) => {
    await capture("reports-list");
    await phone.set({ networkMode: "offline" });
    await fillTurnout(page);
    await pressButton(page, t("reports.form.send"));
    await expect(findText(page, t("reports.willSend"))).toBeVisible();
    await capture("report-result-queued");
    await pressButton(page, t("reports.result.viewAnswers"));
    await capture("report-answers-queued");

    await phone.launch("/reports");
    await pressButton(page, "Voting procedures");
    await chooseOption(page, "Was anyone turned away without voting?", t("reports.no"));
    await pressButton(page, t("common.back"));
    await capture("reports-list-offline");

    await phone.injectFault(PHOTO_ROUTE, "loseRequest");
    await phone.set({ networkMode: "online" });
    await expect(findText(page, t("reports.states.photosPending"))).toBeVisible();
    await capture("reports-list-photos-pending");
    await pressButton(page, TURNOUT_TITLE);
    await capture("report-result-photos-pending");

    await phone.launch(page.url());
    await expect(findText(page, t("reports.result.sent.title"))).toBeVisible();
    await capture("report-result-sent");
    await pressButton(page, t("reports.result.viewAnswers"));
    await capture("report-answers-sent");
  });

  test("a refused report", async ({ page, phone, capture }) => {
    await phone.injectFault("POST /reports", createRefusal(422, "invalid_values"));
    await fillTurnout(page);
    await pressButton(page, t("reports.form.send"));
    await expect(findText(page, t("reports.result.failedTitle"))).toBeVisible();
    await capture("report-result-failed");

    await phone.launch("/");
    await capture("home-report-failed");
    await pressButton(page, t("reports.home.failed", { count: 1 }));
    await capture("reports-list-failed");
    await pressButton(page, TURNOUT_TITLE);
    await pressButton(page, t("reports.result.stop"));
    await capture("report-stop-confirmation");
    await pressButton(page, t("reports.result.stop"));
    await capture("report-result-stopped");

    await phone.injectFault("POST /reports", "hangRequest");
    await pressButton(page, t("common.retry"));
    await capture("report-result-sending");
  });

  test("a closing window", async ({ page, phone, server, capture }) => {
    async function moveClock(minutes: number, route: string): Promise<void> {
      await server.setClock(SEED_TIME + minutes * MINUTE_MS);
      await phone.sync();
      await phone.launch(route);
    }

    await pressButton(page, "Morning turnout");
    await capture("report-missed");
    await pressButton(page, t("reports.back"));
    await pressButton(page, "Voting procedures");
    await chooseOption(page, "Was anyone turned away without voting?", t("reports.no"));
    await pressButton(page, t("common.back"));
    await fillTurnout(page);
    await phone.launch("/");
    await capture("home-report-draft");

    await moveClock(55, "/");
    await capture("home-report-grace");
    await pressButton(page, t("reports.home.review"));
    await capture("report-grace");
    await pressButton(page, t("reports.form.sendLate"));
    await expect(findText(page, t("reports.result.sentLate.title"))).toBeVisible();
    await capture("report-result-late");

    await moveClock(150, "/reports");
    await capture("reports-list-late");
    await pressButton(page, "Voting procedures");
    await capture("report-grace-incomplete");
    await moveClock(200, page.url());
    await capture("report-expired");
    await phone.launch("/");
    await capture("home-report-upcoming");
    await moveClock(24 * 60, "/");
    await capture("home-report-none-left");
    await moveClock(-3 * 24 * 60, "/");
    await capture("home-report-before-election");
  });

  test("an incident", async ({ page, capture }) => {
    await pressButton(page, t("reports.incident.title"));
    await chooseOption(page, "What happened?", "Voters were threatened or pressured");
    await capture("report-incident");
    await typeAnswer(
      page,
      "Describe what you saw",
      "Two men at the gate ask people how they vote.",
    );
    await chooseOption(page, "Is it still going on?", t("reports.yes"));
    await pressButton(page, t("reports.discard.action"));
    await capture("report-discard-confirmation");
    await pressButton(page, t("reports.discard.cancel"));
    await pressButton(page, t("reports.form.send"));
    await pressButton(page, t("reports.back"));
    await page.getByRole("button", { name: "Incident report" }).scrollIntoViewIfNeeded();
    await capture("reports-list-incidents");
  });

  test("storage full", async ({ page, phone, capture, expectedErrors }) => {
    expectedErrors.push(/^Saving the draft/);
    await pressButton(page, TURNOUT_TITLE);
    await phone.set({ isStorageFull: true });
    await typeAnswer(page, VOTED_LABEL, "412");
    await capture("report-not-saved");
    await pressButton(page, t("common.back"));
    await capture("report-leave-confirmation");
    await pressButton(page, t("reports.leave.confirm"));
    await expect(findText(page, "Morning turnout")).toBeVisible();
  });
});
