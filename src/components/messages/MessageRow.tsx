import { router } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Text } from "@/components/ui/Text";
import { Touchable } from "@/components/ui/Touchable";
import type { MessageSummary } from "@/lib/messages/storage";
import { colors, radii, spacing } from "@/theme";

import { SenderIcon } from "./SenderIcon";

export function MessageRow({
  message,
  time,
}: {
  message: MessageSummary;
  time: string;
}): ReactNode {
  const { t } = useTranslation();
  const isUnread = message.readAt === null;
  const sender = t(`messages.senders.${message.sender}`);
  const state = t(isUnread ? "messages.unread" : "messages.read");
  return (
    <Touchable
      aria-label={[message.title, state, sender, time].join(", ")}
      onPress={() =>
        router.push({ pathname: "/message/[messageId]", params: { messageId: message.id } })
      }
      style={styles.row}
    >
      <SenderIcon sender={message.sender} />
      <View style={styles.content}>
        <View style={styles.line}>
          <Text variant="caption" isMuted style={styles.sender}>
            {sender}
          </Text>
          <View style={styles.status}>
            {isUnread && (
              <View style={styles.marker}>
                <View style={styles.dot} />
                <Text variant="caption" weight="semibold" color={colors.primary}>
                  {t("messages.new")}
                </Text>
              </View>
            )}
            <Text variant="caption" isMuted isTabular>
              {time}
            </Text>
          </View>
        </View>
        <Text variant="label" weight={isUnread ? "bold" : "medium"}>
          {message.title}
        </Text>
        <Text variant="caption" isMuted numberOfLines={2}>
          {message.excerpt.replace(/\s+/g, " ")}
        </Text>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", gap: spacing.sm, paddingVertical: 14 },
  content: { flex: 1, gap: 2 },
  line: { flexDirection: "row", flexWrap: "wrap", columnGap: spacing.xs },
  sender: { flexGrow: 1 },
  status: { flexDirection: "row", gap: spacing.xs },
  marker: { flexDirection: "row", alignItems: "center", gap: spacing.xxs },
  dot: { width: 8, height: 8, borderRadius: radii.pill, backgroundColor: colors.primary },
});
