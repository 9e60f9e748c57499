import type { Href } from "expo-router";

import type { CourseLesson } from "@/lib/training/course";

export function getLessonHref(lessonId: string): Href {
  return { pathname: "/lesson/[lessonId]", params: { lessonId } };
}

export function getQuizHref(lessonId: string): Href {
  return { pathname: "/quiz/[lessonId]", params: { lessonId } };
}

/** Leads to what is left to do in `lesson`: its video, or its quiz. */
export function getNextStepHref({ id, state }: CourseLesson): Href {
  return state === "quizWaiting" ? getQuizHref(id) : getLessonHref(id);
}
