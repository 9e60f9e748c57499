import { readData } from "@/lib/api/responses";
import type { Schemas } from "@/lib/api/types";
import { hasElapsed } from "@/lib/clock/elapsed";
import { logError } from "@/lib/log";
import type { ObserverContext, SendHandler } from "@/lib/observer/context";
import { getTrackingQueue } from "@/lib/observer/fallbackQueue";
import { definePerObserver } from "@/lib/observer/perObserver";
import { refreshAccess } from "@/lib/permissions/access";

import { createPoint, getLatestFix, isFresh, storeFix } from "./fixes";
import { getTrackingState, updateTrackingState } from "./trackingState";

const FIX_TIMEOUT_MS = 60_000;
const REMEMBERED_REQUEST_COUNT = 20;

type Answer = Schemas["LocationAnswer"];

export const locationAnswerHandler: SendHandler<Answer> = {
  kind: "location-answer",
  lane: "data",
  priority: -1,
  send: ({ api }, [{ id, payload }]) =>
    readData(
      api.client.POST("/location-requests/{id}/answer", {
        params: { path: { id } },
        body: payload,
      }),
      id,
    ),
};

/** `startedAt` is null unless a wait for a fix is in progress. */
const getFixWait = definePerObserver((): { startedAt: number | null } => ({ startedAt: null }));

export function listOpenRequestIds(context: ObserverContext): string[] {
  const { session, answeredRequestIds } = getTrackingState(context);
  const now = context.serverClock.getTime();
  return session.locationRequests
    .filter(({ id, expiresAt }) => now < Date.parse(expiresAt) && !answeredRequestIds.includes(id))
    .map(({ id }) => id);
}

function answerOpenRequests(context: ObserverContext, createAnswer: () => Answer): void {
  getFixWait(context).startedAt = null;
  for (const id of listOpenRequestIds(context)) {
    getTrackingQueue(context).enqueue(locationAnswerHandler, { id, payload: createAnswer() });
    const ids = [id, ...getTrackingState(context).answeredRequestIds];
    updateTrackingState(context, { answeredRequestIds: ids.slice(0, REMEMBERED_REQUEST_COUNT) });
  }
}

async function prepareAnswer(context: ObserverContext): Promise<() => Answer> {
  const access = await refreshAccess(context);
  const isPermitted =
    access.location === "granted" &&
    (access.backgroundLocation === "granted" || context.services.lifecycle.isForeground());
  if (!isPermitted) return () => ({ reason: "permission_denied" });
  if (!access.isLocationEnabled) return () => ({ reason: "services_disabled" });
  const fix = await storeFix(context, await context.services.location.getFreshFix());
  return () => ({ point: createPoint(context, fix) });
}

async function answerWithFreshFix(context: ObserverContext): Promise<void> {
  const createAnswer = await prepareAnswer(context).catch((error: unknown) => {
    logError("Getting a fix for a location request", error);
    return (): Answer => ({ reason: "no_fix" });
  });
  answerOpenRequests(context, createAnswer);
}

/** Answers each open request with a fresh point, or with the reason that there is none. */
export async function answerLocationRequests(context: ObserverContext): Promise<void> {
  const fixWait = getFixWait(context);
  const now = context.serverClock.getTime();
  const fix = getLatestFix(context);

  if (listOpenRequestIds(context).length === 0) {
    fixWait.startedAt = null;
  } else if (fix && isFresh(context, fix)) {
    answerOpenRequests(context, () => ({ point: createPoint(context, fix) }));
  } else if (fixWait.startedAt === null) {
    fixWait.startedAt = now;
    await answerWithFreshFix(context);
  } else if (hasElapsed(fixWait.startedAt, now, FIX_TIMEOUT_MS)) {
    answerOpenRequests(context, () => ({ reason: "no_fix" }));
  }
}
