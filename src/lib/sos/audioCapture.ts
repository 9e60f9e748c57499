import { createStore, type StoreApi } from "zustand/vanilla";

import { hasElapsed, isRetryDue } from "@/lib/clock/elapsed";
import type { AudioRecording, AudioStatus } from "@/lib/device/audio";
import { logError, logFailure, runDetached } from "@/lib/log";
import type { ObserverContext } from "@/lib/observer/context";
import { getAlarmQueue } from "@/lib/observer/fallbackQueue";
import { ensureAccessLoaded, getAccess } from "@/lib/permissions/access";
import { createSerialRunner } from "@/lib/serialRunner";

import { getAlarmStore, getRunningAlarm } from "./alarmState";
import { addRecording, restartChunkTime, splitRecordings } from "./audioChunks";

const RETRY_DELAY_MS = 5_000;
/** A call often ends by itself, and the same recording then continues. */
const REPLACE_DELAY_MS = 15_000;

export type AudioCaptureStatus =
  "starting" | "recording" | "foregroundOnly" | "interrupted" | "noPermission" | "storageFull";

export interface AudioCapture {
  store: StoreApi<{ status: AudioCaptureStatus }>;
  /** Starts, repairs or ends the recording to match the alarm, and queues the closed chunks. */
  reconcile(): Promise<void>;
  /** Holds back the recorder until the returned function is called, for a mounted player. */
  claimAudioSession(): () => void;
}

interface OpenRecording {
  id: string;
  alarmId: string;
  recorder: AudioRecording;
  status: AudioStatus;
  lastHealthyAt: number;
}

export function createAudioCapture(context: ObserverContext): AudioCapture {
  const { audioRecorder, clock, lifecycle } = context.services;
  const store = createStore<{ status: AudioCaptureStatus }>(() => ({ status: "starting" }));
  let openRecording: OpenRecording | null = null;
  let playerCount = 0;
  let startFailedAt: number | null = null;
  let splitFailedAt: number | null = null;

  function getBlockingStatus(): AudioCaptureStatus | null {
    const isStorageFull = getAlarmStore(context).getState().isStorageFull || splitFailedAt !== null;
    if (isStorageFull) return "storageFull";
    const access = getAccess(context);
    return access && access.microphone !== "granted" ? "noPermission" : null;
  }

  function stopRecorder(recorder: AudioRecording): Promise<void> {
    return logFailure("Stopping the recorder", recorder.stop());
  }

  async function closeOpenRecording(): Promise<void> {
    if (openRecording) await stopRecorder(openRecording.recorder);
    openRecording = null;
  }

  function canStart(): boolean {
    const isAvailable = lifecycle.isForeground() && playerCount === 0;
    return (
      isAvailable &&
      getBlockingStatus() === null &&
      isRetryDue(startFailedAt, clock.getTime(), RETRY_DELAY_MS)
    );
  }

  async function startRecording(alarmId: string): Promise<void> {
    let recorder: AudioRecording | undefined;
    try {
      recorder = await audioRecorder.prepare();
      await closeOpenRecording();
      const id = addRecording(context, alarmId, recorder.path);
      recorder.start();
      openRecording = {
        id,
        alarmId,
        recorder,
        status: "recording",
        lastHealthyAt: clock.getTime(),
      };
      startFailedAt = null;
    } catch (error) {
      logError("Starting the audio recording", error);
      startFailedAt = clock.getTime();
      if (recorder) await stopRecorder(recorder);
    }
  }

  function checkRecorder(recording: OpenRecording): void {
    const wasInterrupted = recording.status === "interrupted";
    if (wasInterrupted) recording.recorder.resume();
    recording.status = recording.recorder.getStatus();
    if (recording.status === "recording") recording.lastHealthyAt = clock.getTime();
    if (wasInterrupted && recording.status !== "interrupted") {
      restartChunkTime(context, recording.id);
    }
  }

  /** A recorder that is stopped in the background cannot start again, so it is kept there. */
  function needsReplacement({ lastHealthyAt }: OpenRecording): boolean {
    return lifecycle.isForeground() && hasElapsed(lastHealthyAt, clock.getTime(), REPLACE_DELAY_MS);
  }

  /**
   * An interrupted recorder stays until its replacement is prepared. iOS can refuse a new one
   * during a call, and only the old one can resume on a phone that is locked by then.
   */
  function needsClosing(recording: OpenRecording): boolean {
    const { alarmId, status } = recording;
    if (alarmId !== getRunningAlarm(context)?.id || status === "finished") return true;
    return status === "silent" && needsReplacement(recording);
  }

  function queueClosedChunks(): void {
    if (!isRetryDue(splitFailedAt, clock.getTime(), RETRY_DELAY_MS)) return;
    // A clip must not be sent before an alarm that is waiting in memory.
    if (!getAlarmQueue(context).isEmpty()) return;
    try {
      splitRecordings(
        context,
        openRecording && {
          id: openRecording.id,
          isGrowing: openRecording.status !== "interrupted",
        },
      );
      splitFailedAt = null;
    } catch (error) {
      logError("Queueing audio chunks", error);
      splitFailedAt = clock.getTime();
    }
  }

  function getStatus(): AudioCaptureStatus {
    const blockingStatus = getBlockingStatus();
    if (!getRunningAlarm(context)) return "starting";
    if (blockingStatus) return blockingStatus;
    if (openRecording?.status === "recording") {
      return openRecording.recorder.isBackgroundCapable ? "recording" : "foregroundOnly";
    }
    return playerCount > 0 ? "starting" : "interrupted";
  }

  const reconcile = createSerialRunner(async () => {
    await ensureAccessLoaded(context);
    if (openRecording) checkRecorder(openRecording);
    if (openRecording && needsClosing(openRecording)) await closeOpenRecording();
    const alarm = getRunningAlarm(context);
    if (alarm && (!openRecording || needsReplacement(openRecording)) && canStart())
      await startRecording(alarm.id);
    queueClosedChunks();
    store.setState({ status: getStatus() });
  });

  function claimAudioSession(): () => void {
    playerCount += 1;
    return () => {
      playerCount -= 1;
      runDetached("Reconciling audio", reconcile());
    };
  }

  return { store, reconcile, claimAudioSession };
}
