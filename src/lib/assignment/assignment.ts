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

/** Requests the assignment, and corrects the clock by the time that comes with it. */
async function requestAssignment({
  api,
  serverClock,
}: ObserverContext): Promise<{ data?: Assignment; response: Response }> {
  const requestedAt = serverClock.getTime();
  const result = await api.client.GET("/me");
  const serverTime = Date.parse(result.data?.serverTime ?? "");
  if (Number.isFinite(serverTime)) serverClock.correctTime(serverTime, requestedAt);
  return result;
}

async function pullAssignment(context: ObserverContext): Promise<void> {
  await pullResource(context, {
    resource: "assignment",
    request: () => requestAssignment(context),
    store(content) {
      context.database
        .insert(assignments)
        .values({ id: ROW_ID, content })
        .onConflictDoUpdate({ target: assignments.id, set: { content } })
        .run();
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
