import { eq } from "drizzle-orm";

import { NOT_MODIFIED, readData } from "@/lib/api/responses";
import { pulls } from "@/lib/db/schema/core";

import type { ObserverContext, Resource } from "./context";

interface Pull<Data> {
  resource: Resource;
  /** Passes `headers` on to the client, so that an unchanged resource costs no body. */
  request(headers: Record<string, string>): Promise<{ data?: Data; response: Response }>;
  /** Writes a changed resource to the database, inside a transaction. */
  store(data: Data): void;
}

function findPull(
  context: ObserverContext,
  resource: Resource,
): { etag: string | null } | undefined {
  return context.database.select().from(pulls).where(eq(pulls.resource, resource)).get();
}

/** Downloads a resource if it has changed, and stores it together with its ETag. */
export async function pullResource<Data>(
  context: ObserverContext,
  { resource, request, store }: Pull<Data>,
): Promise<void> {
  const storedEtag = findPull(context, resource)?.etag;
  const call = request(storedEtag ? { "If-None-Match": storedEtag } : {});
  const { response } = await call;
  // The data was cleared at sign-out, and a late response must not bring it back.
  if (response.status === NOT_MODIFIED || !context.authorization.getState().isAuthorized) return;

  const data = await readData(call);
  const etag = response.headers.get("ETag");
  context.database.transaction(() => {
    store(data);
    context.database
      .insert(pulls)
      .values({ resource, etag })
      .onConflictDoUpdate({ target: pulls.resource, set: { etag } })
      .run();
  });
  context.changes.notify("pulls");
}

export function hasPulled(context: ObserverContext, resource: Resource): boolean {
  return findPull(context, resource) !== undefined;
}

export function clearPulls(context: ObserverContext): void {
  context.database.delete(pulls).run();
}
