import { useEffect, useState } from "react";

import { useObserver } from "@/stores/session";

/** Returns the server-corrected time in epoch milliseconds, renewed every `intervalMs`. */
export function useServerTime(intervalMs = 1000): number {
  const { serverClock, services, changes } = useObserver();
  const [time, setTime] = useState(serverClock.getTime);

  useEffect(() => {
    const updateTime = (): void => setTime(serverClock.getTime());
    const subscriptions = [
      services.clock.setInterval(updateTime, intervalMs),
      services.lifecycle.subscribe(updateTime),
      changes.subscribe((topics) => topics.has("assignment") && updateTime()),
    ];
    return () => subscriptions.forEach((unsubscribe) => unsubscribe());
  }, [serverClock, services, changes, intervalMs]);

  return time;
}
