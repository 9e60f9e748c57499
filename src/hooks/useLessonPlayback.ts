import { useQuery } from "@tanstack/react-query";
import { useEffect, useState } from "react";

import type { LessonPlayback, LessonPlayerProps, PlaybackStatus } from "@/lib/device/views";
import { logError } from "@/lib/log";
import type { ObserverContext } from "@/lib/observer/context";
import { getSeekLimitSec, getStartPositionSec } from "@/lib/training/progress";
import type { Lesson } from "@/lib/training/types";
import { getVideoSource, queueProgress, savePosition } from "@/lib/training/watching";
import { useObserver } from "@/stores/session";

export interface Playback {
  /** Null until the session token has been read. */
  playerProps: LessonPlayerProps | null;
  status: PlaybackStatus | "failed";
  isReady: boolean;
  /** Also true during a stall, after which the video continues by itself. */
  isRunning: boolean;
  /** True from opening a partly watched lesson until the observer plays or seeks. */
  isResumed: boolean;
  isSaveFailed: boolean;
  positionSec: number;
  seekLimitSec: number;
  togglePlayback(): void;
  seekTo(positionSec: number): void;
}

function queueProgressOrLog(context: ObserverContext): void {
  try {
    queueProgress(context);
  } catch (error) {
    // With storage full the next sync tries again.
    logError("Queueing lesson progress", error);
  }
}

/** Drives one mount of the lesson player, and stores how far the observer has watched. */
export function useLessonPlayback(lesson: Lesson): Playback {
  const observer = useObserver();
  const [startPositionSec] = useState(getStartPositionSec(lesson));
  const [positionSec, setPositionSec] = useState(startPositionSec);
  const [player, setPlayer] = useState<LessonPlayback | null>(null);
  const [status, setStatus] = useState<Playback["status"]>("buffering");
  const [isSaveFailed, setIsSaveFailed] = useState(false);
  const isRunning = status === "playing" || (status === "buffering" && player !== null);
  const seekLimitSec = getSeekLimitSec(lesson);
  const source = useQuery({
    queryKey: [observer.observerId, "training", "video", lesson.videoUrl],
    queryFn: () => getVideoSource(observer, lesson.videoUrl),
    networkMode: "always",
    staleTime: Infinity,
    gcTime: 0,
    retry: false,
  });

  useEffect(() => {
    const unsubscribe = observer.services.lifecycle.subscribe((isForeground) => {
      if (!isForeground) queueProgressOrLog(observer);
    });
    return () => {
      unsubscribe();
      queueProgressOrLog(observer);
    };
  }, [observer]);

  function updatePosition(newPositionSec: number): void {
    setPositionSec(newPositionSec);
    try {
      savePosition(observer, lesson.id, newPositionSec);
      setIsSaveFailed(false);
    } catch (error) {
      logError(`Saving the position of lessonId=${lesson.id}`, error);
      setIsSaveFailed(true);
    }
  }

  function seekTo(targetSec: number): void {
    const allowedSec = Math.max(0, Math.min(targetSec, seekLimitSec));
    player?.seekTo(allowedSec);
    updatePosition(allowedSec);
  }

  function startPlayback(): void {
    if (positionSec >= lesson.durationSec) seekTo(0);
    player?.play();
  }

  function updateStatus(newStatus: PlaybackStatus): void {
    setStatus((oldStatus) => (oldStatus === "failed" ? oldStatus : newStatus));
    // The last frame can fall short of the published duration.
    if (newStatus === "ended") updatePosition(lesson.durationSec);
  }

  const playerProps = source.data && {
    ...source.data,
    startPositionSec,
    onReady: setPlayer,
    onProgress: updatePosition,
    onStatusChange: updateStatus,
    onError: () => setStatus("failed"),
  };

  return {
    playerProps: playerProps ?? null,
    status: source.isError ? "failed" : status,
    isReady: player !== null,
    isRunning,
    isResumed: startPositionSec > 0 && positionSec === startPositionSec && status === "paused",
    isSaveFailed,
    positionSec,
    seekLimitSec,
    togglePlayback: isRunning ? () => player?.pause() : startPlayback,
    seekTo,
  };
}
