import { raiseAlarm } from "@/lib/sos/alarm";
import { getAlarmStore } from "@/lib/sos/alarmState";

import { type Scenario, type ScenarioOptions, startScenario } from "./scenario";
import { switchTracking } from "./securityTeam";

export const SECOND_MS = 1_000;
export const MINUTE_MS = 60_000;

/** Signs in on a phone whose WebSocket never delivers, so that every server event is lost. */
export async function startWithoutEvents(options?: ScenarioOptions): Promise<Scenario> {
  const scenario = await startScenario(options);
  await scenario.launch();
  scenario.phone.app.services.openSocket = () => ({ send: () => {}, close: () => {} });
  await scenario.signIn();
  return scenario;
}

/** Does what the end of the hold does. */
export async function startArming({ observer, phone }: Scenario): Promise<void> {
  raiseAlarm(observer);
  await phone.waitForIdle();
}

/** Raises an alarm and waits out the cancel bar. */
export async function startAlarm(scenario: Scenario): Promise<void> {
  await startArming(scenario);
  await scenario.phone.advance(3 * SECOND_MS);
}

export function getPhoneAlarm({ observer }: Scenario) {
  return getAlarmStore(observer).getState().alarm;
}

/** Delivers an event as the operating system's push. It resolves when the app is idle again. */
export async function emitPush({ phone }: Scenario, event: Record<string, unknown>): Promise<void> {
  void phone.app.push.emit({ id: crypto.randomUUID(), syncWithinSec: 0, ...event });
  await phone.waitForIdle();
}

export function listRequests({ phone }: Scenario, route: RegExp) {
  return phone.network.requests.filter((request) => route.test(request.route));
}

export function listAudioFiles({ phone }: Scenario): string[] {
  return [...phone.disk.files.keys()].filter((path) => path.endsWith(".aac"));
}

export function listSms({ phone }: Scenario) {
  return phone.state.getState().composedSms;
}

/** Starts at 11:10 with tracking on at a 300-second interval, and lets a minute pass. */
export async function startTracking(options: { endsAt?: string } = {}): Promise<Scenario> {
  const scenario = await startWithoutEvents({ time: "11:10" });
  await switchTracking(scenario.server, { enabled: true, intervalSec: 300, ...options });
  await emitPush(scenario, { type: "tracking-changed", enabled: true });
  await scenario.phone.advance(MINUTE_MS);
  return scenario;
}
