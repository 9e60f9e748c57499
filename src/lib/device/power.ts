export interface Power {
  /** Resolves to a whole number from 0 to 100, or to null if the level is unknown. */
  getBatteryPercent(): Promise<number | null>;
  /** Whether Android may stop the app to save battery. Always false on iOS. */
  isBatteryOptimized(): Promise<boolean>;
  /** Prevents auto-lock until the returned function is called. */
  keepScreenAwake(): () => void;
}
