import { AppState } from "react-native";

import type { Lifecycle } from "../lifecycle";

/** iOS is `inactive` under a system prompt, while the app is still visible and can capture. */
function isForeground(): boolean {
  return AppState.currentState === "active" || AppState.currentState === "inactive";
}

export const lifecycle: Lifecycle = {
  isForeground,
  subscribe(listener) {
    let wasForeground = isForeground();
    const subscription = AppState.addEventListener("change", () => {
      if (isForeground() === wasForeground) return;
      wasForeground = isForeground();
      listener(wasForeground);
    });
    return () => subscription.remove();
  },
};
