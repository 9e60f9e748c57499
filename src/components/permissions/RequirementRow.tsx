import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "@/components/ui/Button";
import type { IconName } from "@/components/ui/Icon";
import { IconTile } from "@/components/ui/IconTile";
import { ListRow } from "@/components/ui/ListRow";
import { StatusChip } from "@/components/ui/StatusChip";
import type { Requirement, RequirementName } from "@/lib/permissions/requirements";

const ICONS: Record<RequirementName, IconName> = {
  location: "location-outline",
  microphone: "mic-outline",
  camera: "camera-outline",
  notifications: "notifications-outline",
};

interface RequirementRowProps {
  requirement: Requirement;
  /** The one row whose button is the screen's primary action. */
  isNext: boolean;
  onRequest(): void;
}

export function RequirementRow({ requirement, isNext, onRequest }: RequirementRowProps): ReactNode {
  const { t } = useTranslation();
  const { problem, prompt } = requirement;
  const { title, name, purpose } = t(`permissions.requirements.${requirement.name}`, {
    returnObjects: true,
  });
  const tile = <IconTile icon={ICONS[requirement.name]} tone={problem ? "danger" : "teal"} />;

  if (problem === null) {
    const chip = (
      <StatusChip tone="success" icon="checkmark-circle" label={t("permissions.granted")} />
    );
    return <ListRow leading={tile} title={title} subtitle={purpose} trailing={chip} />;
  }

  const reason = problem === "denied" ? purpose : t(`permissions.problems.${problem}`);
  const action = prompt ? "allow" : "settings";
  return (
    <ListRow
      leading={tile}
      title={title}
      subtitle={t("permissions.missing", { reason })}
      trailing={
        <Button
          size="small"
          variant={isNext ? "primary" : "secondary"}
          label={t(`permissions.${action}`)}
          accessibilityLabel={t(`permissions.${action}Label`, { name })}
          onPress={onRequest}
        />
      }
    />
  );
}
