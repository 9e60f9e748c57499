import { findCurrentShift, listScheduleEntries, type Shift } from "./schedule";

const formatInstant = (time: string) => `2027-05-02T${time}:00Z`;
const parseTime = (time: string) => Date.parse(formatInstant(time));

function buildShift(role: Shift["role"], start: string, end: string): Shift {
  const times = { startsAt: formatInstant(start), endsAt: formatInstant(end) };
  return { id: role, stationId: "station", role, ...times };
}

describe("findCurrentShift", () => {
  const shifts = [buildShift("count", "20:00", "23:00"), buildShift("morning", "06:30", "14:00")];

  test.each([
    ["05:00", "morning"],
    ["13:59", "morning"],
    ["14:00", "count"],
    ["23:30", "count"],
  ])("at %s it is the %s shift", (time, expected) => {
    expect(findCurrentShift(shifts, parseTime(time))?.role).toBe(expected);
  });
});

describe("listScheduleEntries", () => {
  const items = ["14:00", "07:00", "11:00"].map((time) => ({
    id: time,
    title: "An entry",
    at: formatInstant(time),
    note: null,
  }));

  test("sorts by time", () => {
    expect(listScheduleEntries(items, 0).map(({ id }) => id)).toEqual(["07:00", "11:00", "14:00"]);
  });

  test.each([
    ["06:00", ["next", "later", "later"]],
    ["10:42", ["past", "next", "later"]],
    ["15:00", ["past", "past", "past"]],
  ])("at %s the states are %j", (time, expected) => {
    expect(listScheduleEntries(items, parseTime(time)).map(({ state }) => state)).toEqual(expected);
  });
});
