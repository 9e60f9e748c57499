import NetInfo from "@react-native-community/netinfo";

import { createNetwork } from "./network";

jest.mock("@react-native-community/netinfo", () => ({
  configure: jest.fn(),
  addEventListener: jest.fn(),
}));

// The states that ConnectivityReceiver.java builds on Android.
const UNKNOWN = { type: "unknown", isConnected: false, isInternetReachable: false };
const NONE = { type: "none", isConnected: false, isInternetReachable: false };
const WIFI = { type: "wifi", isConnected: true, isInternetReachable: true };
const CELLULAR = { type: "cellular", isConnected: true, isInternetReachable: true };
const NO_SERVICE = { ...CELLULAR, isInternetReachable: false };

function reportState(state) {
  jest.mocked(NetInfo.addEventListener).mock.lastCall[0](state);
}

function collectEvents(states) {
  const events = [];
  createNetwork().subscribe((isConnected) => events.push(isConnected));
  states.forEach(reportState);
  return events;
}

test("NetInfo sends no probe", () => {
  createNetwork();

  expect(jest.mocked(NetInfo.configure).mock.lastCall[0].reachabilityShouldRun()).toBe(false);
});

test.each([
  [UNKNOWN, true],
  [NO_SERVICE, true],
  [NONE, false],
])("the state %j has isConnected=%s", (state, expected) => {
  const network = createNetwork();

  reportState(state);

  expect(network.isConnected()).toBe(expected);
});

test("a start without a network is reported", () => {
  expect(collectEvents([NONE])).toEqual([false]);
});

test("listeners receive only changes", () => {
  expect(collectEvents([WIFI, WIFI, NONE, NONE, WIFI])).toEqual([false, true]);
});

test("the return of service is reported, although the phone stayed connected", () => {
  expect(collectEvents([CELLULAR, NO_SERVICE, CELLULAR])).toEqual([true]);
});

test("a change from Wi-Fi to mobile data is reported", () => {
  expect(collectEvents([WIFI, CELLULAR])).toEqual([true]);
});
