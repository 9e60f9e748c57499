/** A group of stored data that screens read. */
export type Topic =
  "assignment" | "messages" | "outbox" | "package" | "pulls" | "reports" | "sos" | "training";

export interface Changes {
  /** Tells the listeners after the current synchronous work, so it is safe in a transaction. */
  notify(topic: Topic): void;
  /** Returns a function that unsubscribes. */
  subscribe(listener: (topics: ReadonlySet<Topic>) => void): () => void;
}

export function createChanges(): Changes {
  const listeners = new Set<(topics: ReadonlySet<Topic>) => void>();
  let pendingTopics = new Set<Topic>();

  function flush(): void {
    const topics = pendingTopics;
    pendingTopics = new Set();
    for (const listener of listeners) listener(topics);
  }

  return {
    notify(topic) {
      if (pendingTopics.size === 0) queueMicrotask(flush);
      pendingTopics.add(topic);
    },
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
