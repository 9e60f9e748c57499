import type { Page } from "@playwright/test";

import { sendMessage } from "@tests/support/messages";
import type { TestServer } from "@tests/support/testServer";

import { expect, seededObserver, test } from "./support/fixtures";
import { takePhoto } from "./support/reportActions";
import { raiseAlarm } from "./support/sos";
import { answerQuiz, seededLessons, watchLesson } from "./support/training";

const HOUR_MS = 60 * 60 * 1000;
const FORM_TITLE = "Result of the count";

const pressButton = (page: Page, name: string | RegExp) =>
  page.getByRole("button", { name, exact: true }).click();
const openTab = (page: Page, name: string) => page.getByRole("tab", { name }).click();
const expectText = (page: Page, text: string) =>
  expect(page.getByText(text, { exact: true }).filter({ visible: true })).toBeVisible();

function publishOpenForm(server: TestServer) {
  const form = {
    formKey: "whole-day",
    title: FORM_TITLE,
    opensAt: new Date(Date.now() - HOUR_MS).toISOString(),
    closesAt: new Date(Date.now() + HOUR_MS).toISOString(),
    fields: [
      { id: "ballots", label: "Ballots in the box", kind: "number", required: true },
      { id: "record", label: "Official record", kind: "photo", required: true },
    ],
  };
  return server.coordinator.POST("/staff/forms", { body: [form] });
}

async function signInAndAllowPermissions(page: Page) {
  await page.getByLabel("Observer code or e-mail").fill(seededObserver.observerCode);
  await page.getByLabel("Password", { exact: true }).fill(seededObserver.password);
  await pressButton(page, "Sign in");
  // Location takes two prompts: while in use, then always.
  await pressButton(page, "Allow location");
  await expect(page.getByText("only while you use the app")).toBeVisible();
  for (const name of ["location", "microphone", "camera", "notifications"]) {
    await pressButton(page, `Allow ${name}`);
  }
  await expectText(page, "SOS is ready");
  await pressButton(page, "Continue");
}

async function finishFirstLesson(page: Page) {
  await openTab(page, "Training");
  await pressButton(page, "Start lesson");
  await watchLesson(page);
  await pressButton(page, "Take the quiz");
  await answerQuiz(page, seededLessons[0].quiz.questions);
  await expectText(page, "You passed");
  await pressButton(page, "Back");
  await expectText(page, "Done · Quiz 100%");
}

async function sendReport(page: Page) {
  await openTab(page, "Reports");
  await page.getByRole("button", { name: FORM_TITLE }).click();
  await page.getByRole("textbox", { name: "Ballots in the box" }).fill("412");
  await takePhoto(page);
  await pressButton(page, "Send report");
  await expectText(page, "Report sent");
  await pressButton(page, "Back to reports");
}

async function raiseAndStopAlarm(page: Page) {
  await raiseAlarm(page);
  await pressButton(page, "Stop alarm");
  await pressButton(page, "I am safe, stop the alarm");
}

async function signOut(page: Page) {
  await openTab(page, "Home");
  await pressButton(page, "Profile");
  await pressButton(page, "Sign out");
  await pressButton(page, "Yes, sign out");
  await expectText(page, "Welcome, observer");
}

test("one observer's whole day reaches the server, with no console error", async ({
  page,
  phone,
  server,
  expectedErrors,
}) => {
  // Nothing in this day may be refused, so even a logged 4xx response fails the test.
  expectedErrors.length = 0;
  await server.seed();
  await server.query("TRUNCATE lesson_progress, quiz_attempts, package_receipts");
  await publishOpenForm(server);
  await phone.setPermissions({
    location: "missing",
    backgroundLocation: "missing",
    camera: "missing",
    microphone: "missing",
    notifications: "missing",
  });

  await test.step("sign-in and permissions", () => signInAndAllowPermissions(page));
  await test.step("a lesson and its quiz", () => finishFirstLesson(page));

  await test.step("the station and the package", async () => {
    await openTab(page, "Station");
    await expectText(page, seededObserver.observerCode);
    await pressButton(page, "Your package, Scan to confirm");
    await phone.scan(seededObserver.packageCode);
    await expectText(page, "Package confirmed");
    await pressButton(page, "Done");
  });

  const messageId = await test.step("a message that arrives live", async () => {
    await openTab(page, "Messages");
    const id = await sendMessage(server, { title: "Polls have closed" });
    await pressButton(page, /^Polls have closed, unread/);
    await expect(page.getByRole("heading", { name: "Polls have closed" })).toBeVisible();
    await pressButton(page, "Back");
    return id;
  });

  await test.step("a report with a photo", () => sendReport(page));
  await test.step("an alarm", () => raiseAndStopAlarm(page));
  await test.step("sign-out", () => signOut(page));

  const [counts] = await server.query(`
    SELECT
      (SELECT count(*) FROM lesson_progress WHERE viewed) AS viewed_lessons,
      (SELECT count(*) FROM quiz_attempts WHERE passed) AS passed_quizzes,
      (SELECT count(*) FROM package_receipts) AS receipts,
      (SELECT count(read_at) FROM message_recipients WHERE message_id = '${messageId}') AS read_marks,
      (SELECT count(*) FROM reports WHERE answers ->> 'ballots' = '412') AS reports,
      (SELECT count(*) FROM report_photos) AS photos,
      (SELECT count(ended_at) FROM sos_alarms) AS ended_alarms`);
  expect(counts).toEqual({
    viewed_lessons: 1,
    passed_quizzes: 1,
    receipts: 1,
    read_marks: 1,
    reports: 1,
    photos: 1,
    ended_alarms: 1,
  });
});
