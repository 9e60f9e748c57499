import { useState } from "react";
import { useStore } from "zustand";

import type { Resource } from "@/lib/observer/context";
import { hasPulled } from "@/lib/observer/pulls";
import { useObserver } from "@/stores/session";

import { useLocalQuery } from "./useLocalQuery";

export type LoadState = "loading" | "failed" | "ready";

/** `ready` as soon as the phone holds a copy of `resource`, however old. */
export function useLoadState(resource: Resource): LoadState {
  const hasFailed = useStore(useObserver().synchronizer.store, ({ status }) => status === "failed");
  const isCached = useLocalQuery({
    key: ["pulls", resource],
    topics: ["pulls"],
    read: (observer) => hasPulled(observer, resource),
  });
  if (isCached) return "ready";
  return hasFailed ? "failed" : "loading";
}

/** For pull to refresh, Retry and "Try to send now". */
export function useRefresh(): { isRefreshing: boolean; refresh(): void } {
  const { synchronizer } = useObserver();
  const [isRefreshing, setIsRefreshing] = useState(false);

  function refresh(): void {
    setIsRefreshing(true);
    void synchronizer.refresh().then(() => setIsRefreshing(false));
  }

  return { isRefreshing, refresh };
}
