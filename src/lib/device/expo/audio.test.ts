import { AudioModule, setAudioModeAsync } from "expo-audio";
import { getPermissionsAsync } from "expo-notifications";
import { Platform } from "react-native";

import { audioRecorder } from "./audio";

jest.mock("expo-notifications", () => ({ getPermissionsAsync: jest.fn() }));
jest.mock("expo-audio", () => ({
  AudioModule: { AudioRecorder: jest.fn() },
  AudioQuality: { MEDIUM: 64 },
  IOSOutputFormat: { MPEG4AAC: "aac " },
  setAudioModeAsync: jest.fn(),
}));

/** Like the library on iOS, it ignores `record` unless it knows that it is not recording. */
function createNativeRecorder() {
  let isBelievedRecording = false;
  const recorder = {
    uri: "file:///data/files/Audio/recording-1.aac",
    isRecording: false,
    metering: -40,
    prepareToRecordAsync: jest.fn(),
    record() {
      if (!isBelievedRecording) recorder.isRecording = isBelievedRecording = true;
    },
    pause: () => (recorder.isRecording = isBelievedRecording = false),
    getStatus: () => ({ metering: recorder.metering }),
    addListener: jest.fn(() => ({ remove() {} })),
    stop: jest.fn(),
    release: jest.fn(),
  };
  return recorder;
}

let native: ReturnType<typeof createNativeRecorder>;

async function startRecording() {
  const recording = await audioRecorder.prepare();
  recording.start();
  return recording;
}

beforeEach(() => {
  jest.restoreAllMocks();
  jest.useFakeTimers();
  native = createNativeRecorder();
  jest.mocked(AudioModule).AudioRecorder.mockImplementation(() => native);
  jest.mocked(getPermissionsAsync).mockResolvedValue({ granted: true });
});

describe("prepare", () => {
  test("allows recording in the background and in silent mode", async () => {
    await audioRecorder.prepare();

    expect(setAudioModeAsync).toHaveBeenLastCalledWith({
      allowsRecording: true,
      allowsBackgroundRecording: true,
      playsInSilentMode: true,
      interruptionMode: "mixWithOthers",
    });
  });

  test("asks for ADTS in the document directory", async () => {
    await audioRecorder.prepare();

    expect(native.prepareToRecordAsync.mock.lastCall[0]).toMatchObject({
      extension: ".aac",
      directory: "document",
      sampleRate: 44_100,
      android: { outputFormat: "aac_adts" },
    });
  });

  test("gives a path relative to the document directory", async () => {
    expect((await audioRecorder.prepare()).path).toBe("Audio/recording-1.aac");
  });

  test("records in the foreground only without Android's notification permission", async () => {
    jest.mocked(getPermissionsAsync).mockResolvedValue({ granted: false });

    expect((await audioRecorder.prepare()).isBackgroundCapable).toBe(false);
    expect(jest.mocked(setAudioModeAsync).mock.lastCall[0].allowsBackgroundRecording).toBe(false);
  });

  test("releases the recorder when it fails", async () => {
    native.prepareToRecordAsync.mockRejectedValue(new Error("No permission"));

    await expect(audioRecorder.prepare()).rejects.toThrow("No permission");
    expect(native.release).toHaveBeenCalled();
  });
});

describe("getStatus", () => {
  test("is recording after one silent reading", async () => {
    const recording = await startRecording();

    native.metering = -160;

    expect(recording.getStatus()).toBe("recording");
  });

  test("is silent after two seconds without a signal", async () => {
    const recording = await startRecording();

    native.metering = -160;
    jest.advanceTimersByTime(2000);

    expect(recording.getStatus()).toBe("silent");
  });

  test("is interrupted when the system has paused the recorder", async () => {
    const recording = await startRecording();

    native.isRecording = false;

    expect(recording.getStatus()).toBe("interrupted");
  });

  test("is finished after the notification's Stop button", async () => {
    const recording = await startRecording();

    native.addListener.mock.lastCall[1]({ isFinished: true });

    expect(recording.getStatus()).toBe("finished");
  });
});

test("resume continues a recording that a call paused on iOS", async () => {
  jest.replaceProperty(Platform, "OS", "ios");
  const recording = await startRecording();
  native.isRecording = false;

  recording.resume();

  expect(recording.getStatus()).toBe("recording");
});

test("resume leaves a paused Android recorder paused", async () => {
  const recording = await startRecording();
  native.pause();

  recording.resume();

  expect(recording.getStatus()).toBe("interrupted");
});

test("stop releases the recorder even if it fails", async () => {
  const recording = await startRecording();
  native.stop.mockRejectedValue(new Error("Stop failed"));

  await expect(recording.stop()).rejects.toThrow("Stop failed");
  expect(native.release).toHaveBeenCalled();
});

test("a second stop does not touch the released recorder", async () => {
  const recording = await startRecording();

  await recording.stop();
  await recording.stop();

  expect(native.stop).toHaveBeenCalledTimes(1);
});
