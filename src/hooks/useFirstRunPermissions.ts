import { router } from "expo-router";
import { useEffect } from "react";

import { runDetached } from "@/lib/log";
import { useObserver } from "@/stores/session";

/** Opens the Permissions check after the first sign-in on this phone. */
export function useFirstRunPermissions(): void {
  const { settings } = useObserver();

  useEffect(() => {
    if (settings.store.getState().hasSeenPermissions) return;
    runDetached("Storing the first run", settings.update({ hasSeenPermissions: true }));
    router.push({ pathname: "/permissions", params: { isFirstRun: "true" } });
  }, [settings]);
}
