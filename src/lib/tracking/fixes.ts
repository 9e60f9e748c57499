import { createStore } from "zustand/vanilla";

import type { Schemas } from "@/lib/api/types";
import { hasElapsed } from "@/lib/clock/elapsed";
import type { LocationFix } from "@/lib/device/location";
import { logError } from "@/lib/log";
import type { ObserverContext } from "@/lib/observer/context";
import { definePerObserver } from "@/lib/observer/perObserver";

const FRESH_FIX_MAX_AGE_MS = 20_000;

export type Point = Schemas["Point"];

export interface Fix extends LocationFix {
  batteryPct: number | null;
}

export const getFixStore = definePerObserver(() =>
  createStore<{ latestFix: Fix | null }>(() => ({ latestFix: null })),
);

export function getLatestFix(context: ObserverContext): Fix | null {
  return getFixStore(context).getState().latestFix;
}

async function addBatteryLevel(context: ObserverContext, fix: LocationFix): Promise<Fix> {
  const batteryPct = await context.services.power.getBatteryPercent().catch((error: unknown) => {
    logError("Reading the battery level", error);
    return null;
  });
  return { ...fix, batteryPct };
}

/** Keeps a fix that has just been taken, and resolves to it. */
export async function storeFix(context: ObserverContext, fix: LocationFix): Promise<Fix> {
  const latestFix = await addBatteryLevel(context, fix);
  getFixStore(context).setState({ latestFix });
  return latestFix;
}

/** Takes over the phone's last fix, of any age, unless a newer one is already here. */
export async function loadLastKnownFix(context: ObserverContext): Promise<void> {
  const knownFix = await context.services.location.getLastKnownFix();
  if (!knownFix) return;
  const fix = await addBatteryLevel(context, knownFix);
  const isNewer = fix.timestamp > (getLatestFix(context)?.timestamp ?? 0);
  if (isNewer) getFixStore(context).setState({ latestFix: fix });
}

export function isFresh(context: ObserverContext, fix: LocationFix): boolean {
  return !hasElapsed(fix.timestamp, context.services.clock.getTime(), FRESH_FIX_MAX_AGE_MS);
}

/** The point keeps the fix's own time, however old it is. */
export function createPoint(context: ObserverContext, { timestamp, ...values }: Fix): Point {
  const capturedAt = new Date(context.serverClock.convertDeviceTime(timestamp)).toISOString();
  return { id: context.services.createId(), ...values, capturedAt };
}
