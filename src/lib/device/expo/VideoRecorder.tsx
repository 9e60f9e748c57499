import { CameraView } from "expo-camera";
import { type ReactNode, useRef } from "react";

import type { VideoCamera, VideoRecorderProps } from "../views";

/** About 4 MB for 30 seconds. */
const BIT_RATE = 1_000_000;

function createVideoCamera(view: CameraView): VideoCamera {
  let isRecording = false;
  return {
    async record(maxDurationSec) {
      // On iOS a second call during a recording would never settle.
      if (isRecording) throw new Error("A clip is already recording");
      isRecording = true;
      try {
        // iOS ignores the bit rate unless a codec is named.
        const video = await view.recordAsync({ maxDuration: maxDurationSec, codec: "avc1" });
        if (!video) return null;
        const mimeType = video.uri.endsWith(".mov") ? "video/quicktime" : "video/mp4";
        return { uri: video.uri, mimeType };
      } finally {
        isRecording = false;
      }
    },
    stop() {
      if (isRecording) view.stopRecording();
    },
  };
}

export function VideoRecorder({ style, onReady, onError }: VideoRecorderProps): ReactNode {
  const camera = useRef<CameraView>(null);
  const hasReportedReady = useRef(false);

  function handleCameraReady(): void {
    // Android reports each reopening of the camera.
    if (hasReportedReady.current || !camera.current) return;
    hasReportedReady.current = true;
    onReady(createVideoCamera(camera.current));
  }

  return (
    <CameraView
      ref={camera}
      style={style}
      mode="video"
      // With sound, the camera would take the microphone from the audio recorder.
      mute
      videoQuality="480p"
      videoBitrate={BIT_RATE}
      onCameraReady={handleCameraReady}
      onMountError={({ message }) => onError(new Error(message))}
    />
  );
}
