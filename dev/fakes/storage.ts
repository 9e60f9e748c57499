import type { KeyValueStorage } from "@/lib/device/storage";

import { assertFreeSpace } from "./disk";
import type { FakeProcess } from "./process";

function createFakeStorage(
  process: FakeProcess,
  items: Map<string, string>,
  assertAccessible: () => void,
): KeyValueStorage {
  function accessStorage<Result>(operation: () => Result): Promise<Result> {
    return process.call(() => {
      assertAccessible();
      return operation();
    });
  }

  return {
    getItem: (key) => accessStorage(() => items.get(key) ?? null),
    setItem: (key, value) =>
      accessStorage(() => {
        assertFreeSpace(process.state.getState());
        items.set(key, value);
      }),
    removeItem: (key) => accessStorage(() => void items.delete(key)),
  };
}

export function createFakeSettingsStorage(
  process: FakeProcess,
  items: Map<string, string>,
): KeyValueStorage {
  return createFakeStorage(process, items, () => {});
}

export function createFakeSecureStorage(
  process: FakeProcess,
  items: Map<string, string>,
): KeyValueStorage {
  return createFakeStorage(process, items, () => {
    if (process.state.getState().isKeychainFailing) {
      throw new Error("Keychain: user interaction is not allowed");
    }
  });
}
