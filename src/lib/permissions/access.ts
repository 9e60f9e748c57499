import { createStore } from "zustand/vanilla";
import { shallow } from "zustand/vanilla/shallow";

import { logFailure } from "@/lib/log";
import type { ObserverContext } from "@/lib/observer/context";
import { definePerObserver } from "@/lib/observer/perObserver";

import type { DeviceAccess, Requirement } from "./requirements";

/** `access` is null until the first read, a moment after start-up. */
export const getAccessStore = definePerObserver(() =>
  createStore<{ access: DeviceAccess | null }>(() => ({ access: null })),
);

export function getAccess(context: ObserverContext): DeviceAccess | null {
  return getAccessStore(context).getState().access;
}

/** Reads the permissions and the related settings again, since no event reports their changes. */
export async function refreshAccess(context: ObserverContext): Promise<DeviceAccess> {
  const { permissions, location, power } = context.services;
  const [state, isLocationEnabled, isBatteryOptimized] = await Promise.all([
    permissions.getState(),
    location.isEnabled(),
    power.isBatteryOptimized(),
  ]);
  const access = { ...state, isLocationEnabled, isBatteryOptimized };
  if (!shallow(access, getAccess(context))) getAccessStore(context).setState({ access });
  return access;
}

/** Resolves once `getAccess` has a value. It never rejects: capture then tries without one. */
export async function ensureAccessLoaded(context: ObserverContext): Promise<void> {
  if (getAccess(context)) return;
  await logFailure("Reading the permissions", refreshAccess(context));
}

/** Shows the system prompt for a permission, or the system settings if `prompt` is null. */
export async function requestAccess(
  context: ObserverContext,
  prompt: Requirement["prompt"],
): Promise<void> {
  const { permissions } = context.services;
  await (prompt ? permissions.request(prompt) : permissions.openSettings());
  await refreshAccess(context);
}
