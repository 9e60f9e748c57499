import { useEffect } from "react";

import { useObserver } from "@/stores/session";

import { useIsAlarmRunning } from "./useAlarm";

/**
 * Returns whether a video player may be mounted. On iOS a player ends any recording, so an
 * alarm's recorder waits until the render that removes the player has been committed.
 */
export function usePlayerAccess(): boolean {
  const { audio } = useObserver().safety;
  const canMountPlayer = !useIsAlarmRunning();

  useEffect(() => {
    if (canMountPlayer) return audio.claimAudioSession();
  }, [audio, canMountPlayer]);

  return canMountPlayer;
}
