/** The JSON of a server event or the `data` of a local notification. It is not validated. */
export type PushPayload = Record<string, unknown>;

/** The operating system's push channel. Each `on` method returns a function that unsubscribes. */
export interface PushService {
  /** Resolves to the push token, or to null in a build without push credentials. Can hang. */
  register(): Promise<string | null>;
  /** An event can arrive twice. A background wake-up waits about 12 seconds for `handler`. */
  onMessage(handler: (payload: PushPayload) => Promise<void> | void): () => void;
  /**
   * Reports each tap on a push or a local notification once. A tap that came while there was no
   * handler, such as the one that launched the app, goes to the next handler.
   */
  onTap(handler: (payload: PushPayload) => void): () => void;
}
