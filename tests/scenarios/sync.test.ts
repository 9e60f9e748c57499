import logins from "@dev/logins.json";
import { insertMessages } from "@tests/support/messages";
import { holdResponses } from "@tests/support/network";
import { getInstantAt, startScenario } from "@tests/support/scenario";

const getStatus = ({ observer }) => observer.synchronizer.store.getState().status;

test("a sync with nothing changed downloads at most 5 kB", async () => {
  const scenario = await startScenario();
  await scenario.server.seed();
  await insertMessages(scenario.server, 200, getInstantAt("11:00"));
  await scenario.signIn(logins.observers[0]);
  let byteCount = 0;
  scenario.phone.network.intercept(async (_request, forward) => {
    const response = await forward();
    byteCount += Buffer.byteLength(response.body);
    return response;
  });

  await scenario.observer.sync();

  expect(byteCount).toBeGreaterThan(0);
  expect(byteCount).toBeLessThanOrEqual(5000);
});

test("a failed sync is repeated after 30 s", async () => {
  const scenario = await startScenario();
  await scenario.signIn();
  scenario.phone.set({ networkMode: "refused" });
  await scenario.observer.sync();
  scenario.phone.set({ networkMode: "online" });
  expect(getStatus(scenario)).toBe("failed");

  await scenario.phone.advance(30_000);

  expect(getStatus(scenario)).toBe("idle");
});

test("a connected network that reaches no server counts as offline", async () => {
  const scenario = await startScenario();
  await scenario.signIn();
  scenario.phone.set({ networkMode: "captivePortal" });

  await scenario.observer.sync();

  expect(scenario.runtime.connectivity.getState().isOnline).toBe(false);
});

test("a response that waited while the app was suspended does not set the clock", async () => {
  const scenario = await startScenario();
  await scenario.signIn();
  const releaseResponses = holdResponses(scenario);
  void scenario.observer.sync();
  scenario.phone.lock();
  await scenario.phone.advance(2 * 60 * 60 * 1000);

  await releaseResponses();

  expect(scenario.observer.serverClock.getTime()).toBe(scenario.getTime());
});

test("a slow response does not set a correct clock back", async () => {
  const scenario = await startScenario();
  await scenario.signIn();
  const releaseResponses = holdResponses(scenario);
  void scenario.observer.sync();
  await scenario.phone.advance(25_000);

  await releaseResponses();

  expect(scenario.observer.serverClock.getTime()).toBe(scenario.getTime());
});

test("a sync that hangs on a locked Android phone does not block the next", async () => {
  const scenario = await startScenario();
  await scenario.signIn();
  scenario.phone.network.injectFault("GET /me", "hangRequest");
  void scenario.observer.sync();
  scenario.phone.lock();
  await scenario.phone.advance(60_000);

  void scenario.observer.sync();
  await scenario.phone.waitForIdle();

  expect(getStatus(scenario)).toBe("idle");
});
