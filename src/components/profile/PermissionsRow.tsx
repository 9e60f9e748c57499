import { router } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { IconTile } from "@/components/ui/IconTile";
import { ListRow } from "@/components/ui/ListRow";
import { StatusChip } from "@/components/ui/StatusChip";
import { useDeviceAccess } from "@/hooks/usePermissions";
import { listRequirements } from "@/lib/permissions/requirements";

export function PermissionsRow(): ReactNode {
  const { t } = useTranslation();
  const access = useDeviceAccess();
  const missingCount = access
    ? listRequirements(access).filter(({ problem }) => problem !== null).length
    : 0;
  return (
    <ListRow
      title={t("profile.permissions.title")}
      subtitle={t("profile.permissions.subtitle")}
      leading={<IconTile icon="shield-checkmark-outline" />}
      trailing={
        missingCount > 0 && (
          <StatusChip
            tone="danger"
            icon="alert-circle"
            label={t("profile.permissions.missing", { count: missingCount })}
          />
        )
      }
      onPress={() => router.push("/permissions")}
    />
  );
}
