import type { Page } from "@playwright/test";

import type { PermissionState } from "@/lib/device/permissions";
import type { PushPayload } from "@/lib/device/push";
import type { Fault } from "@dev/fakes/network";
import type { PhoneConditions, PhoneState } from "@dev/fakes/state";
import logins from "@dev/logins.json";

import { display } from "./display";

/** The seeded observer for this display. Needs `server.seed()`. */
export const seededObserver = logins.observers[display.observerIndex]!;

/** Drives the preview's fake phone. See dev/fakePhone.ts. */
export class PhoneDriver {
  constructor(private readonly page: Page) {}

  /** Kills the app if it is running, and starts it at `route`. Its data survives. */
  async launch(route = "/"): Promise<void> {
    await this.page.evaluate(() => window.preview?.shutDown());
    await this.page.goto(route);
    await this.page.waitForFunction(() => window.preview);
    await this.page.evaluate(() => window.preview!.runtime.start());
  }

  /** Signs in without the form and the first-run Permissions check, and waits for the first sync. */
  async signIn({
    observerCode,
    password,
  }: { observerCode: string; password: string } = seededObserver): Promise<void> {
    await this.page.evaluate(
      async (credentials) => {
        await window.preview!.runtime.settings.update({ hasSeenPermissions: true });
        await window.preview!.signIn(credentials);
      },
      { login: observerCode, password },
    );
    await this.sync();
  }

  sync(): Promise<void> {
    return this.page.evaluate(async () => {
      await window.preview!.runtime.session.store.getState().observer?.sync();
    });
  }

  set(conditions: Partial<PhoneConditions>): Promise<void> {
    return this.page.evaluate((values) => window.preview!.phone.set(values), conditions);
  }

  /** Changes permissions as a user does: the app leaves the foreground, and returns. */
  setPermissions(permissions: Partial<PermissionState>): Promise<void> {
    return this.page.evaluate((values) => {
      const { phone } = window.preview!;
      phone.set({ isAppInFront: false });
      phone.setPermissions(values);
      phone.returnToApp();
    }, permissions);
  }

  getState(): Promise<PhoneState> {
    return this.page.evaluate(() => window.preview!.phone.state.getState());
  }

  /** Leaves the SMS composer or the system settings. */
  returnToApp(): Promise<void> {
    return this.page.evaluate(() => window.preview!.phone.returnToApp());
  }

  /** Waits for the scanner to open, and shows it a QR code. */
  async scan(payload: string): Promise<void> {
    await this.page.waitForFunction(() => window.preview!.phone.app.camera.getPurpose() === "qr");
    await this.page.evaluate((code) => window.preview!.phone.app.camera.scan(code), payload);
  }

  tapPush(payload: PushPayload): Promise<void> {
    return this.page.evaluate((data) => window.preview!.phone.app.push.tap(data), payload);
  }

  /** Fails the next `count` requests to `route`, such as `POST /reports`, until the next launch. */
  injectFault(route: string | RegExp, fault: Fault, count = Infinity): Promise<void> {
    return this.page.evaluate(
      (values) => void window.preview!.phone.network.injectFault(...values),
      [route, fault, count] as const,
    );
  }
}
