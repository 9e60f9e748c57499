import { expect, t, test } from "../browser/support/fixtures";
import {
  chooseOption,
  fillTurnout,
  findText,
  pressButton,
  seedElectionDay,
  COUNT_TIME,
  SEED_TIME,
  QUEUE_LABEL,
  takePhoto,
  TURNOUT_TITLE,
  typeAnswer,
} from "../browser/support/reportActions";

const COUNT_TITLE = "Count and official record";

const COUNT_FIGURES = {
  "Signatures on the voter list": "802",
  "Ballots in the box": "802",
  "Invalid ballots": "11",
  "Valid ballots": "791",
  "Civic Alliance": "284",
  "Green Valley Party": "97",
  "Labour and Land": "215",
  "National Renewal": "163",
  "Independent list": "23",
};

test.beforeEach(async ({ phone, server }) => {
  await seedElectionDay(server);
  await phone.signIn();
  await phone.launch("/reports");
});

test("editing", async ({ page, capture }) => {
  await fillTurnout(page);
  await capture("report-editing");
  await pressButton(page, t("reports.photos.view", { number: 1 }));
  await capture("report-photo-enlarged");
  await pressButton(page, t("common.close"));
  await pressButton(page, t("reports.photos.remove", { number: 2 }));
  await capture("report-photo-removal");
  await pressButton(page, t("reports.photos.removeConfirm"));

  await chooseOption(page, "Is the ballot box still sealed?", t("reports.no"));
  await typeAnswer(page, QUEUE_LABEL, "5400");
  await pressButton(page, t("reports.form.send"));
  await capture("report-errors");
});

test("a checklist", async ({ page, capture }) => {
  await pressButton(page, "Voting procedures");
  await chooseOption(page, "How often do officials check", "Most of the time");
  await capture("report-checklist");
  await chooseOption(page, "Was anyone turned away without voting?", t("reports.yes"));
  await page.getByRole("checkbox", { name: "Not on the voter list" }).click();
  await page.getByRole("checkbox", { name: "No reason was given" }).click();
  await capture("report-follow-up");
});

test("the count", async ({ page, phone, server, capture }) => {
  await pressButton(page, COUNT_TITLE);
  await capture("report-upcoming");

  await server.setClock(COUNT_TIME);
  await phone.sync();
  await chooseOption(page, "Could you see every ballot", t("reports.yes"));
  await typeAnswer(page, "Invalid ballots", "1.5");
  await capture("report-table-error");
  for (const [label, figure] of Object.entries(COUNT_FIGURES))
    await typeAnswer(page, label, figure);
  await findText(page, "Civic Alliance + ").scrollIntoViewIfNeeded();
  await capture("report-sum-mismatch");

  await chooseOption(page, "Was the record posted", t("reports.yes"));
  await takePhoto(page);
  await pressButton(page, t("reports.form.send"));
  await capture("report-sum-confirmation");
  await pressButton(page, t("reports.sums.sendAnyway"));
  await pressButton(page, t("reports.result.viewAnswers"));
  await capture("report-answers-count");
});

test("the camera", async ({ page, phone, capture, expectedErrors }) => {
  expectedErrors.push(/^Using the camera/, /^Storing a photo/);
  await pressButton(page, TURNOUT_TITLE);
  await phone.setPermissions({ camera: "blocked" });
  await pressButton(page, t("reports.photos.take"));
  await capture("report-camera-denied");

  await phone.set({ isCameraFailing: true });
  await phone.setPermissions({ camera: "granted" });
  await expect(findText(page, t("reports.camera.failedTitle"))).toBeVisible();
  await capture("report-camera-failed");

  await phone.set({ isCameraFailing: false });
  await pressButton(page, t("common.retry"));
  await capture("report-camera");
  await pressButton(page, t("reports.camera.shutter"));
  await capture("report-photo-review");
  await pressButton(page, t("common.back"));
  await capture("report-photo-leave-confirmation");
  await pressButton(page, t("reports.leave.cancel"));

  await phone.set({ isStorageFull: true });
  await pressButton(page, t("reports.camera.use"));
  await capture("report-photo-not-saved");
});

test("a field of an unknown kind", async ({ page, phone, capture }) => {
  // Only a newer server publishes such a form.
  const form = {
    id: "layout",
    version: 1,
    title: "Layout of the station",
    opensAt: new Date(SEED_TIME),
    closesAt: new Date(COUNT_TIME),
    isRepeatable: false,
    isWithdrawn: false,
    fields: [{ id: "plan", label: "Draw the room", kind: "sketch", required: true }],
    sumChecks: [],
    reports: [],
    earlierVersions: [],
  };
  await phone.injectFault("GET /forms", { status: 200, body: JSON.stringify({ items: [form] }) });
  await phone.sync();
  await pressButton(page, form.title);
  await pressButton(page, t("reports.form.send"));
  await capture("report-unknown-kind");
});
