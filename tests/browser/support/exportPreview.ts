import { execFileSync } from "node:child_process";
import path from "node:path";

const PREVIEW_ROOT = path.resolve(__dirname, "../../../dev");

export const EXPORT_DIRECTORY = path.join(PREVIEW_ROOT, "dist");

/** Bundles the preview once a run. SKIP_EXPORT reuses the last bundle. */
export default function exportPreview(): void {
  if (process.env.SKIP_EXPORT) return;
  execFileSync("npx", ["expo", "export", "--platform", "web", "--no-minify"], {
    cwd: PREVIEW_ROOT,
    env: { ...process.env, EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1" },
    stdio: ["ignore", "ignore", "inherit"],
  });
}
