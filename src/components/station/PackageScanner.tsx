import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { CameraFrame } from "@/components/ui/CameraFrame";
import { useCameraAccess } from "@/hooks/useCameraAccess";
import { useCameraPermission } from "@/hooks/usePermissions";
import { useServices } from "@/stores/runtime";

import { ScanGuide } from "./ScanGuide";

interface PackageScannerProps {
  /** The server refused an earlier scan. */
  isRepeat: boolean;
  onScan(payload: string): void;
  onError(): void;
}

export function PackageScanner({ isRepeat, onScan, onError }: PackageScannerProps): ReactNode {
  const { t } = useTranslation();
  const { QrScanner } = useServices().views;
  const cameraPermission = useCameraPermission();
  const canMountCamera = useCameraAccess();
  return (
    <CameraFrame
      {...cameraPermission}
      title={t("station.package.title")}
      hint={t(isRepeat ? "station.package.refusedHint" : "station.package.hint")}
      deniedMessage={t("station.package.cameraDenied")}
      renderCamera={(isTorchOn) => (
        <>
          {canMountCamera && (
            <QrScanner
              isTorchOn={isTorchOn}
              onScan={onScan}
              onError={onError}
              style={styles.camera}
            />
          )}
          <ScanGuide />
        </>
      )}
    />
  );
}

const styles = StyleSheet.create({ camera: { flex: 1 } });
