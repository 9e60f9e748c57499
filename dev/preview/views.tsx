import { type ReactNode, useState } from "react";
import { View } from "react-native";
import QRCode from "react-native-qrcode-svg";

import type {
  DeviceViews,
  PhotoCameraProps,
  QrScannerProps,
  VideoRecorderProps,
} from "@/lib/device/views";

import type { FakePhone } from "../fakePhone";
import { LessonVideo } from "./LessonVideo";
import { findSignedInLogin } from "./logins";
import { drawRecordScene } from "./recordSheet";
import { RoomScene } from "./RoomScene";

function getSceneClass(isTorchOn: boolean): string {
  return isTorchOn ? "camera-scene torch" : "camera-scene";
}

/** The fake phone's views, with a picture for each. */
export function createPreviewViews(phone: FakePhone): DeviceViews {
  const { camera, services } = phone.app;
  const fakeViews = services.views;

  function PhotoCamera(props: PhotoCameraProps): ReactNode {
    const [sceneUrl] = useState(() => drawRecordScene().toDataURL("image/jpeg"));
    return (
      <View style={props.style}>
        <img className={getSceneClass(props.isTorchOn)} src={sceneUrl} alt="" />
        <fakeViews.PhotoCamera {...props} />
      </View>
    );
  }

  /** A click on the label scans the signed-in observer's own package. */
  function QrScanner(props: QrScannerProps): ReactNode {
    const packageCode = findSignedInLogin(window.preview)?.packageCode ?? "UNKNOWN";
    return (
      <View style={props.style}>
        <div className={`${getSceneClass(props.isTorchOn)} package`} aria-hidden>
          <div className="package-label" onClick={() => camera.scan(packageCode)}>
            <QRCode value={packageCode} size={120} />
            Observer package
          </div>
        </div>
        <fakeViews.QrScanner {...props} />
      </View>
    );
  }

  function VideoRecorder(props: VideoRecorderProps): ReactNode {
    return (
      <View style={props.style}>
        <RoomScene />
        <fakeViews.VideoRecorder {...props} />
      </View>
    );
  }

  return {
    VideoRecorder,
    PhotoCamera,
    QrScanner,
    LessonPlayer: (props) => <LessonVideo phone={phone} {...props} />,
  };
}
