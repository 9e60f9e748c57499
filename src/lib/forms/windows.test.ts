import { getWindowPhase } from "./windows";

const getTimeAt = (clockTime) => Date.parse(`2027-03-14T${clockTime}Z`);

test.each([
  ["10:59:59.999", "upcoming"],
  ["11:00:00.000", "open"],
  ["11:59:59.999", "open"],
  ["12:00:00.000", "grace"],
  ["12:29:59.999", "grace"],
  ["12:30:00.000", "closed"],
])("at %s a window from 11:00 to 12:00 is %s", (clockTime, expected) => {
  const window = { opensAt: getTimeAt("11:00"), closesAt: getTimeAt("12:00") };

  expect(getWindowPhase(window, getTimeAt(clockTime))).toBe(expected);
});
