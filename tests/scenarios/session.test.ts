import { getAssignment } from "@/lib/assignment/assignment";
import { holdResponses } from "@tests/support/network";
import { startScenario } from "@tests/support/scenario";
import { startAlarm } from "@tests/support/sos";

const DAY_MS = 24 * 60 * 60 * 1000;

const getStatus = (scenario) => scenario.runtime.session.store.getState().status;
const listSessions = (scenario) => scenario.server.query("SELECT id FROM observer_sessions");

async function startSignedIn() {
  const scenario = await startScenario();
  await scenario.signIn();
  return scenario;
}

describe("signing in", () => {
  test.each([" K7m2p9xa ", "Ana@Example.org "])("A3: the login %p signs in", async (login) => {
    const scenario = await startScenario();
    const { password } = await scenario.server.createObserver({
      observer_code: "K7M2P9XA",
      email: "ana@example.org",
    });
    await scenario.launch();

    await scenario.runtime.session.signIn({ login, password });

    expect(getStatus(scenario)).toBe("signedIn");
  });

  test("the team's number is known before the first download", async () => {
    const scenario = await startScenario();
    scenario.phone.network.injectFault("GET /me", "loseRequest", Infinity);

    await scenario.signIn();

    expect(scenario.runtime.settings.store.getState().teamPhone).toBe("+12025550100");
  });

  test("a sign-in with storage full is stored at the first sync with free space", async () => {
    const scenario = await startSignedIn();
    await scenario.runtime.session.signOut();
    scenario.phone.set({ isStorageFull: true });
    await scenario.signIn();
    expect(scenario.takeLoggedErrors()).toContainEqual(expect.stringContaining("the settings"));
    scenario.phone.set({ isStorageFull: false });
    await scenario.observer.sync();

    await scenario.launch();

    expect(getStatus(scenario)).toBe("signedIn");
  });

  test("a captive portal is reported as offline", async () => {
    const scenario = await startScenario();
    const { observerCode: login, password } = scenario.account;
    scenario.phone.set({ networkMode: "captivePortal" });
    await scenario.launch();

    expect(await scenario.runtime.session.signIn({ login, password })).toBe("offline");
  });
});

describe("starting the app", () => {
  test("a start without a network opens the stored assignment", async () => {
    const scenario = await startSignedIn();
    scenario.phone.set({ networkMode: "offline" });

    await scenario.launch();

    expect(getAssignment(scenario.observer).station.id).toBe(scenario.account.stationId);
  });

  test("A4: secure storage that throws while locked signs no one out", async () => {
    const scenario = await startSignedIn();
    scenario.phone.set({ isLocked: true, isKeychainFailing: true });

    await scenario.launch({ isHeadless: true });

    expect(getStatus(scenario)).toBe("signedIn");
    expect(scenario.takeLoggedErrors()).toContainEqual(
      expect.stringContaining("Reading the token"),
    );
  });

  test("A4: requests succeed again once secure storage is readable", async () => {
    const scenario = await startSignedIn();
    scenario.phone.set({ isLocked: true, isKeychainFailing: true });
    await scenario.launch({ isHeadless: true });
    scenario.takeLoggedErrors();

    scenario.phone.set({ isLocked: false, isKeychainFailing: false });
    await scenario.observer.sync();

    expect(scenario.observer.synchronizer.store.getState().status).toBe("idle");
  });

  test("a token that outlived a reinstall is deleted", async () => {
    const scenario = await startSignedIn();
    scenario.phone.uninstall();

    await scenario.launch();

    expect([...scenario.phone.disk.secureStorage]).toEqual([]);
  });
});

describe("the token", () => {
  test("refreshing keeps a session valid beyond the first token's 60 days", async () => {
    const scenario = await startSignedIn();

    for (let launchCount = 0; launchCount < 2; launchCount += 1) {
      scenario.phone.kill();
      await scenario.phone.advance(40 * DAY_MS);
      await scenario.launch();
    }

    expect(getStatus(scenario)).toBe("signedIn");
  });

  test("a token never serves the data of another observer", async () => {
    const scenario = await startSignedIn();
    const { settingsStorage } = scenario.phone.disk;
    const firstSettings = settingsStorage.get("settings");
    await scenario.runtime.session.signOut();
    await scenario.signIn(await scenario.server.createObserver());
    // As after a sign-in whose settings could not be stored.
    settingsStorage.set("settings", firstSettings);

    await scenario.launch();

    expect(await scenario.observer.api.getToken()).toBeNull();
  });

  test("an expired session stays expired after a restart without a network", async () => {
    const scenario = await startSignedIn();
    await scenario.server.query("DELETE FROM observer_sessions");
    await scenario.observer.sync();
    scenario.phone.set({ networkMode: "offline" });

    await scenario.launch();

    expect(getStatus(scenario)).toBe("expired");
  });

  test("a late 401 for the previous token does not end the new session", async () => {
    const scenario = await startSignedIn();
    let respond;
    const removeInterceptor = scenario.phone.network.intercept(
      () => new Promise((resolve) => (respond = resolve)),
    );
    const request = scenario.observer.api.client.GET("/tracking");
    await scenario.phone.waitForIdle();
    removeInterceptor();
    await scenario.signIn();

    respond({ status: 401, body: '{"code": "unauthorized", "detail": "Expired"}' });
    await expect(request).rejects.toThrow("Expired");
    await scenario.phone.waitForIdle();

    expect(getStatus(scenario)).toBe("signedIn");
  });

  test("a disabled account is signed out at its next request", async () => {
    const scenario = await startSignedIn();
    await scenario.server.query("UPDATE observers SET status = 'disabled'");

    await scenario.observer.sync();

    expect(getStatus(scenario)).toBe("disabled");
  });
});

describe("signing out", () => {
  test("the cached assignment is deleted", async () => {
    const scenario = await startSignedIn();
    const { observer } = scenario;

    await scenario.runtime.session.signOut();

    expect(getAssignment(observer)).toBeNull();
  });

  test("a response that arrives afterwards is not stored", async () => {
    const scenario = await startSignedIn();
    const { observer } = scenario;
    const releaseResponses = holdResponses(scenario);
    void observer.sync();
    await scenario.phone.waitForIdle();

    await scenario.runtime.session.signOut();
    await releaseResponses();

    expect(getAssignment(observer)).toBeNull();
  });

  test("a running alarm blocks it", async () => {
    const scenario = await startSignedIn();
    await startAlarm(scenario);

    expect(await scenario.runtime.session.signOut()).toBe(false);
  });

  test("the server's session ends", async () => {
    const scenario = await startSignedIn();

    await scenario.runtime.session.signOut();
    await scenario.phone.waitForIdle();

    expect(await listSessions(scenario)).toEqual([]);
  });

  test("after a sign-out offline, the server's session ends on reconnecting", async () => {
    const scenario = await startSignedIn();
    scenario.phone.set({ networkMode: "offline" });
    await scenario.runtime.session.signOut();
    await scenario.phone.waitForIdle();

    scenario.phone.set({ networkMode: "online" });
    await scenario.phone.waitForIdle();

    expect(await listSessions(scenario)).toEqual([]);
  });
});
