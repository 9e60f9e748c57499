import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "@/components/ui/Button";
import { IllustratedState } from "@/components/ui/IllustratedState";
import { Screen } from "@/components/ui/Screen";

interface ScanFailureProps {
  reason: "wrongPackage" | "saveFailed" | "cameraFailed";
  onRetry(): void;
}

export function ScanFailure({ reason, onRetry }: ScanFailureProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen
      title={t("station.package.title")}
      footer={<Button label={t("station.package.scanAgain")} icon="scan" onPress={onRetry} />}
    >
      <IllustratedState
        scene={reason === "cameraFailed" ? "camera" : "package"}
        badge="failure"
        title={t(`station.package.${reason}.title`)}
        message={t(`station.package.${reason}.message`)}
      />
    </Screen>
  );
}
