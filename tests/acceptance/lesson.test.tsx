import { fireEvent, screen } from "@testing-library/react-native";
import { router } from "expo-router";

import { type AppScenario, startApp } from "@tests/support/app";
import { FIVE_QUESTION_QUIZ, LESSON_DURATION_SEC, publishLessons } from "@tests/support/lessons";

import { openActiveAlarm, stopActiveAlarm } from "./support/sosActions";

let app: AppScenario;

const getPlayer = () => app.phone.app.player.getState();
const getQuizButton = () => screen.getByRole("button", { name: "Take the quiz" });

async function openLesson() {
  await app.navigate("/training");
  await app.press(/^The count,/);
  app.phone.app.player.setDuration(LESSON_DURATION_SEC);
}

async function watchFor(durationSec: number) {
  await app.press("Play");
  await app.advance(durationSec * 1000);
}

beforeEach(async () => {
  app = await startApp();
  await publishLessons(app.server, [{ title: "The count", quiz: FIVE_QUESTION_QUIZ }]);
  await app.openSignedIn();
});

test("check 3: a lesson killed at 50 % resumes there, with its quiz still locked", async () => {
  await openLesson();
  await watchFor(10);

  await app.open();
  await openLesson();

  expect(await screen.findByText("Continues at 00:10, where you stopped")).toBeOnTheScreen();
  expect(getPlayer().positionSec).toBe(10);
  expect(getQuizButton()).toBeDisabled();
});

test("the quiz is offered at 90 %", async () => {
  await openLesson();

  await watchFor(18);

  expect(await screen.findByText("Video watched")).toBeOnTheScreen();
  expect(getQuizButton()).toBeEnabled();
});

test("a video that ends short of its published duration counts as viewed", async () => {
  await openLesson();
  app.phone.app.player.setDuration(15);

  await watchFor(15);

  expect(await screen.findByText("Video watched")).toBeOnTheScreen();
});

test("a video that has ended plays again from its start", async () => {
  await openLesson();
  await watchFor(LESSON_DURATION_SEC);

  await watchFor(1);

  expect(getPlayer()).toMatchObject({ status: "playing", positionSec: 1 });
});

test("seeking forward stops at the furthest watched position", async () => {
  await openLesson();
  await watchFor(4);
  await app.press("Rewind 10 seconds");

  await app.press("Forward 10 seconds");

  expect(getPlayer().positionSec).toBe(4);
});

test("a screen reader can move the position slider", async () => {
  await openLesson();
  await watchFor(12);

  const action = { nativeEvent: { actionName: "decrement" } };
  await app.run(() => fireEvent(screen.getByRole("adjustable"), "accessibilityAction", action));

  expect(getPlayer().positionSec).toBe(2);
});

test("leaving the lesson sends its position", async () => {
  await openLesson();
  await watchFor(5);

  await app.press("Back");

  expect(await app.server.query("SELECT position_sec FROM lesson_progress")).toEqual([
    { position_sec: 5 },
  ]);
});

test("a video that cannot play offline loads on Retry once online", async () => {
  await app.run(() => app.phone.set({ networkMode: "offline" }));
  await openLesson();
  await screen.findByText("The video cannot play");

  await app.run(() => app.phone.set({ networkMode: "online" }));
  await app.press("Retry");

  expect(await screen.findByRole("button", { name: "Play", disabled: false })).toBeOnTheScreen();
});

test("a position that cannot be stored is shown as not saved", async () => {
  await openLesson();
  app.phone.set({ isStorageFull: true });

  await watchFor(1);

  expect(await screen.findByText("Not saved")).toBeOnTheScreen();
  expect(app.takeLoggedErrors()).toEqual([expect.stringContaining("Saving the position")]);
});

describe("full screen", () => {
  async function openFullScreen() {
    await openLesson();
    await app.press("Full screen");
  }

  test("a playing video continues, without a new player", async () => {
    await openLesson();
    await watchFor(4);

    await app.press("Full screen");
    await app.advance(2000);

    expect(getPlayer()).toMatchObject({ status: "playing", positionSec: 6 });
  });

  test("a tap on the picture pauses, and shows the controls again", async () => {
    await openFullScreen();
    await watchFor(2);
    expect(screen.queryByRole("adjustable")).toBeNull();

    await app.press("Pause");

    expect(screen.getByRole("adjustable")).toBeOnTheScreen();
  });

  test("the end of the video returns to the lesson, with its quiz", async () => {
    await openFullScreen();

    await watchFor(LESSON_DURATION_SEC);

    expect(getQuizButton()).toBeEnabled();
  });

  test("SOS stays in reach, and its alarm ends at Home", async () => {
    await openFullScreen();
    await openActiveAlarm(app);

    await stopActiveAlarm(app);

    expect(screen.getByRole("tab", { name: "Home" })).toBeSelected();
  });
});

describe("an alarm during a lesson", () => {
  async function raiseAlarmAt(positionSec: number) {
    await openLesson();
    await watchFor(positionSec);
    const action = { nativeEvent: { actionName: "activate" } };
    const sosButton = screen.getByRole("button", { name: "SOS" });
    await app.run(() => fireEvent(sosButton, "accessibilityAction", action));
  }

  test("S10: the player is released before the recording starts", async () => {
    const { audioRecorder } = app.phone.app.services;
    const { prepare } = audioRecorder;
    const playersAtStart = [];
    jest.spyOn(audioRecorder, "prepare").mockImplementation(() => {
      playersAtStart.push(getPlayer());
      return prepare();
    });

    await raiseAlarmAt(5);

    expect(playersAtStart).toEqual([null]);
    expect(app.phone.app.audio.getStatus()).toBe("recording");
  });

  test("S10: a lesson mounts no player while the alarm runs", async () => {
    await raiseAlarmAt(5);
    await app.advance(3000);

    await app.run(router.back);

    expect(await screen.findByText("Paused for your alarm")).toBeOnTheScreen();
    expect(getPlayer()).toBeNull();
  });

  test("S10: the lesson resumes at its position after the alarm", async () => {
    await raiseAlarmAt(5);

    await app.press("Cancel alarm");

    expect(await screen.findByText("Continues at 00:05, where you stopped")).toBeOnTheScreen();
  });
});
