import { createListeners } from "@/lib/device/listeners";
import type { Location, LocationFix, LocationMode } from "@/lib/device/location";

import type { FakeProcess } from "./process";
import type { FakeScheduler } from "./scheduler";
import { isForeground, type PhoneState } from "./state";

const FIRST_FIX_DELAY_MS = 1000;
/** iOS ignores the requested interval. */
const IOS_INTERVAL_MS = 1000;
const DEGRADED_INTERVAL_MS = 20 * 60 * 1000;

function canGetFix(state: PhoneState): boolean {
  return state.hasGpsSignal && state.isLocationEnabled && state.permissions.location === "granted";
}

export function createFakeLocation(process: FakeProcess, scheduler: FakeScheduler): Location {
  const { clock, state } = process;
  const listeners = createListeners<LocationFix>();
  let cancelTimers: (() => void)[] = [];

  function takeFix(): LocationFix {
    const lastFix = { ...state.getState().position, timestamp: process.getDeviceTime() };
    state.setState({ lastFix });
    return lastFix;
  }

  function deliverFix(): void {
    if (!canGetFix(state.getState())) return;
    const fix = takeFix();
    void scheduler.runBackgroundTask(() => listeners.emit(fix));
  }

  function scheduleFixes(task: PhoneState["locationTask"]): void {
    for (const cancel of cancelTimers.splice(0)) cancel();
    if (!task) return;
    const intervalMs = process.platform === "ios" ? IOS_INTERVAL_MS : task.intervalMs;
    cancelTimers = [
      clock.setTimeout(deliverFix, FIRST_FIX_DELAY_MS),
      clock.setInterval(deliverFix, task.mode === "full" ? intervalMs : DEGRADED_INTERVAL_MS),
    ];
  }

  function assertPermitted(): void {
    if (state.getState().permissions.location !== "granted") {
      throw new Error("No location permission");
    }
  }

  /** Returns the mode that updates started now would have. */
  function assertAvailable(): LocationMode {
    const phone = state.getState();
    assertPermitted();
    if (!phone.isLocationEnabled) throw new Error("Location services are disabled");
    if (isForeground(phone) || phone.locationTask?.mode === "full") return "full";
    if (phone.permissions.backgroundLocation === "granted") return "degraded";
    throw new Error("No background location permission");
  }

  function waitForSignal(): Promise<void> {
    return new Promise((resolve) => {
      if (canGetFix(state.getState())) resolve();
      else process.watch(canGetFix, () => resolve());
    });
  }

  scheduleFixes(state.getState().locationTask);
  process.watch((phone) => phone.locationTask, scheduleFixes);
  process.onKill(() => {
    // The task stays registered, but its foreground service ends with the process.
    const { locationTask } = state.getState();
    if (locationTask) state.setState({ locationTask: { ...locationTask, mode: "degraded" } });
  });

  return {
    isEnabled: () => process.call(() => state.getState().isLocationEnabled),
    startUpdates: (options) =>
      process.call(() => {
        const mode = assertAvailable();
        state.setState({ locationTask: { ...options, mode } });
        return mode;
      }),
    stopUpdates: () => process.call(() => state.setState({ locationTask: null })),
    subscribe: listeners.subscribe,
    getLastKnownFix: () =>
      process.call(() => {
        assertPermitted();
        return state.getState().isLocationEnabled ? state.getState().lastFix : null;
      }),
    getFreshFix: () =>
      process.call(async () => {
        assertAvailable();
        await waitForSignal();
        return takeFix();
      }),
  };
}
