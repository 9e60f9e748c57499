import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Button } from "@/components/ui/Button";
import { Card } from "@/components/ui/Card";
import { Countdown } from "@/components/ui/Countdown";
import { StatusChip } from "@/components/ui/StatusChip";
import { Text } from "@/components/ui/Text";
import { useFormatters } from "@/hooks/useFormatters";
import { getGraceEnd } from "@/lib/forms/windows";
import type { DueState, ReportEntry } from "@/lib/reports/entries";
import { colors, spacing, tones } from "@/theme";

import { openEntry } from "./navigation";
import { ProgressMeter } from "./ProgressMeter";

const TEXT_KEYS = {
  upcoming: { countdown: "reports.opensIn", action: "reports.home.preview" },
  open: { countdown: "reports.closesIn", action: "reports.home.start" },
  draft: { countdown: "reports.closesIn", action: "reports.home.continue" },
  grace: { countdown: "reports.sendWithin", action: "reports.home.review" },
} as const;

interface WindowCardProps {
  entry: ReportEntry;
  state: DueState;
  otherDueCount: number;
}

export function WindowCard({ entry, state, otherDueCount }: WindowCardProps): ReactNode {
  const { t } = useTranslation();
  const { formatTimeRange } = useFormatters();
  const { form } = entry;
  const endTimes = {
    upcoming: form.opensAt,
    open: form.closesAt,
    draft: form.closesAt,
    grace: getGraceEnd(form),
  };
  const color = state === "grace" ? tones.warning.foreground : colors.primary;

  return (
    <Card variant="raised" style={styles.card}>
      <View style={styles.header}>
        <Text variant="overline" color={state === "upcoming" ? colors.textMuted : color}>
          {t(`reports.home.${state}`)}
        </Text>
        <StatusChip
          icon="time-outline"
          tone="neutral"
          label={formatTimeRange(form.opensAt, form.closesAt)}
        />
      </View>
      <Text role="heading" variant="heading">
        {form.title}
      </Text>
      <Countdown label={t(TEXT_KEYS[state].countdown)} endTime={endTimes[state]} color={color} />
      {entry.kind === "draft" && (
        <View style={styles.progress}>
          <Text variant="caption" isMuted>
            {t("reports.progress", { ...entry.progress })}
          </Text>
          <ProgressMeter progress={entry.progress} />
        </View>
      )}
      <Button
        size="medium"
        variant={state === "upcoming" ? "secondary" : "primary"}
        label={t(TEXT_KEYS[state].action)}
        onPress={() => openEntry(entry)}
      />
      {otherDueCount > 0 && (
        <Text variant="caption" isMuted isCentered>
          {t("reports.home.alsoOpen", { count: otherDueCount })}
        </Text>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.xs },
  header: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
    gap: spacing.xs,
  },
  progress: { gap: spacing.xxs, marginBottom: spacing.xxs },
});
