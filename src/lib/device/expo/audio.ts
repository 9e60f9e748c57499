import {
  AudioModule,
  AudioQuality,
  type AudioRecorder as NativeRecorder,
  IOSOutputFormat,
  type RecordingOptions,
  setAudioModeAsync,
} from "expo-audio";
import * as Notifications from "expo-notifications";
import { Platform } from "react-native";

import type { AudioRecorder, AudioRecording, AudioStatus } from "../audio";
import { systemClock } from "../systemClock";

/** The level of digital silence. A live microphone in a quiet room reads far above it. */
const SILENCE_DB = -160;
const SILENCE_TIMEOUT_MS = 2000;

const RECORDING_OPTIONS: RecordingOptions = {
  // iOS chooses the ADTS container by the extension.
  extension: ".aac",
  sampleRate: 44_100,
  numberOfChannels: 1,
  bitRate: 64_000,
  directory: "document",
  isMeteringEnabled: true,
  android: { outputFormat: "aac_adts", audioEncoder: "aac" },
  ios: { outputFormat: IOSOutputFormat.MPEG4AAC, audioQuality: AudioQuality.MEDIUM },
  web: {},
};

/** The library writes to `<documents>/Audio/<name>`, or `ExpoAudio` on iOS. */
function getDocumentPath(uri: string | null): string {
  if (!uri) throw new Error("The prepared recorder has no uri");
  return uri.split("/").slice(-2).join("/");
}

function createRecording(recorder: NativeRecorder, isBackgroundCapable: boolean): AudioRecording {
  let isFinished = false;
  let lastSignalTime = 0;
  let stopping: Promise<void> | undefined;

  // Android's notification has a Stop button, and the media service of either system can fail.
  const subscription = recorder.addListener("recordingStatusUpdate", (status) => {
    isFinished ||= status.isFinished;
  });

  function getStatus(): AudioStatus {
    if (isFinished) return "finished";
    // On iOS only this property, not the status, reflects the native recorder.
    if (!recorder.isRecording) return "interrupted";
    const time = systemClock.getMonotonicTime();
    if ((recorder.getStatus().metering ?? 0) > SILENCE_DB) lastSignalTime = time;
    return time - lastSignalTime < SILENCE_TIMEOUT_MS ? "recording" : "silent";
  }

  async function stopAndRelease(): Promise<void> {
    isFinished = true;
    subscription.remove();
    try {
      await recorder.stop();
    } finally {
      recorder.release();
    }
  }

  return {
    path: getDocumentPath(recorder.uri),
    isBackgroundCapable,
    start() {
      recorder.record();
      lastSignalTime = systemClock.getMonotonicTime();
      // Android reports the peak since the previous reading, and silence for the first one.
      recorder.getStatus();
    },
    getStatus,
    resume() {
      // Android resumes by itself in the foreground, and would record silence in the background.
      if (Platform.OS !== "ios" || isFinished) return;
      // After a call the library still believes that it is recording, and ignores `record` alone.
      recorder.pause();
      recorder.record();
    },
    stop: () => (stopping ??= stopAndRelease()),
  };
}

async function prepareRecording(): Promise<AudioRecording> {
  // Android's foreground service needs a notification; without the permission, preparing throws.
  const isBackgroundCapable =
    Platform.OS === "ios" || (await Notifications.getPermissionsAsync()).granted;
  await setAudioModeAsync({
    allowsRecording: true,
    allowsBackgroundRecording: isBackgroundCapable,
    playsInSilentMode: true,
    interruptionMode: "mixWithOthers",
  });
  // The constructor takes flat options, and `prepareToRecordAsync` the nested ones.
  const { android, ios, web: _web, ...commonOptions } = RECORDING_OPTIONS;
  const platformOptions = Platform.OS === "ios" ? ios : android;
  // eslint-disable-next-line import/namespace -- The rule cannot see a native module's members.
  const recorder = new AudioModule.AudioRecorder({ ...commonOptions, ...platformOptions });
  try {
    // Without options, iOS would reuse the previous file.
    await recorder.prepareToRecordAsync(RECORDING_OPTIONS);
    return createRecording(recorder, isBackgroundCapable);
  } catch (error) {
    recorder.release();
    throw error;
  }
}

export const audioRecorder: AudioRecorder = { prepare: prepareRecording };
