import { cancelAlarm, stopAlarm } from "@/lib/sos/alarm";
import { alarmPointHandler } from "@/lib/sos/alarmHandlers";
import { holdResponses } from "@tests/support/network";
import { getInstantAt, getTimeAt, startScenario, waitUntil } from "@tests/support/scenario";
import {
  getAudibleSec,
  getEvidence,
  listOpenAlarms,
  measureStoredAudio,
  resolveAsTeam,
} from "@tests/support/securityTeam";
import {
  getPhoneAlarm,
  listAudioFiles,
  listRequests,
  MINUTE_MS,
  SECOND_MS,
  startAlarm,
  startArming,
  startWithoutEvents,
} from "@tests/support/sos";

describe("the cancel bar", () => {
  test("capture starts with the bar, before anything is sent", async () => {
    const scenario = await startWithoutEvents();

    await startArming(scenario);
    await scenario.phone.advance(2_900);

    expect(scenario.phone.app.audio.getStatus()).toBe("recording");
    expect(scenario.phone.state.getState().locationTask.purpose).toBe("sos");
    expect(listRequests(scenario, /\/sos/)).toEqual([]);
  });

  test("S1: Cancel within the bar sends nothing and keeps no recording", async () => {
    const scenario = await startWithoutEvents();
    await startArming(scenario);
    await scenario.phone.advance(2_900);

    cancelAlarm(scenario.observer);
    await scenario.phone.advance(MINUTE_MS);

    expect(listRequests(scenario, /\/sos/)).toEqual([]);
    expect(listAudioFiles(scenario)).toEqual([]);
    expect(scenario.phone.state.getState().locationTask).toBeNull();
  });

  test("audio that a call interrupts within the bar is not sent", async () => {
    const scenario = await startWithoutEvents({ platform: "ios" });
    await startArming(scenario);
    await scenario.phone.advance(SECOND_MS);

    scenario.phone.set({ isInCall: true });
    await scenario.phone.advance(1_900);

    expect(listRequests(scenario, /\/sos/)).toEqual([]);
  });

  test("a slow sync that ends within the bar does not shorten it", async () => {
    const scenario = await startWithoutEvents();
    const releaseResponses = holdResponses(scenario);
    void scenario.observer.sync();
    await scenario.phone.advance(8 * SECOND_MS);
    await startArming(scenario);

    await releaseResponses();
    await scenario.phone.advance(2 * SECOND_MS);

    expect(getPhoneAlarm(scenario).state).toBe("arming");
  });

  test("Cancel after the bar changes nothing", async () => {
    const scenario = await startWithoutEvents();
    await startAlarm(scenario);

    cancelAlarm(scenario.observer);

    expect(getPhoneAlarm(scenario).state).toBe("active");
  });

  test("locking the phone within the bar sends the alarm at once", async () => {
    const scenario = await startWithoutEvents();
    await startArming(scenario);

    scenario.phone.lock();
    await scenario.phone.waitForIdle();

    expect(await listOpenAlarms(scenario.server)).toHaveLength(1);
  });

  test("an alarm whose process dies within the bar is sent at the next start", async () => {
    const scenario = await startWithoutEvents();
    await startArming(scenario);
    scenario.phone.kill();
    await scenario.phone.advance(MINUTE_MS);

    await scenario.launch();

    expect(await listOpenAlarms(scenario.server)).toHaveLength(1);
  });
});

describe.each(["android", "ios"] as const)("a running alarm on %s", (platform) => {
  test("S2: a phone locked 0.1 s into the bar sends points and audible chunks", async () => {
    const scenario = await startWithoutEvents({ platform });
    await startArming(scenario);
    await scenario.phone.advance(100);

    scenario.phone.lock();
    await scenario.phone.advance(120 * SECOND_MS);

    const { points, videoClips } = await getEvidence(scenario.server);
    const chunk = { audibleSec: expect.closeTo(60, 0), silentSec: 0 };
    expect([8, 9]).toContain(points.length);
    expect(await measureStoredAudio(scenario.server)).toEqual([chunk, chunk]);
    expect(videoClips).toEqual([]);
  });

  test("S5: a process that dies at 150 s resumes its alarm and uploads all audio", async () => {
    const scenario = await startWithoutEvents({ platform });
    await startAlarm(scenario);
    const { id } = getPhoneAlarm(scenario);
    await scenario.phone.advance(147 * SECOND_MS);

    await scenario.launch();

    expect(getPhoneAlarm(scenario)).toMatchObject({ id, state: "active" });
    expect(await getAudibleSec(scenario.server)).toBeCloseTo(150, 0);
    expect(scenario.phone.app.audio.getStatus()).toBe("recording");
  });

  test("S6: a resolution whose push is lost ends capture within 15 s", async () => {
    const scenario = await startWithoutEvents({ platform });
    await startAlarm(scenario);
    scenario.phone.lock();
    await scenario.phone.advance(28 * SECOND_MS);

    await resolveAsTeam(scenario.server);
    await scenario.phone.advance(15 * SECOND_MS);

    expect(getPhoneAlarm(scenario)).toMatchObject({ state: "resolved", resolvedBy: "team" });
    expect(scenario.phone.app.audio.getStatus()).toBe("finished");
    expect(scenario.phone.state.getState().locationTask).toBeNull();
    expect(await getAudibleSec(scenario.server)).toBeGreaterThan(30);
  });
});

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

describe("the end of an alarm", () => {
  test("S11: an alarm raised and stopped offline arrives with its points and clips", async () => {
    const scenario = await startWithoutEvents();
    scenario.phone.set({ networkMode: "offline" });
    await startAlarm(scenario);
    await scenario.phone.advance(77 * SECOND_MS);
    scenario.phone.returnToApp();
    stopAlarm(scenario.observer);
    await scenario.phone.advance(10 * MINUTE_MS);

    scenario.phone.set({ networkMode: "online" });
    await scenario.phone.waitForIdle();

    const { alarm, points } = await getEvidence(scenario.server);
    expect(alarm).toMatchObject({ state: "resolved", resolvedBy: "observer", clipCount: 2 });
    expect(points).toHaveLength(6);
    expect(getPhoneAlarm(scenario).state).toBe("resolved");
  });

  test("the team's event ends the alarm at once", async () => {
    const scenario = await startScenario();
    await scenario.signIn();
    await startAlarm(scenario);

    await resolveAsTeam(scenario.server);

    await waitUntil(() => !scenario.observer.safety.isAlarmRunning());
    expect(getPhoneAlarm(scenario).resolvedBy).toBe("team");
  });

  test("an alarm without any point learns of its resolution within 15 s", async () => {
    const scenario = await startWithoutEvents();
    scenario.phone.set({ hasGpsSignal: false, lastFix: null });
    await startAlarm(scenario);

    await resolveAsTeam(scenario.server);
    await scenario.phone.advance(15 * SECOND_MS);

    expect(getPhoneAlarm(scenario).state).toBe("resolved");
  });

  test("a late response for the previous alarm does not end the next one", async () => {
    const scenario = await startWithoutEvents();
    await startAlarm(scenario);
    scenario.phone.set({ networkMode: "slow" });
    stopAlarm(scenario.observer);

    await startAlarm(scenario);
    await scenario.phone.advance(5 * SECOND_MS);

    expect(getPhoneAlarm(scenario).state).toBe("active");
    expect(await listOpenAlarms(scenario.server)).toHaveLength(2);
  });

  test("no audio stays on the phone once the server has it", async () => {
    const scenario = await startWithoutEvents();
    await startAlarm(scenario);
    await scenario.phone.advance(70 * SECOND_MS);

    stopAlarm(scenario.observer);
    await scenario.phone.waitForIdle();

    expect(await getAudibleSec(scenario.server)).toBeCloseTo(73, 0);
    expect(listAudioFiles(scenario)).toEqual([]);
  });
});
