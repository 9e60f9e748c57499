import { router } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { IconTile } from "@/components/ui/IconTile";
import { ListGroup } from "@/components/ui/ListGroup";
import { ListRow } from "@/components/ui/ListRow";
import { StatusChip } from "@/components/ui/StatusChip";
import { usePackageStatus } from "@/hooks/usePackage";

const STATE_CHIPS = {
  pending: { icon: "scan", tone: "warning" },
  refused: { icon: "alert-circle", tone: "danger" },
  confirmed: { icon: "checkmark-circle", tone: "success" },
} as const;

export function PackageTile(): ReactNode {
  const { t } = useTranslation();
  const { state } = usePackageStatus();
  const title = t("station.package.tile");
  const stateLabel = t(`station.package.states.${state}`);
  return (
    <ListGroup>
      <ListRow
        title={title}
        accessibilityLabel={`${title}, ${stateLabel}`}
        leading={<IconTile icon="cube-outline" />}
        trailing={<StatusChip label={stateLabel} {...STATE_CHIPS[state]} />}
        onPress={() => router.push("/package")}
      />
    </ListGroup>
  );
}
