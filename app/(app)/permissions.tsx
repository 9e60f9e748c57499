import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { PermissionsCheck } from "@/components/permissions/PermissionsCheck";
import { Button } from "@/components/ui/Button";
import { goBack } from "@/components/ui/goBack";
import { Screen } from "@/components/ui/Screen";
import { Skeleton } from "@/components/ui/Skeleton";
import { useDeviceAccess } from "@/hooks/usePermissions";
import { listRequirements } from "@/lib/permissions/requirements";

export default function PermissionsRoute(): ReactNode {
  const { t } = useTranslation();
  const isFirstRun = useLocalSearchParams<{ isFirstRun?: string }>().isFirstRun === "true";
  const access = useDeviceAccess();
  const isReady = access !== null && listRequirements(access).every(({ problem }) => !problem);
  const readyLabel = t(isFirstRun ? "permissions.continue" : "permissions.done");

  return (
    <Screen
      title={t("permissions.title")}
      hasBackButton={!isFirstRun}
      footer={
        <Button
          variant={isReady ? "primary" : "secondary"}
          label={isReady ? readyLabel : t("permissions.skip")}
          onPress={goBack}
        />
      }
    >
      {access ? <PermissionsCheck access={access} /> : <Skeleton />}
    </Screen>
  );
}
