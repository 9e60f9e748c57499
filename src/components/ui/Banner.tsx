import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { useAnnouncement } from "@/hooks/useAnnouncement";
import { colors, radii, sizes, spacing, type Tone, tones } from "@/theme";

import { Icon, type IconName } from "./Icon";
import { InlineIcon } from "./InlineIcon";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

const BANNER_TONES = { ...tones, sos: { foreground: colors.white, background: colors.danger } };

interface BannerProps {
  /** `sos` is solid red. */
  tone: Tone | "sos";
  icon: IconName;
  title: string;
  message?: string;
  /** Has screen readers speak the banner when it appears. */
  isAlert?: boolean;
  onPress?(): void;
  /** For a press that opens no screen. It replaces the chevron. */
  action?: { icon: IconName; hint: string };
}

export function Banner({
  tone,
  icon,
  title,
  message,
  isAlert,
  onPress,
  action,
}: BannerProps): ReactNode {
  useAnnouncement(isAlert ? [title, message].join(" ").trim() : null);
  const { foreground, background } = BANNER_TONES[tone];
  const style = [styles.banner, { backgroundColor: background }];
  const content = (
    <>
      <View style={Boolean(message) && styles.topIcon}>
        <InlineIcon name={icon} color={foreground} />
      </View>
      <View style={styles.text}>
        <Text variant="label" color={foreground} style={styles.title}>
          {title}
        </Text>
        {message ? (
          <Text variant="caption" color={foreground}>
            {message}
          </Text>
        ) : null}
      </View>
    </>
  );

  if (!onPress) {
    return (
      <View accessible role={isAlert ? "alert" : undefined} style={style}>
        {content}
      </View>
    );
  }
  return (
    <Touchable
      accessibilityHint={action?.hint}
      onPress={() => onPress()}
      style={[style, styles.pressable]}
    >
      {content}
      <Icon name={action?.icon ?? "chevron-forward"} size={18} color={foreground} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  banner: {
    alignSelf: "stretch",
    flexDirection: "row",
    alignItems: "center",
    gap: 10,
    paddingHorizontal: 14,
    paddingVertical: 10,
    borderRadius: radii.sm,
  },
  pressable: { minHeight: sizes.touchTarget },
  topIcon: { alignSelf: "flex-start" },
  text: { flex: 1, gap: spacing.xxs / 2 },
  title: { fontSize: 14 },
});
