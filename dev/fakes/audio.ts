import type { AudioRecorder, AudioRecording, AudioStatus } from "@/lib/device/audio";

import { assertFreeSpace } from "./disk";
import { concatBytes, FRAME_DURATION_MS, SILENT_FRAME, TONE_FRAME } from "./media";
import type { FakeProcess } from "./process";
import { isForeground } from "./state";

const WRITE_INTERVAL_MS = 1000;
/** A growing file ends in the start of its next frame. */
const PARTIAL_FRAME = TONE_FRAME.subarray(0, 3);

export interface FakeAudioRecorder {
  service: AudioRecorder;
  /** The status of the latest recording; `finished` if there is none. */
  getStatus(): AudioStatus;
  /** Ends the recording from outside the app, as the Stop button of Android's notification does. */
  finish(): void;
}

/**
 * A recording that starts in the background is silent. A call silences it on Android; on iOS
 * it pauses it until `resume`.
 */
function createRecording(process: FakeProcess, files: Map<string, Uint8Array>): AudioRecording {
  const { clock, platform, state } = process;
  const path = `Audio/recording-${crypto.randomUUID()}.aac`;
  const isBackgroundCapable =
    platform === "ios" || state.getState().permissions.notifications === "granted";
  let status: AudioStatus = "interrupted";
  let frames: Uint8Array = new Uint8Array();
  let writtenUntil = 0;
  let isStartedInBackground = false;
  let isPausedByCall = false;
  let cleanUps: (() => void)[] = [];

  function writeFrames(): void {
    const frameCount = Math.floor((clock.getMonotonicTime() - writtenUntil) / FRAME_DURATION_MS);
    writtenUntil += frameCount * FRAME_DURATION_MS;
    if (status === "interrupted" || status === "finished") return;
    const frame = status === "recording" ? TONE_FRAME : SILENT_FRAME;
    frames = concatBytes([frames, ...Array<Uint8Array>(frameCount).fill(frame)]);
    if (files.has(path)) files.set(path, concatBytes([frames, PARTIAL_FRAME]));
  }

  function finish(): void {
    if (status === "finished" || !process.isAlive()) return;
    writeFrames();
    status = "finished";
    if (files.has(path)) files.set(path, frames);
    for (const cleanUp of cleanUps) cleanUp();
  }

  function updateStatus(): void {
    if (status === "finished" || !process.isAlive()) return;
    const phone = state.getState();
    if (phone.isStorageFull) return finish();
    writeFrames();
    isPausedByCall ||= phone.isInCall && platform === "ios";
    if (isPausedByCall || (!isBackgroundCapable && !isForeground(phone))) status = "interrupted";
    else status = isStartedInBackground || phone.isInCall ? "silent" : "recording";
  }

  files.set(path, frames);
  return {
    path,
    isBackgroundCapable,
    start() {
      isStartedInBackground = !isForeground(state.getState());
      writtenUntil = clock.getMonotonicTime();
      cleanUps = [
        clock.setInterval(writeFrames, WRITE_INTERVAL_MS),
        state.subscribe(updateStatus),
        process.onKill(writeFrames),
      ];
      updateStatus();
    },
    getStatus: () => status,
    resume() {
      isPausedByCall = false;
      updateStatus();
    },
    stop: () => process.call(finish),
  };
}

export function createFakeAudioRecorder(
  process: FakeProcess,
  files: Map<string, Uint8Array>,
): FakeAudioRecorder {
  let recording: AudioRecording | undefined;

  function prepare(): AudioRecording {
    const state = process.state.getState();
    if (state.permissions.microphone !== "granted") throw new Error("No microphone permission");
    if (state.isInCall && process.platform === "ios") throw new Error("A call has the microphone");
    const status = recording?.getStatus();
    if (status === "recording" || status === "silent") throw new Error("Microphone in use");
    assertFreeSpace(state);
    recording = createRecording(process, files);
    return recording;
  }

  return {
    service: { prepare: () => process.call(prepare) },
    getStatus: () => recording?.getStatus() ?? "finished",
    finish: () => void recording?.stop(),
  };
}
