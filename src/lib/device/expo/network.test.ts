import NetInfo from "@react-native-community/netinfo";

import { createNetwork } from "./network";

jest.mock("@react-native-community/netinfo", () => ({
  configure: jest.fn(),
  addEventListener: jest.fn(),
}));

function reportState(isConnected: boolean | null) {
  jest.mocked(NetInfo.addEventListener).mock.lastCall[0]({ isConnected });
}

test("NetInfo sends no probe", () => {
  createNetwork();

  expect(jest.mocked(NetInfo.configure).mock.lastCall[0].reachabilityShouldRun()).toBe(false);
});

test("an unknown state counts as connected", () => {
  const network = createNetwork();

  reportState(null);

  expect(network.isConnected()).toBe(true);
});

test("listeners receive only changes", () => {
  const listener = jest.fn();
  createNetwork().subscribe(listener);

  [true, false, false, true].forEach(reportState);

  expect(listener.mock.calls).toEqual([[false], [true]]);
});
