import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import Animated, { useAnimatedStyle, withTiming } from "react-native-reanimated";

import { Icon, type IconName } from "@/components/ui/Icon";
import { Text } from "@/components/ui/Text";
import { Touchable } from "@/components/ui/Touchable";
import { colors, radii, spacing } from "@/theme";

const MAX_BADGE_COUNT = 99;

interface TabButtonProps {
  label: string;
  icon: IconName;
  isSelected: boolean;
  unreadCount: number;
  onPress(): void;
}

export function TabButton({
  label,
  icon,
  isSelected,
  unreadCount,
  onPress,
}: TabButtonProps): ReactNode {
  const { t } = useTranslation();
  const pillStyle = useAnimatedStyle(() => ({
    transform: [{ scaleX: withTiming(isSelected ? 1 : 0.6, { duration: 180 }) }],
  }));

  return (
    <Touchable
      role="tab"
      aria-selected={isSelected}
      aria-label={unreadCount > 0 ? t("common.tabs.unread", { label, count: unreadCount }) : label}
      // Five labels cannot grow side by side, so iOS enlarges one on a long press.
      accessibilityShowsLargeContentViewer
      accessibilityLargeContentTitle={label}
      onPress={onPress}
      style={styles.tab}
    >
      <View style={styles.iconArea}>
        <Animated.View style={[styles.pill, isSelected && styles.selectedPill, pillStyle]} />
        <Icon name={icon} size={21} color={isSelected ? colors.white : colors.textMuted} />
        {unreadCount > 0 && (
          <View style={styles.badge}>
            <Text allowFontScaling={false} weight="bold" color={colors.white} style={styles.count}>
              {unreadCount > MAX_BADGE_COUNT ? `${MAX_BADGE_COUNT}+` : unreadCount}
            </Text>
          </View>
        )}
      </View>
      <Text
        weight={isSelected ? "semibold" : "medium"}
        color={isSelected ? colors.primary : colors.textMuted}
        numberOfLines={1}
        adjustsFontSizeToFit
        maxFontSizeMultiplier={1.15}
        style={styles.label}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tab: {
    flex: 1,
    alignItems: "center",
    gap: 2,
    paddingTop: spacing.xs,
    paddingBottom: spacing.xxs,
  },
  iconArea: { width: 48, height: 32, alignItems: "center", justifyContent: "center" },
  pill: { position: "absolute", inset: 0, borderRadius: radii.pill },
  selectedPill: { backgroundColor: colors.primary },
  badge: {
    position: "absolute",
    top: -5,
    left: 28,
    minWidth: 20,
    alignItems: "center",
    paddingHorizontal: spacing.xxs,
    borderRadius: radii.pill,
    borderWidth: 1.5,
    borderColor: colors.white,
    backgroundColor: colors.danger,
  },
  count: { fontSize: 11, lineHeight: 17 },
  label: { fontSize: 11, lineHeight: 16 },
});
