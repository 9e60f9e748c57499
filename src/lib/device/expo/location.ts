import * as ExpoLocation from "expo-location";
import * as TaskManager from "expo-task-manager";
import { Platform } from "react-native";

import { logError } from "@/lib/log";

import { createListeners } from "../listeners";
import type { Location, LocationFix, LocationMode, LocationUpdateOptions } from "../location";
import { lifecycle } from "./lifecycle";
import type { WakeApp } from "./wakeApp";

const TASK_NAME = "location";
const BACKGROUND_START_ERROR_CODE = "ERR_FOREGROUND_SERVICE_START_NOT_ALLOWED";
const MAX_CACHED_FIX_AGE_MS = 10_000;

function convertFix({ coords, timestamp }: ExpoLocation.LocationObject): LocationFix {
  // iOS reports an unknown accuracy as a negative number, and time in fractions of a millisecond.
  const accuracyM = coords.accuracy !== null && coords.accuracy >= 0 ? coords.accuracy : null;
  return {
    lat: coords.latitude,
    lng: coords.longitude,
    accuracyM,
    timestamp: Math.round(timestamp),
  };
}

function buildTaskOptions(
  options: LocationUpdateOptions,
  isForeground: boolean,
): ExpoLocation.LocationTaskOptions {
  const { Accuracy } = ExpoLocation;
  // With either system's defaults, a stationary phone gets no fix.
  const androidOptions = { timeInterval: options.intervalMs, distanceInterval: 0 };
  const iosOptions = { pausesUpdatesAutomatically: false, showsBackgroundLocationIndicator: true };
  return {
    // Android can lose distanceInterval, and only BestForNavigation has no default distance.
    accuracy: options.purpose === "sos" ? Accuracy.BestForNavigation : Accuracy.High,
    ...(Platform.OS === "ios" ? iosOptions : androidOptions),
    // Android refuses a foreground service from the background, but leaves a running one in place.
    ...(isForeground && {
      foregroundService: {
        notificationTitle: options.notification.title,
        notificationBody: options.notification.body,
        killServiceOnDestroy: false,
      },
    }),
  };
}

/** Resolves to whether the task was started in the foreground. */
async function startTask(options: LocationUpdateOptions, isForeground: boolean): Promise<boolean> {
  try {
    await ExpoLocation.startLocationUpdatesAsync(
      TASK_NAME,
      buildTaskOptions(options, isForeground),
    );
    return isForeground;
  } catch (error) {
    // Android can lock before the app learns of it, and then no timer is left to try again.
    const isRefused =
      error instanceof Error && "code" in error && error.code === BACKGROUND_START_ERROR_CODE;
    if (isForeground && isRefused) return startTask(options, false);
    throw error;
  }
}

async function assertEnabled(): Promise<void> {
  // With location switched off, Android reports success and delivers nothing.
  if (!(await ExpoLocation.hasServicesEnabledAsync())) {
    throw new Error("Location services are disabled");
  }
}

/** Defines the location task, so call it while the entry module loads. */
export function createLocation(wakeApp: WakeApp): Location {
  const listeners = createListeners<LocationFix>();
  let mode: LocationMode | null = null;

  TaskManager.defineTask<{ locations: ExpoLocation.LocationObject[] }>(
    TASK_NAME,
    async ({ data, error }) => {
      if (error) return logError("The location task", error);
      const latest = data.locations.at(-1);
      if (latest) await wakeApp("The location task", () => listeners.emit(convertFix(latest)));
    },
  );

  async function startUpdates(options: LocationUpdateOptions): Promise<LocationMode> {
    await assertEnabled();
    if (
      !lifecycle.isForeground() &&
      !(await ExpoLocation.getBackgroundPermissionsAsync()).granted
    ) {
      // The options cannot change now, but the running task keeps delivering fixes.
      if (mode === "full") return mode;
      throw new Error("Starting location in the background needs the background permission");
    }
    const isStartedInForeground = await startTask(options, lifecycle.isForeground());
    mode = isStartedInForeground || mode === "full" ? "full" : "degraded";
    return mode;
  }

  async function stopUpdates(): Promise<void> {
    mode = null;
    if (await ExpoLocation.hasStartedLocationUpdatesAsync(TASK_NAME)) {
      await ExpoLocation.stopLocationUpdatesAsync(TASK_NAME);
    }
  }

  /** A single request may not work in the background of iOS, so a fix from the task counts too. */
  async function getFreshFix(): Promise<LocationFix> {
    await assertEnabled();
    let unsubscribe = (): void => {};
    const taskFix = new Promise<LocationFix>((resolve) => {
      unsubscribe = listeners.subscribe(resolve);
    });
    const singleFix = ExpoLocation.getCurrentPositionAsync({
      accuracy: ExpoLocation.Accuracy.High,
      timeInterval: MAX_CACHED_FIX_AGE_MS,
      mayShowUserSettingsDialog: false,
    }).then(convertFix, (error: unknown) => (mode === "full" ? taskFix : Promise.reject(error)));
    return Promise.race([taskFix, singleFix]).finally(unsubscribe);
  }

  return {
    isEnabled: ExpoLocation.hasServicesEnabledAsync,
    startUpdates,
    stopUpdates,
    subscribe: listeners.subscribe,
    async getLastKnownFix() {
      const position = await ExpoLocation.getLastKnownPositionAsync();
      return position && convertFix(position);
    },
    getFreshFix,
  };
}
