import { eq, type SQL } from "drizzle-orm";

import type { Schemas } from "@/lib/api/types";
import { lessonProgress, lessons, quizDrafts } from "@/lib/db/schema/training";
import type { Database } from "@/lib/device/database";

import { createEmptyProgress, mergeProgress } from "./progress";
import type { Answers, Lesson, Progress } from "./types";

/** Lists the lessons in course order. */
export function listLessons(database: Database, condition?: SQL): Lesson[] {
  return database
    .select({ lesson: lessons, progress: lessonProgress })
    .from(lessons)
    .innerJoin(lessonProgress, eq(lessonProgress.lessonId, lessons.id))
    .where(condition)
    .orderBy(lessons.order)
    .all()
    .map(({ lesson, progress }) => ({ ...lesson, progress }));
}

export function findLesson(database: Database, lessonId: string): Lesson | undefined {
  return listLessons(database, eq(lessons.id, lessonId))[0];
}

export function getProgress(database: Database, lessonId: string): Progress {
  const isLesson = eq(lessonProgress.lessonId, lessonId);
  const progress = database.select().from(lessonProgress).where(isLesson).get();
  return progress ?? createEmptyProgress(lessonId);
}

export function storeProgress(database: Database, progress: Progress): void {
  database
    .insert(lessonProgress)
    .values(progress)
    .onConflictDoUpdate({ target: lessonProgress.lessonId, set: progress })
    .run();
}

export function replaceLessons(database: Database, items: Schemas["Lesson"][]): void {
  database.delete(lessons).run();
  for (const item of items) {
    const { id, order, moduleTitle, title, summary, videoUrl, durationSec, quiz } = item;
    database
      .insert(lessons)
      .values({ id, order, moduleTitle, title, summary, videoUrl, durationSec, quiz })
      .run();
    storeProgress(database, mergeProgress(getProgress(database, id), item));
  }
}

export function getDraftAnswers(database: Database, quizId: string): Answers {
  return (
    database.select().from(quizDrafts).where(eq(quizDrafts.quizId, quizId)).get()?.answers ?? {}
  );
}

export function storeDraftAnswers(database: Database, quizId: string, answers: Answers): void {
  database
    .insert(quizDrafts)
    .values({ quizId, answers })
    .onConflictDoUpdate({ target: quizDrafts.quizId, set: { answers } })
    .run();
}

export function deleteDraftAnswers(database: Database, quizId: string): void {
  database.delete(quizDrafts).where(eq(quizDrafts.quizId, quizId)).run();
}

export function deleteTraining(database: Database): void {
  database.delete(quizDrafts).run();
  database.delete(lessons).run();
  database.delete(lessonProgress).run();
}
