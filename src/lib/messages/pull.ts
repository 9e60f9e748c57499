import type { ObserverContext } from "@/lib/observer/context";
import { pullResource } from "@/lib/observer/pulls";

import { replaceMessages } from "./storage";

export async function pullMessages(context: ObserverContext): Promise<void> {
  await pullResource(context, {
    resource: "messages",
    request: (headers) => context.api.client.GET("/messages", { headers }),
    store({ items }) {
      replaceMessages(context.database, items);
      context.changes.notify("messages");
    },
  });
}
