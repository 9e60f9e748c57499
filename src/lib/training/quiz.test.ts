import { buildQuestion, buildQuiz } from "@tests/support/lessonFixtures";

import { scoreQuiz, selectOption } from "./quiz";

const multipleChoice = buildQuestion("q1", ["a", "c"]);

describe("scoreQuiz", () => {
  test("a score equal to the pass mark passes", () => {
    const answers = { q1: ["a"], q2: ["a"], q3: ["a"], q4: ["a"], q5: ["b"] };

    expect(scoreQuiz(buildQuiz(5, 80), answers)).toMatchObject({
      scorePercent: 80,
      isPassed: true,
    });
  });

  test("a score is never rounded up to the pass mark", () => {
    const score = scoreQuiz(buildQuiz(3, 67), { q1: ["a"], q2: ["a"] });

    expect(score).toMatchObject({ scorePercent: 66, isPassed: false });
  });

  test.each([
    ["the correct options in any order", ["c", "a"], 100],
    ["only some correct options", ["a"], 0],
    ["an extra option", ["a", "b", "c"], 0],
    ["as many options, one of them wrong", ["a", "b"], 0],
  ])("a multiple choice with %s", (_name, selectedIds, expected) => {
    const quiz = { ...buildQuiz(1), questions: [multipleChoice] };

    expect(scoreQuiz(quiz, { q1: selectedIds }).scorePercent).toBe(expected);
  });
});

describe("selectOption", () => {
  test("a single choice replaces the selection", () => {
    expect(selectOption(buildQuestion("q1"), ["a"], "b")).toEqual(["b"]);
  });

  test("a multiple choice adds an option", () => {
    expect(selectOption(multipleChoice, ["a"], "b")).toEqual(["a", "b"]);
  });

  test("a multiple choice removes an option that was selected", () => {
    expect(selectOption(multipleChoice, ["a", "b"], "a")).toEqual(["b"]);
  });
});
