import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { SectionLabel } from "@/components/ui/SectionLabel";
import type { Formatters } from "@/lib/i18n/formatters";
import type { MessageSummary } from "@/lib/messages/storage";
import { colors, radii, spacing } from "@/theme";

import { MessageRow } from "./MessageRow";

interface MessageListItemProps {
  message: MessageSummary;
  /** When the messages above and below were sent. Undefined at the ends of the list. */
  previousSentAt: number | undefined;
  nextSentAt: number | undefined;
  formatters: Formatters;
}

/**
 * One message's slice of its day's card. A row finds the day's edges from its neighbours, so only
 * the rows on screen format a date, however long the list is.
 */
export function MessageListItem({
  message,
  previousSentAt,
  nextSentAt,
  formatters: { formatDay, formatClockTime },
}: MessageListItemProps): ReactNode {
  const day = formatDay(message.sentAt);
  const isFirst = previousSentAt === undefined || formatDay(previousSentAt) !== day;
  const isLast = nextSentAt === undefined || formatDay(nextSentAt) !== day;
  return (
    <View style={styles.item}>
      {isFirst && <SectionLabel>{day}</SectionLabel>}
      <View style={[styles.slice, isFirst && styles.firstSlice, isLast && styles.lastSlice]}>
        {!isFirst && <View style={styles.divider} />}
        <MessageRow message={message} time={formatClockTime(message.sentAt)} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  item: { gap: spacing.xs },
  slice: {
    paddingHorizontal: spacing.md,
    borderLeftWidth: 1,
    borderRightWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.white,
  },
  firstSlice: { borderTopWidth: 1, borderTopLeftRadius: radii.lg, borderTopRightRadius: radii.lg },
  lastSlice: {
    marginBottom: spacing.sm,
    borderBottomWidth: 1,
    borderBottomLeftRadius: radii.lg,
    borderBottomRightRadius: radii.lg,
  },
  divider: { height: 1, backgroundColor: colors.border },
});
