import type { ExpoConfig } from "expo/config";

import { version } from "./package.json";
import usageDescriptions from "./src/lib/device/expo/usageDescriptions.json";

const PRIMARY_COLOR = "#047570";
const BACKGROUND_COLOR = "#F4F1D9";
const APPLICATION_ID = process.env.APPLICATION_ID ?? "org.pollpost.observer";

/** A build without an address reports that when it starts. */
function getApiUrl(): string | undefined {
  const apiUrl = process.env.EXPO_PUBLIC_API_URL;
  if (!apiUrl) return undefined;
  const isRelease = process.env.NODE_ENV === "production";
  const expectedPrefixes = isRelease ? ["https://"] : ["https://", "http://"];
  if (!URL.canParse(apiUrl) || !expectedPrefixes.some((prefix) => apiUrl.startsWith(prefix))) {
    throw new Error(
      `EXPO_PUBLIC_API_URL=${apiUrl} must be an address that starts with ${expectedPrefixes.join(" or ")}`,
    );
  }
  return apiUrl.replace(/\/+$/, "");
}

export default function createConfig(): ExpoConfig {
  return {
    name: "Pollpost",
    slug: "pollpost",
    scheme: "pollpost",
    version,
    platforms: ["ios", "android"],
    orientation: "portrait",
    userInterfaceStyle: "light",
    icon: "./assets/icon.png",
    backgroundColor: BACKGROUND_COLOR,
    locales: Object.fromEntries(
      Object.entries(usageDescriptions).map(([language, ios]) => [language, { ios }]),
    ),
    ios: {
      bundleIdentifier: APPLICATION_ID,
      // App Store Connect requires the motion text, because expo-location links Core Motion.
      infoPlist: { ...usageDescriptions.en, CFBundleAllowMixedLocalizations: true },
      config: { usesNonExemptEncryption: false },
    },
    android: {
      package: APPLICATION_ID,
      googleServicesFile: process.env.GOOGLE_SERVICES_FILE,
      // A backup would copy reports and the registered location task to another phone.
      allowBackup: false,
      adaptiveIcon: {
        foregroundImage: "./assets/adaptive-icon.png",
        monochromeImage: "./assets/adaptive-icon-monochrome.png",
        backgroundColor: PRIMARY_COLOR,
      },
      permissions: [
        // The location task's jobs need it.
        "android.permission.RECEIVE_BOOT_COMPLETED",
        // Without it, Android 12 and later can show a reminder up to an hour late.
        "android.permission.SCHEDULE_EXACT_ALARM",
      ],
      blockedPermissions: [
        "android.permission.READ_EXTERNAL_STORAGE",
        "android.permission.WRITE_EXTERNAL_STORAGE",
        "android.permission.SYSTEM_ALERT_WINDOW",
        "android.permission.USE_BIOMETRIC",
        "android.permission.USE_FINGERPRINT",
      ],
    },
    plugins: [
      "expo-router",
      ["expo-audio", { enableBackgroundRecording: true, enableBackgroundPlayback: false }],
      "expo-background-task",
      "expo-camera",
      ["expo-localization", { supportedLocales: Object.keys(usageDescriptions) }],
      [
        "expo-location",
        {
          isIosBackgroundLocationEnabled: true,
          isAndroidBackgroundLocationEnabled: true,
          isAndroidForegroundServiceEnabled: true,
          androidForegroundServiceIcon: "./assets/notification-icon.png",
          locationAlwaysPermission: false,
        },
      ],
      [
        "expo-notifications",
        {
          icon: "./assets/notification-icon.png",
          color: PRIMARY_COLOR,
          defaultChannel: "messages",
          enableBackgroundRemoteNotifications: true,
        },
      ],
      ["expo-secure-store", { faceIDPermission: false }],
      [
        "expo-splash-screen",
        { image: "./assets/splash-icon.png", imageWidth: 120, backgroundColor: BACKGROUND_COLOR },
      ],
      // Given an option that is false, this plugin removes the audio background mode that SOS needs.
      "expo-video",
    ],
    experiments: { typedRoutes: true, reactCompiler: true },
    extra: { apiUrl: getApiUrl() },
  };
}
