import type { Feature, ObserverContext } from "@/lib/observer/context";
import { pullResource } from "@/lib/observer/pulls";

import { attemptHandler } from "./attempts";
import { deleteTraining, replaceLessons } from "./storage";
import { progressHandler, queueProgress } from "./watching";

async function pullLessons(context: ObserverContext): Promise<void> {
  // Covers a player that never closed, because the app was killed.
  queueProgress(context);
  await pullResource(context, {
    resource: "lessons",
    request: (headers) => context.api.client.GET("/lessons", { headers }),
    store({ items }) {
      replaceLessons(context.database, items);
      context.changes.notify("training");
    },
  });
}

export const trainingFeature: Feature = {
  handlers: [progressHandler, attemptHandler],
  pulls: { lessons: pullLessons },
  clearCache: ({ database }) => deleteTraining(database),
};
