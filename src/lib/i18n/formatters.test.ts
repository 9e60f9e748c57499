import { createFormatters } from "./formatters";

const SECOND = 1000;
const MINUTE = 60 * SECOND;
const HOUR = 60 * MINUTE;

/** Sunday 14 March 2027, 10:00 in Belgrade. */
function createBelgradeFormatters(options = {}) {
  return createFormatters({
    language: "en",
    timeZone: "Europe/Belgrade",
    currentTime: Date.parse("2027-03-14T09:00:00Z"),
    ...options,
  });
}

test.each([
  ["today has no day", "2027-03-14T13:05:00Z", "14:05"],
  ["today in the election's zone, yesterday in UTC", "2027-03-13T23:05:00Z", "00:05"],
  ["tomorrow in the election's zone, today in UTC", "2027-03-14T23:30:00Z", "Mon 00:30"],
  ["a week away has its date", "2027-03-21T06:00:00Z", "21 Mar 07:00"],
])("formatTime: %s", (_, time, expected) => {
  expect(createBelgradeFormatters().formatTime(Date.parse(time))).toBe(expected);
});

test.each([
  ["2027-03-14T06:00:00Z", "2027-03-14T07:00:00Z", "07:00 – 08:00"],
  ["2027-03-14T19:00:00Z", "2027-03-15T11:00:00Z", "20:00 – Mon 12:00"],
  ["2027-03-15T06:00:00Z", "2027-03-15T07:00:00Z", "Mon 07:00 – 08:00"],
])("a range from %s to %s names each day once", (start, end, expected) => {
  const { formatTimeRange } = createBelgradeFormatters();

  expect(formatTimeRange(Date.parse(start), Date.parse(end))).toBe(expected);
});

test.each([
  ["en", "2027-03-14T13:05:00Z", "at 14:05"],
  ["en", "2027-03-13T21:53:00Z", "on Sat at 22:53"],
  ["fr", "2027-03-13T21:53:00Z", "sam. à 22:53"],
])("formatMoment in %s: %s reads %s", (language, time, expected) => {
  expect(createBelgradeFormatters({ language }).formatMoment(Date.parse(time))).toBe(expected);
});

test("yesterday is the previous calendar day, also when that day had 23 hours", () => {
  const { formatDay } = createBelgradeFormatters({
    currentTime: Date.parse("2027-03-28T22:10:00Z"),
  });

  expect(formatDay(Date.parse("2027-03-28T10:00:00Z"))).toBe("Yesterday");
});

test("an earlier day is a capitalised date in the observer's language", () => {
  const { formatDay } = createBelgradeFormatters({ language: "fr" });

  expect(formatDay(Date.parse("2027-03-12T09:00:00Z"))).toBe("Vendredi 12 mars");
});

test.each([
  [-SECOND, "0 s"],
  [1, "1 s"],
  [46 * MINUTE + 20 * SECOND, "46 min"],
  [5 * HOUR, "5 h"],
  [5 * HOUR + 48 * MINUTE, "5 h 48 min"],
  [51 * HOUR + 10 * MINUTE, "2 d 3 h"],
])("a duration of %d ms reads %s, with no-break spaces", (durationMs, expected) => {
  expect(createBelgradeFormatters().formatDuration(durationMs)).toBe(
    expected.replaceAll(" ", "\u00A0"),
  );
});

test("a time zone that the phone does not know falls back to the phone's own", () => {
  const consoleError = jest.spyOn(console, "error").mockImplementation(() => {});
  const time = new Date(2027, 2, 14, 7, 30).getTime();

  expect(createBelgradeFormatters({ timeZone: "Europe/Unknown" }).formatClockTime(time)).toBe(
    "07:30",
  );
  consoleError.mockRestore();
});
