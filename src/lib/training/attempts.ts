import { readData } from "@/lib/api/responses";
import type { Schemas } from "@/lib/api/types";
import type { ObserverContext, SendHandler } from "@/lib/observer/context";

import { applyScore } from "./progress";
import { type QuizScore, scoreQuiz } from "./quiz";
import { deleteDraftAnswers, getProgress, storeProgress } from "./storage";
import type { Answers, Quiz } from "./types";

export const attemptHandler: SendHandler<Omit<Schemas["QuizAttempt"], "id">> = {
  kind: "quiz-attempt",
  lane: "data",
  priority: 1,
  send: ({ api }, [{ id, payload }]) =>
    readData(api.client.POST("/quiz-attempts", { body: { id, ...payload } }), id),
};

/** Scores an attempt on the phone, keeps the best score, and queues the answers. */
export function submitAttempt(
  { database, outbox, services, serverClock, changes }: ObserverContext,
  { lessonId, quiz, answers }: { lessonId: string; quiz: Quiz; answers: Answers },
): QuizScore {
  const score = scoreQuiz(quiz, answers);
  const submittedAt = new Date(serverClock.getTime()).toISOString();
  database.transaction(() => {
    const progress = getProgress(database, lessonId);
    storeProgress(database, applyScore(progress, score.scorePercent, score.isPassed));
    deleteDraftAnswers(database, quiz.id);
    outbox.enqueue(attemptHandler, {
      id: services.createId(),
      payload: { quizId: quiz.id, answers, submittedAt },
    });
  });
  changes.notify("training");
  return score;
}
