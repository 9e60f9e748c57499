import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { Icon, type IconName } from "@/components/ui/Icon";
import { Text } from "@/components/ui/Text";
import { useAnnouncement } from "@/hooks/useAnnouncement";
import { colors, radii, spacing } from "@/theme";

interface PlayerNoticeProps {
  icon: IconName;
  title: string;
  message: string;
  children?: ReactNode;
}

/** Shown instead of the player, to say why there is no video. */
export function PlayerNotice({ icon, title, message, children }: PlayerNoticeProps): ReactNode {
  useAnnouncement(title);
  return (
    <View style={styles.notice}>
      <Icon name={icon} size={40} color={colors.accentLight} />
      <View style={styles.text}>
        <Text role="heading" variant="heading" color={colors.white} isCentered>
          {title}
        </Text>
        <Text variant="label" weight="regular" color={colors.border} isCentered>
          {message}
        </Text>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    minHeight: 260,
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.md,
    padding: spacing.xl,
    borderRadius: radii.xl,
    backgroundColor: colors.navy,
  },
  text: { gap: spacing.xxs },
});
