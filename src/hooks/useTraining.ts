import { buildCourse, type Course } from "@/lib/training/course";
import { listLessons } from "@/lib/training/storage";

import { useLocalQuery } from "./useLocalQuery";

export function useCourse(): Course {
  return useLocalQuery({
    key: ["training", "course"],
    topics: ["training"],
    read: ({ database }) => buildCourse(listLessons(database)),
  });
}
