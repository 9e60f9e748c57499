import { createStore, type StoreApi } from "zustand/vanilla";
import { shallow } from "zustand/vanilla/shallow";

import type { KeyValueStorage } from "@/lib/device/storage";

const STORAGE_KEY = "settings";

/** The few values that are needed before an observer's database opens. */
export interface SettingValues {
  observerId: string | null;
  /** Kept after a forced sign-out, like `teamPhone`, for the sign-in screen's Call and SMS. */
  observerCode: string | null;
  teamPhone: string | null;
  /** Null follows the phone's language. */
  language: string | null;
  hasSeenPermissions: boolean;
}

const DEFAULT_VALUES: SettingValues = {
  observerId: null,
  observerCode: null,
  teamPhone: null,
  language: null,
  hasSeenPermissions: false,
};

export interface Settings {
  store: StoreApi<SettingValues>;
  load(): Promise<void>;
  /** If storage refuses `values`, memory holds them, and the next call stores them too. */
  update(values: Partial<SettingValues>): Promise<void>;
}

export function createSettings(storage: KeyValueStorage): Settings {
  const store = createStore<SettingValues>(() => DEFAULT_VALUES);
  let isStored = true;

  return {
    store,
    async load() {
      store.setState(JSON.parse((await storage.getItem(STORAGE_KEY)) ?? "{}"));
    },
    async update(values) {
      const updatedValues = { ...store.getState(), ...values };
      if (isStored && shallow(updatedValues, store.getState())) return;
      store.setState(updatedValues);
      isStored = false;
      await storage.setItem(STORAGE_KEY, JSON.stringify(updatedValues));
      isStored = true;
    },
  };
}
