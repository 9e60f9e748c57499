import type { SqlJsStatic } from "sql.js";

import type { Fetch } from "@/lib/device/network";
import type { DeviceServices } from "@/lib/device/services";

import { createFakePush, type FakePush } from "../fakePush";
import { createFakeAudioRecorder, type FakeAudioRecorder } from "./audio";
import { createFakeCamera, type FakeCamera } from "./camera";
import { createFakeDatabases } from "./databases";
import type { Disk } from "./disk";
import { createFakeFiles } from "./files";
import { createFakeHttp } from "./http";
import { createFakeLocation } from "./location";
import { SAMPLE_JPEG } from "./media";
import type { FakeNetwork } from "./network";
import { createFakeNotifications } from "./notifications";
import { createFakePermissions } from "./permissions";
import { createFakePlayer, type FakePlayer } from "./player";
import { createFakePower } from "./power";
import type { FakeProcess } from "./process";
import { createFakeScheduler } from "./scheduler";
import { createFakeOpenSocket } from "./socket";
import { isForeground, type PhoneState } from "./state";
import { createFakeSecureStorage, createFakeSettingsStorage } from "./storage";
import { createFakeTelephony } from "./telephony";
import { createFakeViews } from "./views";

/** What the fakes take from Node or the browser. */
export interface Host {
  apiUrl: string;
  sqlJs: SqlJsStatic;
  fetch: Fetch;
  createWebSocket(url: string): WebSocket;
  /** Returns an address at which an image view can load `bytes`. */
  createFileUri?(bytes: Uint8Array): string;
  /** Resolves to the JPEG that the camera sees. */
  drawPhoto?(): Promise<Uint8Array>;
  onDatabaseWrite?(): void;
}

/** The running app's services, and the controls that end with its process. */
export interface FakeApp {
  services: DeviceServices;
  audio: FakeAudioRecorder;
  camera: FakeCamera;
  player: FakePlayer;
  push: FakePush;
  /** Wakes the app as the periodic background task does. */
  runBackgroundTask(work: () => Promise<void>): Promise<void>;
  flushDatabases(): void;
}

function isConnected({ networkMode }: PhoneState): boolean {
  return networkMode !== "offline";
}

async function hashSha256(text: string): Promise<string> {
  const digest = await crypto.subtle.digest("SHA-256", new TextEncoder().encode(text));
  return Array.from(new Uint8Array(digest), (byte) => byte.toString(16).padStart(2, "0")).join("");
}

export function createFakeApp(
  process: FakeProcess,
  disk: Disk,
  network: FakeNetwork,
  host: Host,
): FakeApp {
  const {
    createFileUri = () => `file:///cache/${crypto.randomUUID()}`,
    drawPhoto = async () => SAMPLE_JPEG,
  } = host;
  const { getState } = process.state;
  const files = createFakeFiles(process, disk.files, createFileUri);
  const databases = createFakeDatabases(process, host.sqlJs, disk.databases, host.onDatabaseWrite);
  const audio = createFakeAudioRecorder(process, disk.files);
  const scheduler = createFakeScheduler(process, () => audio.getStatus() === "recording");
  const camera = createFakeCamera(process, files, drawPhoto);
  const player = createFakePlayer(process, () => {
    // A player switches the audio session of iOS to playback only.
    if (process.platform === "ios") audio.finish();
  });
  const push = createFakePush(process, scheduler);

  const services: DeviceServices = {
    ...createFakeHttp(process, network, disk.files),
    apiUrl: host.apiUrl,
    appVersion: "1.0.0",
    audioRecorder: audio.service,
    clock: scheduler.clock,
    compressImage: camera.compressImage,
    createId: () => crypto.randomUUID(),
    files: files.service,
    getLanguageTags: () => getState().languageTags,
    hashSha256: (text) => process.call(() => process.trackIo(hashSha256(text))),
    lifecycle: {
      isForeground: () => isForeground(getState()),
      subscribe: (listener) => process.watch(isForeground, listener),
    },
    location: createFakeLocation(process, scheduler),
    network: {
      isConnected: () => isConnected(getState()),
      subscribe: (listener) => process.watch(isConnected, listener),
    },
    notifications: createFakeNotifications(process),
    openDatabase: databases.open,
    openSocket: createFakeOpenSocket(process, host.createWebSocket),
    permissions: createFakePermissions(process),
    platform: process.platform,
    playHaptic: () => {},
    power: createFakePower(process),
    push: push.service,
    secureStorage: createFakeSecureStorage(process, disk.secureStorage),
    settingsStorage: createFakeSettingsStorage(process, disk.settingsStorage),
    telephony: createFakeTelephony(process),
    views: createFakeViews(camera, player),
  };

  return {
    services,
    audio,
    camera,
    player,
    push,
    runBackgroundTask: scheduler.runBackgroundTask,
    flushDatabases: databases.flush,
  };
}
