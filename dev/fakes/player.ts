import type { LessonPlayerProps, PlaybackStatus } from "@/lib/device/views";

import type { FakeProcess } from "./process";
import { isForeground } from "./state";

const PROGRESS_INTERVAL_MS = 500;

export interface PlayerState {
  url: string;
  headers: Record<string, string>;
  status: PlaybackStatus;
  positionSec: number;
}

/** Plays no picture: its position follows the clock. */
export interface FakePlayer {
  /** What the view does when it mounts. Returns a function that releases the player. */
  open(props: LessonPlayerProps): () => void;
  /** Returns null while no player is mounted. */
  getState(): PlayerState | null;
  /** Sets where every video ends. Until then they are endless. */
  setDuration(durationSec: number): void;
}

export function createFakePlayer(process: FakeProcess, onOpen: () => void): FakePlayer {
  let current: PlayerState | null = null;
  let durationSec = Infinity;

  function open(props: LessonPlayerProps): () => void {
    const { url, headers, startPositionSec } = props;
    const { networkMode } = process.state.getState();
    if (networkMode !== "online" && networkMode !== "slow") {
      props.onError(new Error(`Cannot load url=${url}`));
      return () => {};
    }
    const player: PlayerState = { url, headers, status: "paused", positionSec: startPositionSec };

    function setStatus(status: PlaybackStatus): void {
      if (player.status === status) return;
      player.status = status;
      props.onStatusChange(status);
    }

    function advancePosition(): void {
      if (player.status !== "playing") return;
      player.positionSec = Math.min(durationSec, player.positionSec + PROGRESS_INTERVAL_MS / 1000);
      props.onProgress(player.positionSec);
      if (player.positionSec === durationSec) setStatus("ended");
    }

    current = player;
    onOpen();
    const cancelTimer = process.clock.setInterval(advancePosition, PROGRESS_INTERVAL_MS);
    const unwatch = process.watch(isForeground, () => setStatus("paused"));
    props.onStatusChange("paused");
    props.onReady({
      play: () => setStatus("playing"),
      pause: () => setStatus("paused"),
      seekTo(positionSec) {
        player.positionSec = positionSec;
      },
    });
    return () => {
      cancelTimer();
      unwatch();
      if (current === player) current = null;
    };
  }

  return {
    open,
    getState: () => current,
    setDuration(newDurationSec) {
      durationSec = newDurationSec;
    },
  };
}
