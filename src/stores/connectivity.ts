import { useStore } from "zustand";

import { useRuntime } from "./runtime";

export function useIsOnline(): boolean {
  return useStore(useRuntime().connectivity, (state) => state.isOnline);
}
