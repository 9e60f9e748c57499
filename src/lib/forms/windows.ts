const GRACE_PERIOD_MS = 30 * 60_000;

interface FormWindow {
  opensAt: number;
  closesAt: number;
}

/** In `grace`, a draft is read-only and can still be sent, as late. */
export type WindowPhase = "upcoming" | "open" | "grace" | "closed";

export function getGraceEnd({ closesAt }: FormWindow): number {
  return closesAt + GRACE_PERIOD_MS;
}

export function getWindowPhase(window: FormWindow, now: number): WindowPhase {
  if (now < window.opensAt) return "upcoming";
  if (now < window.closesAt) return "open";
  return now < getGraceEnd(window) ? "grace" : "closed";
}
