import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";

import { QuizQuestion } from "@/components/training/QuizQuestion";
import { QuizResult } from "@/components/training/QuizResult";
import { UnavailableLesson } from "@/components/training/UnavailableLesson";
import { useQuiz } from "@/hooks/useQuiz";
import { useCourse } from "@/hooks/useTraining";
import { findCourseLesson } from "@/lib/training/course";
import type { Lesson, Quiz } from "@/lib/training/types";

function QuizPages({ lesson, quiz }: { lesson: Lesson; quiz: Quiz }): ReactNode {
  const attempt = useQuiz(lesson.id, quiz);
  if (!attempt.score) return <QuizQuestion title={lesson.title} quiz={quiz} attempt={attempt} />;
  return (
    <QuizResult lesson={lesson} quiz={quiz} score={attempt.score} onRetry={attempt.restartQuiz} />
  );
}

export default function QuizScreen(): ReactNode {
  const { lessonId } = useLocalSearchParams<{ lessonId: string }>();
  const lesson = findCourseLesson(useCourse(), lessonId);
  if (!lesson?.quiz) return <UnavailableLesson reason="missing" />;
  if (!lesson.progress.isViewed) return <UnavailableLesson reason="quizLocked" />;
  // A quiz that is published again has a new id, and starts afresh.
  return <QuizPages key={lesson.quiz.id} lesson={lesson} quiz={lesson.quiz} />;
}
