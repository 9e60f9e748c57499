import { useEffect, useRef } from "react";

import type { DeviceViews } from "@/lib/device/views";

import type { CameraPurpose, CameraSession, FakeCamera } from "./camera";
import type { FakePlayer } from "./player";

/** Calls `mount` once, with a getter of the latest props, as a native view sees them. */
function useNativeView<Props>(props: Props, mount: (getProps: () => Props) => () => void): null {
  const latestProps = useRef(props);
  const firstMount = useRef(mount);
  useEffect(() => {
    latestProps.current = props;
  });
  useEffect(() => firstMount.current(() => latestProps.current), []);
  return null;
}

interface CameraCallbacks {
  onError(error: Error): void;
  onReady?(session: CameraSession): void;
  onScan?(payload: string): void;
}

/** Views that draw nothing. The preview draws its pictures around them. */
export function createFakeViews(camera: FakeCamera, player: FakePlayer): DeviceViews {
  function openCamera(purpose: CameraPurpose, getProps: () => CameraCallbacks): () => void {
    let session: CameraSession;
    try {
      const onScan = (payload: string): void => getProps().onScan?.(payload);
      session = camera.open(purpose, purpose === "qr" ? onScan : undefined);
    } catch (cause) {
      getProps().onError(new Error("Cannot open the camera", { cause }));
      return () => {};
    }
    getProps().onReady?.(session);
    return session.close;
  }

  return {
    PhotoCamera: (props) => useNativeView(props, (getProps) => openCamera("photo", getProps)),
    QrScanner: (props) => useNativeView(props, (getProps) => openCamera("qr", getProps)),
    VideoRecorder: (props) => useNativeView(props, (getProps) => openCamera("video", getProps)),
    LessonPlayer: (props) =>
      useNativeView(props, (getProps) =>
        player.open({
          ...props,
          onReady: (playback) => getProps().onReady(playback),
          onProgress: (positionSec) => getProps().onProgress(positionSec),
          onStatusChange: (status) => getProps().onStatusChange(status),
        }),
      ),
  };
}
