import { readData } from "@/lib/api/responses";
import type { ObserverContext, SendHandler } from "@/lib/observer/context";
import { getTrackingQueue } from "@/lib/observer/fallbackQueue";

import { createPoint, type Fix, type Point } from "./fixes";
import { getSlotTime, isPointDue } from "./throttle";
import {
  applyTrackingSession,
  getTrackingState,
  isTrackingOn,
  updateTrackingState,
} from "./trackingState";

export const POINT_BATCH_SIZE = 200;

export const trackingPointHandler: SendHandler<Point, void> = {
  kind: "tracking-point",
  lane: "data",
  batchSize: POINT_BATCH_SIZE,
  async send(context, items) {
    const body = { points: items.map(({ payload }) => payload) };
    const { tracking } = await readData(context.api.client.POST("/tracking/points", { body }));
    applyTrackingSession(context, tracking);
  },
};

/** Queues `fix` if tracking is on and the team's interval has passed. */
export function storeTrackingPoint(context: ObserverContext, fix: Fix): void {
  const { session, lastSlotAt } = getTrackingState(context);
  const now = context.serverClock.getTime();
  const intervalMs = session.intervalSec * 1000;
  if (!isTrackingOn(context) || !isPointDue(lastSlotAt, now, intervalMs)) return;

  const point = createPoint(context, fix);
  updateTrackingState(context, { lastSlotAt: getSlotTime(lastSlotAt, now, intervalMs) });
  getTrackingQueue(context).enqueue(trackingPointHandler, { id: point.id, payload: point });
}
