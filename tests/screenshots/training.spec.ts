import { storeLessonDone, storeWatchedPercent } from "@tests/support/lessons";

import { expect, t, test } from "../browser/support/fixtures";
import { pressButton } from "../browser/support/reportActions";
import { raiseAlarm } from "../browser/support/sos";
import {
  answerQuiz,
  pressNext,
  seededLessons,
  selectAnswer,
  watchLesson,
} from "../browser/support/training";

const LESSON_TITLE = "Watching the vote";
const { questions } = seededLessons.find(({ title }) => title === LESSON_TITLE).quiz;

async function seedCourse(server, doneTitles: string[]) {
  await server.seed();
  await server.query("TRUNCATE lesson_progress, quiz_attempts");
  for (const title of doneTitles) await storeLessonDone(server, title);
}

async function openCourse({ server, phone }, watchedPercent: number) {
  await seedCourse(server, ["Your role and rights", "Staying safe", "Opening the station"]);
  await storeWatchedPercent(server, LESSON_TITLE, watchedPercent);
  await phone.signIn();
  await phone.launch("/training");
}

test.beforeEach(({ server }) => server.setClock(Date.parse("2027-03-14T10:42Z")));

test("the list without lessons", async ({ page, phone, server, capture }) => {
  await phone.signIn(await server.createObserver());
  await phone.launch("/training");
  await expect(page.getByRole("heading", { name: t("training.empty.title") })).toBeVisible();
  await capture("training-empty");
});

test("the list of a finished course", async ({ page, phone, server, capture }) => {
  await seedCourse(
    server,
    seededLessons.map(({ title }) => title),
  );
  await phone.signIn();
  await phone.launch("/training");
  await expect(page.getByText(t("training.summary.allDone"))).toBeVisible();
  await capture("training-all-done");

  await page.getByRole("tab", { name: t("common.tabs.home") }).click();
  await page.getByRole("button", { name: t("training.title") }).scrollIntoViewIfNeeded();
  await capture("home-training-done");
});

test("a lesson, from resumed to viewed", async ({ page, phone, server, capture }) => {
  await openCourse({ server, phone }, 50);
  await expect(page.getByText(t("training.summary.upNext"))).toBeVisible();
  await capture("training-list");
  await page.getByText(t("training.states.locked")).scrollIntoViewIfNeeded();
  await capture("training-locked");

  await pressButton(page, t("training.actions.continueLesson"));
  await expect(page.getByText(t("training.player.resumed", { time: "00:20" }))).toBeVisible();
  await capture("lesson-resumed");

  await pressButton(page, t("training.player.play"));
  await capture("lesson-playing");

  await pressButton(page, t("training.player.pause"));
  await watchLesson(page);
  await capture("lesson-viewed");
});

test("Home during a course", async ({ page, phone, server, capture }) => {
  await openCourse({ server, phone }, 50);
  await page.getByRole("tab", { name: t("common.tabs.home") }).click();
  await capture("home-training-started");
});

test("a lesson in full screen", async ({ page, phone, server, capture }) => {
  await openCourse({ server, phone }, 50);
  await pressButton(page, t("training.actions.continueLesson"));
  await pressButton(page, t("training.player.fullScreen"));
  await capture("lesson-full-screen");

  await pressButton(page, t("training.player.play"));
  await capture("lesson-full-screen-playing");
});

test("a lesson on a bad connection", async ({ page, phone, server, capture }) => {
  await openCourse({ server, phone }, 0);
  await phone.set({ networkMode: "hanging" });
  await pressButton(page, LESSON_TITLE);
  await expect(page.getByText(t("training.player.buffering"))).toBeVisible();
  await capture("lesson-buffering");

  await pressButton(page, t("common.back"));
  await phone.set({ networkMode: "offline" });
  await page.getByText(t("training.offline")).scrollIntoViewIfNeeded();
  await capture("training-offline");

  await pressButton(page, LESSON_TITLE);
  await expect(page.getByText(t("training.player.failedTitle"))).toBeVisible();
  await capture("lesson-cannot-play");
});

test("a lesson during an alarm", async ({ page, phone, server, capture }) => {
  await openCourse({ server, phone }, 50);
  await pressButton(page, t("training.actions.continueLesson"));
  await raiseAlarm(page);
  await pressButton(page, t("sos.hideLabel"));
  await expect(page.getByText(t("training.player.alarmTitle"))).toBeVisible();
  await capture("lesson-paused-for-alarm");
});

test("a quiz, failed and then passed", async ({ page, phone, server, capture }) => {
  await openCourse({ server, phone }, 100);
  await expect(page.getByText(t("training.states.quizWaiting"))).toBeVisible();
  await capture("training-quiz-waiting");

  await pressButton(page, t("training.actions.takeQuiz"));
  await selectAnswer(page, questions[0]);
  await capture("quiz-single");

  await pressNext(page);
  await answerQuiz(page, questions.slice(1, 2));
  await selectAnswer(page, questions[2]);
  await capture("quiz-multiple");

  await pressNext(page);
  await answerQuiz(page, questions.slice(3), 0);
  await expect(page.getByText(t("training.result.failed.title"))).toBeVisible();
  await capture("quiz-failed");

  await pressButton(page, t("common.retry"));
  await answerQuiz(page, questions, 4);
  await expect(page.getByText(t("training.result.passed.title"))).toBeVisible();
  await capture("quiz-passed");
});
