import type { ObserverContext } from "@/lib/observer/context";
import { isRefused } from "@/lib/outbox/status";
import type { OutboxStatus } from "@/lib/outbox/types";

import { photoHandler, reportHandler } from "./handlers";
import type { Report } from "./storage";

/**
 * `stopped`: the observer chose "Stop trying". `photosMissing`: the server lacks photos that are
 * not on this phone, as after a reinstall.
 */
export type DeliveryState =
  | "queued"
  | "sending"
  | "failed"
  | "stopped"
  | "photosPending"
  | "photosMissing"
  | "sent"
  | "sentLate";

/** The delivery progress of a submitted report and its photos. */
export interface Delivery {
  state: DeliveryState;
  /** The API's error code, while the state is `failed` or `stopped`. */
  errorCode: string | null;
  /** The server answered the last attempt with an error that is retried. */
  isServerBusy: boolean;
  photoCount: number;
  sentPhotoCount: number;
}

/** True while the outbox will deliver the rest without the observer's help. */
export function isUnderway(state: DeliveryState): boolean {
  return state === "queued" || state === "sending" || state === "photosPending";
}

/** Lists the unacknowledged reports and photos. */
export function listPendingItems({ outbox }: ObserverContext): OutboxStatus[] {
  return [...outbox.listStatuses(reportHandler.kind), ...outbox.listStatuses(photoHandler.kind)];
}

function filterByReport(items: OutboxStatus[], reportId: string): OutboxStatus[] {
  return items.filter(({ id, parentId }) => id === reportId || parentId === reportId);
}

function getState(report: Report, items: OutboxStatus[], areAllPhotosSent: boolean): DeliveryState {
  const states = items.map(({ state }) => state);
  if (states.includes("failed")) return "failed";
  if (states.includes("abandoned")) return "stopped";
  if (report.serverAck === null) return states.includes("sending") ? "sending" : "queued";
  if (!areAllPhotosSent) return items.length > 0 ? "photosPending" : "photosMissing";
  return report.isLate ? "sentLate" : "sent";
}

export function getDelivery(
  report: Report,
  photoIds: string[],
  pendingItems: OutboxStatus[],
): Delivery {
  const items = filterByReport(pendingItems, report.id);
  const sentPhotoCount = photoIds.filter((id) => report.uploadedPhotoIds.includes(id)).length;
  const refusedItem = items.find(isRefused);
  return {
    state: getState(report, items, sentPhotoCount === photoIds.length),
    errorCode: refusedItem?.errorCode ?? null,
    isServerBusy: items.some(({ state, errorCode }) => state === "queued" && errorCode !== null),
    photoCount: photoIds.length,
    sentPhotoCount,
  };
}

/** Queues a refused report, or its refused photos, again. */
export function retryReport(context: ObserverContext, reportId: string): void {
  for (const item of filterByReport(listPendingItems(context), reportId)) {
    if (isRefused(item)) context.outbox.retryFailed(item.id);
  }
}

/** "Stop trying": what was refused stays on the phone, and no longer blocks sign-out. */
export function abandonReport(context: ObserverContext, reportId: string): void {
  for (const { id, state } of filterByReport(listPendingItems(context), reportId)) {
    if (state === "failed") context.outbox.abandon(id);
  }
}
