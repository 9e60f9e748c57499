import { act, cleanupAsync, fireEvent, render, screen } from "@testing-library/react-native";
import { type Href, router } from "expo-router";
import { Platform } from "react-native";

import { App } from "@/App";

import { type Scenario, type ScenarioOptions, startScenario } from "./scenario";
import type { TestObserver } from "./testServer";

type Role = Parameters<typeof screen.findByRole>[0];

/** A scenario with the real routes on screen. Query them with Testing Library's `screen`. */
export interface AppScenario extends Scenario {
  /** Kills the app if it runs, and starts it again on screen. */
  open(): Promise<void>;
  /** Signs in without the form, as on a second run, and opens Home. */
  openSignedIn(account?: TestObserver): Promise<void>;
  /** Runs `action`, such as a change of the phone's state, and waits until the app is idle. */
  run(action: () => unknown): Promise<void>;
  advance(durationMs: number): Promise<void>;
  navigate(href: Href): Promise<void>;
  /** Presses the control with this accessible name. */
  press(name: string | RegExp, role?: Role): Promise<void>;
  /** Replaces the text of the field with this label. */
  type(label: string | RegExp, text: string): Promise<void>;
}

beforeEach(() => {
  // The real server updates the screen between a test's steps, which React would warn about.
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
});

// After the scenario has killed the phone, as a real kill leaves the app no time to unmount.
afterEach(cleanupAsync);

export async function startApp(
  options: Omit<ScenarioOptions, "platform"> = {},
): Promise<AppScenario> {
  const scenario = await startScenario({ ...options, platform: Platform.OS });
  const { phone, advanceTo } = scenario;
  let unmount: (() => void) | undefined;

  async function run(action: () => unknown): Promise<void> {
    await act(async () => {
      await action();
      await phone.waitForIdle();
    });
    // Effects of the resulting render can start requests of their own.
    await act(phone.waitForIdle);
  }

  async function open(): Promise<void> {
    phone.kill();
    unmount?.();
    await scenario.launch();
    ({ unmount } = render(<App services={phone.app.services} />));
    await run(() => undefined);
  }

  return Object.assign(scenario, {
    open,
    async openSignedIn(account?: TestObserver) {
      await scenario.signIn(account);
      await scenario.runtime.settings.update({ hasSeenPermissions: true });
      await open();
    },
    run,
    advance: (durationMs: number) => run(() => phone.advance(durationMs)),
    advanceTo: (clockTime: string) => run(() => advanceTo(clockTime)),
    navigate: (href: Href) => run(() => router.navigate(href)),
    async press(name: string | RegExp, role: Role = "button") {
      const control = await screen.findByRole(role, { name });
      await run(() => fireEvent.press(control));
    },
    async type(label: string | RegExp, text: string) {
      const field = await screen.findByLabelText(label);
      await run(() => fireEvent.changeText(field, text));
    },
  });
}
