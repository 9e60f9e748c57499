import { clearPulls } from "@/lib/observer/pulls";
import { isRefused, isWaiting } from "@/lib/outbox/status";
import type { OutboxStatus } from "@/lib/outbox/types";

import { FEATURES } from "./features";
import type { ObserverRuntime } from "./observerRuntime";

export interface SignOutBlockers {
  isBlocked: boolean;
  isAlarmRunning: boolean;
  draftCount: number;
  /** Writes that are queued or being sent. */
  waitingItems: OutboxStatus[];
  /** Writes that the server refused. Each stops blocking once it is abandoned. */
  failedItems: OutboxStatus[];
}

export function getSignOutBlockers(observer: ObserverRuntime): SignOutBlockers {
  const statuses = observer.outbox.listStatuses();
  // The photos of a refused report cannot be sent before it, so they do not count as waiting.
  const refusedIds = new Set<string | null>(statuses.filter(isRefused).map(({ id }) => id));
  const waitingItems = statuses.filter((item) => isWaiting(item) && !refusedIds.has(item.parentId));
  const failedItems = statuses.filter(({ state }) => state === "failed");
  const isAlarmRunning = observer.safety.isAlarmRunning();
  const draftCount = FEATURES.reduce(
    (count, feature) => count + (feature.countSendableDrafts?.(observer) ?? 0),
    0,
  );
  const isBlocked = isAlarmRunning || draftCount + waitingItems.length + failedItems.length > 0;
  return { isBlocked, isAlarmRunning, draftCount, waitingItems, failedItems };
}

export function clearCaches(observer: ObserverRuntime): void {
  // First, so that a failure below cannot leave an ETag without its data.
  clearPulls(observer);
  for (const feature of FEATURES) feature.clearCache?.(observer);
}
