import type { OutboxStatus } from "@/lib/outbox/types";

export type WorkCategory = "reports" | "photos" | "training" | "messages" | "package" | "safety";

const CATEGORIES_BY_KIND: Record<string, WorkCategory> = {
  report: "reports",
  "report-photo": "photos",
  "lesson-progress": "training",
  "quiz-attempt": "training",
  "message-read": "messages",
  "package-receipt": "package",
};

export interface WorkGroup {
  category: WorkCategory;
  itemIds: string[];
}

/** Groups outbox items as an observer knows them. Alarms, points and clips are all `safety`. */
export function groupUnsentWork(items: Pick<OutboxStatus, "id" | "kind">[]): WorkGroup[] {
  const groups = new Map<WorkCategory, WorkGroup>();
  for (const { id, kind } of items) {
    const category = CATEGORIES_BY_KIND[kind] ?? "safety";
    const group = groups.get(category) ?? { category, itemIds: [] };
    group.itemIds.push(id);
    groups.set(category, group);
  }
  return [...groups.values()];
}
