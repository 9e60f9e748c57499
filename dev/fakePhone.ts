import { createStore, type StoreApi } from "zustand/vanilla";

import type { DeviceClock } from "@/lib/device/clock";
import type { PermissionState } from "@/lib/device/permissions";
import type { DeviceServices } from "@/lib/device/services";

import { createFakeApp, type FakeApp, type Host } from "./fakes/app";
import { createEmptyDisk, type Disk } from "./fakes/disk";
import { createFakeNetwork, type FakeNetwork } from "./fakes/network";
import { createFakeProcess, type FakeProcess, type Hardware } from "./fakes/process";
import { createInitialState, type PhoneConditions, type PhoneState } from "./fakes/state";

export interface FakePhoneOptions extends Host {
  platform: DeviceServices["platform"];
  /** The true time: a manual clock in Jest, and the system's in the preview. */
  clock: DeviceClock;
  disk?: Disk;
}

/** A phone whose disk and state outlive the app's process. */
export interface FakePhone {
  state: StoreApi<PhoneState>;
  disk: Disk;
  network: FakeNetwork;
  /** Throws while the app is not running. */
  readonly app: FakeApp;
  set(conditions: Partial<PhoneConditions>): void;
  setPermissions(permissions: Partial<PermissionState>): void;
  lock(): void;
  unlock(): void;
  /** Leaves the SMS composer or the system settings. */
  returnToApp(): void;
  tapNotification(id: string): void;
  /** Kills any running process and starts a new one. `isHeadless` starts it in the background. */
  launch(options?: { isHeadless: boolean }): DeviceServices;
  /** Afterwards no timer of the process fires, no call settles, and no write reaches the disk. */
  kill(): void;
  /** Kills the app and erases its data. As on iOS, the keychain survives. */
  uninstall(): void;
  /** Copies the open databases to `disk`, as a kill does. */
  flushDatabases(): void;
  /** Whether a real request is in progress. One that the fake network holds does not count. */
  hasPendingIo(): boolean;
}

export function createFakePhone(options: FakePhoneOptions): FakePhone {
  const { platform, clock, disk = createEmptyDisk() } = options;
  const state = createStore(() => createInitialState(clock.getTime()));
  let pendingIoCount = 0;
  let running: { process: FakeProcess; app: FakeApp } | null = null;

  const hardware: Hardware = {
    platform,
    clock,
    state,
    trackIo(operation) {
      pendingIoCount += 1;
      return operation.finally(() => (pendingIoCount -= 1));
    },
  };
  const network = createFakeNetwork(hardware, options.fetch);

  function getApp(): FakeApp {
    if (!running) throw new Error("The app is not running; call launch first");
    return running.app;
  }

  function kill(): void {
    running?.process.kill();
    running = null;
  }

  function returnToApp(): void {
    state.setState({ isAppInFront: true, isComposerOpen: false, isSettingsOpen: false });
  }

  return {
    state,
    disk,
    network,
    get app() {
      return getApp();
    },
    set: (conditions) => state.setState(conditions),
    setPermissions: (changes) =>
      state.setState(({ permissions }) => ({ permissions: { ...permissions, ...changes } })),
    lock: () => state.setState({ isLocked: true }),
    unlock: () => state.setState({ isLocked: false }),
    returnToApp,
    tapNotification(id) {
      const { shownNotifications } = state.getState();
      const tapped = shownNotifications.find((notification) => notification.id === id);
      if (!tapped) throw new Error(`No notification with id=${id} is shown`);
      state.setState({
        shownNotifications: shownNotifications.filter((other) => other !== tapped),
      });
      getApp().push.tap(tapped.data);
    },
    launch({ isHeadless } = { isHeadless: false }) {
      kill();
      if (isHeadless) state.setState({ isAppInFront: false });
      else returnToApp();
      const process = createFakeProcess(hardware);
      running = { process, app: createFakeApp(process, disk, network, options) };
      return running.app.services;
    },
    kill,
    uninstall() {
      kill();
      for (const storage of [disk.databases, disk.files, disk.settingsStorage]) storage.clear();
      state.setState({ locationTask: null, shownNotifications: [], scheduledNotifications: [] });
    },
    flushDatabases: () => running?.app.flushDatabases(),
    hasPendingIo: () => pendingIoCount > 0,
  };
}
