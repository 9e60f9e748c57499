import { useStore } from "zustand";

import { canLocate } from "@/lib/permissions/requirements";
import type { AudioCaptureStatus } from "@/lib/sos/audioCapture";
import { countUnsentClips } from "@/lib/sos/clips";
import type { Alarm } from "@/lib/sos/rules";
import { type Fix, getFixStore } from "@/lib/tracking/fixes";
import { useIsOnline } from "@/stores/connectivity";
import { useObserver } from "@/stores/session";

import { useLocalQuery } from "./useLocalQuery";
import { useDeviceAccess } from "./usePermissions";

/** Everything that the alarm screen reports. */
export interface AlarmProgress {
  alarm: Alarm;
  isOnline: boolean;
  isLocationOff: boolean;
  latestFix: Fix | null;
  audioStatus: AudioCaptureStatus;
  isCameraOff: boolean;
  isRecordingVideo: boolean;
  isVideoOutOfSpace: boolean;
  clips: ReturnType<typeof countUnsentClips>;
}

export function useAlarmProgress(alarm: Alarm): AlarmProgress {
  const observer = useObserver();
  const { audio, location, video } = observer.safety;
  const access = useDeviceAccess();
  const isRefused = useStore(location.store, ({ mode }) => mode === "unavailable");
  return {
    alarm,
    isOnline: useIsOnline(),
    isLocationOff: isRefused || (access !== null && !canLocate(access)),
    latestFix: useStore(getFixStore(observer), ({ latestFix }) => latestFix),
    audioStatus: useStore(audio.store, ({ status }) => status),
    isCameraOff: access !== null && access.camera !== "granted",
    isRecordingVideo: useStore(video.store, ({ isRecording }) => isRecording),
    isVideoOutOfSpace: useStore(video.store, ({ isOutOfSpace }) => isOutOfSpace),
    clips: useLocalQuery({
      key: ["alarm-clips", alarm.id],
      topics: ["outbox"],
      read: (context) => countUnsentClips(context, alarm.id),
    }),
  };
}
