import { createErrorResponse } from "@tests/support/reports";
import { getAudibleSec, getEvidence, listOpenAlarms } from "@tests/support/securityTeam";
import {
  listRequests,
  listSms,
  SECOND_MS,
  startAlarm,
  startArming,
  startWithoutEvents,
} from "@tests/support/sos";

describe("a refusal", () => {
  test("an alarm that the server refuses is retried every 5 s, and never fails", async () => {
    const scenario = await startWithoutEvents({ platform: "ios" });
    scenario.phone.network.injectFault("POST /sos", createErrorResponse(422, "invalid_input"), 3);
    await startAlarm(scenario);

    await scenario.phone.advance(15 * SECOND_MS);

    expect(listRequests(scenario, /^POST \/sos$/)).toHaveLength(4);
    expect(await listOpenAlarms(scenario.server)).toHaveLength(1);
  });

  async function startWithExpiredSession() {
    const scenario = await startWithoutEvents({ platform: "ios" });
    await startAlarm(scenario);
    await scenario.server.query("DELETE FROM observer_sessions RETURNING id");
    await scenario.phone.advance(57 * SECOND_MS);
    return scenario;
  }

  test("after a 401, capture continues and the composer opens", async () => {
    const scenario = await startWithExpiredSession();

    expect(scenario.runtime.session.store.getState().status).toBe("expired");
    expect(scenario.phone.app.audio.getStatus()).toBe("recording");
    expect(listSms(scenario)).toHaveLength(1);
  });

  test("signing in again delivers what was captured meanwhile", async () => {
    const scenario = await startWithExpiredSession();

    await scenario.signIn();

    const { alarm, points, audioClips } = await getEvidence(scenario.server);
    expect(alarm.state).toBe("active");
    expect(points).toHaveLength(4);
    expect(audioClips).toHaveLength(1);
  });

  test("another observer cannot sign in while the alarm runs", async () => {
    const scenario = await startWithExpiredSession();
    const { observerCode: login, password } = await scenario.server.createObserver();

    expect(await scenario.runtime.session.signIn({ login, password })).toBe("alarmRunning");
  });

  async function startWithDisabledAccount() {
    const scenario = await startWithoutEvents();
    await startAlarm(scenario);
    await scenario.server.query("UPDATE observers SET status = 'disabled' RETURNING id");
    await scenario.phone.advance(30 * SECOND_MS);
    return scenario;
  }

  test("a disabled account ends capture", async () => {
    const scenario = await startWithDisabledAccount();

    expect(scenario.phone.app.audio.getStatus()).toBe("finished");
    expect(scenario.phone.state.getState().locationTask).toBeNull();
  });

  test("an alarm whose account is disabled within the bar is kept", async () => {
    const scenario = await startWithoutEvents();
    await startArming(scenario);
    await scenario.server.query("UPDATE observers SET status = 'disabled' RETURNING id");
    await scenario.observer.sync();
    await scenario.server.query("UPDATE observers SET status = 'active' RETURNING id");

    await scenario.signIn();

    expect(await listOpenAlarms(scenario.server)).toHaveLength(1);
  });

  test("a disabled account's evidence uploads once it is enabled again", async () => {
    const scenario = await startWithDisabledAccount();
    await scenario.server.query("UPDATE observers SET status = 'active' RETURNING id");

    await scenario.signIn();

    expect(await getAudibleSec(scenario.server)).toBeCloseTo(15, 0);
    expect(scenario.observer.safety.isAlarmRunning()).toBe(false);
  });
});
