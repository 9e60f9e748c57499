import type { Schemas } from "@/lib/api/types";
import type { lessonProgress, lessons } from "@/lib/db/schema/training";

export type Progress = typeof lessonProgress.$inferSelect;
export type Lesson = typeof lessons.$inferSelect & { progress: Progress };
export type Quiz = Schemas["Quiz"];
export type Question = Quiz["questions"][number];

/** The chosen option ids, by question id. */
export type Answers = Record<string, string[]>;
