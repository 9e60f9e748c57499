import { formatStopwatch, splitDuration } from "./durations";

test("a countdown keeps its second unit at zero, so that its width is steady", () => {
  expect(splitDuration(17 * 60_000)).toEqual([
    { unit: "minutes", value: 17 },
    { unit: "seconds", value: 0 },
  ]);
});

test.each([
  [-500, "00:00"],
  [134_900, "02:14"],
  [3_734_000, "1:02:14"],
])("a stopwatch at %d ms reads %s", (durationMs, expected) => {
  expect(formatStopwatch(durationMs)).toBe(expected);
});
