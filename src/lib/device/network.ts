export interface Network {
  /** What the operating system last reported. A connected network can still be unusable. */
  isConnected(): boolean;
  /**
   * Calls `listener` when `isConnected` changes, and with true again when the phone changes
   * networks or its network becomes usable. Returns a function that unsubscribes.
   */
  subscribe(listener: (isConnected: boolean) => void): () => void;
}

export type Fetch = (url: string, init: RequestInit) => Promise<Response>;
