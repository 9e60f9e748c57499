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
  startWithoutEvents,
} from "@tests/support/sos";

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
