import { type QueryClient, useQuery } from "@tanstack/react-query";

import type { Topic } from "@/lib/observer/changes";
import type { ObserverRuntime } from "@/lib/sync/observerRuntime";
import { useObserver } from "@/stores/session";

declare module "@tanstack/react-query" {
  interface Register {
    queryMeta: { topics: Topic[] };
  }
}

interface LocalQuery<Data> {
  /** Names the query and every value that `read` depends on. */
  key: unknown[];
  /** `read` runs again when one of these changes. */
  topics: Topic[];
  /** Reads SQLite. Return null, not undefined, for nothing. */
  read(observer: ObserverRuntime): Data;
}

/** Reads the phone's database. The data is there on the first render, and stays current. */
export function useLocalQuery<Data>({ key, topics, read }: LocalQuery<Data>): Data {
  const observer = useObserver();
  const readData = (): Data => read(observer);
  const { data } = useQuery({
    queryKey: [observer.observerId, ...key],
    queryFn: readData,
    initialData: readData,
    meta: { topics },
    networkMode: "always",
    staleTime: Infinity,
    gcTime: 0,
    retry: false,
    throwOnError: true,
  });
  return data as Data;
}

/** Refreshes the local queries whose topics change. Returns the function that stops doing so. */
export function subscribeLocalQueries(
  queryClient: QueryClient,
  observer: ObserverRuntime,
): () => void {
  const unsubscribe = observer.changes.subscribe((changedTopics) => {
    void queryClient.invalidateQueries({
      predicate: (query) => query.meta?.topics.some((topic) => changedTopics.has(topic)) ?? false,
    });
  });
  // Covers what changed between a query's first read and this subscription.
  void queryClient.invalidateQueries();
  return unsubscribe;
}
