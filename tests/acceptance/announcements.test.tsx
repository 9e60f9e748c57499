import { AccessibilityInfo } from "react-native";

import { startApp } from "@tests/support/app";
import { createField } from "@tests/support/formFixtures";
import { resolveAsTeam } from "@tests/support/securityTeam";
import { SECOND_MS } from "@tests/support/sos";

import { openForm, openHome, openUnsavedForm } from "./support/openScreens";
import {
  ACTIVE_TITLE,
  holdSos,
  openActiveAlarm,
  stopActiveAlarm,
  UNDELIVERED_TITLE,
} from "./support/sosActions";

const announce = jest.mocked(AccessibilityInfo.announceForAccessibilityWithOptions);
const listAnnouncements = () => announce.mock.calls.map(([text]) => text);

beforeEach(() => announce.mockClear());

describe("errors", () => {
  const fields = [createField("Voters", "number"), createField("Queue", "number")];

  test("each empty sign-in field is announced, queued behind the last", async () => {
    const app = await startApp();
    await app.open();

    await app.press("Sign in");

    expect(announce.mock.calls).toEqual([
      ["Enter your observer code or e-mail", { queue: true }],
      ["Enter your password", { queue: true }],
    ]);
  });

  test("a refused sign-in is announced", async () => {
    const app = await startApp();
    await app.open();
    await app.type("Observer code or e-mail", app.account.observerCode);
    await app.type("Password", "incorrect");

    await app.press("Sign in");

    expect(listAnnouncements()).toEqual([expect.stringContaining("Wrong credentials")]);
  });

  test("a mistyped answer is announced with its question", async () => {
    const app = await openForm({ fields });

    await app.type("Queue", "12.5");

    expect(listAnnouncements()).toEqual(["Queue: Enter a whole number, without commas or dots"]);
  });

  test("Send announces only the first of several missing answers", async () => {
    const app = await openForm({ fields });

    await app.press("Send report");

    expect(listAnnouncements()).toEqual(["Voters: Answer this question"]);
  });

  test("an answer that was not saved is announced", async () => {
    await openUnsavedForm();

    expect(listAnnouncements()).toEqual([expect.stringContaining("Not saved")]);
  });
});

describe("an alarm", () => {
  test("its start, delivery and stop are announced in order", async () => {
    const app = await openHome();
    await app.run(() => app.phone.set({ networkMode: "slow" }));

    await openActiveAlarm(app);
    await app.advance(3 * SECOND_MS);
    await stopActiveAlarm(app);

    expect(listAnnouncements()).toEqual([
      "Starting the alarm",
      UNDELIVERED_TITLE,
      ACTIVE_TITLE,
      "Alarm stopped",
    ]);
  });

  test("its cancellation is announced", async () => {
    const app = await openHome();
    await holdSos(app);

    await app.press("Cancel alarm");

    expect(listAnnouncements()).toEqual(["Starting the alarm", "Alarm cancelled"]);
  });

  test("its delivery is announced while its screen is hidden", async () => {
    const app = await openHome();
    await app.run(() => app.phone.set({ networkMode: "slow" }));
    await openActiveAlarm(app);
    await app.press(/^Hide this screen/);

    await app.advance(3 * SECOND_MS);

    expect(listAnnouncements().at(-1)).toBe(ACTIVE_TITLE);
  });

  test("its resolution by the team is announced", async () => {
    const app = await openHome();
    await openActiveAlarm(app);

    await resolveAsTeam(app.server);
    await app.advance(15 * SECOND_MS);

    expect(listAnnouncements().at(-1)).toBe("The team has closed your alarm");
  });

  test("a missing microphone is announced", async () => {
    const app = await startApp();
    app.phone.setPermissions({ microphone: "blocked" });
    await app.openSignedIn();

    await openActiveAlarm(app);

    expect(listAnnouncements()).toContain("Microphone off – no sound is recorded");
  });
});
