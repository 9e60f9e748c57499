import { setImmediate, setTimeout } from "node:timers/promises";
import initSqlJs from "sql.js";

import { createFakePhone, type FakePhone, type FakePhoneOptions } from "../fakePhone";
import type { ManualClock } from "./manualClock";

/** Reading a response's body takes a few turns of the event loop after its request has ended. */
const IDLE_TURN_COUNT = 3;

export interface TestPhone extends FakePhone {
  /** Resolves when the app can do nothing more until time passes. */
  waitForIdle(): Promise<void>;
  /** Lets time pass, and the app finish its requests after each timer. */
  advance(durationMs: number): Promise<void>;
}

/** A fake phone for Node, on a manual clock. Jest's fake timers do not affect it. */
export async function createTestPhone(
  options: Omit<FakePhoneOptions, "sqlJs" | "clock"> & { clock: ManualClock },
): Promise<TestPhone> {
  const phone = createFakePhone({ ...options, sqlJs: await initSqlJs() });

  async function waitForIdle(): Promise<void> {
    let idleTurnCount = 0;
    while (idleTurnCount < IDLE_TURN_COUNT) {
      idleTurnCount = phone.hasPendingIo() ? 0 : idleTurnCount + 1;
      await (idleTurnCount === 0 ? setTimeout(1) : setImmediate());
    }
  }

  return Object.assign(phone, {
    waitForIdle,
    advance: (durationMs: number) => options.clock.advance(durationMs, waitForIdle),
  });
}
