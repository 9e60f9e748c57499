import fc from "fast-check";

import { buildLesson } from "@tests/support/lessonFixtures";

import {
  applyPosition,
  applyScore,
  getSeekLimitSec,
  getStartPositionSec,
  mergeProgress,
} from "./progress";

const NO_SERVER_PROGRESS = {
  positionSec: 0,
  viewed: false,
  bestScorePercent: null,
  quizPassed: false,
};

describe("applyPosition", () => {
  test.each([
    [89.9, false],
    [90, true],
  ])("at %d of 100 seconds, isViewed is %s", (positionSec, expected) => {
    expect(applyPosition(buildLesson(), positionSec).isViewed).toBe(expected);
  });

  test("rewinding moves the resume position and keeps the furthest one", () => {
    const lesson = buildLesson({}, { resumeSec: 60, furthestSec: 60 });

    expect(applyPosition(lesson, 20)).toMatchObject({ resumeSec: 20, furthestSec: 60 });
  });

  test("a viewed lesson stays viewed when it is watched again", () => {
    expect(applyPosition(buildLesson({}, { isViewed: true }), 1).isViewed).toBe(true);
  });

  test("a position past the duration is stored as the duration", () => {
    expect(applyPosition(buildLesson(), 104).furthestSec).toBe(100);
  });
});

describe("applyScore", () => {
  test("a worse attempt keeps the best score and the pass", () => {
    const { progress } = buildLesson({}, { bestScorePercent: 80, isQuizPassed: true });

    expect(applyScore(progress, 20, false)).toEqual(progress);
  });
});

describe("mergeProgress", () => {
  test("a server that has received nothing changes nothing", () => {
    const progressArbitrary = fc.record({
      lessonId: fc.constant("lesson"),
      resumeSec: fc.nat(100),
      furthestSec: fc.nat(100),
      queuedSec: fc.nat(100),
      isViewed: fc.boolean(),
      bestScorePercent: fc.option(fc.nat(100)),
      isQuizPassed: fc.boolean(),
    });

    fc.assert(
      fc.property(progressArbitrary, (local) => {
        expect(mergeProgress(local, NO_SERVER_PROGRESS)).toEqual(local);
      }),
      { seed: 1 },
    );
  });

  test("progress from another phone is taken over and not queued again", () => {
    const server = { positionSec: 95, viewed: true, bestScorePercent: 80, quizPassed: true };

    expect(mergeProgress(buildLesson().progress, server)).toEqual({
      lessonId: "lesson",
      resumeSec: 95,
      furthestSec: 95,
      queuedSec: 95,
      isViewed: true,
      bestScorePercent: 80,
      isQuizPassed: true,
    });
  });

  test("a rewound position survives the server's furthest one", () => {
    const { progress } = buildLesson({}, { resumeSec: 10, furthestSec: 60 });

    expect(mergeProgress(progress, { ...NO_SERVER_PROGRESS, positionSec: 60 }).resumeSec).toBe(10);
  });
});

describe("getStartPositionSec", () => {
  test.each([
    [50, 50],
    [100, 0],
  ])("a lesson left at %d of 100 seconds starts at %d", (resumeSec, expected) => {
    expect(getStartPositionSec(buildLesson({}, { resumeSec }))).toBe(expected);
  });
});

describe("getSeekLimitSec", () => {
  test("is the furthest position until the lesson is viewed", () => {
    expect(getSeekLimitSec(buildLesson({}, { resumeSec: 10, furthestSec: 40 }))).toBe(40);
  });

  test("is the duration once the lesson is viewed", () => {
    expect(getSeekLimitSec(buildLesson({}, { furthestSec: 90, isViewed: true }))).toBe(100);
  });
});
