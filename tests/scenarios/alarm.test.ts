import { cancelAlarm, stopAlarm } from "@/lib/sos/alarm";
import { holdResponses } from "@tests/support/network";
import { startScenario, waitUntil } from "@tests/support/scenario";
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
