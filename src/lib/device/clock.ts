export interface DeviceClock {
  /** The phone's own time in epoch milliseconds, which may be wrong. */
  getTime(): number;
  /** Milliseconds that never decrease. They may stand still while the phone sleeps. */
  getMonotonicTime(): number;
  /** Returns a function that cancels the timer. A locked Android phone fires no timers. */
  setTimeout(callback: () => void, delayMs: number): () => void;
  /** Returns a function that cancels the timer. */
  setInterval(callback: () => void, intervalMs: number): () => void;
}
