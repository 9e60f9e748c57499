import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "@/components/ui/Button";
import { goBack } from "@/components/ui/goBack";
import { IconTile } from "@/components/ui/IconTile";
import { IllustratedState } from "@/components/ui/IllustratedState";
import { ListGroup } from "@/components/ui/ListGroup";
import { ListRow } from "@/components/ui/ListRow";
import { Screen } from "@/components/ui/Screen";
import { useFormatters } from "@/hooks/useFormatters";

interface PackageConfirmationProps {
  scannedAt: number;
  isDelivered: boolean;
  /** False when the screen shows a confirmation that existed already. */
  isNew: boolean;
}

export function PackageConfirmation({
  scannedAt,
  isDelivered,
  isNew,
}: PackageConfirmationProps): ReactNode {
  const { t } = useTranslation();
  const { formatDay, formatClockTime } = useFormatters();
  const delivery = isDelivered ? "delivered" : "waiting";
  return (
    <Screen
      title={t("station.package.title")}
      footer={<Button label={t("station.package.done")} onPress={goBack} />}
    >
      <IllustratedState
        scene="package"
        badge="success"
        title={t("station.package.confirmed")}
        message={t(isNew ? "station.package.confirmedNow" : "station.package.confirmedEarlier")}
      >
        <ListGroup>
          <ListRow
            title={t("station.package.scanned")}
            subtitle={`${formatDay(scannedAt)} · ${formatClockTime(scannedAt)}`}
            leading={<IconTile icon="scan" />}
          />
          <ListRow
            title={t(`station.package.${delivery}.title`)}
            subtitle={t(`station.package.${delivery}.message`)}
            leading={
              isDelivered ? (
                <IconTile icon="cloud-done-outline" tone="success" />
              ) : (
                <IconTile icon="time-outline" tone="warning" />
              )
            }
          />
        </ListGroup>
      </IllustratedState>
    </Screen>
  );
}
