export interface Lifecycle {
  isForeground(): boolean;
  /** Calls `listener` when `isForeground` changes. Returns a function that unsubscribes. */
  subscribe(listener: (isForeground: boolean) => void): () => void;
}
