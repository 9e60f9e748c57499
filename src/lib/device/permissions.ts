/** `location` is "while in use". `backgroundLocation` is "always", and needs `location` first. */
export type PermissionName =
  "location" | "backgroundLocation" | "camera" | "microphone" | "notifications";

/** `missing` can be requested. `blocked` can be granted only in the system settings. */
export type PermissionStatus = "granted" | "missing" | "blocked";

export interface PermissionState extends Record<PermissionName, PermissionStatus> {
  /** Approximate location counts as granted. */
  isLocationApproximate: boolean;
}

/** No event reports a change: read the state again on every return to the foreground. */
export interface Permissions {
  getState(): Promise<PermissionState>;
  /** Shows the system prompt, and resolves to the state after it. */
  request(name: PermissionName): Promise<PermissionState>;
  openSettings(): Promise<void>;
}
