import { type Assignment, getAssignment } from "@/lib/assignment/assignment";

import { useLocalQuery } from "./useLocalQuery";

/** Returns null until the first download after sign-in. */
export function useAssignment(): Assignment | null {
  return useLocalQuery({ key: ["assignment"], topics: ["assignment"], read: getAssignment });
}
