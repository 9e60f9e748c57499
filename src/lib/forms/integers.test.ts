import fc from "fast-check";

import { parseInteger } from "./integers";

test.each([
  ["412", 412],
  [" 412 ", 412],
  ["007", 7],
  ["-4", -4],
  ["-0", 0],
  ["١٢٣", 123],
  ["۴۵۶", 456],
  ["७८९", 789],
])("%p is %p", (text, expected) => {
  expect(parseInteger(text)).toBe(expected);
});

test.each(["12.5", "1,200", "1 200", "١٬٢٠٠", "1e3", "0x10", "4-", "-", "", "twelve"])(
  "%p is no integer",
  (text) => {
    expect(parseInteger(text)).toBeNull();
  },
);

test("every safe integer parses back from its own text", () => {
  fc.assert(
    fc.property(fc.maxSafeInteger(), (value) => parseInteger(String(value)) === value),
    { seed: 1 },
  );
});
