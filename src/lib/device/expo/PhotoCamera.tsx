import { CameraView } from "expo-camera";
import { type ReactNode, useRef } from "react";

import type { PhotoCameraProps } from "../views";

export function PhotoCamera({ style, isTorchOn, onReady, onError }: PhotoCameraProps): ReactNode {
  const camera = useRef<CameraView>(null);

  async function takePhoto(): Promise<string> {
    if (!camera.current) throw new Error("The camera view is unmounted");
    // With `exif` or `skipProcessing`, Android leaves the pixels unrotated.
    return (await camera.current.takePictureAsync()).uri;
  }

  return (
    <CameraView
      ref={camera}
      style={style}
      mode="picture"
      mute
      enableTorch={isTorchOn}
      onCameraReady={() => onReady({ takePhoto })}
      onMountError={({ message }) => onError(new Error(message))}
    />
  );
}
