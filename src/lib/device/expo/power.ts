import * as Battery from "expo-battery";
import { randomUUID } from "expo-crypto";
import { activateKeepAwakeAsync, deactivateKeepAwake } from "expo-keep-awake";

import { runDetached } from "@/lib/log";

import type { Power } from "../power";

export const power: Power = {
  async getBatteryPercent() {
    const level = await Battery.getBatteryLevelAsync();
    return level < 0 ? null : Math.round(level * 100);
  },
  isBatteryOptimized: Battery.isBatteryOptimizationEnabledAsync,
  keepScreenAwake() {
    const tag = randomUUID();
    runDetached("Keeping the screen awake", activateKeepAwakeAsync(tag));
    return () => runDetached("Allowing auto-lock", deactivateKeepAwake(tag));
  },
};
