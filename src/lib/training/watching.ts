import { readData } from "@/lib/api/responses";
import type { Schemas } from "@/lib/api/types";
import type { ObserverContext, SendHandler } from "@/lib/observer/context";

import { applyPosition } from "./progress";
import { findLesson, listLessons, storeProgress } from "./storage";

export const progressHandler: SendHandler<Schemas["ProgressUpdate"]> = {
  kind: "lesson-progress",
  lane: "data",
  priority: 1,
  send: ({ api }, [{ payload }]) => readData(api.client.PUT("/progress", { body: payload })),
};

/** Queues the furthest position of each lesson that was watched further since it was last queued. */
export function queueProgress({ database, outbox, services }: ObserverContext): void {
  database.transaction(() => {
    for (const { progress } of listLessons(database)) {
      if (progress.furthestSec <= progress.queuedSec) continue;
      const payload = { lessonId: progress.lessonId, positionSec: progress.furthestSec };
      storeProgress(database, { ...progress, queuedSec: progress.furthestSec });
      outbox.enqueue(progressHandler, { id: services.createId(), payload });
    }
  });
}

/**
 * Stores the position on the phone, at most once a second. It is queued for the server only when
 * the lesson becomes viewed; `queueProgress` sends the rest.
 */
export function savePosition(
  context: ObserverContext,
  lessonId: string,
  positionSec: number,
): void {
  const lesson = findLesson(context.database, lessonId);
  // A pull can withdraw the lesson while its video plays.
  if (!lesson) return;
  const progress = applyPosition(lesson, positionSec);
  if (progress.resumeSec === lesson.progress.resumeSec) return;

  storeProgress(context.database, progress);
  context.changes.notify("training");
  if (progress.isViewed && !lesson.progress.isViewed) queueProgress(context);
}

export interface VideoSource {
  url: string;
  headers: Record<string, string>;
}

export async function getVideoSource(
  { api, services }: ObserverContext,
  videoUrl: string,
): Promise<VideoSource> {
  const token = await api.getToken();
  if (token === null) throw new Error(`No session token to stream videoUrl=${videoUrl}`);
  return { url: services.apiUrl + videoUrl, headers: { Authorization: `Bearer ${token}` } };
}
