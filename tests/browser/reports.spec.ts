import { expect, seededObserver, t, test } from "./support/fixtures";
import {
  fillTurnout,
  findText,
  pressButton,
  seedElectionDay,
  COUNT_TIME,
  TURNOUT_TITLE,
  VOTED_LABEL,
} from "./support/reportActions";

test.beforeEach(({ server }) => seedElectionDay(server));

test("a report filled offline survives a reload, and arrives with both photos", async ({
  page,
  phone,
  server,
}) => {
  await page.getByRole("textbox", { name: t("auth.login") }).fill(seededObserver.observerCode);
  await page.getByLabel(t("auth.password"), { exact: true }).fill(seededObserver.password);
  await pressButton(page, t("auth.signIn"));
  await pressButton(page, t("permissions.continue"));
  await page.getByRole("tab", { name: t("common.tabs.reports") }).click();
  await expect(findText(page, TURNOUT_TITLE)).toBeVisible();
  await phone.set({ networkMode: "offline" });
  await fillTurnout(page);

  await phone.launch(page.url());
  await expect(page.getByRole("textbox", { name: VOTED_LABEL })).toHaveValue("412");
  await pressButton(page, t("reports.form.send"));
  await expect(findText(page, t("reports.willSend"))).toBeVisible();
  await phone.set({ networkMode: "online" });

  await expect(findText(page, t("reports.result.sent.title"))).toBeVisible();
  const rows = await server.query<{ answers: object; sha256: string }>(
    "SELECT answers, sha256 FROM reports JOIN report_photos ON report_id = reports.id",
  );
  expect(rows).toMatchObject([{ answers: { voted: 412 } }, { answers: { voted: 412 } }]);
  const fileHashes = (await server.listMedia()).map(({ sha256 }) => sha256);
  expect(fileHashes).toEqual(expect.arrayContaining(rows.map(({ sha256 }) => sha256)));
});

test("Send scrolls to the first error", async ({ page, phone }) => {
  await phone.signIn();
  await phone.launch("/reports");
  await pressButton(page, "Voting procedures");
  await page.getByRole("radio", { name: "Very badly" }).click();
  const firstQuestion = findText(page, "How often do officials check a voter's identity?");
  await expect(firstQuestion).not.toBeInViewport();

  await pressButton(page, t("reports.form.send"));

  await expect(firstQuestion).toBeInViewport();
});

test("Next moves down a number table", async ({ page, phone, server }) => {
  await server.setClock(COUNT_TIME);
  await phone.signIn();
  await phone.launch("/reports");
  await pressButton(page, "Count and official record");

  await page.getByRole("textbox", { name: "Civic Alliance" }).press("Enter");

  await expect(page.getByRole("textbox", { name: "Green Valley Party" })).toBeFocused();
});

test("the result of a report leads back to the list, which shows it as sent", async ({
  page,
  phone,
}) => {
  await phone.signIn();
  await phone.launch("/reports");
  await fillTurnout(page);
  await pressButton(page, t("reports.form.send"));

  await pressButton(page, t("reports.back"));

  const name = `${TURNOUT_TITLE}, ${t("reports.states.sent")},`;
  await expect(page.getByRole("button", { name })).toBeVisible();
});
