import { AppState, type AppStateStatus } from "react-native";

import { lifecycle } from "./lifecycle";

function collectChanges(states: AppStateStatus[]) {
  const changes: boolean[] = [];
  AppState.currentState = "active";
  lifecycle.subscribe((isForeground) => changes.push(isForeground));
  for (const state of states) {
    AppState.currentState = state;
    jest.mocked(AppState.addEventListener).mock.lastCall[1](state);
  }
  return changes;
}

test("a system prompt on iOS does not leave the foreground", () => {
  expect(collectChanges(["inactive", "active"])).toEqual([]);
});

test("locking and unlocking are reported once each", () => {
  expect(collectChanges(["inactive", "background", "inactive", "active"])).toEqual([false, true]);
});
