import { submitAttempt } from "@/lib/training/attempts";
import { listLessons } from "@/lib/training/storage";
import { getVideoSource, savePosition } from "@/lib/training/watching";
import { FIVE_QUESTION_QUIZ, publishLessons } from "@tests/support/lessons";
import { type Scenario, startScenario } from "@tests/support/scenario";

const FOUR_CORRECT_ANSWERS = { q1: ["a"], q2: ["a"], q3: ["a"], q4: ["a"], q5: ["b"] };
const LESSON = { title: "The count", quiz: FIVE_QUESTION_QUIZ };

let scenario: Scenario;

const getLesson = () => listLessons(scenario.observer.database)[0];
const countRequests = (route: string) =>
  scenario.phone.network.requests.filter((request) => request.route === route).length;
const listServerProgress = () =>
  scenario.server.query("SELECT position_sec, viewed FROM lesson_progress");

async function watchUntil(endSec: number) {
  for (let positionSec = 0; positionSec <= endSec; positionSec += 0.5) {
    savePosition(scenario.observer, getLesson().id, positionSec);
  }
  await scenario.phone.waitForIdle();
}

async function passQuiz() {
  const { id: lessonId, quiz } = getLesson();
  submitAttempt(scenario.observer, { lessonId, quiz, answers: FOUR_CORRECT_ANSWERS });
  await scenario.phone.waitForIdle();
}

beforeEach(async () => {
  scenario = await startScenario();
  await publishLessons(scenario.server, [LESSON]);
  await scenario.signIn();
});

test("watching a whole lesson sends one request, when it becomes viewed", async () => {
  await watchUntil(20);

  expect(countRequests("PUT /progress")).toBe(1);
  expect(await listServerProgress()).toEqual([{ position_sec: 18, viewed: true }]);
});

test("a position that a killed app never queued is sent at the next start", async () => {
  await watchUntil(10);

  await scenario.launch();

  expect(await listServerProgress()).toEqual([{ position_sec: 10, viewed: false }]);
});

test("a position that the server has is not sent again", async () => {
  await watchUntil(10);
  await scenario.launch();

  await scenario.launch();

  expect(countRequests("PUT /progress")).toBe(1);
});

test("a pull keeps progress and a pass that are still in the outbox", async () => {
  scenario.phone.network.injectFault(/progress|quiz-attempts/, "loseRequest", Infinity);
  await watchUntil(19);
  await passQuiz();
  await publishLessons(scenario.server, [{ ...LESSON, summary: "Changed" }]);

  await scenario.observer.sync();

  expect(getLesson()).toMatchObject({
    summary: "Changed",
    progress: { resumeSec: 19, isViewed: true, bestScorePercent: 80, isQuizPassed: true },
  });
});

test("an attempt whose response is lost is stored once, with the phone's score", async () => {
  scenario.phone.network.injectFault("POST /quiz-attempts", "loseResponse");
  await passQuiz();

  await scenario.phone.advance(30_000);

  expect(countRequests("POST /quiz-attempts")).toBe(2);
  expect(await scenario.server.query("SELECT score_percent, passed FROM quiz_attempts")).toEqual([
    { score_percent: 80, passed: true },
  ]);
});

test("a reinstall restores progress and the best score", async () => {
  await watchUntil(18);
  await passQuiz();
  scenario.phone.uninstall();
  await scenario.launch();

  await scenario.signIn();

  expect(getLesson().progress).toMatchObject({
    resumeSec: 18,
    isViewed: true,
    bestScorePercent: 80,
    isQuizPassed: true,
  });
});

test("a withdrawn lesson leaves the phone", async () => {
  await publishLessons(scenario.server, [{ title: "Staying safe" }]);

  await scenario.observer.sync();

  const titles = listLessons(scenario.observer.database).map(({ title }) => title);
  expect(titles).toEqual(["Staying safe"]);
});

test("the server streams a range of the video for the player's address and headers", async () => {
  const { url, headers } = await getVideoSource(scenario.observer, getLesson().videoUrl);

  const response = await fetch(url, { headers: { ...headers, Range: "bytes=4-7" } });

  expect([response.status, await response.text()]).toEqual([206, "ftyp"]);
});
