import { startScenario } from "@tests/support/scenario";
import { listRequests, startWithoutEvents } from "@tests/support/sos";

describe("the device report", () => {
  const getPushToken = async ({ server }) =>
    (await server.query("SELECT push_token FROM observer_sessions"))[0].push_token;

  test("the server stores the push token", async () => {
    const scenario = await startScenario();
    scenario.phone.set({ pushToken: "token-1" });

    await scenario.signIn();

    expect(await getPushToken(scenario)).toBe("token-1");
  });

  test("a registration that hangs does not erase the stored token", async () => {
    const scenario = await startScenario();
    scenario.phone.set({ pushToken: "token-1" });
    await scenario.signIn();

    scenario.phone.launch().push.register = () => new Promise(() => {});
    await scenario.runtime.start();
    await scenario.phone.waitForIdle();

    expect(await getPushToken(scenario)).toBe("token-1");
  });

  test("a permission that was withdrawn in the settings is reported on return", async () => {
    const scenario = await startWithoutEvents();
    scenario.phone.set({ isAppInFront: false });
    scenario.phone.setPermissions({ microphone: "blocked" });

    scenario.phone.returnToApp();
    await scenario.phone.waitForIdle();

    const { body } = listRequests(scenario, /^PUT \/device$/).at(-1);
    expect(JSON.parse(body as string).permissions).toMatchObject({ microphone: false });
  });

  test("a sync sends no report while nothing has changed", async () => {
    const scenario = await startWithoutEvents();
    const reportCount = listRequests(scenario, /^PUT \/device$/).length;

    await scenario.observer.sync();

    expect(listRequests(scenario, /^PUT \/device$/)).toHaveLength(reportCount);
  });
});
