import type { Schemas } from "@/lib/api/types";
import { assignments } from "@/lib/db/schema/core";
import type { Feature, ObserverContext } from "@/lib/observer/context";
import { pullResource } from "@/lib/observer/pulls";

const ROW_ID = 1;

/** The observer, station, shifts, schedule, partner, time zone, team phone and package. */
export type Assignment = Schemas["Assignment"];

/** Returns null until the first download after sign-in. */
export function getAssignment(context: ObserverContext): Assignment | null {
  return context.database.select().from(assignments).get()?.content ?? null;
}

async function pullAssignment(context: ObserverContext): Promise<void> {
  await pullResource(context, {
    resource: "assignment",
    request: (headers) => context.api.client.GET("/me", { headers }),
    store(content) {
      context.database
        .insert(assignments)
        .values({ id: ROW_ID, content })
        .onConflictDoUpdate({ target: assignments.id, set: { content } })
        .run();
      context.serverClock.setServerTime(Date.parse(content.serverTime));
      context.changes.notify("assignment");
    },
  });
  const teamPhone = getAssignment(context)?.teamPhone;
  if (teamPhone) await context.settings.update({ teamPhone });
}

export const assignmentFeature: Feature = {
  pulls: { assignment: pullAssignment },
  clearCache: (context) => context.database.delete(assignments).run(),
};
