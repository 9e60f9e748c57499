import { getRecordingPermissionsAsync, requestRecordingPermissionsAsync } from "expo-audio";
import { Camera } from "expo-camera";
import * as Linking from "expo-linking";
import * as Location from "expo-location";
import * as Notifications from "expo-notifications";

import type {
  PermissionName,
  Permissions,
  PermissionState,
  PermissionStatus,
} from "../permissions";

const REQUEST_FUNCTIONS: Record<PermissionName, () => Promise<unknown>> = {
  location: Location.requestForegroundPermissionsAsync,
  backgroundLocation: Location.requestBackgroundPermissionsAsync,
  camera: Camera.requestCameraPermissionsAsync,
  microphone: requestRecordingPermissionsAsync,
  notifications: Notifications.requestPermissionsAsync,
};

function getStatus(response: { granted: boolean; canAskAgain: boolean }): PermissionStatus {
  if (response.granted) return "granted";
  return response.canAskAgain ? "missing" : "blocked";
}

async function getState(): Promise<PermissionState> {
  const [location, backgroundLocation, camera, microphone, notifications] = await Promise.all([
    Location.getForegroundPermissionsAsync(),
    Location.getBackgroundPermissionsAsync(),
    Camera.getCameraPermissionsAsync(),
    getRecordingPermissionsAsync(),
    Notifications.getPermissionsAsync(),
  ]);
  return {
    location: getStatus(location),
    backgroundLocation: getStatus(backgroundLocation),
    camera: getStatus(camera),
    microphone: getStatus(microphone),
    notifications: getStatus(notifications),
    isLocationApproximate:
      location.granted &&
      (location.android?.accuracy === "coarse" || location.ios?.accuracy === "reduced"),
  };
}

export const permissions: Permissions = {
  getState,
  async request(name) {
    await REQUEST_FUNCTIONS[name]();
    return getState();
  },
  openSettings: Linking.openSettings,
};
