import { hasElapsed } from "@/lib/clock/elapsed";

/** A fix that arrives at 14.9 s must count for a 15-second interval. */
const TOLERANCE_RATIO = 0.1;

/** `lastSlotAt` is what `getSlotTime` returned for the previous point, or null before the first. */
export function isPointDue(lastSlotAt: number | null, now: number, intervalMs: number): boolean {
  return lastSlotAt === null || hasElapsed(lastSlotAt, now, intervalMs * (1 - TOLERANCE_RATIO));
}

/** An early point takes its scheduled time, so that the tolerance does not raise the rate. */
export function getSlotTime(lastSlotAt: number | null, now: number, intervalMs: number): number {
  if (lastSlotAt === null || now < lastSlotAt) return now;
  return Math.max(now, lastSlotAt + intervalMs);
}
