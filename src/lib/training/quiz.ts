import type { Answers, Question, Quiz } from "./types";

export interface QuizScore {
  correctQuestionIds: string[];
  /** Rounded down, as on the server. */
  scorePercent: number;
  isPassed: boolean;
}

/** A single choice replaces the selection; a multiple choice toggles the option. */
export function selectOption(question: Question, selectedIds: string[], id: string): string[] {
  if (question.kind === "single") return [id];
  return selectedIds.includes(id)
    ? selectedIds.filter((selectedId) => selectedId !== id)
    : [...selectedIds, id];
}

/** Returns the index of the first unanswered question, or of the last if all are answered. */
export function getResumeIndex({ questions }: Quiz, answers: Answers): number {
  const index = questions.findIndex(({ id }) => !answers[id]?.length);
  return index === -1 ? questions.length - 1 : index;
}

function isAnswerCorrect({ correctIds }: Question, selectedIds: string[] = []): boolean {
  return (
    selectedIds.length === correctIds.length && correctIds.every((id) => selectedIds.includes(id))
  );
}

/** A question scores only if its answer is exactly the correct options. */
export function scoreQuiz({ questions, passPercent }: Quiz, answers: Answers): QuizScore {
  const correctQuestionIds = questions
    .filter((question) => isAnswerCorrect(question, answers[question.id]))
    .map(({ id }) => id);
  const scorePercent = Math.floor((correctQuestionIds.length * 100) / questions.length);
  return { correctQuestionIds, scorePercent, isPassed: scorePercent >= passPercent };
}
