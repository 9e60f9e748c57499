import { render, screen } from "@testing-library/react-native";
import { CameraView } from "expo-camera";

import { PhotoCamera } from "./PhotoCamera";
import { QrScanner } from "./QrScanner";
import { VideoRecorder } from "./VideoRecorder";

const mockRecordAsync = jest.fn();
const mockTakePictureAsync = jest.fn();

jest.mock("expo-camera", () => ({
  CameraView: class extends jest.requireActual("react").Component {
    recordAsync = mockRecordAsync;
    takePictureAsync = mockTakePictureAsync;
    render = () => null;
  },
}));

function getNativeProps() {
  return screen.UNSAFE_getByType(CameraView).props;
}

function openCamera(View) {
  const onReady = jest.fn();
  render(<View onReady={onReady} />);
  getNativeProps().onCameraReady();
  return { camera: onReady.mock.lastCall[0], onReady };
}

test.each([PhotoCamera, QrScanner, VideoRecorder])(
  "%p reports a camera that cannot open",
  (View) => {
    const onError = jest.fn();
    render(<View onError={onError} />);

    getNativeProps().onMountError({ message: "Camera in use" });

    expect(onError).toHaveBeenCalledWith(new Error("Camera in use"));
  },
);

test("a photo is taken without the options that leave it unrotated", async () => {
  mockTakePictureAsync.mockResolvedValue({ uri: "file:///cache/1.jpg" });

  expect(await openCamera(PhotoCamera).camera.takePhoto()).toBe("file:///cache/1.jpg");
  expect(mockTakePictureAsync).toHaveBeenCalledWith();
});

test("the scanner reads QR codes only, in picture mode", () => {
  render(<QrScanner />);

  expect(getNativeProps()).toMatchObject({
    mode: "picture",
    barcodeScannerSettings: { barcodeTypes: ["qr"] },
  });
});

describe("VideoRecorder", () => {
  test("is muted and 480p from its first render", () => {
    render(<VideoRecorder />);

    expect(getNativeProps()).toMatchObject({ mode: "video", mute: true, videoQuality: "480p" });
  });

  test("is ready once, however often Android reopens the camera", () => {
    const { onReady } = openCamera(VideoRecorder);

    getNativeProps().onCameraReady();

    expect(onReady).toHaveBeenCalledTimes(1);
  });

  test("names the codec, without which iOS ignores the bit rate", async () => {
    await openCamera(VideoRecorder).camera.record(30);

    expect(mockRecordAsync).toHaveBeenLastCalledWith({ maxDuration: 30, codec: "avc1" });
  });

  test.each([
    [{ uri: "1.mp4" }, { uri: "1.mp4", mimeType: "video/mp4" }],
    [{ uri: "1.mov" }, { uri: "1.mov", mimeType: "video/quicktime" }],
    [undefined, null],
  ])("the native result %j gives the clip %j", async (result, expected) => {
    mockRecordAsync.mockResolvedValueOnce(result);

    expect(await openCamera(VideoRecorder).camera.record(30)).toEqual(expected);
  });

  test("refuses a second clip during the first", async () => {
    const { camera } = openCamera(VideoRecorder);
    mockRecordAsync.mockReturnValueOnce(new Promise(() => {}));
    void camera.record(30);

    await expect(camera.record(30)).rejects.toThrow("already recording");
  });

  test("records again after a failure", async () => {
    const { camera } = openCamera(VideoRecorder);
    mockRecordAsync.mockRejectedValueOnce(new Error("Interrupted"));
    await expect(camera.record(30)).rejects.toThrow("Interrupted");

    await expect(camera.record(30)).resolves.toBeNull();
  });
});
