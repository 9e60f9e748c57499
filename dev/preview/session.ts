import { AccessibilityInfo, Dimensions } from "react-native";
import initSqlJs from "sql.js";
import sqlWasmUrl from "sql.js/dist/sql-wasm-browser.wasm";

import { systemClock } from "@/lib/device/systemClock";
import type { Credentials } from "@/lib/session/account";
import { type AppRuntime, getAppRuntime } from "@/lib/sync/appRuntime";

import { createFakePhone, type FakePhone } from "../fakePhone";
import { erasePersistentMaps, loadPersistentMap, waitForPendingWrites } from "./persistence";
import { drawRecordPhoto } from "./recordSheet";
import { createPreviewViews } from "./views";
import type { FakeCamera } from "../fakes/camera";
import type { PhoneState } from "../fakes/state";

/** What the control panel and the browser tests drive. */
export interface PreviewSession {
  phone: FakePhone;
  camera: FakeCamera;
  runtime: AppRuntime;
  /** Signs in without the form. Rejects with the failure's name. */
  signIn(credentials: Credentials): Promise<void>;
  /** Kills the app, and resolves once its disk is stored. The next page load launches it. */
  shutDown(): Promise<void>;
  /** Like `shutDown`, and resets the phone. */
  erase(): Promise<void>;
}

declare global {
  interface Window {
    preview?: PreviewSession;
    /** Set by the browser tests, whose servers have a new address on each run. */
    previewApiUrl?: string;
    /** Set by the browser tests, which also scale the text. A browser has no such setting. */
    previewFontScale?: number;
  }
}

export const PREVIEW_READY_EVENT = "preview-ready";

async function createPersistentPhone(apiUrl: string): Promise<FakePhone> {
  const storedState = await loadPersistentMap<PhoneState>("phone");
  let flushTimer: ReturnType<typeof setTimeout> | undefined;
  const phone: FakePhone = createFakePhone({
    platform: "android",
    clock: systemClock,
    apiUrl,
    sqlJs: await initSqlJs({ locateFile: () => sqlWasmUrl }),
    disk: {
      databases: await loadPersistentMap("databases"),
      files: await loadPersistentMap("files"),
      secureStorage: await loadPersistentMap("secureStorage"),
      settingsStorage: await loadPersistentMap("settingsStorage"),
    },
    fetch: (url, init) => fetch(url, init),
    createWebSocket: (url) => new WebSocket(url),
    createFileUri: (bytes) => URL.createObjectURL(new Blob([bytes.slice()])),
    drawPhoto: drawRecordPhoto,
    onDatabaseWrite() {
      clearTimeout(flushTimer);
      flushTimer = setTimeout(() => phone.flushDatabases());
    },
  });

  phone.state.setState({
    ...storedState.get("state"),
    languageTags: [...navigator.languages],
    dialedNumbers: [],
    shownNotifications: [],
    wakeLockCount: 0,
  });
  phone.state.subscribe((state) => storedState.set("state", state));
  return phone;
}

export async function startPreviewSession(): Promise<PreviewSession> {
  const apiUrl = window.previewApiUrl ?? process.env.EXPO_PUBLIC_API_URL;
  if (!apiUrl)
    throw new Error("EXPO_PUBLIC_API_URL is not set; start the preview with npm run dev");
  Dimensions.get("window").fontScale = window.previewFontScale ?? 1;
  // react-native-web has only the variant without options.
  AccessibilityInfo.announceForAccessibilityWithOptions =
    AccessibilityInfo.announceForAccessibility;
  const phone = await createPersistentPhone(apiUrl);
  const services = phone.launch();
  const runtime = getAppRuntime({ ...services, views: createPreviewViews(phone) });

  async function shutDown(): Promise<void> {
    phone.kill();
    await waitForPendingWrites();
  }

  const session: PreviewSession = {
    phone,
    camera: phone.app.camera,
    runtime,
    async signIn(credentials) {
      await runtime.start();
      const failure = await runtime.session.signIn(credentials);
      if (failure) throw new Error(`Sign-in failed: ${failure}`);
    },
    shutDown,
    erase: () => shutDown().then(erasePersistentMaps),
  };
  window.preview = session;
  window.parent.dispatchEvent(new Event(PREVIEW_READY_EVENT));
  return session;
}
