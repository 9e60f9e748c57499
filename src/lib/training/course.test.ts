import { buildLesson, buildQuiz } from "@tests/support/lessonFixtures";

import { buildCourse } from "./course";
import type { Lesson } from "./types";

const quiz = buildQuiz(1);
const viewed = { isViewed: true };

function listStates(lessons: Lesson[]) {
  return buildCourse(lessons).modules.flatMap((module) => module.lessons.map(({ state }) => state));
}

test.each([
  ["an unwatched lesson", buildLesson(), "available"],
  ["a partly watched lesson", buildLesson({}, { furthestSec: 5 }), "inProgress"],
  ["a viewed lesson without a quiz", buildLesson({}, viewed), "done"],
  ["a viewed lesson whose quiz is not passed", buildLesson({ quiz }, viewed), "quizWaiting"],
  ["a passed lesson", buildLesson({ quiz }, { ...viewed, isQuizPassed: true }), "done"],
])("%s has its state", (_name, lesson, expected) => {
  expect(listStates([lesson])).toEqual([expected]);
});

test("a lesson is locked until the one before it is done", () => {
  expect(listStates([buildLesson({ quiz }, viewed), buildLesson()])[1]).toBe("locked");
});

test("a done lesson unlocks only the next one", () => {
  const lessons = [buildLesson({}, viewed), buildLesson(), buildLesson()];

  expect(listStates(lessons)).toEqual(["done", "available", "locked"]);
});

test("each module starts unlocked", () => {
  const lessons = [buildLesson(), buildLesson({ moduleTitle: "The count" })];

  expect(listStates(lessons)).toEqual(["available", "available"]);
});

test("a lesson inserted before a done one leaves it done", () => {
  expect(listStates([buildLesson(), buildLesson({}, viewed)])).toEqual(["available", "done"]);
});

test("the next lesson is the one that was begun, even in a later module", () => {
  const begun = buildLesson({ id: "begun", moduleTitle: "The count" }, { furthestSec: 5 });

  expect(buildCourse([buildLesson(), begun]).nextLesson?.id).toBe("begun");
});

test("a finished course has no next lesson", () => {
  expect(buildCourse([buildLesson({}, viewed)]).nextLesson).toBeNull();
});

test("the percentage counts done lessons and is rounded down", () => {
  const lessons = [buildLesson({}, viewed), buildLesson({}, viewed), buildLesson()];

  expect(buildCourse(lessons)).toMatchObject({ doneCount: 2, lessonCount: 3, donePercent: 66 });
});

test("a course without lessons is 0 percent done", () => {
  expect(buildCourse([]).donePercent).toBe(0);
});
