import { screen } from "@testing-library/react-native";

import { listLessons } from "@/lib/training/storage";
import { type AppScenario, startApp } from "@tests/support/app";
import { buildQuestion } from "@tests/support/lessonFixtures";
import {
  FIVE_QUESTION_QUIZ,
  publishLessons,
  storeLessonDone,
  storeWatchedPercent,
} from "@tests/support/lessons";

const LESSONS = [{ title: "Opening" }, { title: "The count", quiz: FIVE_QUESTION_QUIZ }];

let app: AppScenario;

beforeEach(async () => {
  app = await startApp();
});

describe("the course", () => {
  test("the list says when no lessons are published", async () => {
    await app.openSignedIn();

    await app.navigate("/training");

    expect(screen.getByRole("heading", { name: "No lessons yet" })).toBeOnTheScreen();
  });

  test("a locked lesson says why, and cannot be pressed", async () => {
    await publishLessons(app.server, LESSONS);
    await app.openSignedIn();

    await app.navigate("/training");

    expect(screen.getByText("Locked · Finish the lesson above first")).toBeOnTheScreen();
    expect(screen.queryByRole("button", { name: /^The count/ })).toBeNull();
  });

  test.each([
    ["lesson", "This lesson is locked"],
    ["quiz", "This quiz is locked"],
  ])("a link does not open a locked %s", async (route, expected) => {
    await publishLessons(app.server, LESSONS);
    await app.openSignedIn();

    await app.navigate(`/${route}/${listLessons(app.observer.database)[1].id}`);

    expect(screen.getByText(expected)).toBeOnTheScreen();
  });

  test("Home shows the share of lessons that are done", async () => {
    await publishLessons(app.server, LESSONS);
    await storeLessonDone(app.server, "Opening");

    await app.openSignedIn();

    expect(screen.getByRole("button", { name: "Training, 1 of 2 done" })).toHaveTextContent(/50%/);
  });

  test("a done lesson leads on to the next one", async () => {
    await publishLessons(app.server, LESSONS);
    await storeLessonDone(app.server, "Opening");
    await app.openSignedIn();
    await app.navigate("/training");
    await app.press(/^Opening, Done/);

    await app.press("Next lesson");

    expect(screen.getByRole("heading", { name: "The count" })).toBeOnTheScreen();
  });

  test("the list says when every lesson is done", async () => {
    await publishLessons(app.server, [{ title: "Opening" }]);
    await storeLessonDone(app.server, "Opening");
    await app.openSignedIn();

    await app.navigate("/training");

    expect(screen.getByText("Training complete")).toBeOnTheScreen();
  });
});

describe("a quiz", () => {
  async function openQuiz() {
    await app.navigate("/training");
    await app.press("Take the quiz");
  }

  async function startAtQuiz(quiz = FIVE_QUESTION_QUIZ) {
    await publishLessons(app.server, [{ title: "The count", quiz }]);
    await storeWatchedPercent(app.server, "The count", 100);
    await app.openSignedIn();
    await openQuiz();
  }

  async function answerQuestions(optionIds: string[]) {
    for (const optionId of optionIds) {
      await app.press(`Option ${optionId}`, "radio");
      await app.press(/^(Next|See my score)$/);
    }
  }

  test("check 4: four of five correct is 80 %, passes, and the lesson shows as done", async () => {
    await startAtQuiz();

    await answerQuestions(["a", "a", "b", "a", "a"]);

    expect(await screen.findByText("You passed")).toBeOnTheScreen();
    expect(screen.getByRole("progressbar", { name: "Your score" })).toHaveTextContent("80%");
    expect(await app.server.query("SELECT score_percent, passed FROM quiz_attempts")).toEqual([
      { score_percent: 80, passed: true },
    ]);
    await app.press("Back to training");
    expect(screen.getByRole("button", { name: "The count, Done · Quiz 80%" })).toBeOnTheScreen();
  });

  test("a failed attempt, scored offline, lists the questions that were missed", async () => {
    await startAtQuiz();
    await app.run(() => app.phone.set({ networkMode: "offline" }));

    await answerQuestions(["a", "b", "a", "c", "a"]);

    expect(await screen.findByText("Not passed this time")).toBeOnTheScreen();
    const missedQuestions = screen.getAllByText(/^Question q/).map(({ props }) => props.children);
    expect(missedQuestions).toEqual(["Question q2?", "Question q4?"]);
  });

  test("Retry starts again from an unanswered first question", async () => {
    await startAtQuiz();
    await answerQuestions(["b", "b", "b", "b", "b"]);

    await app.press("Retry");

    expect(screen.getByText("Question 1 of 5")).toBeOnTheScreen();
    expect(screen.getByRole("button", { name: "Next" })).toBeDisabled();
  });

  test("a multiple-choice question takes several options", async () => {
    await startAtQuiz({ passPercent: 80, questions: [buildQuestion("q1", ["a", "c"])] });
    await app.press("Option a", "checkbox");
    await app.press("Option c", "checkbox");

    await app.press("See my score");

    expect(await screen.findByText("1 of 1 correct")).toBeOnTheScreen();
  });

  test("going back shows the earlier answer", async () => {
    await startAtQuiz();
    await answerQuestions(["b"]);

    await app.press("Back to the previous question");

    expect(screen.getByRole("radio", { name: "Option b" })).toBeChecked();
  });

  test("a quiz that a kill interrupted continues at the first unanswered question", async () => {
    await startAtQuiz();
    await answerQuestions(["a", "a"]);

    await app.open();
    await openQuiz();

    expect(screen.getByText("Question 3 of 5")).toBeOnTheScreen();
  });

  test("an attempt that cannot be stored shows no score", async () => {
    await startAtQuiz({ passPercent: 80, questions: [buildQuestion("q1")] });
    await app.press("Option a", "radio");
    app.phone.set({ isStorageFull: true });

    await app.press("See my score");

    expect(screen.getByText("Not saved")).toBeOnTheScreen();
    expect(app.takeLoggedErrors()).toEqual([expect.stringContaining("Saving the answers")]);
  });
});
