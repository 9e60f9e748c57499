import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";

import { PackageConfirmation } from "@/components/station/PackageConfirmation";
import { PackageScanner } from "@/components/station/PackageScanner";
import { ScanFailure } from "@/components/station/ScanFailure";
import { LoadGate } from "@/components/ui/LoadGate";
import { Screen } from "@/components/ui/Screen";
import { usePackageScan, usePackageStatus } from "@/hooks/usePackage";
import { useLoadState } from "@/hooks/useSync";

export default function PackageScreen(): ReactNode {
  const { t } = useTranslation();
  const status = usePackageStatus();
  const { result, scan, reset } = usePackageScan();
  const [wasConfirmed] = useState(status.state === "confirmed");
  const [hasCameraFailed, setHasCameraFailed] = useState(false);
  const isLoaded = useLoadState("assignment") === "ready";

  if (!isLoaded) {
    return (
      <Screen title={t("station.package.title")}>
        <LoadGate resource="assignment">{null}</LoadGate>
      </Screen>
    );
  }
  if (status.state === "confirmed") {
    return <PackageConfirmation {...status} isNew={!wasConfirmed} />;
  }
  if (result === "wrongPackage" || result === "saveFailed") {
    return <ScanFailure reason={result} onRetry={reset} />;
  }
  // The phone accepted the scan by an outdated code, and the server has just refused it.
  if (result === "confirmed" && status.state === "refused") {
    return <ScanFailure reason="wrongPackage" onRetry={reset} />;
  }
  if (hasCameraFailed) {
    return <ScanFailure reason="cameraFailed" onRetry={() => setHasCameraFailed(false)} />;
  }
  return (
    <PackageScanner
      isRepeat={status.state === "refused"}
      onScan={scan}
      onError={() => setHasCameraFailed(true)}
    />
  );
}
