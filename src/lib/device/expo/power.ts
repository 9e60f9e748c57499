import * as Battery from "expo-battery";
import { activateKeepAwakeAsync, deactivateKeepAwake } from "expo-keep-awake";

import { runDetached } from "@/lib/log";

import type { Power } from "../power";

const KEEP_AWAKE_TAG = "pollpost";

let wakeLockCount = 0;

function keepScreenAwake(): () => void {
  wakeLockCount += 1;
  // Android keeps a tag that was released after its activity had closed, and sets the flag on the
  // next activity's window only while it holds no tag. The two calls run in this order.
  runDetached("Clearing a leftover wake lock", deactivateKeepAwake(KEEP_AWAKE_TAG));
  runDetached("Keeping the screen awake", activateKeepAwakeAsync(KEEP_AWAKE_TAG));
  return () => {
    wakeLockCount -= 1;
    if (wakeLockCount === 0) runDetached("Allowing auto-lock", deactivateKeepAwake(KEEP_AWAKE_TAG));
  };
}

export const power: Power = {
  async getBatteryPercent() {
    const level = await Battery.getBatteryLevelAsync();
    return level < 0 ? null : Math.round(level * 100);
  },
  isBatteryOptimized: Battery.isBatteryOptimizationEnabledAsync,
  keepScreenAwake,
};
