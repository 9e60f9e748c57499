/** What survives a kill. The preview keeps it in IndexedDB. */
export interface Disk {
  databases: Map<string, Uint8Array>;
  files: Map<string, Uint8Array>;
  secureStorage: Map<string, string>;
  settingsStorage: Map<string, string>;
}

export function createEmptyDisk(): Disk {
  return {
    databases: new Map(),
    files: new Map(),
    secureStorage: new Map(),
    settingsStorage: new Map(),
  };
}

export function assertFreeSpace({ isStorageFull }: { isStorageFull: boolean }): void {
  if (isStorageFull) throw new Error("ENOSPC: no space left on device");
}
