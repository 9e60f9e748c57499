import { logError } from "@/lib/log";

import type { ObserverContext } from "./context";

type MediaKind = "evidence" | "photos";

/** Returns the observer's own directory for `kind`, relative to the document directory. */
export function getMediaDirectory(context: ObserverContext, kind: MediaKind): string {
  return `observers/${context.observerId}/${kind}`;
}

/** Call this only after the file's row is gone, so that no row ever lacks its file. */
export function deleteMediaFile(context: ObserverContext, path: string): void {
  try {
    context.services.files.deleteFile(path);
  } catch (error) {
    // The work that released the file has succeeded, and the next start deletes the orphan.
    logError(`Deleting path=${path}`, error);
  }
}

/** Deletes the files other than `usedPaths`, which a kill between row and file leaves behind. */
export function deleteOrphanFiles(
  context: ObserverContext,
  kind: MediaKind,
  usedPaths: string[],
): void {
  const keptPaths = new Set(usedPaths);
  for (const path of context.services.files.listFiles(getMediaDirectory(context, kind))) {
    if (!keptPaths.has(path)) deleteMediaFile(context, path);
  }
}
