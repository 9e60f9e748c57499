import { stopAlarm } from "@/lib/sos/alarm";
import { createErrorResponse } from "@tests/support/reports";
import { getInstantAt } from "@tests/support/scenario";
import { listTrackingPoints, switchTracking } from "@tests/support/securityTeam";
import {
  emitPush,
  MINUTE_MS,
  startAlarm,
  startTracking,
  startWithoutEvents,
} from "@tests/support/sos";

const getLocationTask = ({ phone }) => phone.state.getState().locationTask;
const listNotificationTitles = ({ phone }) =>
  phone.state.getState().shownNotifications.map(({ title }) => title);

describe("tracking", () => {
  test("S7: with the off push lost, it stops at the next upload and stores no later point", async () => {
    const scenario = await startTracking();
    scenario.phone.lock();

    await switchTracking(scenario.server, { enabled: false });
    await scenario.phone.advance(5 * MINUTE_MS);

    expect(getLocationTask(scenario)).toBeNull();
    expect(await listTrackingPoints(scenario.server)).toHaveLength(1);
  });

  test("S7: an old tracking-on push does not start it again", async () => {
    const scenario = await startTracking();
    await switchTracking(scenario.server, { enabled: false });
    await scenario.phone.advance(5 * MINUTE_MS);

    await emitPush(scenario, { type: "tracking-changed", enabled: true });

    expect(getLocationTask(scenario)).toBeNull();
  });

  test("a late response from before the switch does not start it again", async () => {
    const scenario = await startTracking();
    const { data } = await scenario.observer.api.client.GET("/tracking");
    await switchTracking(scenario.server, { enabled: false });
    await scenario.observer.sync();
    const body = JSON.stringify(data);
    scenario.phone.network.injectFault("GET /tracking", { status: 200, body });

    await scenario.observer.sync();
    await scenario.phone.waitForIdle();

    expect(getLocationTask(scenario)).toBeNull();
  });

  test("with storage full, points go out from memory", async () => {
    const scenario = await startTracking();
    scenario.phone.set({ isStorageFull: true, isLocked: true });

    await scenario.phone.advance(10 * MINUTE_MS);

    expect(await listTrackingPoints(scenario.server)).toHaveLength(3);
    expect(scenario.takeLoggedErrors()).toContainEqual(expect.stringContaining("tracking-point"));
  });

  test("with storage full, a point that the server refuses does not block the next", async () => {
    const scenario = await startTracking();
    scenario.phone.set({ isStorageFull: true, isLocked: true });
    const refusal = createErrorResponse(422, "invalid_input");
    scenario.phone.network.injectFault("POST /tracking/points", refusal);

    await scenario.phone.advance(10 * MINUTE_MS);

    expect(await listTrackingPoints(scenario.server)).toHaveLength(2);
    expect(scenario.takeLoggedErrors()).toContainEqual(expect.stringContaining("from memory"));
  });

  test("a tracking-off push stops it without the server", async () => {
    const scenario = await startTracking();
    scenario.phone.set({ networkMode: "hanging" });

    await emitPush(scenario, { type: "tracking-changed", enabled: false });

    expect(getLocationTask(scenario)).toBeNull();
  });

  test("an old tracking-off push is undone by the sync that follows it", async () => {
    const scenario = await startTracking();

    await emitPush(scenario, { type: "tracking-changed", enabled: false });

    expect(getLocationTask(scenario).purpose).toBe("tracking");
  });

  test("it ends at endsAt on a phone that is offline and locked", async () => {
    const scenario = await startTracking({ endsAt: getInstantAt("11:18") });
    scenario.phone.set({ networkMode: "offline", isLocked: true });

    await scenario.advanceTo("11:21");

    expect(getLocationTask(scenario)).toBeNull();
  });

  test("points captured offline arrive later, although tracking has ended", async () => {
    const scenario = await startTracking({ endsAt: getInstantAt("11:22") });
    scenario.phone.set({ networkMode: "offline" });
    await scenario.advanceTo("11:30");

    scenario.phone.set({ networkMode: "online" });
    await scenario.phone.waitForIdle();

    expect(await listTrackingPoints(scenario.server)).toHaveLength(3);
  });

  test("it continues after a restart without a network", async () => {
    const scenario = await startTracking();
    scenario.phone.set({ networkMode: "offline" });

    await scenario.launch();

    expect(getLocationTask(scenario)).toMatchObject({ purpose: "tracking", mode: "full" });
  });

  test("it takes the location task back after an alarm", async () => {
    const scenario = await startTracking();
    await startAlarm(scenario);

    stopAlarm(scenario.observer);
    await scenario.phone.waitForIdle();

    expect(getLocationTask(scenario)).toMatchObject({ purpose: "tracking", intervalMs: 300_000 });
  });

  test("it pauses from a 401 until the observer signs in again", async () => {
    const scenario = await startTracking();
    await scenario.server.query("DELETE FROM observer_sessions RETURNING id");

    await scenario.observer.sync();
    await scenario.phone.waitForIdle();
    expect(getLocationTask(scenario)).toBeNull();
    await scenario.signIn();

    expect(getLocationTask(scenario).purpose).toBe("tracking");
  });

  test("signing out stops it", async () => {
    const scenario = await startTracking();

    await scenario.runtime.session.signOut();

    expect(getLocationTask(scenario)).toBeNull();
  });

  test("a task that outlived its sign-out stops at the next start", async () => {
    const scenario = await startTracking();
    const { location } = scenario.observer.services;
    jest.spyOn(location, "stopUpdates").mockResolvedValue(undefined);
    await scenario.runtime.session.signOut();

    await scenario.launch({ isHeadless: true });

    expect(getLocationTask(scenario)).toBeNull();
  });
});

describe("tracking that is turned on in the background", () => {
  async function startInBackground() {
    const scenario = await startWithoutEvents();
    scenario.phone.lock();
    await switchTracking(scenario.server, { enabled: true });
    await emitPush(scenario, { type: "tracking-changed", enabled: true, syncWithinSec: 60 });
    return scenario;
  }

  test("a notification asks the observer to open the app", async () => {
    expect(listNotificationTitles(await startInBackground())).toEqual(["Open Pollpost"]);
  });

  test("the server learns that it is degraded", async () => {
    const { server } = await startInBackground();

    const { data } = await server.security.GET("/staff/tracking", {
      params: { query: { everyone: true } },
    });
    expect(data.items[0].trackingMode).toBe("degraded");
  });

  test("opening the app makes it full and removes the notification", async () => {
    const scenario = await startInBackground();

    scenario.phone.unlock();
    await scenario.phone.waitForIdle();

    expect(getLocationTask(scenario).mode).toBe("full");
    expect(listNotificationTitles(scenario)).toEqual([]);
  });
});
