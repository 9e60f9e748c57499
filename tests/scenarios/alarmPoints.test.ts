import { alarmPointHandler } from "@/lib/sos/alarmHandlers";
import { getInstantAt, getTimeAt, startScenario } from "@tests/support/scenario";
import { getEvidence } from "@tests/support/securityTeam";
import {
  getPhoneAlarm,
  MINUTE_MS,
  SECOND_MS,
  startAlarm,
  startWithoutEvents,
} from "@tests/support/sos";

describe("points", () => {
  test("S8: the alarm goes at once with a 40-minute-old fix and its true time", async () => {
    const scenario = await startWithoutEvents({ time: "11:10" });
    const lastFix = { lat: 1, lng: 2, accuracyM: 30, timestamp: getTimeAt("10:30") };
    scenario.phone.set({ hasGpsSignal: false, lastFix });

    await startAlarm(scenario);

    const { points } = await getEvidence(scenario.server);
    expect(points.map(({ capturedAt }) => Date.parse(capturedAt))).toEqual([getTimeAt("10:30")]);
  });

  test("the first fresh fix follows an old one without waiting for the interval", async () => {
    const scenario = await startWithoutEvents({ platform: "ios", time: "11:10" });
    const lastFix = { lat: 1, lng: 2, accuracyM: 30, timestamp: getTimeAt("10:30") };
    scenario.phone.set({ hasGpsSignal: false, lastFix });
    await startAlarm(scenario);

    scenario.phone.set({ hasGpsSignal: true });
    await scenario.phone.advance(SECOND_MS);

    expect((await getEvidence(scenario.server)).points).toHaveLength(2);
  });

  test("unlocking, which restarts the location task, skips no point", async () => {
    const scenario = await startWithoutEvents();
    await startAlarm(scenario);
    scenario.phone.lock();
    await scenario.phone.advance(9 * SECOND_MS);

    scenario.phone.unlock();
    await scenario.phone.advance(7 * SECOND_MS);

    expect((await getEvidence(scenario.server)).points).toHaveLength(2);
  });

  test("without the location permission the alarm goes with no point", async () => {
    const scenario = await startWithoutEvents();
    scenario.phone.setPermissions({ location: "blocked", backgroundLocation: "blocked" });
    await scenario.launch();

    await startAlarm(scenario);

    expect((await getEvidence(scenario.server)).points).toEqual([]);
  });

  test("points start when location is switched on during the alarm", async () => {
    const scenario = await startWithoutEvents();
    scenario.phone.set({ isLocationEnabled: false, lastFix: null });
    await scenario.launch();
    await startAlarm(scenario);

    scenario.phone.set({ isLocationEnabled: true });
    await scenario.phone.advance(10 * SECOND_MS);

    expect((await getEvidence(scenario.server)).points).toHaveLength(1);
  });

  test("a phone whose clock is 3 h fast sends the true times", async () => {
    const scenario = await startScenario({ time: "11:10" });
    scenario.phone.set({ clockSkewMs: 180 * MINUTE_MS, lastFix: null });
    await scenario.signIn();

    await startAlarm(scenario);

    const { alarm, points } = await getEvidence(scenario.server);
    expect(new Date(alarm.startedAt).toISOString()).toBe(getInstantAt("11:10"));
    expect(new Date(points[0].capturedAt).toISOString()).toBe(getInstantAt("11:10:01"));
  });

  test("the retry of an older point does not replace the last location sent", async () => {
    const scenario = await startWithoutEvents();
    await startAlarm(scenario);
    scenario.phone.network.injectFault(/points$/, "hangRequest", 2);
    await scenario.phone.advance(30 * SECOND_MS);

    scenario.phone.set({ hasGpsSignal: false });
    await scenario.phone.advance(15 * SECOND_MS);

    const { points } = await getEvidence(scenario.server);
    expect(points).toHaveLength(3);
    expect(getPhoneAlarm(scenario).lastSentPoint.id).toBe(points.at(-1).id);
  });

  test("a new point passes a backlog of 400 whose requests time out", async () => {
    const scenario = await startWithoutEvents();
    const { observer, phone } = scenario;
    await startAlarm(scenario);
    phone.set({ networkMode: "offline", isLocked: true });
    const { id: alarmId, lastSentPoint } = getPhoneAlarm(scenario);
    for (let index = 0; index < 400; index += 1) {
      const point = { ...lastSentPoint, id: crypto.randomUUID() };
      const item = { id: point.id, parentId: alarmId, payload: { alarmId, point } };
      observer.outbox.enqueue(alarmPointHandler, item);
    }
    await phone.advance(SECOND_MS);
    // At 16 kbit/s, a longer body outlasts the 10-second timeout.
    phone.network.intercept(({ body }, forward) =>
      body?.length > 20_000 ? new Promise(() => {}) : forward(),
    );
    const reconnectedAt = scenario.getTime();

    phone.set({ networkMode: "online" });
    await phone.advance(MINUTE_MS);

    const { points } = await getEvidence(scenario.server);
    expect(Date.parse(points.at(-1).capturedAt)).toBeGreaterThan(reconnectedAt);
  });

  test("S9: points go out every 15 s while 20 clips wait on a slow link", async () => {
    const scenario = await startWithoutEvents();
    const restoreUploads = scenario.phone.network.injectFault(/clips$/, "loseRequest", Infinity);
    await startAlarm(scenario);
    scenario.phone.lock();
    await scenario.phone.advance(20 * MINUTE_MS);
    restoreUploads();
    scenario.phone.set({ networkMode: "slow" });
    const slowFrom = scenario.getTime();

    scenario.phone.unlock();
    await scenario.phone.advance(2 * MINUTE_MS);

    const { points, audioClips } = await getEvidence(scenario.server);
    const newPoints = points.filter(({ receivedAt }) => Date.parse(receivedAt) > slowFrom);
    expect(audioClips.length).toBeLessThan(10);
    expect(newPoints.length).toBeGreaterThanOrEqual(7);
  });
});
