import type { ObserverContext } from "@/lib/observer/context";

/** SOS, tracking and push for one observer. It runs outside React. */
export interface SafetyRuntime {
  isAlarmRunning(): boolean;
  /** Does whatever is due. Background tasks await it. */
  processTick(): Promise<void>;
  /** Ends capture and tracking, and leaves the evidence queued. */
  stop(): Promise<void>;
}

export function startSafetyRuntime(_context: ObserverContext): SafetyRuntime {
  return { isAlarmRunning: () => false, processTick: async () => {}, stop: async () => {} };
}
