import { fireEvent, screen } from "@testing-library/react-native";
import { BackHandler, DeviceEventEmitter } from "react-native";

import { type AppScenario, startApp } from "@tests/support/app";
import { FIVE_QUESTION_QUIZ, publishLessons, storeWatchedPercent } from "@tests/support/lessons";
import { getEvidence } from "@tests/support/securityTeam";

import { openForm, openHome, openUnsavedForm, VOTED_LABEL } from "../support/openScreens";
import { queryOpenSheet } from "../support/sheets";
import { ACTIVE_TITLE, holdSos, openActiveAlarm } from "../support/sosActions";

const exitApp = jest.spyOn(BackHandler, "exitApp");

beforeEach(() => exitApp.mockClear());

/** As on Android, an open modal receives the press instead of `BackHandler`. */
function pressBack(app: AppScenario): Promise<void> {
  const sheet = queryOpenSheet();
  return app.run(() =>
    sheet ? fireEvent(sheet, "requestClose") : DeviceEventEmitter.emit("hardwareBackPress"),
  );
}

const getSelectedTab = () => screen.getByRole("tab", { selected: true });

describe("navigation", () => {
  test("Home leaves the app", async () => {
    const app = await openHome();

    await pressBack(app);

    expect(exitApp).toHaveBeenCalledTimes(1);
  });

  test.each([
    "/reports",
    "/training",
    "/messages",
    "/station",
    "/profile",
    "/permissions",
    "/package",
    "/message/unknown",
    "/lesson/unknown",
    "/unknown",
  ])("%s returns to Home", async (route) => {
    const app = await openHome();
    await app.navigate(route);

    await pressBack(app);

    expect(getSelectedTab()).toHaveAccessibleName("Home");
  });

  test("the first run's Permissions check is skipped", async () => {
    const app = await startApp();
    await app.signIn();
    await app.open();
    await screen.findByRole("heading", { name: "Permissions" });

    await pressBack(app);

    expect(getSelectedTab()).toHaveAccessibleName("Home");
  });

  test("password reset returns to sign-in", async () => {
    const app = await startApp();
    await app.open();
    await app.press("Forgot your password?");

    await pressBack(app);

    expect(screen.getByRole("button", { name: "Sign in" })).toBeOnTheScreen();
  });

  test("after a sign-out, it leaves the app and shows no signed-in screen", async () => {
    const app = await openHome();
    await app.navigate("/profile");
    await app.press("Sign out");
    await app.press("Yes, sign out");

    await pressBack(app);

    expect(exitApp).toHaveBeenCalledTimes(1);
  });

  test.each([
    ["/profile", "Sign out"],
    ["/profile", /^Language/],
    ["/station", /^Observer code/],
  ])("on %s, the sheet of %s closes and its screen stays", async (route, buttonName) => {
    const app = await openHome();
    await app.navigate(route);
    await app.press(buttonName);

    await pressBack(app);

    expect(queryOpenSheet()).toBeNull();
    expect(screen.getByRole("button", { name: buttonName })).toBeOnTheScreen();
  });
});

describe("a report", () => {
  async function openPhotoReview() {
    const app = await openForm();
    await app.press("Take photo");
    await app.press("Take the photo");
    return app;
  }

  test("a form with saved answers closes and keeps its draft", async () => {
    const app = await openForm();
    await app.type(VOTED_LABEL, "412");

    await pressBack(app);

    expect(screen.getByRole("button", { name: "Continue report" })).toBeOnTheScreen();
  });

  test("a form with unsaved answers asks first", async () => {
    const app = await openUnsavedForm();

    await pressBack(app);

    expect(screen.getByText("Leave without saving?")).toBeOnTheScreen();
  });

  test("a second press keeps the unsaved answers on screen", async () => {
    const app = await openUnsavedForm();
    await pressBack(app);

    await pressBack(app);

    expect(queryOpenSheet()).toBeNull();
    expect(screen.getByLabelText(VOTED_LABEL)).toHaveDisplayValue("413");
  });

  test("Leave anyway completes the press", async () => {
    const app = await openUnsavedForm();
    await pressBack(app);

    await app.press("Leave anyway");

    expect(getSelectedTab()).toHaveAccessibleName("Home");
  });

  test("the camera is released and returns to the form", async () => {
    const app = await openForm();
    await app.press("Take photo");

    await pressBack(app);

    expect(screen.getByLabelText(VOTED_LABEL)).toBeOnTheScreen();
    expect(app.phone.app.camera.getPurpose()).toBeNull();
  });

  test("the photo review asks before it drops the photo", async () => {
    const app = await openPhotoReview();

    await pressBack(app);

    expect(screen.getByText("Leave without this photo?")).toBeOnTheScreen();
  });

  test("leaving the photo review returns to the form", async () => {
    const app = await openPhotoReview();
    await pressBack(app);

    await app.press("Leave anyway");

    expect(screen.getByText("0 of 5")).toBeOnTheScreen();
  });

  test("the result returns to where the form was opened, not to the form", async () => {
    const app = await openForm();
    await app.type(VOTED_LABEL, "412");
    await app.press("Yes", "radio");
    await app.press("Send report");
    await screen.findByText("Report sent");

    await pressBack(app);

    expect(getSelectedTab()).toHaveAccessibleName("Home");
  });
});

describe("training", () => {
  async function openCourse() {
    const app = await startApp();
    await publishLessons(app.server, [{ title: "The count", quiz: FIVE_QUESTION_QUIZ }]);
    await storeWatchedPercent(app.server, "The count", 100);
    await app.openSignedIn();
    await app.navigate("/training");
    return app;
  }

  test("a quiz closes, and later continues at its first unanswered question", async () => {
    const app = await openCourse();
    await app.press("Take the quiz");
    await app.press("Option a", "radio");
    await app.press("Next");

    await pressBack(app);
    await app.press("Take the quiz");

    expect(screen.getByText("Question 2 of 5")).toBeOnTheScreen();
  });

  test("a full-screen video returns to its lesson", async () => {
    const app = await openCourse();
    await app.press(/^The count,/);
    await app.press("Full screen");

    await pressBack(app);

    expect(screen.getByRole("heading", { name: "The count" })).toBeOnTheScreen();
  });
});

describe("an alarm", () => {
  test("the cancel bar stays on screen", async () => {
    const app = await openHome();
    await holdSos(app);

    await pressBack(app);

    expect(screen.getByRole("button", { name: "Cancel alarm" })).toBeOnTheScreen();
  });

  test("the alarm's screen is hidden and the alarm continues", async () => {
    const app = await openHome();
    await openActiveAlarm(app);

    await pressBack(app);

    expect(screen.getByRole("button", { name: /^Alarm active · / })).toBeOnTheScreen();
    expect((await getEvidence(app.server)).alarm.state).toBe("active");
  });

  test("the Stop confirmation closes and the alarm continues", async () => {
    const app = await openHome();
    await openActiveAlarm(app);
    await app.press("Stop alarm");

    await pressBack(app);

    expect(queryOpenSheet()).toBeNull();
    expect(screen.getByText(ACTIVE_TITLE)).toBeOnTheScreen();
  });
});
