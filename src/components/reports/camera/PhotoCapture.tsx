import { type ReactNode, useEffect, useState } from "react";
import { useTranslation } from "react-i18next";
import { ActivityIndicator, StyleSheet, View } from "react-native";

import { Button } from "@/components/ui/Button";
import { CameraFrame } from "@/components/ui/CameraFrame";
import { IllustratedState } from "@/components/ui/IllustratedState";
import { Screen } from "@/components/ui/Screen";
import { Touchable } from "@/components/ui/Touchable";
import { useCameraAccess } from "@/hooks/useCameraAccess";
import { useCameraPermission } from "@/hooks/usePermissions";
import type { PhotoCamera, PhotoCameraProps } from "@/lib/device/views";
import { logError } from "@/lib/log";
import type { CapturedPhoto } from "@/lib/reports/photos";
import { useReportEditor } from "@/stores/reportEditor";
import { useServices } from "@/stores/runtime";
import { useObserver } from "@/stores/session";
import { colors, radii, spacing } from "@/theme";

interface ViewfinderProps extends Pick<PhotoCameraProps, "isTorchOn" | "onError"> {
  /** Receives the camera once it is ready, and null when it is released. */
  onCameraChange(camera: PhotoCamera | null): void;
}

function Viewfinder({ onCameraChange, ...cameraProps }: ViewfinderProps): ReactNode {
  const { PhotoCamera: CameraView } = useServices().views;
  useEffect(() => () => onCameraChange(null), [onCameraChange]);
  return <CameraView {...cameraProps} onReady={onCameraChange} style={styles.camera} />;
}

interface PhotoCaptureProps {
  fieldId: string;
  onCapture(photo: CapturedPhoto): void;
}

export function PhotoCapture({ fieldId, onCapture }: PhotoCaptureProps): ReactNode {
  const { t } = useTranslation();
  const { serverClock, services } = useObserver();
  const field = useReportEditor().definition.fields.find(({ id }) => id === fieldId);
  const cameraPermission = useCameraPermission();
  const canMountCamera = useCameraAccess();
  const [camera, setCamera] = useState<PhotoCamera | null>(null);
  const [status, setStatus] = useState<"idle" | "taking" | "failed">("idle");

  function showFailure(error: unknown): void {
    logError(`Using the camera for fieldId=${fieldId}`, error);
    setStatus("failed");
  }

  function takePhoto(): void {
    const takenAt = serverClock.getTime();
    setStatus("taking");
    services.playHaptic("impact");
    camera?.takePhoto().then((uri) => onCapture({ uri, takenAt }), showFailure);
  }

  if (status === "failed") {
    return (
      <Screen
        title={t("reports.camera.title")}
        footer={
          <Button label={t("common.retry")} icon="refresh" onPress={() => setStatus("idle")} />
        }
      >
        <IllustratedState
          scene="camera"
          badge="failure"
          title={t("reports.camera.failedTitle")}
          message={t("reports.camera.failedMessage")}
        />
      </Screen>
    );
  }

  const isBusy = camera === null || status === "taking";
  return (
    <CameraFrame
      {...cameraPermission}
      title={t("reports.camera.title")}
      hint={field?.helpText ?? field?.label ?? ""}
      deniedMessage={t("reports.camera.deniedMessage")}
      renderCamera={(isTorchOn) =>
        canMountCamera && (
          <Viewfinder isTorchOn={isTorchOn} onCameraChange={setCamera} onError={showFailure} />
        )
      }
      control={
        <Touchable
          aria-label={t("reports.camera.shutter")}
          disabled={isBusy}
          onPress={takePhoto}
          style={styles.shutterRing}
        >
          <View style={styles.shutter}>
            {isBusy && <ActivityIndicator aria-hidden color={colors.navy} />}
          </View>
        </Touchable>
      }
    />
  );
}

const styles = StyleSheet.create({
  camera: { flex: 1 },
  shutterRing: {
    padding: spacing.xxs,
    borderRadius: radii.pill,
    borderWidth: 3,
    borderColor: colors.white,
  },
  shutter: {
    width: 60,
    height: 60,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radii.pill,
    backgroundColor: colors.white,
  },
});
