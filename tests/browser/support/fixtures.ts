/* eslint-disable no-empty-pattern -- Playwright reads a fixture's dependencies from this pattern. */
import { test as baseTest, expect } from "@playwright/test";

import { i18n } from "@/lib/i18n/i18n";
import { startServerProcess } from "@tests/support/serverProcess";
import { resetTestServer, type TestServer } from "@tests/support/testServer";

import { captureState } from "./capture";
import { display } from "./display";
import { EXPORT_DIRECTORY } from "./exportPreview";
import { emulateFontScale } from "./fontScale";
import { PhoneDriver } from "./phoneDriver";
import { startStaticServer } from "./staticServer";

export { expect };
export { seededObserver } from "./phoneDriver";

/** Chromium logs every 4xx response, and the app expects some. */
const CLIENT_ERROR_LOG = /^Failed to load resource: .* status of 4\d\d/;

/** The app's text in the language of this run, so that one test serves every display. */
export const t = i18n.getFixedT(display.language);

interface TestFixtures {
  /** An empty server. */
  server: TestServer;
  /** A new phone, with the app at its sign-in screen. */
  phone: PhoneDriver;
  /** Push a pattern for each console error that the test provokes. Any other fails the test. */
  expectedErrors: RegExp[];
  capture(name: string): Promise<void>;
}

export const test = baseTest.extend<TestFixtures, { apiUrl: string; previewUrl: string }>({
  apiUrl: [
    async ({}, provide) => {
      const serverProcess = await startServerProcess();
      await provide(serverProcess.url);
      await serverProcess.stop();
    },
    { scope: "worker" },
  ],
  previewUrl: [
    async ({}, provide) => {
      const { url, server } = await startStaticServer(EXPORT_DIRECTORY);
      await provide(url);
      server.close();
    },
    { scope: "worker" },
  ],
  baseURL: ({ previewUrl }, provide) => provide(previewUrl),
  server: async ({ apiUrl }, provide) => provide(await resetTestServer(apiUrl, fetch)),
  expectedErrors: ({}, provide) => provide([CLIENT_ERROR_LOG]),
  async page({ page, server, expectedErrors }, provide) {
    const errors: string[] = [];
    page.on("pageerror", (error) => errors.push(error.stack ?? error.message));
    page.on("console", (message) => message.type() === "error" && errors.push(message.text()));
    await page.addInitScript((url) => (window.previewApiUrl = url), server.url);
    await provide(page);
    const isUnexpected = (error: string) => !expectedErrors.some((pattern) => pattern.test(error));
    expect(errors.filter(isUnexpected), "Console errors").toEqual([]);
  },
  async phone({ page }, provide) {
    const devTools = await page.context().newCDPSession(page);
    await devTools.send("Emulation.setSafeAreaInsetsOverride", { insets: display.insets });
    await emulateFontScale(page, display.fontScale);
    const phone = new PhoneDriver(page);
    await phone.launch();
    await provide(phone);
  },
  capture: ({ page }, provide) => provide((name) => captureState(page, name)),
});
