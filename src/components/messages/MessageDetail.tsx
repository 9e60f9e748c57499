import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Card } from "@/components/ui/Card";
import { InlineIcon } from "@/components/ui/InlineIcon";
import { Text } from "@/components/ui/Text";
import { Title } from "@/components/ui/Title";
import { useFormatters } from "@/hooks/useFormatters";
import type { Message } from "@/lib/messages/storage";
import { colors, spacing } from "@/theme";

import { SenderIcon } from "./SenderIcon";

export function MessageDetail({ message }: { message: Message }): ReactNode {
  const { t } = useTranslation();
  const { formatDay, formatClockTime, formatTime } = useFormatters();
  const { sender, title, body, sentAt, readAt } = message;
  return (
    <>
      <Card variant="raised" style={styles.card}>
        <View accessible style={styles.sender}>
          <SenderIcon sender={sender} />
          <View style={styles.senderText}>
            <Text variant="label">{t(`messages.senders.${sender}`)}</Text>
            <Text variant="caption" isMuted>
              {`${formatDay(sentAt)} · ${formatClockTime(sentAt)}`}
            </Text>
          </View>
        </View>
        <View style={styles.content}>
          <Title selectable>{title}</Title>
          <Text selectable>{body}</Text>
        </View>
      </Card>
      {readAt !== null && (
        <View style={styles.readMark}>
          <InlineIcon name="checkmark-done" size={16} color={colors.primary} />
          <Text variant="caption" isMuted>
            {t("messages.readAt", { time: formatTime(readAt) })}
          </Text>
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  card: { padding: spacing.lg, gap: spacing.md },
  sender: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.sm,
    paddingBottom: spacing.md,
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
  },
  senderText: { flex: 1, gap: 2 },
  content: { gap: spacing.sm },
  readMark: { flexDirection: "row", alignItems: "center", alignSelf: "center", gap: spacing.xxs },
});
