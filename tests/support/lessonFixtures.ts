import { createEmptyProgress } from "@/lib/training/progress";
import type { Lesson, Progress, Question, Quiz } from "@/lib/training/types";

export function buildQuestion(id: string, correctIds = ["a"]): Question {
  return {
    id,
    text: `Question ${id}?`,
    kind: correctIds.length > 1 ? "multiple" : "single",
    options: ["a", "b", "c"].map((optionId) => ({ id: optionId, text: `Option ${optionId}` })),
    correctIds,
  };
}

/** Option `a` is the correct answer to each of the questions `q1`, `q2`, ... */
export function buildQuiz(questionCount: number, passPercent = 80): Quiz {
  const questions = Array.from({ length: questionCount }, (_, index) =>
    buildQuestion(`q${index + 1}`),
  );
  return { id: "quiz", passPercent, questions };
}

export function buildLesson(
  values: Partial<Lesson> = {},
  progress: Partial<Progress> = {},
): Lesson {
  const { id = "lesson" } = values;
  return {
    id,
    order: 1,
    moduleTitle: "Basics",
    title: "A lesson",
    summary: null,
    videoUrl: `/lessons/${id}/video`,
    durationSec: 100,
    quiz: null,
    progress: { ...createEmptyProgress(id), ...progress },
    ...values,
  };
}
