import { readData } from "@/lib/api/responses";
import type { Schemas } from "@/lib/api/types";
import type { ObserverContext, SendHandler } from "@/lib/observer/context";
import type { Point } from "@/lib/tracking/fixes";
import { POINT_BATCH_SIZE } from "@/lib/tracking/trackingPoints";
import { applyTrackingSession } from "@/lib/tracking/trackingState";

import { getAlarmStore, updateAlarm } from "./alarmState";
import { getSentPointChanges, getStatusChanges } from "./rules";

/*
 * These handlers apply each response in `send`, not in `storeResponse`: with storage full, the
 * outbox's transaction fails, and the screen must still learn what the server said.
 */

const URGENT_OPTIONS = { lane: "urgent", isAlwaysRetried: true } as const;

/** `sentPoint` is the newest point of the request that `status` answers. */
function applyAlarmStatus(
  context: ObserverContext,
  status: Schemas["AlarmStatus"],
  sentPoint?: Point | null,
): void {
  const { alarm } = getAlarmStore(context).getState();
  if (alarm?.id !== status.id || !context.authorization.getState().isAuthorized) return;
  const now = context.serverClock.getTime();
  updateAlarm(context, alarm.id, {
    ...getStatusChanges(alarm, status, now),
    ...(sentPoint && getSentPointChanges(alarm, sentPoint, now)),
  });
}

export const alarmStartHandler: SendHandler<Schemas["AlarmStart"], void> = {
  ...URGENT_OPTIONS,
  kind: "alarm-start",
  async send(context, [{ id, payload }]) {
    const status = await readData(context.api.urgentClient.POST("/sos", { body: payload }), id);
    applyAlarmStatus(context, status, payload.point);
  },
};

export const alarmPointHandler: SendHandler<{ alarmId: string; point: Point }, void> = {
  ...URGENT_OPTIONS,
  kind: "alarm-point",
  batchSize: POINT_BATCH_SIZE,
  async send(context, items) {
    const points = items.map(({ payload }) => payload.point);
    const { alarm, tracking } = await readData(
      context.api.urgentClient.POST("/sos/{id}/points", {
        params: { path: { id: items[0].payload.alarmId } },
        body: { points },
      }),
    );
    if (alarm) applyAlarmStatus(context, alarm, points.at(-1));
    applyTrackingSession(context, tracking);
  },
};

export const alarmStopHandler: SendHandler<{ alarmId: string; endedAt: string }, void> = {
  ...URGENT_OPTIONS,
  kind: "alarm-stop",
  async send(context, [{ payload }]) {
    const { alarmId, endedAt } = payload;
    const call = context.api.urgentClient.POST("/sos/{id}/stop", {
      params: { path: { id: alarmId } },
      body: { endedAt },
    });
    applyAlarmStatus(context, await readData(call, alarmId));
  },
};

export async function pullAlarmStatus(context: ObserverContext, alarmId: string): Promise<void> {
  const call = context.api.urgentClient.GET("/sos/{id}", { params: { path: { id: alarmId } } });
  applyAlarmStatus(context, await readData(call, alarmId));
}
