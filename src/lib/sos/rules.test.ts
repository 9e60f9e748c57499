import {
  type Alarm,
  createAlarm,
  getSentPointChanges,
  getStatusChanges,
  isActivationDue,
  needsSms,
} from "./rules";

const ARMING = createAlarm("alarm", 0);
const ACTIVE: Alarm = { ...ARMING, state: "active", activatedAt: 3_000 };
const ACKNOWLEDGED: Alarm = { ...ACTIVE, acknowledgedAt: 3_100 };
const ONLINE = { now: 3_000, isConnected: true, isAuthorized: true, isAwaitingFix: false };

describe("activation", () => {
  test.each([
    [2_999, false],
    [3_000, true],
  ])("at %i ms in the foreground it is due: %s", (now, expected) => {
    expect(isActivationDue(ARMING, now, true)).toBe(expected);
  });

  test("it is due at once in the background", () => {
    expect(isActivationDue(ARMING, 1, false)).toBe(true);
  });

  test("a clock that was set back does not hold the alarm", () => {
    expect(isActivationDue(ARMING, -3_600_000, true)).toBe(true);
  });

  test("a cancelled alarm is never due", () => {
    expect(isActivationDue({ ...ARMING, state: "cancelled" }, 3_000, false)).toBe(false);
  });
});

describe("the need for an SMS", () => {
  test.each([
    ["online, before 10 s", ACTIVE, { now: 12_999 }, false],
    ["unacknowledged after 10 s", ACTIVE, { now: 13_000 }, true],
    ["offline, with a fix", ACTIVE, { isConnected: false }, true],
    ["offline, awaiting a fix", ACTIVE, { isConnected: false, isAwaitingFix: true }, false],
    ["still awaiting a fix after 10 s", ACTIVE, { now: 13_000, isAwaitingFix: true }, true],
    ["offline within the cancel bar", ARMING, { isConnected: false }, false],
    ["acknowledged, then offline", ACKNOWLEDGED, { now: 99_000, isConnected: false }, false],
    ["acknowledged, then a 401", ACKNOWLEDGED, { isAuthorized: false }, true],
  ])("%s", (_name, alarm, conditions, expected) => {
    expect(needsSms(alarm, { ...ONLINE, ...conditions })).toBe(expected);
  });
});

describe("the server's status", () => {
  const activeStatus = { id: "alarm", state: "active", endedAt: null, resolvedBy: null } as const;

  test("an acknowledgement turns offline_sms into active", () => {
    const changes = getStatusChanges({ ...ACTIVE, state: "offline_sms" }, activeStatus, 9_000);
    expect(changes).toEqual({ state: "active", acknowledgedAt: 9_000 });
  });

  test("a later response keeps the time of the first", () => {
    expect(getStatusChanges(ACKNOWLEDGED, activeStatus, 9_000).acknowledgedAt).toBe(3_100);
  });

  test("an ended alarm does not become active again", () => {
    const changes = getStatusChanges({ ...ACTIVE, state: "resolved" }, activeStatus, 9_000);
    expect(changes).not.toHaveProperty("state");
  });
});

test("a sent point replaces one that a fast clock dated in the future", () => {
  const createPoint = (time) => ({
    id: "p",
    lat: 1,
    lng: 2,
    capturedAt: new Date(time).toISOString(),
  });
  const alarm = { ...ACKNOWLEDGED, lastSentPoint: createPoint(3_600_000) };
  const point = createPoint(20_000);

  expect(getSentPointChanges(alarm, point, 21_000).lastSentPoint).toBe(point);
});
