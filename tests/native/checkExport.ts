// Exports both phone bundles. Fails if one holds development code, or if Android is too large.
import assert from "node:assert/strict";
import { execFileSync } from "node:child_process";
import { readFileSync, statSync } from "node:fs";
import path from "node:path";

import logins from "../../dev/logins.json";

const OUTPUT_DIRECTORY = "dist";
const MAX_ANDROID_BYTES = 11_400_000;

/** Bytecode keeps exported names and string literals as plain text. */
const DEVELOPMENT_MARKERS = [
  "createFake",
  "createManualClock",
  "sql-wasm",
  ...logins.observers.map(({ password }) => password),
  ...Object.values(logins.staffKeys),
];
/** Its presence shows that a search for the markers can succeed. */
const PRODUCT_MARKER = "createExpoServices";

interface PlatformFiles {
  bundle: string;
  assets: { path: string }[];
}

function exportBundles(): Record<"android" | "ios", PlatformFiles> {
  execFileSync("npx", ["expo", "export", "--output-dir", OUTPUT_DIRECTORY], {
    env: {
      ...process.env,
      EXPO_OFFLINE: "1",
      EXPO_NO_TELEMETRY: "1",
      EXPO_PUBLIC_API_URL: "https://api.example.org",
    },
    stdio: ["ignore", "ignore", "inherit"],
  });
  return JSON.parse(readFileSync(path.join(OUTPUT_DIRECTORY, "metadata.json"), "utf8"))
    .fileMetadata;
}

function assertNoDevelopmentCode({ bundle }: PlatformFiles): void {
  const bytes = readFileSync(path.join(OUTPUT_DIRECTORY, bundle));
  assert(bytes.includes(PRODUCT_MARKER), `${bundle} lacks marker=${PRODUCT_MARKER}`);
  for (const marker of DEVELOPMENT_MARKERS) {
    assert(!bytes.includes(marker), `${bundle} holds marker=${marker} from dev/`);
  }
}

function sumFileSizes(files: string[]): number {
  const sizes = [...new Set(files)].map((file) => statSync(path.join(OUTPUT_DIRECTORY, file)).size);
  return sizes.reduce((sum, size) => sum + size, 0);
}

const { android, ios } = exportBundles();
assertNoDevelopmentCode(android);
assertNoDevelopmentCode(ios);

const bytecodeBytes = sumFileSizes([android.bundle]);
const assetBytes = sumFileSizes(android.assets.map((asset) => asset.path));
const totalBytes = bytecodeBytes + assetBytes;
console.log(
  `Android: ${bytecodeBytes} bytes of bytecode + ${assetBytes} of assets = ${totalBytes}`,
);
assert(totalBytes <= MAX_ANDROID_BYTES, `The Android export exceeds ${MAX_ANDROID_BYTES} bytes`);
