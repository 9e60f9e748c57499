import type { ImageSize } from "@/lib/device/images";
import type { LocationFix, LocationMode, LocationUpdateOptions } from "@/lib/device/location";
import type { LocalNotification } from "@/lib/device/notifications";
import type { PermissionState, PermissionStatus } from "@/lib/device/permissions";

/**
 * `slow` delays a request by 3 s and an upload by 20 s. In `refused`, `hanging` and
 * `captivePortal` the phone reports a connection, but no request reaches the server.
 */
export const NETWORK_MODES = [
  "online",
  "slow",
  "offline",
  "refused",
  "hanging",
  "captivePortal",
] as const;

export type NetworkMode = (typeof NETWORK_MODES)[number];

export interface Sms {
  phoneNumber: string;
  body: string;
}

/** The conditions that a test or the preview's panel sets. */
export interface PhoneConditions {
  networkMode: NetworkMode;
  isLocked: boolean;
  /** False while another app covers this one. */
  isAppInFront: boolean;
  isInCall: boolean;
  isStorageFull: boolean;
  /** What the phone reports unless `isStorageFull`. Writes do not change it. */
  freeBytes: number;
  isKeychainFailing: boolean;
  isCameraFailing: boolean;
  hasSimCard: boolean;
  /** How far the phone's clock is ahead of the true time. */
  clockSkewMs: number;
  permissions: PermissionState;
  /** What the user chooses in the next permission prompts. */
  promptAnswer: PermissionStatus;
  isLocationEnabled: boolean;
  hasGpsSignal: boolean;
  position: Omit<LocationFix, "timestamp">;
  lastFix: LocationFix | null;
  batteryPercent: number | null;
  isBatteryOptimized: boolean;
  photoSize: ImageSize;
  languageTags: string[];
  /** How late a scheduled notification is shown, as on Android without exact alarms. */
  notificationDelayMs: number;
  pushToken: string | null;
}

/** What the app has made the phone do. */
interface PhoneEffects {
  locationTask: (LocationUpdateOptions & { mode: LocationMode }) | null;
  shownNotifications: LocalNotification[];
  scheduledNotifications: (LocalNotification & { deviceTime: number })[];
  /** Every composer opened so far. The last one is on screen while `isComposerOpen`. */
  composedSms: Sms[];
  isComposerOpen: boolean;
  dialedNumbers: string[];
  isSettingsOpen: boolean;
  wakeLockCount: number;
}

export type PhoneState = PhoneConditions & PhoneEffects;

export function createInitialState(time: number): PhoneState {
  const position = { lat: 41.823989, lng: -71.412834, accuracyM: 12.4 };
  return {
    networkMode: "online",
    isLocked: false,
    isAppInFront: true,
    isInCall: false,
    isStorageFull: false,
    freeBytes: 4 * 1024 ** 3,
    isKeychainFailing: false,
    isCameraFailing: false,
    hasSimCard: true,
    clockSkewMs: 0,
    permissions: {
      location: "granted",
      backgroundLocation: "granted",
      camera: "granted",
      microphone: "granted",
      notifications: "granted",
      isLocationApproximate: false,
    },
    promptAnswer: "granted",
    isLocationEnabled: true,
    hasGpsSignal: true,
    position,
    lastFix: { ...position, timestamp: time },
    batteryPercent: 76,
    isBatteryOptimized: false,
    photoSize: { width: 3000, height: 4000 },
    languageTags: ["en-GB"],
    notificationDelayMs: 0,
    pushToken: null,
    locationTask: null,
    shownNotifications: [],
    scheduledNotifications: [],
    composedSms: [],
    isComposerOpen: false,
    dialedNumbers: [],
    isSettingsOpen: false,
    wakeLockCount: 0,
  };
}

export function isForeground(state: PhoneState): boolean {
  return state.isAppInFront && !state.isLocked;
}
