import type { Schemas } from "@/lib/api/types";
import { assignments } from "@/lib/db/schema/core";
import type { Feature, ObserverContext } from "@/lib/observer/context";
import { pullResource } from "@/lib/observer/pulls";

const ROW_ID = 1;
/** A response that took longer, perhaps while the app was suspended, carries a stale time. */
const MAX_ROUND_TRIP_MS = 60_000;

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
  services: { clock },
}: ObserverContext): Promise<{ data?: Assignment; response: Response }> {
  const requestedAt = clock.getTime();
  const result = await api.client.GET("/me");
  const serverTime = Date.parse(result.data?.serverTime ?? "");
  const isFresh = Math.abs(clock.getTime() - requestedAt) <= MAX_ROUND_TRIP_MS;
  if (isFresh && Number.isFinite(serverTime)) serverClock.setServerTime(serverTime);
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
