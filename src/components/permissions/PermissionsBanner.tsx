import { router } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Banner } from "@/components/ui/Banner";
import { useDeviceAccess } from "@/hooks/usePermissions";
import { listRequirements } from "@/lib/permissions/requirements";

export function PermissionsBanner(): ReactNode {
  const { t } = useTranslation();
  const access = useDeviceAccess();
  const missingNames = (access ? listRequirements(access) : [])
    .filter(({ problem }) => problem !== null)
    .map(({ name }) => t(`permissions.requirements.${name}.name`));
  if (missingNames.length === 0) return null;

  return (
    <Banner
      tone="sos"
      icon="warning"
      title={t("permissions.banner", { names: missingNames.join(", ") })}
      onPress={() => router.push("/permissions")}
    />
  );
}
