import { createContext, use } from "react";

import type { DeviceServices } from "@/lib/device/services";
import type { AppRuntime } from "@/lib/sync/appRuntime";

export const RuntimeContext = createContext<AppRuntime | null>(null);

export function useRuntime(): AppRuntime {
  const runtime = use(RuntimeContext);
  if (!runtime) throw new Error("useRuntime was called outside <App>");
  return runtime;
}

export function useServices(): DeviceServices {
  return useRuntime().services;
}
