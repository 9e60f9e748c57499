import { router } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { IconTile } from "@/components/ui/IconTile";
import { ListRow } from "@/components/ui/ListRow";

export function PermissionsRow(): ReactNode {
  const { t } = useTranslation();
  return (
    <ListRow
      title={t("profile.permissions.title")}
      subtitle={t("profile.permissions.subtitle")}
      leading={<IconTile icon="shield-checkmark-outline" />}
      onPress={() => router.push("/permissions")}
    />
  );
}
