import { getSlotTime, isPointDue } from "./throttle";

const INTERVAL_MS = 15_000;

function countPoints(fixIntervalMs: number, durationMs: number) {
  let lastSlotAt = null;
  let pointCount = 0;
  for (let now = 0; now <= durationMs; now += fixIntervalMs) {
    if (!isPointDue(lastSlotAt, now, INTERVAL_MS)) continue;
    lastSlotAt = getSlotTime(lastSlotAt, now, INTERVAL_MS);
    pointCount += 1;
  }
  return pointCount;
}

test("the first point is due at once", () => {
  expect(isPointDue(null, 0, INTERVAL_MS)).toBe(true);
});

test("a fix at 14.9 s counts", () => {
  expect(isPointDue(0, 14_900, INTERVAL_MS)).toBe(true);
});

test("a fix at 13 s does not count", () => {
  expect(isPointDue(0, 13_000, INTERVAL_MS)).toBe(false);
});

test.each([1_000, 2_500, 15_000])("fixes every %i ms give four points a minute", (intervalMs) => {
  expect(countPoints(intervalMs, 600_000)).toBe(41);
});

test("a clock that was set back does not stall the points", () => {
  const now = -3_600_000;
  expect(isPointDue(0, now, INTERVAL_MS)).toBe(true);
  expect(getSlotTime(0, now, INTERVAL_MS)).toBe(now);
});
