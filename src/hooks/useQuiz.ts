import { useState } from "react";

import { logError } from "@/lib/log";
import { submitAttempt } from "@/lib/training/attempts";
import { getResumeIndex, type QuizScore, selectOption } from "@/lib/training/quiz";
import { getDraftAnswers, storeDraftAnswers } from "@/lib/training/storage";
import type { Answers, Question, Quiz } from "@/lib/training/types";
import { useObserver } from "@/stores/session";

export interface QuizAttempt {
  questionIndex: number;
  answers: Answers;
  /** Null until the attempt is submitted. */
  score: QuizScore | null;
  isSaveFailed: boolean;
  goToQuestion(index: number): void;
  selectAnswer(question: Question, optionId: string): void;
  submitQuiz(): void;
  restartQuiz(): void;
}

/** Each answer is stored at once, so a quiz that was interrupted continues where it stopped. */
export function useQuiz(lessonId: string, quiz: Quiz): QuizAttempt {
  const observer = useObserver();
  const [answers, setAnswers] = useState(() => getDraftAnswers(observer.database, quiz.id));
  const [questionIndex, setQuestionIndex] = useState(getResumeIndex(quiz, answers));
  const [score, setScore] = useState<QuizScore | null>(null);
  const [isSaveFailed, setIsSaveFailed] = useState(false);

  function runWrite(write: () => void): void {
    try {
      write();
      setIsSaveFailed(false);
    } catch (error) {
      logError(`Saving the answers of quizId=${quiz.id}`, error);
      setIsSaveFailed(true);
    }
  }

  function selectAnswer(question: Question, optionId: string): void {
    const selectedIds = selectOption(question, answers[question.id] ?? [], optionId);
    const newAnswers = { ...answers, [question.id]: selectedIds };
    observer.services.playHaptic("selection");
    setAnswers(newAnswers);
    runWrite(() => storeDraftAnswers(observer.database, quiz.id, newAnswers));
  }

  function submitQuiz(): void {
    runWrite(() => {
      const newScore = submitAttempt(observer, { lessonId, quiz, answers });
      observer.services.playHaptic(newScore.isPassed ? "success" : "warning");
      setScore(newScore);
    });
  }

  function restartQuiz(): void {
    setAnswers({});
    setQuestionIndex(0);
    setScore(null);
  }

  return {
    questionIndex,
    answers,
    score,
    isSaveFailed,
    goToQuestion: setQuestionIndex,
    selectAnswer,
    submitQuiz,
    restartQuiz,
  };
}
