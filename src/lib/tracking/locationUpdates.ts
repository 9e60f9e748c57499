import { createStore, type StoreApi } from "zustand/vanilla";

import { hasElapsed } from "@/lib/clock/elapsed";
import type { LocationMode, LocationUpdateOptions } from "@/lib/device/location";
import { i18n } from "@/lib/i18n/i18n";
import { logError } from "@/lib/log";
import type { ObserverContext } from "@/lib/observer/context";
import { ensureAccessLoaded, getAccess } from "@/lib/permissions/access";
import { canLocate } from "@/lib/permissions/requirements";
import { createSerialRunner } from "@/lib/serialRunner";

const RETRY_DELAY_MS = 15_000;

export type LocationDemand = Pick<LocationUpdateOptions, "purpose" | "intervalMs">;

export interface LocationStatus {
  purpose: LocationDemand["purpose"] | null;
  /** `unavailable`: updates are needed, but the phone refuses them. */
  mode: LocationMode | "off" | "unavailable";
}

export interface LocationUpdates {
  store: StoreApi<LocationStatus>;
  /** Starts, changes or stops the location task, so that it matches the demand. */
  reconcile(): Promise<void>;
}

export function createLocationUpdates(
  context: ObserverContext,
  getDemand: () => LocationDemand | null,
): LocationUpdates {
  const { location, lifecycle, clock } = context.services;
  const store = createStore<LocationStatus>(() => ({ purpose: null, mode: "off" }));
  // The task outlives the process, so nothing is known about it at first.
  let appliedKey: string | undefined;
  let wasForeground = false;
  let failedAt: number | null = null;

  async function applyDemand(demand: LocationDemand | null): Promise<LocationStatus["mode"]> {
    if (!demand) {
      await location.stopUpdates();
      return "off";
    }
    const access = getAccess(context);
    if (access && !canLocate(access)) return "unavailable";
    const notification = {
      title: i18n.t(`sos.tracking.service.${demand.purpose}.title`),
      body: i18n.t(`sos.tracking.service.${demand.purpose}.body`),
    };
    return location.startUpdates({ ...demand, notification });
  }

  async function reconcile(): Promise<void> {
    await ensureAccessLoaded(context);
    const demand = getDemand();
    const isForeground = lifecycle.isForeground();
    const access = getAccess(context);
    const key = JSON.stringify(demand && [demand, access && canLocate(access)]);
    // Only the foreground can start full updates, and Android can lose the options meanwhile.
    const isReapplyDue = demand !== null && isForeground && !wasForeground;
    const isRetryDue = failedAt !== null && hasElapsed(failedAt, clock.getTime(), RETRY_DELAY_MS);
    wasForeground = isForeground;
    if (key === appliedKey && !isReapplyDue && !isRetryDue) return;

    appliedKey = key;
    failedAt = null;
    const mode = await applyDemand(demand).catch((error: unknown) => {
      logError(`Applying the location demand ${key}`, error);
      failedAt = clock.getTime();
      return demand ? "unavailable" : "off";
    });
    store.setState({ purpose: demand?.purpose ?? null, mode });
  }

  return { store, reconcile: createSerialRunner(reconcile) };
}
