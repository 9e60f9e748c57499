import { integer, sqliteTable, text } from "drizzle-orm/sqlite-core";

import type { Schemas } from "@/lib/api/types";

export const lessons = sqliteTable("lessons", {
  id: text("id").primaryKey(),
  order: integer("order").notNull(),
  moduleTitle: text("module_title").notNull(),
  title: text("title").notNull(),
  summary: text("summary"),
  videoUrl: text("video_url").notNull(),
  durationSec: integer("duration_sec").notNull(),
  quiz: text("quiz", { mode: "json" }).$type<Schemas["Quiz"]>(),
});

/** Apart from `lessons`, so that progress outlives a lesson that is withdrawn and published again. */
export const lessonProgress = sqliteTable("lesson_progress", {
  lessonId: text("lesson_id").primaryKey(),
  /** Where playback resumes. It moves back when the observer rewinds. */
  resumeSec: integer("resume_sec").notNull(),
  furthestSec: integer("furthest_sec").notNull(),
  /** The furthest position that is in the outbox or on the server. */
  queuedSec: integer("queued_sec").notNull(),
  isViewed: integer("is_viewed", { mode: "boolean" }).notNull(),
  bestScorePercent: integer("best_score_percent"),
  isQuizPassed: integer("is_quiz_passed", { mode: "boolean" }).notNull(),
});

/** The answers of a quiz that was begun and not finished. */
export const quizDrafts = sqliteTable("quiz_drafts", {
  quizId: text("quiz_id").primaryKey(),
  answers: text("answers", { mode: "json" }).$type<Schemas["QuizAttempt"]["answers"]>().notNull(),
});
