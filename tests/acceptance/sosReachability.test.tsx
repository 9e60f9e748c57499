import { fireEvent, screen, within } from "@testing-library/react-native";
import { Keyboard } from "react-native";

import { AlarmOverlay } from "@/components/sos/AlarmOverlay";
import { getEvidence, resolveAsTeam } from "@tests/support/securityTeam";
import { SECOND_MS } from "@tests/support/sos";

import { openForm, openHome, openUnsavedForm, VOTED_LABEL } from "./support/openScreens";
import { queryOpenSheet } from "./support/sheets";
import {
  ACTIVE_TITLE,
  holdButton,
  holdSos,
  openActiveAlarm,
  stopActiveAlarm,
} from "./support/sosActions";

// The real component, wrapped so that a test can make it fail outside any screen.
jest.mock("@/components/sos/AlarmOverlay", () => ({ AlarmOverlay: jest.fn() }));

beforeEach(() => {
  AlarmOverlay.mockImplementation(jest.requireActual("@/components/sos/AlarmOverlay").AlarmOverlay);
});

describe("with a sheet open", () => {
  const getSheetButton = (name) => within(queryOpenSheet()).getByRole("button", { name });

  async function openCodeSheet(app) {
    await app.navigate("/station");
    await app.press(/^Observer code/);
  }

  test("SOS starts an alarm, whose screen the sheet does not cover", async () => {
    const app = await openHome();
    await openCodeSheet(app);

    await holdButton(app, getSheetButton("SOS"));

    expect(screen.getByText("Starting the alarm")).toBeOnTheScreen();
    expect(queryOpenSheet()).toBeNull();
  });

  test("the red bar leads back to a running alarm", async () => {
    const app = await openHome();
    await openActiveAlarm(app);
    await app.press(/^Hide this screen/);
    await openCodeSheet(app);

    await app.run(() => fireEvent.press(getSheetButton(/^Alarm active · /)));

    expect(screen.getByText(ACTIVE_TITLE)).toBeOnTheScreen();
    expect(queryOpenSheet()).toBeNull();
  });

  test("the team's resolution shows above it", async () => {
    const app = await openHome();
    await openActiveAlarm(app);
    await app.press(/^Hide this screen/);
    await openCodeSheet(app);

    await resolveAsTeam(app.server);
    await app.advance(15 * SECOND_MS);

    expect(getSheetButton(/The team has closed your alarm/)).toBeOnTheScreen();
  });
});

test("SOS starts a new alarm while the notice that the team closed the last is shown", async () => {
  const app = await openHome();
  await openActiveAlarm(app);
  await resolveAsTeam(app.server);
  await app.advance(15 * SECOND_MS);

  await holdSos(app);

  expect(screen.getByText("Starting the alarm")).toBeOnTheScreen();
});

describe("from a form", () => {
  test("an alarm closes the keyboard", async () => {
    const app = await openForm();
    const dismissKeyboard = jest.spyOn(Keyboard, "dismiss").mockClear();

    await holdSos(app);

    expect(dismissKeyboard).toHaveBeenCalled();
  });

  test("the end of an alarm returns to unsaved answers", async () => {
    const app = await openUnsavedForm();
    await openActiveAlarm(app);

    await stopActiveAlarm(app);

    expect(screen.getByLabelText(VOTED_LABEL)).toHaveDisplayValue("413");
  });
});

describe("after a failure outside any screen", () => {
  async function restartWithFailure(app) {
    AlarmOverlay.mockImplementation(() => {
      throw new Error("Injected render failure");
    });
    await app.open();
    expect(app.takeLoggedErrors()).toContainEqual(expect.stringContaining("Injected render"));
  }

  test("SOS reaches the team", async () => {
    const app = await openHome();
    await restartWithFailure(app);

    await openActiveAlarm(app);

    expect((await getEvidence(app.server)).alarm.state).toBe("active");
  });

  test("a running alarm is shown, without a button that leads nowhere", async () => {
    const app = await openHome();
    await openActiveAlarm(app);

    await restartWithFailure(app);

    expect(screen.getByText(ACTIVE_TITLE)).toBeOnTheScreen();
    expect(screen.queryByText("Hide")).toBeNull();
  });

  test("a running alarm can be stopped", async () => {
    const app = await openHome();
    await openActiveAlarm(app);
    await restartWithFailure(app);

    await stopActiveAlarm(app);

    expect((await getEvidence(app.server)).alarm.resolvedBy).toBe("observer");
  });

  test("the team's resolution is shown", async () => {
    const app = await openHome();
    await openActiveAlarm(app);
    await restartWithFailure(app);

    await resolveAsTeam(app.server);
    await app.advance(15 * SECOND_MS);

    expect(screen.getByText("The team has closed your alarm")).toBeOnTheScreen();
  });
});
