import { readFileSync } from "node:fs";

import type { Schemas } from "@/lib/api/types";

import { buildQuiz } from "./lessonFixtures";
import type { TestServer } from "./testServer";

type LessonDefinition = Schemas["LessonDefinition"];

export const LESSON_DURATION_SEC = 20;
const VIDEO_FILE = "lesson.mp4";

/** Five questions, pass mark 80. "Option a" is the correct answer to each. */
export const FIVE_QUESTION_QUIZ = { passPercent: 80, questions: buildQuiz(5).questions };

/** Publishes one module. A lesson's title is also its key. */
export async function publishLessons(
  server: TestServer,
  lessons: (Partial<LessonDefinition> & { title: string })[],
): Promise<void> {
  await server.coordinator.PUT("/staff/lesson-videos/{fileName}", {
    params: { path: { fileName: VIDEO_FILE } },
    headers: { "Content-Type": "video/mp4" },
    body: VIDEO_FILE,
    bodySerializer: () => new Uint8Array(readFileSync("dev/seed/videos/the-count.mp4")),
  });
  await server.coordinator.PUT("/staff/lessons", {
    body: lessons.map((lesson) => ({
      lessonKey: lesson.title,
      moduleTitle: "Election day",
      videoFile: VIDEO_FILE,
      durationSec: LESSON_DURATION_SEC,
      ...lesson,
    })),
  });
}

/** Stores on the server that every observer has watched this much, as if on another phone. */
export async function storeWatchedPercent(
  server: TestServer,
  title: string,
  percent: number,
): Promise<void> {
  await server.query(`
    INSERT INTO lesson_progress (observer_id, lesson_id, position_sec, viewed, updated_at)
    SELECT observers.id, lessons.id, duration_sec * ${percent} / 100, ${percent} >= 90, now()
    FROM observers, lessons WHERE lessons.title = '${title}'`);
}

/** Stores on the server that every observer has watched this lesson and passed any quiz. */
export async function storeLessonDone(server: TestServer, title: string): Promise<void> {
  await storeWatchedPercent(server, title, 100);
  await server.query(`
    INSERT INTO quiz_attempts (id, observer_id, quiz_id, answers, score_percent, passed, submitted_at)
    SELECT gen_random_uuid(), observers.id, quizzes.id, '{}', 100, true, now()
    FROM observers, quizzes JOIN lessons ON lessons.id = quizzes.lesson_id
    WHERE lessons.title = '${title}'`);
}
