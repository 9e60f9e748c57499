export interface Listeners<Value> {
  /** Returns a function that unsubscribes. */
  subscribe(listener: (value: Value) => Promise<void> | void): () => void;
  /** Calls every listener at once, and resolves when all have finished. */
  emit(value: Value): Promise<void>;
}

export function createListeners<Value>(): Listeners<Value> {
  const listeners = new Set<(value: Value) => Promise<void> | void>();
  return {
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    async emit(value) {
      await Promise.all([...listeners].map(async (listener) => listener(value)));
    },
  };
}

export interface BufferedListeners<Value> {
  subscribe(listener: (value: Value) => void): () => void;
  emit(value: Value): void;
}

/** Keeps the last value that had no listener, and gives it to the next one that subscribes. */
export function createBufferedListeners<Value>(): BufferedListeners<Value> {
  const listeners = new Set<(value: Value) => void>();
  let buffer: Value[] = [];
  return {
    subscribe(listener) {
      listeners.add(listener);
      for (const value of buffer.splice(0)) listener(value);
      return () => listeners.delete(listener);
    },
    emit(value) {
      if (listeners.size === 0) buffer = [value];
      for (const listener of [...listeners]) listener(value);
    },
  };
}
