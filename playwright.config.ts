import { defineConfig } from "@playwright/test";

import { findChromium } from "./tests/browser/support/chromium";
import { display } from "./tests/browser/support/display";

export default defineConfig({
  globalSetup: "./tests/browser/support/exportPreview.ts",
  timeout: 120_000,
  expect: { timeout: 15_000 },
  forbidOnly: Boolean(process.env.CI),
  reporter: "list",
  use: {
    launchOptions: { executablePath: findChromium() },
    viewport: display.viewport,
    locale: display.locale,
    timezoneId: "UTC",
    actionTimeout: 20_000,
    screenshot: "only-on-failure",
  },
  projects: [
    { name: "browser", testDir: "tests/browser" },
    { name: "benchmark", testDir: "tests/benchmarks" },
    {
      name: "screenshots",
      testDir: "tests/screenshots",
      use: { deviceScaleFactor: 2, contextOptions: { reducedMotion: "reduce" } },
    },
  ],
});
