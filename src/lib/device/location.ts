export interface LocationFix {
  lat: number;
  lng: number;
  accuracyM: number | null;
  /** When the fix was taken, on the phone's own clock. */
  timestamp: number;
}

export interface LocationUpdateOptions {
  /** `sos` asks for the best accuracy, and `tracking` saves battery. */
  purpose: "sos" | "tracking";
  /** A hint only. Fixes can arrive every second, so listeners throttle. */
  intervalMs: number;
  /** The text of Android's permanent notification. */
  notification: { title: string; body: string };
}

/**
 * `degraded` updates were started in the background, where the operating system delivers a few
 * fixes an hour. Starting them again in the foreground makes them `full`.
 */
export type LocationMode = "full" | "degraded";

/** The location task waits about 12 seconds for its listeners, and Android's timers run meanwhile. */
export type FixListener = (fix: LocationFix) => Promise<void>;

/** One background task serves both SOS and tracking. It outlives the app's process. */
export interface Location {
  /** Whether location is switched on for the whole phone. */
  isEnabled(): Promise<boolean>;
  /**
   * Starts the task, or changes its options. Rejects without the permission, with location
   * switched off, and in the background without the "always" permission.
   */
  startUpdates(options: LocationUpdateOptions): Promise<LocationMode>;
  /** Does nothing if the task is not running. */
  stopUpdates(): Promise<void>;
  /** Returns a function that unsubscribes. */
  subscribe(listener: FixListener): () => void;
  /** Resolves at once to the last fix, of any age. Rejects without the permission. */
  getLastKnownFix(): Promise<LocationFix | null>;
  /** Waits for a new fix, and may never settle. Rejects like `startUpdates`. */
  getFreshFix(): Promise<LocationFix>;
}
