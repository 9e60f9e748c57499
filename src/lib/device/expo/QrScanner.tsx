import { CameraView } from "expo-camera";
import type { ReactNode } from "react";

import type { QrScannerProps } from "../views";

export function QrScanner({ style, isTorchOn, onScan, onError }: QrScannerProps): ReactNode {
  return (
    <CameraView
      style={style}
      // Android scans in this mode only.
      mode="picture"
      mute
      enableTorch={isTorchOn}
      barcodeScannerSettings={{ barcodeTypes: ["qr"] }}
      onBarcodeScanned={({ data }) => onScan(data)}
      onMountError={({ message }) => onError(new Error(message))}
    />
  );
}
