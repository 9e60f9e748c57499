import { readData } from "@/lib/api/responses";
import type { ObserverContext, SendHandler } from "@/lib/observer/context";

import { findMessage, storeReadTime } from "./storage";

export const readMarkHandler: SendHandler<{ messageId: string; readAt: string }> = {
  kind: "message-read",
  lane: "data",
  priority: 1,
  send({ api }, [{ payload }]) {
    const { messageId, readAt } = payload;
    const options = { params: { path: { id: messageId } }, body: { readAt } };
    return readData(api.client.POST("/messages/{id}/read", options), messageId);
  },
};

/** Does nothing unless the phone holds the message unread. */
export function markMessageRead(context: ObserverContext, messageId: string): void {
  const { database, outbox, services, serverClock, changes } = context;
  const message = findMessage(database, messageId);
  if (message === null || message.readAt !== null) return;

  const readAt = serverClock.getTime();
  database.transaction(() => {
    storeReadTime(database, messageId, readAt);
    outbox.enqueue(readMarkHandler, {
      id: services.createId(),
      payload: { messageId, readAt: new Date(readAt).toISOString() },
    });
  });
  changes.notify("messages");
}
