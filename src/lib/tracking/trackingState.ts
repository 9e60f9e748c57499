import { createStore } from "zustand/vanilla";

import { readData } from "@/lib/api/responses";
import type { Schemas } from "@/lib/api/types";
import { trackingStates } from "@/lib/db/schema/tracking";
import { logError } from "@/lib/log";
import type { ObserverContext } from "@/lib/observer/context";
import { definePerObserver } from "@/lib/observer/perObserver";

export type TrackingSession = Schemas["TrackingState"];
type TrackingState = typeof trackingStates.$inferSelect;

const INITIAL_STATE: TrackingState = {
  id: 1,
  session: {
    enabled: false,
    intervalSec: 300,
    endsAt: null,
    changedAt: null,
    locationRequests: [],
  },
  lastSlotAt: null,
  answeredRequestIds: [],
};

export const getTrackingStore = definePerObserver(({ database }) =>
  createStore<TrackingState>(() => database.select().from(trackingStates).get() ?? INITIAL_STATE),
);

export function getTrackingState(context: ObserverContext): TrackingState {
  return getTrackingStore(context).getState();
}

export function updateTrackingState(
  context: ObserverContext,
  values: Partial<TrackingState>,
): void {
  const state = { ...getTrackingState(context), ...values };
  getTrackingStore(context).setState(state);
  try {
    context.database
      .insert(trackingStates)
      .values(state)
      .onConflictDoUpdate({ target: trackingStates.id, set: state })
      .run();
  } catch (error) {
    // Tracking must stop with storage full too, so the state holds in memory.
    logError("Storing the tracking state", error);
  }
}

/** The phone enforces `endsAt` itself, so tracking also ends offline. */
export function isTrackingOn(context: ObserverContext): boolean {
  const { enabled, endsAt } = getTrackingState(context).session;
  return enabled && (endsAt === null || context.serverClock.getTime() < Date.parse(endsAt));
}

function getChangeTime({ changedAt }: TrackingSession): number {
  return changedAt === null ? 0 : Date.parse(changedAt);
}

/** Applies the server's state, unless the stored state has a later `changedAt`. */
export function applyTrackingSession(context: ObserverContext, session: TrackingSession): void {
  const current = getTrackingState(context);
  const elapsedMs = getChangeTime(session) - getChangeTime(current.session);
  const isUnchanged = JSON.stringify(session) === JSON.stringify(current.session);
  if (elapsedMs < 0 || isUnchanged || !context.authorization.getState().isAuthorized) return;
  updateTrackingState(context, { session, lastSlotAt: elapsedMs > 0 ? null : current.lastSlotAt });
}

export async function pullTracking(context: ObserverContext): Promise<void> {
  applyTrackingSession(context, await readData(context.api.client.GET("/tracking")));
}

/** Stops tracking without asking the server. The next sync restores it if the team has not. */
export function disableTracking(context: ObserverContext): void {
  const { session } = getTrackingState(context);
  if (session.enabled) updateTrackingState(context, { session: { ...session, enabled: false } });
}

export function clearTrackingState(context: ObserverContext): void {
  context.database.delete(trackingStates).run();
}
