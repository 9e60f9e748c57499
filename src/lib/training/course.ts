import type { Lesson } from "./types";

export type LessonState = "locked" | "available" | "inProgress" | "quizWaiting" | "done";

export interface CourseLesson extends Lesson {
  state: LessonState;
}

export interface CourseModule {
  title: string;
  lessons: CourseLesson[];
}

export interface Course {
  modules: CourseModule[];
  lessonCount: number;
  doneCount: number;
  /** Rounded down, so that 100 means every lesson. */
  donePercent: number;
  /** The first lesson that was begun, or else the first available one. Null when all are done. */
  nextLesson: CourseLesson | null;
}

function getLessonState({ progress, quiz }: Lesson, isUnlocked: boolean): LessonState {
  if (progress.isViewed && (quiz === null || progress.isQuizPassed)) return "done";
  if (!isUnlocked) return "locked";
  if (progress.isViewed) return "quizWaiting";
  return progress.furthestSec > 0 ? "inProgress" : "available";
}

function buildModule(title: string, lessons: Lesson[]): CourseModule {
  const courseLessons: CourseLesson[] = [];
  for (const lesson of lessons.filter(({ moduleTitle }) => moduleTitle === title)) {
    const isUnlocked = courseLessons.every(({ state }) => state === "done");
    courseLessons.push({ ...lesson, state: getLessonState(lesson, isUnlocked) });
  }
  return { title, lessons: courseLessons };
}

/** Groups `lessons`, which are in course order, by module. They unlock in order within one. */
export function buildCourse(lessons: Lesson[]): Course {
  const titles = new Set(lessons.map(({ moduleTitle }) => moduleTitle));
  const modules = [...titles].map((title) => buildModule(title, lessons));
  const courseLessons = modules.flatMap((module) => module.lessons);
  const doneCount = courseLessons.filter(({ state }) => state === "done").length;
  const nextLesson =
    courseLessons.find(({ state }) => state === "inProgress" || state === "quizWaiting") ??
    courseLessons.find(({ state }) => state === "available") ??
    null;
  return {
    modules,
    lessonCount: lessons.length,
    doneCount,
    donePercent: lessons.length === 0 ? 0 : Math.floor((doneCount * 100) / lessons.length),
    nextLesson,
  };
}

export function findCourseLesson(course: Course, lessonId: string): CourseLesson | null {
  return course.modules.flatMap(({ lessons }) => lessons).find(({ id }) => id === lessonId) ?? null;
}
