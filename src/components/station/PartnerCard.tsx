import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Avatar } from "@/components/ui/Avatar";
import { Banner } from "@/components/ui/Banner";
import { Card } from "@/components/ui/Card";
import { IconButton } from "@/components/ui/IconButton";
import { IconTile } from "@/components/ui/IconTile";
import { ListGroup } from "@/components/ui/ListGroup";
import { ListRow } from "@/components/ui/ListRow";
import { Text } from "@/components/ui/Text";
import type { Assignment } from "@/lib/assignment/assignment";
import { getVisibleDigits } from "@/lib/station/phone";
import { useServices } from "@/stores/runtime";
import { spacing } from "@/theme";

export function PartnerCard({ partner }: { partner: Assignment["partner"] }): ReactNode {
  const { t } = useTranslation();
  const { telephony } = useServices();
  const [hasCallFailed, setHasCallFailed] = useState(false);

  if (!partner) {
    return (
      <ListGroup>
        <ListRow
          title={t("station.partner.noneTitle")}
          subtitle={t("station.partner.noneMessage")}
          leading={<IconTile isRound icon="people-outline" tone="neutral" />}
        />
      </ListGroup>
    );
  }

  const { fullName: name, phone } = partner;
  const digits = getVisibleDigits(phone);

  function callPartner(): void {
    setHasCallFailed(false);
    telephony.openDialer(phone).catch(() => setHasCallFailed(true));
  }

  return (
    <>
      <Card style={styles.card}>
        <Avatar name={name} />
        <View
          accessible
          role="group"
          aria-label={t("station.partner.spoken", { name, digits })}
          style={styles.text}
        >
          <Text variant="label">{name}</Text>
          <Text variant="caption" isMuted>
            {t("station.partner.masked", { digits })}
          </Text>
        </View>
        <IconButton
          icon="call"
          variant="primary"
          label={t("station.partner.call", { name })}
          onPress={callPartner}
        />
      </Card>
      {hasCallFailed && (
        <Banner isAlert tone="warning" icon="call" title={t("station.partner.callFailed")} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.sm,
    paddingVertical: spacing.sm,
  },
  text: { flex: 1, gap: 2 },
});
