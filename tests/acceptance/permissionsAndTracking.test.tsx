import { screen } from "@testing-library/react-native";

import { startApp } from "@tests/support/app";
import { waitUntil } from "@tests/support/scenario";
import { listTrackingPoints, switchTracking } from "@tests/support/securityTeam";
import { MINUTE_MS } from "@tests/support/sos";

const TRACKING_TEXT = "Team is tracking your location";

async function openHomeWith(permissions) {
  const app = await startApp();
  app.phone.setPermissions(permissions);
  await app.openSignedIn();
  return app;
}

describe("permissions", () => {
  test("check 2: Home's banner lists the microphone, and opens the Permissions check", async () => {
    const app = await openHomeWith({ microphone: "blocked" });

    await app.press("Missing for SOS: microphone");

    expect(await screen.findByRole("heading", { name: "Get SOS ready" })).toBeOnTheScreen();
  });

  test("the first run opens the check, and skipping it leaves the banner", async () => {
    const app = await startApp();
    app.phone.setPermissions({ camera: "missing" });
    await app.signIn();
    await app.open();

    await app.press("Skip for now");

    expect(await screen.findByText("Missing for SOS: camera")).toBeOnTheScreen();
  });

  test("location takes two presses: while in use, and then always", async () => {
    const app = await openHomeWith({ location: "missing", backgroundLocation: "missing" });
    await app.navigate("/permissions");

    await app.press("Allow location");
    expect(screen.getByText(/allowed only while you use the app/)).toBeOnTheScreen();
    await app.press("Allow location");

    expect(screen.getByText("4 of 4 allowed")).toBeOnTheScreen();
  });

  test("a blocked permission opens the settings, and is read again on return", async () => {
    const app = await openHomeWith({ notifications: "blocked" });
    await app.navigate("/permissions");

    await app.press("Open settings for notifications");
    expect(app.phone.state.getState().isSettingsOpen).toBe(true);
    app.phone.setPermissions({ notifications: "granted" });
    await app.run(app.phone.returnToApp);

    expect(screen.getByRole("heading", { name: "SOS is ready" })).toBeOnTheScreen();
  });
});

describe("tracking", () => {
  async function openTrackedHome(permissions = {}) {
    const app = await startApp();
    app.phone.setPermissions(permissions);
    await switchTracking(app.server, { enabled: true, intervalSec: 300 });
    await app.openSignedIn();
    return app;
  }

  test("check 10: 15 min in the background give about 3 points, and none once off", async () => {
    const app = await openTrackedHome();
    expect(await screen.findByText(TRACKING_TEXT)).toBeOnTheScreen();

    await app.run(app.phone.lock);
    await app.advance(15 * MINUTE_MS);
    const pointCount = (await listTrackingPoints(app.server)).length;
    expect([3, 4]).toContain(pointCount);

    await app.advance(MINUTE_MS);
    await switchTracking(app.server, { enabled: false });
    await waitUntil(() => app.phone.state.getState().locationTask === null);
    await app.advance(15 * MINUTE_MS);
    expect(await listTrackingPoints(app.server)).toHaveLength(pointCount);
    expect(screen.queryByText(TRACKING_TEXT)).toBeNull();
  });

  test("Home does not claim tracking while location is unavailable", async () => {
    await openTrackedHome({ location: "blocked" });

    expect(await screen.findByText("The team cannot see your location")).toBeOnTheScreen();
    expect(screen.queryByText(TRACKING_TEXT)).toBeNull();
  });
});
