import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Card } from "@/components/ui/Card";
import { Text } from "@/components/ui/Text";
import type { Formatters } from "@/lib/i18n/formatters";
import { getEntryState, isActionable, type ReportEntry } from "@/lib/reports/entries";
import { spacing } from "@/theme";

import { openEntry } from "../navigation";
import { ProgressMeter } from "../ProgressMeter";
import { StateChip } from "../StateChip";
import { describeEntry } from "./entryDetails";

interface ReportCardProps {
  entry: ReportEntry;
  now: number;
  formatters: Formatters;
}

export function ReportCard({ entry, now, formatters }: ReportCardProps): ReactNode {
  const { t } = useTranslation();
  const { form } = entry;
  const state = getEntryState(entry, now);
  const chipState = form.isRepeatable && state === "missed" ? "notSent" : state;
  const details = describeEntry(entry, now, { t, ...formatters });
  const times =
    form.isRepeatable && entry.kind !== "unstarted"
      ? t("reports.details.started", { moment: formatters.formatMoment(entry.report.startedAt) })
      : formatters.formatTimeRange(form.opensAt, form.closesAt);

  return (
    <Card
      variant={isActionable(state) ? "active" : "plain"}
      accessibilityLabel={[form.title, t(`reports.states.${chipState}`), times, details].join(", ")}
      onPress={() => openEntry(entry)}
      style={styles.card}
    >
      <View style={styles.header}>
        <Text variant="caption" weight="semibold" isMuted isTabular>
          {times}
        </Text>
        <StateChip state={chipState} />
      </View>
      <Text weight="semibold">{form.title}</Text>
      <Text variant="caption" isMuted>
        {details}
      </Text>
      {entry.kind === "draft" && state === "draft" && (
        <View aria-hidden style={styles.progress}>
          <ProgressMeter progress={entry.progress} />
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: spacing.sm },
  header: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
    gap: spacing.xxs,
    marginBottom: spacing.xxs,
  },
  progress: { marginTop: spacing.xs, marginBottom: spacing.xxs },
});
