import { clear, del, entries, set } from "idb-keyval";

import { logError } from "@/lib/log";

const pendingWrites = new Set<Promise<void>>();

function trackWrite(write: Promise<void>): void {
  const tracked = write
    .catch((error: unknown) => logError("Writing to IndexedDB", error))
    .finally(() => pendingWrites.delete(tracked));
  pendingWrites.add(tracked);
}

/** A map that writes each change through to IndexedDB, so that it survives a reload. */
class PersistentMap<Value> extends Map<string, Value> {
  constructor(
    private readonly prefix: string,
    storedEntries: [string, Value][],
  ) {
    super();
    for (const [key, value] of storedEntries) super.set(key.slice(prefix.length), value);
  }

  set(key: string, value: Value): this {
    trackWrite(set(this.prefix + key, value));
    return super.set(key, value);
  }

  delete(key: string): boolean {
    trackWrite(del(this.prefix + key));
    return super.delete(key);
  }
}

export async function loadPersistentMap<Value>(name: string): Promise<Map<string, Value>> {
  const prefix = `${name}/`;
  const storedEntries = (await entries<string, Value>()).filter(([key]) => key.startsWith(prefix));
  return new PersistentMap(prefix, storedEntries);
}

export async function waitForPendingWrites(): Promise<void> {
  await Promise.all(pendingWrites);
}

export function erasePersistentMaps(): Promise<void> {
  return clear();
}
