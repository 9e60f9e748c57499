import { createStore, type StoreApi } from "zustand/vanilla";

import type { DeviceServices } from "@/lib/device/services";
import { followLanguage } from "@/lib/i18n/followLanguage";
import { createSettings, type Settings } from "@/lib/session/settings";

import { createSessionManager, type SessionManager } from "./sessionManager";

/** Everything that runs without a screen. The React tree and the background tasks share it. */
export interface AppRuntime {
  services: DeviceServices;
  settings: Settings;
  session: SessionManager;
  /** Online means that the phone has a network and that the last request reached the API. */
  connectivity: StoreApi<{ isOnline: boolean }>;
  /** Resolves once the stored session is open. After a failure, the next call tries again. */
  start(): Promise<void>;
}

const runtimes = new WeakMap<DeviceServices, AppRuntime>();

function createAppRuntime(services: DeviceServices): AppRuntime {
  const settings = createSettings(services.settingsStorage);
  const connectivity = createStore(() => ({ isOnline: services.network.isConnected() }));
  const setOnline = (isReachable: boolean): void =>
    connectivity.setState({ isOnline: isReachable && services.network.isConnected() });
  const session = createSessionManager(services, settings, setOnline);
  let startup: Promise<void> | undefined;

  async function restoreState(): Promise<void> {
    try {
      await settings.load();
      await session.restore();
    } catch (error) {
      startup = undefined;
      throw error;
    }
  }

  followLanguage(services, settings);
  services.network.subscribe(setOnline);
  return { services, settings, session, connectivity, start: () => (startup ??= restoreState()) };
}

/** Returns the one runtime of `services`. */
export function getAppRuntime(services: DeviceServices): AppRuntime {
  const runtime = runtimes.get(services) ?? createAppRuntime(services);
  runtimes.set(services, runtime);
  return runtime;
}

/** What the app does when the operating system wakes it: sync, capture, and send. */
export async function runBackgroundSync(services: DeviceServices): Promise<void> {
  const runtime = getAppRuntime(services);
  await runtime.start();
  const { observer } = runtime.session.store.getState();
  if (!observer) return;
  await observer.sync();
  await observer.safety.processTick();
  await observer.outbox.drain();
}
