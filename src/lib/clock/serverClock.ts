import { clockOffsets } from "@/lib/db/schema/core";
import type { DeviceClock } from "@/lib/device/clock";
import type { Database } from "@/lib/device/database";
import { logError } from "@/lib/log";

const ROW_ID = 1;
const JUMP_TOLERANCE_MS = 2_000;

/** The phone's clock, corrected by the last time that the server reported. */
export interface ServerClock {
  /** Returns the server's time in epoch milliseconds. */
  getTime(): number;
  /** Converts a timestamp of the phone's own clock, such as a file's or a location fix's. */
  convertDeviceTime(deviceTime: number): number;
  /**
   * Takes the `serverTime` of a response that has just arrived. `requestedAt` is what `getTime`
   * returned before the request.
   */
  correctTime(serverTime: number, requestedAt: number): void;
}

export function createServerClock(clock: DeviceClock, database: Database): ServerClock {
  let offsetMs = database.select().from(clockOffsets).get()?.offsetMs ?? 0;
  let lastSkewMs = clock.getTime() - clock.getMonotonicTime();

  function setOffset(newOffsetMs: number): void {
    offsetMs = Math.round(newOffsetMs);
    try {
      database
        .insert(clockOffsets)
        .values({ id: ROW_ID, offsetMs })
        .onConflictDoUpdate({ target: clockOffsets.id, set: { offsetMs } })
        .run();
    } catch (error) {
      // Reading the time must work with storage full; the offset still holds in memory.
      logError("Storing the clock offset", error);
    }
  }

  /**
   * Cancels out a phone clock that was set back while the app runs. A jump forward looks the
   * same as sleep, which stops the monotonic clock, so only the server can correct that.
   */
  function getOffset(): number {
    const skewMs = clock.getTime() - clock.getMonotonicTime();
    const jumpMs = skewMs - lastSkewMs;
    lastSkewMs = skewMs;
    if (jumpMs < -JUMP_TOLERANCE_MS) setOffset(offsetMs - jumpMs);
    return offsetMs;
  }

  function getTime(): number {
    return getOffset() + clock.getTime();
  }

  /**
   * The server read its clock between the request and now, so only a `serverTime` outside that
   * period shows an error. A slow response then cannot set a correct clock back.
   */
  function correctTime(serverTime: number, requestedAt: number): void {
    const lagMs = Math.max(0, serverTime - getTime());
    const leadMs = Math.max(0, requestedAt - serverTime);
    setOffset(offsetMs + lagMs - leadMs);
  }

  return { getTime, convertDeviceTime: (deviceTime) => getOffset() + deviceTime, correctTime };
}
