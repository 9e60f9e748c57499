import { useIsFocused } from "expo-router";
import { useEffect } from "react";
import { useStore } from "zustand";

import { useObserver } from "@/stores/session";

/**
 * Returns whether this screen may mount a camera view, of which a phone allows only one. While
 * the screen has focus, an alarm's video is suspended. Raising an alarm takes the focus away.
 */
export function useCameraAccess(): boolean {
  const { video } = useObserver().safety;
  const isFocused = useIsFocused();
  const isCameraFree = useStore(
    video.store,
    ({ viewKey, isViewMounted }) => viewKey === null && !isViewMounted,
  );

  useEffect(() => {
    if (isFocused) return video.claimCamera();
  }, [video, isFocused]);

  return isFocused && isCameraFree;
}
