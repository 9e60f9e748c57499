import { runBackgroundSync } from "@/lib/sync/appRuntime";
import { getInstantAt, getTimeAt } from "@tests/support/scenario";
import {
  emitPush,
  listRequests,
  MINUTE_MS,
  SECOND_MS,
  startTracking,
  startWithoutEvents,
} from "@tests/support/sos";

describe("a location request", () => {
  /** Returns a function that reads the request as the team sees it. */
  async function requestLocation({ server, account }) {
    const body = { observerCode: account.observerCode };
    const { id } = (await server.security.POST("/staff/location-requests", { body })).data;
    const params = { path: { id } };
    return async () =>
      (await server.security.GET("/staff/location-requests/{id}", { params })).data;
  }

  test("S8: it waits for a fresh fix when the last one is 40 min old", async () => {
    const scenario = await startTracking({ endsAt: getInstantAt("11:12") });
    await scenario.advanceTo("11:50");
    scenario.phone.set({ hasGpsSignal: false, isLocked: true });
    const getRequest = await requestLocation(scenario);
    await emitPush(scenario, { type: "location-request" });
    await scenario.phone.advance(8 * SECOND_MS);
    expect((await getRequest()).status).toBe("pending");

    scenario.phone.set({ hasGpsSignal: true });
    await scenario.phone.waitForIdle();

    expect(Date.parse((await getRequest()).point.capturedAt)).toBe(getTimeAt("11:50:08"));
  });

  test("with storage full, the answer goes out from memory", async () => {
    const scenario = await startWithoutEvents();
    scenario.phone.set({ isStorageFull: true });
    const getRequest = await requestLocation(scenario);

    await emitPush(scenario, { type: "location-request" });
    await scenario.phone.advance(5 * SECOND_MS);

    expect((await getRequest()).point).not.toBeNull();
    expect(scenario.takeLoggedErrors()).toContainEqual(expect.stringContaining("location-answer"));
  });

  test("the periodic background task answers one whose push was lost", async () => {
    const scenario = await startWithoutEvents();
    scenario.phone.kill();
    const getRequest = await requestLocation(scenario);

    const services = scenario.phone.launch({ isHeadless: true });
    await scenario.phone.app.runBackgroundTask(() => runBackgroundSync(services));

    expect((await getRequest()).status).toBe("answered");
  });

  test.each([
    ["no_fix", (phone) => phone.set({ hasGpsSignal: false })],
    ["services_disabled", (phone) => phone.set({ isLocationEnabled: false })],
    ["permission_denied", (phone) => phone.setPermissions({ location: "blocked" })],
  ])("without a point, the reason is %s", async (reason, changePhone) => {
    const scenario = await startWithoutEvents();
    changePhone(scenario.phone);
    const getRequest = await requestLocation(scenario);

    await emitPush(scenario, { type: "location-request" });
    await scenario.phone.advance(MINUTE_MS);

    expect(await getRequest()).toMatchObject({ reason, point: null });
  });

  test("it is answered once, however often the server lists it", async () => {
    const scenario = await startWithoutEvents();
    await requestLocation(scenario);
    scenario.phone.network.injectFault(/answer$/, "loseRequest");
    await emitPush(scenario, { type: "location-request" });

    await emitPush(scenario, { type: "location-request" });
    await scenario.phone.advance(MINUTE_MS);

    const bodies = listRequests(scenario, /answer$/).map(({ body }) => body);
    expect(bodies).toEqual([bodies[0], bodies[0]]);
  });
});
