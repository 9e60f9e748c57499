import { Fragment, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Card } from "@/components/ui/Card";
import { Icon } from "@/components/ui/Icon";
import { IconTile } from "@/components/ui/IconTile";
import { ListGroup } from "@/components/ui/ListGroup";
import { ListRow } from "@/components/ui/ListRow";
import { Text } from "@/components/ui/Text";
import { useFormatters } from "@/hooks/useFormatters";
import { useHasLargeText } from "@/hooks/useHasLargeText";
import type { ScheduleEntry } from "@/lib/station/schedule";
import { colors, spacing } from "@/theme";

const STATE_ICONS = {
  past: { name: "ellipse", color: colors.borderStrong },
  next: { name: "radio-button-on", color: colors.primary },
  later: { name: "ellipse-outline", color: colors.inputBorder },
} as const;

function ScheduleRow({ entry, time }: { entry: ScheduleEntry; time: string }): ReactNode {
  const { t } = useTranslation();
  const isStacked = useHasLargeText();
  const { state, title, note } = entry;
  const label = [time, title, note, t(`station.schedule.states.${state}`)];
  return (
    <View
      accessible
      role="group"
      aria-label={label.filter(Boolean).join(", ")}
      style={!isStacked && styles.row}
    >
      <View style={styles.marker}>
        <Text
          variant="label"
          color={state === "next" ? colors.primary : colors.textMuted}
          isTabular
        >
          {time}
        </Text>
        <Icon {...STATE_ICONS[state]} />
      </View>
      <View style={[styles.text, !isStacked && styles.inlineText]}>
        <Text variant="label" weight={state === "next" ? "bold" : "medium"}>
          {title}
        </Text>
        {note ? (
          <Text variant="caption" isMuted>
            {note}
          </Text>
        ) : null}
      </View>
    </View>
  );
}

export function ScheduleCard({ entries }: { entries: ScheduleEntry[] }): ReactNode {
  const { t } = useTranslation();
  const { formatDay, formatClockTime } = useFormatters();

  if (entries.length === 0) {
    return (
      <ListGroup>
        <ListRow
          title={t("station.schedule.noneTitle")}
          subtitle={t("station.schedule.noneMessage")}
          leading={<IconTile isRound icon="calendar-outline" tone="neutral" />}
        />
      </ListGroup>
    );
  }

  const days = entries.map(({ at }) => formatDay(at));
  const isOnlyToday = days.every((day) => day === t("common.today"));
  return (
    <Card style={styles.card}>
      {entries.map((entry, index) => (
        <Fragment key={entry.id}>
          {!isOnlyToday && days[index] !== days[index - 1] && (
            <Text role="heading" variant="caption" weight="semibold">
              {days[index]}
            </Text>
          )}
          <ScheduleRow entry={entry} time={formatClockTime(entry.at)} />
        </Fragment>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm },
  row: { flexDirection: "row", alignItems: "flex-start", gap: spacing.sm },
  marker: { flexDirection: "row", alignItems: "center", gap: spacing.sm },
  text: { gap: 2 },
  inlineText: { flex: 1 },
});
