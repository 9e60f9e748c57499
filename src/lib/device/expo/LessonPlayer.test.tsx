import { render } from "@testing-library/react-native";
import { EventEmitter } from "expo";
import { useVideoPlayer } from "expo-video";

import { LessonPlayer } from "./LessonPlayer";

jest.mock("expo-video", () => ({ useVideoPlayer: jest.fn(), VideoView: () => null }));

function renderPlayer() {
  const player = Object.assign(new EventEmitter(), {
    status: "readyToPlay",
    playing: false,
    currentTime: 0,
    duration: 120,
    pause: jest.fn(),
  });
  jest.mocked(useVideoPlayer).mockImplementation((_source, setUp) => {
    setUp(player);
    return player;
  });
  const props = {
    url: "https://api.example.org/lessons/1/video",
    headers: { Authorization: "Bearer first" },
    startPositionSec: 60,
    onReady: jest.fn(),
    onProgress: jest.fn(),
    onStatusChange: jest.fn(),
    onError: jest.fn(),
  };
  return { player, props, view: render(<LessonPlayer {...props} />) };
}

test("progress events are switched on", () => {
  expect(renderPlayer().player.timeUpdateEventInterval).toBe(0.5);
});

test("the player seeks to the start position when the video has loaded", () => {
  const { player } = renderPlayer();

  player.emit("sourceLoad");

  expect(player.currentTime).toBe(60);
});

test("a position from before playback is not reported", () => {
  const { player, props } = renderPlayer();

  player.emit("timeUpdate", { currentTime: 0 });
  player.emit("sourceLoad");
  player.emit("timeUpdate", { currentTime: 0 });

  expect(props.onProgress).not.toHaveBeenCalled();
});

test("the position is reported while playing", () => {
  const { player, props } = renderPlayer();
  player.emit("sourceLoad");

  player.playing = true;
  player.emit("timeUpdate", { currentTime: 61 });

  expect(props.onProgress).toHaveBeenCalledWith(61);
});

test("the status stays ended when the player then reports a pause", () => {
  const { player, props } = renderPlayer();
  player.emit("sourceLoad");

  player.emit("playToEnd");
  player.emit("playingChange");

  expect(props.onStatusChange).toHaveBeenLastCalledWith("ended");
});

test("a failed load is reported", () => {
  const { player, props } = renderPlayer();

  player.emit("statusChange", { status: "error", error: { message: "No connection" } });

  expect(props.onError).toHaveBeenCalledWith(new Error("No connection"));
});

test("a refreshed token does not change the source", () => {
  const { props, view } = renderPlayer();

  view.rerender(<LessonPlayer {...props} headers={{ Authorization: "Bearer second" }} />);

  expect(jest.mocked(useVideoPlayer).mock.lastCall[0].headers).toEqual(props.headers);
});
