import { notifyManager, QueryClient, QueryClientProvider } from "@tanstack/react-query";
import { ExpoRoot } from "expo-router";
import { type PropsWithChildren, type ReactNode, useEffect, useState } from "react";

import { subscribeLocalQueries } from "@/hooks/useLocalQuery";
import type { DeviceServices } from "@/lib/device/services";
import { getAppRuntime } from "@/lib/sync/appRuntime";
import { routeContext } from "@/routeContext";
import { RuntimeContext } from "@/stores/runtime";
import { ObserverRuntimeContext, useSession } from "@/stores/session";

// The default, a timer, would show a screen's old data for one frame after each write.
notifyManager.setScheduler(queueMicrotask);

function ObserverProvider({ children }: PropsWithChildren): ReactNode {
  const { observer } = useSession();
  const [queryClient] = useState(() => new QueryClient());
  const [lastObserver, setLastObserver] = useState(observer);
  if (observer && observer !== lastObserver) setLastObserver(observer);

  useEffect(() => {
    if (observer) return subscribeLocalQueries(queryClient, observer);
  }, [queryClient, observer]);

  return (
    <QueryClientProvider client={queryClient}>
      <ObserverRuntimeContext value={observer ?? lastObserver}>{children}</ObserverRuntimeContext>
    </QueryClientProvider>
  );
}

export function App({ services }: { services: DeviceServices }): ReactNode {
  return (
    <RuntimeContext value={getAppRuntime(services)}>
      <ObserverProvider>
        <ExpoRoot context={routeContext} />
      </ObserverProvider>
    </RuntimeContext>
  );
}
