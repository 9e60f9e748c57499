import { createManualClock } from "@dev/fakes/manualClock";
import { createTestPhone, type TestPhone } from "@dev/fakes/testPhone";

/** A fake phone without a server, for unit tests. `fetch` stands in for the server. */
export function createPhoneWithoutServer(fetch = jest.fn()): Promise<TestPhone> {
  return createTestPhone({
    platform: "android",
    clock: createManualClock(Date.parse("2027-03-14T11:00Z")),
    apiUrl: "http://127.0.0.1",
    fetch,
    createWebSocket: jest.fn(),
  });
}
