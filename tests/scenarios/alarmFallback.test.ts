import { stopAlarm } from "@/lib/sos/alarm";
import { createErrorResponse } from "@tests/support/reports";
import {
  getAudibleSec,
  getEvidence,
  listOpenAlarms,
  switchTracking,
} from "@tests/support/securityTeam";
import {
  getPhoneAlarm,
  listRequests,
  MINUTE_MS,
  SECOND_MS,
  startAlarm,
  startArming,
  startWithoutEvents,
} from "@tests/support/sos";

const listSms = ({ phone }) => phone.state.getState().composedSms;

describe("the SMS", () => {
  test("S3: with every request hanging, the composer opens at 10 s", async () => {
    const scenario = await startWithoutEvents();
    scenario.phone.set({ networkMode: "hanging" });
    await startAlarm(scenario);

    await scenario.phone.advance(9_900);
    expect(listSms(scenario)).toHaveLength(0);
    await scenario.phone.advance(100);
    expect(listSms(scenario)).toHaveLength(1);
  });

  test("S3: the composer does not open again when the observer returns from it", async () => {
    const scenario = await startWithoutEvents();
    scenario.phone.set({ networkMode: "hanging" });
    await startAlarm(scenario);
    await scenario.phone.advance(10 * SECOND_MS);

    scenario.phone.returnToApp();
    await scenario.phone.advance(MINUTE_MS);

    expect(listSms(scenario)).toHaveLength(1);
  });

  test("S3: when data returns after 20 min, the team has one alarm and each point once", async () => {
    const scenario = await startWithoutEvents();
    scenario.phone.set({ networkMode: "hanging" });
    await startAlarm(scenario);
    await scenario.phone.advance(20 * MINUTE_MS);
    expect(getPhoneAlarm(scenario).state).toBe("offline_sms");

    scenario.phone.set({ networkMode: "online" });
    await scenario.phone.advance(30 * SECOND_MS);

    const { points } = await getEvidence(scenario.server);
    expect(new Set(points.map(({ capturedAt }) => capturedAt)).size).toBe(points.length);
    expect([82, 83]).toContain(points.length);
    expect(getPhoneAlarm(scenario).state).toBe("active");
  });

  test("an acknowledged alarm opens no composer, even when the signal goes", async () => {
    const scenario = await startWithoutEvents();
    await startAlarm(scenario);

    scenario.phone.set({ networkMode: "offline" });
    await scenario.phone.advance(MINUTE_MS);

    expect(listSms(scenario)).toEqual([]);
  });

  test("offline and without a fix, it waits 10 s and then says there is no location", async () => {
    const scenario = await startWithoutEvents({ time: "11:10" });
    scenario.phone.set({ networkMode: "offline", hasGpsSignal: false, lastFix: null });
    await startAlarm(scenario);
    expect(listSms(scenario)).toEqual([]);

    await scenario.phone.advance(10 * SECOND_MS);

    expect(listSms(scenario)[0].body).toBe(
      `SOS ${scenario.account.observerCode} no location 11:10`,
    );
  });

  test("a locked phone opens the composer when it is unlocked", async () => {
    const scenario = await startWithoutEvents();
    scenario.phone.set({ networkMode: "offline" });
    await startArming(scenario);
    scenario.phone.lock();
    await scenario.phone.advance(MINUTE_MS);
    expect(listSms(scenario)).toEqual([]);

    scenario.phone.unlock();
    await scenario.phone.waitForIdle();

    expect(listSms(scenario)).toHaveLength(1);
  });

  test("a restart does not open the composer again", async () => {
    const scenario = await startWithoutEvents();
    scenario.phone.set({ networkMode: "offline" });
    await startAlarm(scenario);

    await scenario.launch();
    await scenario.phone.advance(15 * SECOND_MS);

    expect(listSms(scenario)).toHaveLength(1);
  });

  test("a resumed alarm starts recording before the composer covers the app", async () => {
    const scenario = await startWithoutEvents();
    scenario.phone.set({ networkMode: "offline" });
    await startArming(scenario);
    scenario.phone.lock();
    await scenario.phone.advance(MINUTE_MS);
    scenario.phone.kill();
    scenario.phone.unlock();

    await scenario.launch();

    expect(listSms(scenario)).toHaveLength(1);
    expect(scenario.phone.app.audio.getStatus()).toBe("recording");
  });
});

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

describe("full storage", () => {
  async function startWithFullStorage(conditions = {}) {
    const scenario = await startWithoutEvents({ platform: "ios" });
    scenario.phone.set({ isStorageFull: true, ...conditions });
    await startAlarm(scenario);
    await scenario.phone.advance(30 * SECOND_MS);
    expect(scenario.takeLoggedErrors()).toContainEqual(expect.stringContaining("Storing alarm"));
    return scenario;
  }

  test("the alarm and its points go out from memory", async () => {
    const scenario = await startWithFullStorage();

    expect((await getEvidence(scenario.server)).points).toHaveLength(3);
    expect(getPhoneAlarm(scenario).acknowledgedAt).not.toBeNull();
  });

  test("an alarm in memory is retried every 5 s", async () => {
    const scenario = await startWithFullStorage({ networkMode: "refused" });

    const times = listRequests(scenario, /^POST \/sos$/).map(({ time }) => time);
    expect(times.slice(1, 3)).toEqual([times[0] + 5 * SECOND_MS, times[0] + 10 * SECOND_MS]);
  });

  test("an alarm in memory that the server refuses is sent again", async () => {
    const scenario = await startWithFullStorage({ networkMode: "refused" });
    scenario.phone.network.injectFault("POST /sos", createErrorResponse(422, "invalid_input"));

    scenario.phone.set({ networkMode: "online" });
    await scenario.phone.advance(10 * SECOND_MS);

    expect(await listOpenAlarms(scenario.server)).toHaveLength(1);
  });

  test("a tracking point that hangs does not delay an alarm", async () => {
    const scenario = await startWithoutEvents();
    await switchTracking(scenario.server, { enabled: true });
    await scenario.observer.sync();
    scenario.phone.network.injectFault("POST /tracking/points", "hangRequest");
    scenario.phone.set({ isStorageFull: true });
    await scenario.phone.advance(2 * SECOND_MS);

    await startAlarm(scenario);

    expect(await listOpenAlarms(scenario.server)).toHaveLength(1);
    expect(scenario.takeLoggedErrors()).toContainEqual(expect.stringContaining("tracking-point"));
  });

  test("a stopped alarm that waits in memory blocks sign-out", async () => {
    const scenario = await startWithFullStorage({ networkMode: "refused" });
    stopAlarm(scenario.observer);

    expect(await scenario.runtime.session.signOut()).toBe(false);
  });

  test("recording is skipped, with a warning", async () => {
    const scenario = await startWithFullStorage();

    expect(scenario.observer.safety.audio.store.getState().status).toBe("storageFull");
  });

  test("recording starts once there is free space", async () => {
    const scenario = await startWithFullStorage();

    scenario.phone.set({ isStorageFull: false });
    await scenario.phone.advance(SECOND_MS);

    expect(scenario.phone.app.audio.getStatus()).toBe("recording");
  });

  test("an alarm that was stopped offline is still sent from memory", async () => {
    const scenario = await startWithFullStorage({ networkMode: "offline" });
    stopAlarm(scenario.observer);
    await scenario.phone.advance(MINUTE_MS);

    scenario.phone.set({ networkMode: "online" });
    await scenario.phone.advance(5 * SECOND_MS);

    const { alarm, points } = await getEvidence(scenario.server);
    expect(alarm.resolvedBy).toBe("observer");
    expect(points).toHaveLength(3);
    expect(scenario.takeLoggedErrors()).toContainEqual(expect.stringContaining("Sync step"));
  });

  test("audio recorded before the storage filled uploads once there is free space", async () => {
    const scenario = await startWithoutEvents();
    await startAlarm(scenario);
    await scenario.phone.advance(27 * SECOND_MS);
    scenario.phone.set({ isStorageFull: true });
    await scenario.phone.advance(20 * SECOND_MS);
    expect(scenario.takeLoggedErrors()).not.toEqual([]);

    scenario.phone.set({ isStorageFull: false });
    await scenario.phone.advance(5 * SECOND_MS);

    expect(await getAudibleSec(scenario.server)).toBeCloseTo(30, 0);
  });
});

describe("nearly full storage that takes the alarm's row and refuses its request", () => {
  async function startWithRequestInMemory() {
    const scenario = await startWithoutEvents({ platform: "ios" });
    const { outbox } = scenario.observer;
    const { enqueue } = outbox;
    jest.spyOn(outbox, "enqueue").mockImplementation((handler, item) => {
      if (handler.kind === "alarm-start") throw new Error("SQLITE_FULL");
      enqueue(handler, item);
    });
    const removeFault = scenario.phone.network.injectFault("POST /sos", "loseRequest", Infinity);
    await startAlarm(scenario);
    await scenario.phone.advance(MINUTE_MS);
    expect(scenario.takeLoggedErrors()).toEqual([expect.stringContaining("alarm-start")]);
    removeFault();
    return scenario;
  }

  test("the alarm is sent after a kill", async () => {
    const scenario = await startWithRequestInMemory();

    await scenario.launch();

    expect(await listOpenAlarms(scenario.server)).toHaveLength(1);
  });

  test("a chunk waits until the server has the alarm", async () => {
    const scenario = await startWithRequestInMemory();

    await scenario.phone.advance(10 * SECOND_MS);

    expect(await getAudibleSec(scenario.server)).toBeCloseTo(60, 0);
  });
});
