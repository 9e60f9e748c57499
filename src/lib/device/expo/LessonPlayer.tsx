import { useEventListener } from "expo";
import { useVideoPlayer, type VideoPlayer, VideoView } from "expo-video";
import { type ReactNode, useRef, useState } from "react";

import type { LessonPlayback, LessonPlayerProps, PlaybackStatus } from "../views";

const PROGRESS_INTERVAL_SEC = 0.5;

function createPlayback(player: VideoPlayer, onSeek: () => void): LessonPlayback {
  return {
    play: () => player.play(),
    pause: () => player.pause(),
    seekTo(positionSec) {
      player.currentTime = positionSec;
      onSeek();
    },
  };
}

function getStatus(player: VideoPlayer, hasEnded: boolean): PlaybackStatus {
  if (hasEnded) return "ended";
  if (player.status === "loading") return "buffering";
  return player.playing ? "playing" : "paused";
}

export function LessonPlayer(props: LessonPlayerProps): ReactNode {
  // A refreshed token must not replace the player in the middle of a lesson.
  const [source] = useState({ uri: props.url, headers: props.headers });
  const player = useVideoPlayer(source, (newPlayer) => {
    newPlayer.timeUpdateEventInterval = PROGRESS_INTERVAL_SEC;
  });
  const isReady = useRef(false);
  const hasEnded = useRef(false);

  function reportStatus(): void {
    props.onStatusChange(isReady.current ? getStatus(player, hasEnded.current) : "buffering");
  }

  useEventListener(player, "sourceLoad", () => {
    if (isReady.current) return;
    const playback = createPlayback(player, () => (hasEnded.current = false));
    playback.seekTo(props.startPositionSec);
    isReady.current = true;
    reportStatus();
    props.onReady(playback);
  });
  useEventListener(player, "timeUpdate", ({ currentTime }) => {
    // Until playback starts, the position can still be the one from before the first seek.
    if (isReady.current && player.playing) props.onProgress(currentTime);
  });
  useEventListener(player, "playToEnd", () => {
    if (!isReady.current) return;
    hasEnded.current = true;
    // Android would otherwise start playing again at the next seek.
    player.pause();
    props.onProgress(player.duration);
    reportStatus();
  });
  useEventListener(player, "playingChange", reportStatus);
  useEventListener(player, "statusChange", ({ status, error }) => {
    if (status === "error") props.onError(new Error(error?.message ?? "The video failed to load"));
    else reportStatus();
  });

  return (
    <VideoView
      player={player}
      style={props.style}
      // The native controls would allow seeking past the watched position.
      nativeControls={false}
      contentFit="contain"
      // Android's default surface ignores rounded corners and screen transitions.
      surfaceType="textureView"
    />
  );
}
