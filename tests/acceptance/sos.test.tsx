import { fireEvent, screen } from "@testing-library/react-native";

import { listForms } from "@/lib/forms/storage";
import { findDraft } from "@/lib/reports/storage";
import { getEvidence, measureStoredAudio, resolveAsTeam } from "@tests/support/securityTeam";
import { listAudioFiles, listRequests, SECOND_MS } from "@tests/support/sos";

import { openForm, openHome } from "./support/openScreens";
import {
  ACTIVE_TITLE,
  findSosButton,
  holdSos,
  openActiveAlarm,
  stopActiveAlarm,
  UNDELIVERED_TITLE,
} from "./support/sosActions";

describe("raising an alarm", () => {
  test("check 8: 2 min locked send one alarm, points and audio, and no video", async () => {
    const app = await openHome();
    await holdSos(app);

    await app.run(app.phone.lock);
    await app.advance(120 * SECOND_MS);

    const { points, videoClips } = await getEvidence(app.server);
    const chunk = { audibleSec: expect.closeTo(60, 0), silentSec: 0 };
    expect([8, 9]).toContain(points.length);
    expect(await measureStoredAudio(app.server)).toEqual([chunk, chunk]);
    expect(videoClips).toEqual([]);
  });

  test("check 9: in airplane mode the composer opens with the code and coordinates", async () => {
    const app = await openHome();
    await app.run(() => app.phone.set({ networkMode: "offline" }));

    await openActiveAlarm(app);

    const body = `SOS ${app.account.observerCode} 41.82399,-71.41283 ±12m 11:10`;
    expect(app.phone.state.getState().composedSms).toEqual([{ phoneNumber: "+12025550100", body }]);
    expect(screen.getByText(UNDELIVERED_TITLE)).toBeOnTheScreen();
  });

  test("S1: a hold released at 1.9 s starts nothing", async () => {
    const app = await openHome();

    await holdSos(app, 1_900);
    await app.advance(5 * SECOND_MS);

    expect(listRequests(app, /\/sos/)).toEqual([]);
    expect(listAudioFiles(app)).toEqual([]);
  });

  test("a tap on the small button says how long to hold", async () => {
    const app = await openHome();
    await app.navigate("/profile");

    await holdSos(app, 100);

    expect(screen.getByText("Hold for 2 seconds")).toBeOnTheScreen();
  });

  test("Cancel returns to the screen that the alarm was raised from", async () => {
    const app = await openHome();
    await app.navigate("/profile");
    await holdSos(app);

    await app.press("Cancel alarm");

    expect(await screen.findByRole("button", { name: "Sign out" })).toBeOnTheScreen();
  });

  test.each([
    ["TalkBack", "accessibilityAction"],
    ["VoiceOver", "accessibilityTap"],
  ])("%s's double tap raises the alarm without a hold", async (_screenReader, eventName) => {
    const app = await openHome();
    const button = await findSosButton();

    const event = { nativeEvent: { actionName: "activate" } };
    await app.run(() => fireEvent(button, eventName, event));

    expect(await screen.findByText("Starting the alarm")).toBeOnTheScreen();
  });
});

describe("the alarm screen", () => {
  test("it promises the team's call only after the server has acknowledged", async () => {
    const app = await openHome();
    await app.run(() => app.phone.set({ networkMode: "slow" }));

    await openActiveAlarm(app);
    expect(screen.queryByText(ACTIVE_TITLE)).toBeNull();
    await app.advance(3 * SECOND_MS);

    expect(screen.getByText(ACTIVE_TITLE)).toBeOnTheScreen();
  });

  test("it keeps the screen awake", async () => {
    const app = await openHome();

    await openActiveAlarm(app);

    expect(app.phone.state.getState().wakeLockCount).toBe(1);
  });

  test("it opens by itself after a restart", async () => {
    const app = await openHome();
    await openActiveAlarm(app);

    await app.open();

    expect(await screen.findByText(ACTIVE_TITLE)).toBeOnTheScreen();
  });

  test("the red bar leads back to it", async () => {
    const app = await openHome();
    await openActiveAlarm(app);
    await app.press("Hide this screen and keep the alarm on");

    await app.press(/^Alarm active · 00:03/);

    expect(await screen.findByText(ACTIVE_TITLE)).toBeOnTheScreen();
  });

  test("Stop alone does not end the alarm", async () => {
    const app = await openHome();
    await openActiveAlarm(app);

    await app.press("Stop alarm");

    expect((await getEvidence(app.server)).alarm.state).toBe("active");
  });

  test("a confirmed Stop ends the alarm at Home", async () => {
    const app = await openHome();
    await app.navigate("/station");
    await openActiveAlarm(app);

    await stopActiveAlarm(app);

    expect((await getEvidence(app.server)).alarm.resolvedBy).toBe("observer");
    expect(await screen.findByText("Hold for 2 seconds")).toBeOnTheScreen();
  });

  describe("S6: the team's resolution", () => {
    const NOTICE = /The team has closed your alarm/;

    async function openResolvedAlarm() {
      const app = await openHome();
      await openActiveAlarm(app);
      await resolveAsTeam(app.server);
      await app.advance(15 * SECOND_MS);
      return app;
    }

    test("leads to Home", async () => {
      await openResolvedAlarm();

      expect(await screen.findByText("Hold for 2 seconds")).toBeOnTheScreen();
    });

    test("is shown", async () => {
      await openResolvedAlarm();

      expect(await screen.findByText(NOTICE)).toBeOnTheScreen();
    });

    test("leaves the screen at a tap", async () => {
      const app = await openResolvedAlarm();

      await app.press(NOTICE);

      expect(screen.queryByText(NOTICE)).toBeNull();
    });
  });

  test("after a 401 the sign-in screen can call the team", async () => {
    const app = await openHome();
    await openActiveAlarm(app);
    await app.server.query("DELETE FROM observer_sessions RETURNING id");
    await app.advance(15 * SECOND_MS);
    expect(await screen.findByText("Your alarm is still on")).toBeOnTheScreen();

    await app.press("Call the team");

    expect(app.phone.state.getState().dialedNumbers).toEqual(["+12025550100"]);
  });
});

describe("the camera", () => {
  test("S10: an alarm takes the camera from a report, whose draft stays intact", async () => {
    const app = await openForm();
    await app.type(/How many people have voted/, "412");
    await app.press(/Take photo/);
    expect(app.phone.app.camera.getPurpose()).toBe("photo");

    await openActiveAlarm(app);

    expect(app.phone.app.camera.getPurpose()).toBe("video");
    expect(screen.getByText("Recording sound and video")).toBeOnTheScreen();
    const [form] = listForms(app.observer.database);
    expect(findDraft(app.observer.database, form.id).answers).toEqual({ voted: "412" });
  });

  test("a disabled account's camera view stays until its last clip is closed", async () => {
    const app = await openHome();
    const { camera } = app.phone.app;
    const openCamera = camera.open;
    // A real camera needs a moment to close its file; this one ignores `stop`.
    camera.open = (purpose) => ({ ...openCamera(purpose), stop: () => {} });
    await openActiveAlarm(app);

    await app.server.query("UPDATE observers SET status = 'disabled' RETURNING id");
    await app.run(app.observer.sync);

    expect(await screen.findByText("In danger?")).toBeOnTheScreen();
    expect(camera.getPurpose()).toBe("video");
  });

  test("another screen gets the camera during an alarm, after the clip is saved", async () => {
    const app = await openHome();
    await openActiveAlarm(app);
    await app.advance(5 * SECOND_MS);

    await app.navigate("/package");

    expect(app.phone.app.camera.getPurpose()).toBe("qr");
    expect((await getEvidence(app.server)).videoClips).toHaveLength(1);
  });
});
