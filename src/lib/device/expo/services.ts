import Constants from "expo-constants";
import { CryptoDigestAlgorithm, digestStringAsync, randomUUID } from "expo-crypto";
import { getLocales } from "expo-localization";
import { Platform } from "react-native";

import type { DeviceServices } from "../services";
import { connectSocket } from "../socket";
import { systemClock } from "../systemClock";
import { audioRecorder } from "./audio";
import { createOpenDatabase } from "./database";
import { files, uploadFile } from "./files";
import { playHaptic } from "./haptics";
import { compressImage } from "./images";
import { LessonPlayer } from "./LessonPlayer";
import { lifecycle } from "./lifecycle";
import { createLocation } from "./location";
import { createNetwork } from "./network";
import { notifications } from "./notifications";
import { permissions } from "./permissions";
import { PhotoCamera } from "./PhotoCamera";
import { power } from "./power";
import { createPushService } from "./push";
import { QrScanner } from "./QrScanner";
import { secureStorage, settingsStorage } from "./storage";
import { telephony } from "./telephony";
import { VideoRecorder } from "./VideoRecorder";
import type { WakeApp } from "./wakeApp";

/** Reads the values that app.config.ts put into the build. */
function getBuildSettings(): Pick<DeviceServices, "apiUrl" | "appVersion"> {
  const apiUrl: unknown = Constants.expoConfig?.extra?.apiUrl;
  const appVersion = Constants.expoConfig?.version;
  if (typeof apiUrl !== "string" || !appVersion) {
    throw new Error("This build has no server address. Set EXPO_PUBLIC_API_URL and build again.");
  }
  return { apiUrl, appVersion };
}

/** Defines the location and push tasks, so call it while the entry module loads. */
export function createExpoServices(wakeApp: WakeApp): DeviceServices {
  return {
    ...getBuildSettings(),
    audioRecorder,
    clock: systemClock,
    compressImage,
    createId: randomUUID,
    // Expo's fetch uses no timers, so it also settles while Android's are stopped.
    fetch: (url, init) => fetch(url, init),
    files,
    getLanguageTags: () => getLocales().map((locale) => locale.languageTag),
    hashSha256: (text) => digestStringAsync(CryptoDigestAlgorithm.SHA256, text),
    lifecycle,
    location: createLocation(wakeApp),
    network: createNetwork(),
    notifications,
    openDatabase: createOpenDatabase(),
    openSocket: (url, listener) => connectSocket(new WebSocket(url), listener),
    permissions,
    platform: Platform.OS === "ios" ? "ios" : "android",
    playHaptic,
    power,
    push: createPushService(wakeApp),
    secureStorage,
    settingsStorage,
    telephony,
    uploadFile,
    views: { PhotoCamera, QrScanner, VideoRecorder, LessonPlayer },
  };
}
