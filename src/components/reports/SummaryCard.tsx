import type { TFunction } from "i18next";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { Card } from "@/components/ui/Card";
import { Illustration } from "@/components/ui/illustrations/Illustration";
import { Text } from "@/components/ui/Text";
import type { Overview } from "@/lib/reports/overview";
import { spacing } from "@/theme";

import { openReports } from "./navigation";

interface Summary {
  title: string;
  message: string;
  badge?: "success" | "waiting";
}

function describeOverview(t: TFunction, overview: Overview): Summary {
  const { formCount, sentCount, missedCount, waitingCount, isAllDelivered } = overview;
  if (formCount === 0) {
    return { title: t("reports.list.emptyTitle"), message: t("reports.list.emptyMessage") };
  }
  if (isAllDelivered) {
    const message = t("reports.home.allSentMessage");
    return { title: t("reports.home.allSent"), message, badge: "success" };
  }
  const counts = [
    t("reports.list.sentCount", { sentCount, formCount }),
    missedCount > 0 && t("reports.home.missed", { count: missedCount }),
    waitingCount > 0 && t("reports.home.waiting", { count: waitingCount }),
  ];
  return {
    title: t("reports.home.noneLeft"),
    message: counts.filter(Boolean).join(" · "),
    badge: waitingCount > 0 ? "waiting" : undefined,
  };
}

/** Replaces the next report when there is none. */
export function SummaryCard({ overview }: { overview: Overview }): ReactNode {
  const { t } = useTranslation();
  const { title, message, badge } = describeOverview(t, overview);
  return (
    <Card variant="raised" onPress={openReports} style={styles.card}>
      <Illustration scene="ballotBox" badge={badge} width={112} />
      <Text variant="heading" isCentered>
        {title}
      </Text>
      <Text variant="label" weight="regular" isMuted isCentered>
        {message}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({ card: { alignItems: "center", gap: spacing.xxs } });
