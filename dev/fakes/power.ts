import type { Power } from "@/lib/device/power";

import type { FakeProcess } from "./process";

export function createFakePower(process: FakeProcess): Power {
  const { state } = process;

  function changeWakeLockCount(change: number): void {
    if (!process.isAlive()) return;
    state.setState(({ wakeLockCount }) => ({ wakeLockCount: wakeLockCount + change }));
  }

  process.onKill(() => state.setState({ wakeLockCount: 0 }));

  return {
    getBatteryPercent: () => process.call(() => state.getState().batteryPercent),
    isBatteryOptimized: () => process.call(() => state.getState().isBatteryOptimized),
    keepScreenAwake() {
      changeWakeLockCount(1);
      return () => changeWakeLockCount(-1);
    },
  };
}
