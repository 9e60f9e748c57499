import type { PermissionName, Permissions, PermissionState } from "@/lib/device/permissions";

import type { FakeProcess } from "./process";

export function createFakePermissions(process: FakeProcess): Permissions {
  const { state } = process;

  function request(name: PermissionName): PermissionState {
    const { permissions, promptAnswer } = state.getState();
    const lacksPrerequisite = name === "backgroundLocation" && permissions.location !== "granted";
    if (permissions[name] === "missing" && !lacksPrerequisite) {
      state.setState({ permissions: { ...permissions, [name]: promptAnswer } });
    }
    return state.getState().permissions;
  }

  return {
    getState: () => process.call(() => state.getState().permissions),
    request: (name) => process.call(() => request(name)),
    openSettings: () =>
      process.call(() => state.setState({ isSettingsOpen: true, isAppInFront: false })),
  };
}
