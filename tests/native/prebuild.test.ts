import { AndroidConfig } from "expo/config-plugins";
import { execFileSync } from "node:child_process";
import { cpSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";

const PROJECT_FILES = [
  "app.config.ts",
  "package.json",
  "assets",
  "src/lib/device/expo/usageDescriptions.json",
];

let directory: string;
let manifest: AndroidConfig.Manifest.AndroidManifest["manifest"];
let infoPlist: string;

function readOutput(relativePath: string) {
  return readFileSync(path.join(directory, relativePath), "utf8");
}

function listMatches(text: string, pattern: RegExp) {
  return [...text.matchAll(pattern)].map((match) => match[1]).sort();
}

function listPermissions({ isBlocked }: { isBlocked: boolean }) {
  return manifest["uses-permission"]
    .filter(({ $ }) => ($["tools:node"] === "remove") === isBlocked)
    .map(({ $ }) => $["android:name"].replace("android.permission.", ""))
    .sort();
}

beforeAll(async () => {
  directory = mkdtempSync(path.join(tmpdir(), "pollpost-prebuild-"));
  for (const file of PROJECT_FILES) cpSync(file, path.join(directory, file), { recursive: true });
  symlinkSync(path.resolve("node_modules"), path.join(directory, "node_modules"));
  execFileSync("npx", ["expo", "prebuild", "--no-install"], {
    cwd: directory,
    env: { ...process.env, CI: "1", EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1" },
    stdio: "pipe",
  });
  const manifestPath = path.join(directory, "android/app/src/main/AndroidManifest.xml");
  ({ manifest } = await AndroidConfig.Manifest.readAndroidManifestAsync(manifestPath));
  infoPlist = readOutput("ios/Pollpost/Info.plist");
});

afterAll(() => rmSync(directory, { recursive: true }));

describe("the Android manifest", () => {
  test("requests exactly the permissions that the app uses", () => {
    expect(listPermissions({ isBlocked: false })).toEqual([
      "ACCESS_BACKGROUND_LOCATION",
      "ACCESS_COARSE_LOCATION",
      "ACCESS_FINE_LOCATION",
      "CAMERA",
      "FOREGROUND_SERVICE",
      "FOREGROUND_SERVICE_LOCATION",
      "FOREGROUND_SERVICE_MICROPHONE",
      "INTERNET",
      "MODIFY_AUDIO_SETTINGS",
      "POST_NOTIFICATIONS",
      "RECEIVE_BOOT_COMPLETED",
      "RECORD_AUDIO",
      "SCHEDULE_EXACT_ALARM",
      "VIBRATE",
    ]);
  });

  test("blocks the unused permissions that libraries add", () => {
    expect(listPermissions({ isBlocked: true })).toEqual([
      "READ_EXTERNAL_STORAGE",
      "SYSTEM_ALERT_WINDOW",
      "USE_BIOMETRIC",
      "USE_FINGERPRINT",
      "WRITE_EXTERNAL_STORAGE",
    ]);
  });

  test("adds a microphone service and no playback service", () => {
    const types = manifest.application[0].service.map(
      ({ $ }) => $["android:foregroundServiceType"],
    );

    expect(types).toEqual(["microphone"]);
  });

  test("keeps the observer's data out of backups", () => {
    expect(manifest.application[0].$["android:allowBackup"]).toBe("false");
  });
});

describe("the iOS property list", () => {
  const USAGE_KEYS = [
    "NSCameraUsageDescription",
    "NSLocationAlwaysAndWhenInUseUsageDescription",
    "NSLocationWhenInUseUsageDescription",
    "NSMicrophoneUsageDescription",
    "NSMotionUsageDescription",
  ];

  test("has the background modes of SOS, tracking, push and the periodic sync", () => {
    const [, modes] = infoPlist.match(/UIBackgroundModes<\/key>(.*?)<\/array>/s);

    expect(listMatches(modes, /<string>(.*)<\/string>/g)).toEqual([
      "audio",
      "fetch",
      "location",
      "processing",
      "remote-notification",
    ]);
  });

  test("explains each permission in the app's own words", () => {
    const pattern = /<key>(\w+UsageDescription)<\/key>\s*<string>Pollpost /g;

    expect(listMatches(infoPlist, pattern)).toEqual(USAGE_KEYS);
  });

  test("has no library's default explanation", () => {
    expect(infoPlist).not.toContain("Allow $(PRODUCT_NAME)");
  });

  test.each(["fr", "es"])("has its explanations in %s", (language) => {
    const strings = readOutput(`ios/Pollpost/Supporting/${language}.lproj/InfoPlist.strings`);

    expect(listMatches(strings, /(\w+UsageDescription)/g)).toEqual(USAGE_KEYS);
  });
});
