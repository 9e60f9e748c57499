import { useStore } from "zustand";

import type { PermissionStatus } from "@/lib/device/permissions";
import { runDetached } from "@/lib/log";
import { getAccessStore, requestAccess } from "@/lib/permissions/access";
import type { DeviceAccess } from "@/lib/permissions/requirements";
import { useObserver } from "@/stores/session";

/** Returns the permissions as of the last return to the foreground, or null just after start-up. */
export function useDeviceAccess(): DeviceAccess | null {
  return useStore(getAccessStore(useObserver()), ({ access }) => access);
}

/** The permission props of `CameraFrame`. */
export function useCameraPermission(): { permission: PermissionStatus; onAllow(): void } {
  const observer = useObserver();
  const permission = useDeviceAccess()?.camera ?? "missing";
  const prompt = permission === "missing" ? "camera" : null;
  return {
    permission,
    onAllow: () => runDetached("Requesting the camera", requestAccess(observer, prompt)),
  };
}
