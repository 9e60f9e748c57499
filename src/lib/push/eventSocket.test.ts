import { getReconnectDelayMs } from "./eventSocket";

test("the reconnection delay doubles, up to a minute", () => {
  const delays = [1, 2, 3, 6, 2000].map((failureCount) => getReconnectDelayMs(failureCount, 1));
  expect(delays).toEqual([2_000, 4_000, 8_000, 60_000, 60_000]);
});

test("jitter shortens the delay by up to half", () => {
  expect(getReconnectDelayMs(6, 0)).toBe(30_000);
});
