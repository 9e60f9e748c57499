import { getEvidence } from "@tests/support/securityTeam";
import {
  getPhoneAlarm,
  listSms,
  MINUTE_MS,
  SECOND_MS,
  startAlarm,
  startArming,
  startWithoutEvents,
} from "@tests/support/sos";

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
