import type { DeviceClock } from "./clock";

export const systemClock: DeviceClock = {
  getTime: () => Date.now(),
  getMonotonicTime: () => performance.now(),
  setTimeout(callback, delayMs) {
    const timer = setTimeout(callback, delayMs);
    return () => clearTimeout(timer);
  },
  setInterval(callback, intervalMs) {
    const timer = setInterval(callback, intervalMs);
    return () => clearInterval(timer);
  },
};
