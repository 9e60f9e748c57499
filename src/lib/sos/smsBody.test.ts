import { formatSmsBody } from "./smsBody";

const SMS_SEGMENT_LENGTH = 70;
const CONTENT = {
  observerCode: "K7M2P9XA",
  position: { lat: 44.8125, lng: 20.461204999, accuracyM: 8.4 },
  time: Date.parse("2027-03-14T09:43:59Z"),
  timeZone: "Europe/Belgrade",
};

test("the body holds the code, the rounded position and the election's time", () => {
  expect(formatSmsBody(CONTENT)).toBe("SOS K7M2P9XA 44.81250,20.46120 ±8m 10:43");
});

test("without a position the body says so", () => {
  expect(formatSmsBody({ ...CONTENT, position: null })).toBe("SOS K7M2P9XA no location 10:43");
});

test("an unknown accuracy is not shown as a number", () => {
  const position = { ...CONTENT.position, accuracyM: null };
  expect(formatSmsBody({ ...CONTENT, position })).toContain(" ±?m ");
});

test("the hour after midnight is 00", () => {
  const time = Date.parse("2027-03-14T23:05Z");
  expect(formatSmsBody({ ...CONTENT, time })).toMatch(/ 00:05$/);
});

test("the longest body fits one SMS", () => {
  const position = { lat: -89.123456789, lng: -179.123456789, accuracyM: 123456.789 };
  expect(formatSmsBody({ ...CONTENT, position }).length).toBeLessThanOrEqual(SMS_SEGMENT_LENGTH);
});
