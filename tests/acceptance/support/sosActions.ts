import { fireEvent, screen } from "@testing-library/react-native";

import type { AppScenario } from "@tests/support/app";
import { SECOND_MS } from "@tests/support/sos";

export const ACTIVE_TITLE = "Alarm active – the security team will call you";
export const UNDELIVERED_TITLE = "Your alarm has not reached the team yet";

export const findSosButton = () => screen.findByRole("button", { name: "SOS" });

export async function holdButton(app: AppScenario, button, durationMs = 2 * SECOND_MS) {
  await app.run(() => fireEvent(button, "pressIn"));
  await app.advance(durationMs);
  await app.run(() => fireEvent(button, "pressOut"));
}

export async function holdSos(app: AppScenario, durationMs?: number) {
  await holdButton(app, await findSosButton(), durationMs);
}

/** Holds SOS and waits out the cancel bar. */
export async function openActiveAlarm(app: AppScenario) {
  await holdSos(app);
  await app.advance(3 * SECOND_MS);
}

export async function stopActiveAlarm(app: AppScenario) {
  await app.press("Stop alarm");
  await app.press("I am safe, stop the alarm");
}
