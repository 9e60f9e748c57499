import type { BottomTabBarProps } from "expo-router/js-tabs";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { useUnreadCount } from "@/hooks/useMessages";
import { colors, radii, shadows, spacing } from "@/theme";

import { TabButton } from "./TabButton";

export const TABS = [
  { routeName: "index", labelKey: "home", icon: "home" },
  { routeName: "reports", labelKey: "reports", icon: "document-text" },
  { routeName: "training", labelKey: "training", icon: "school" },
  { routeName: "messages", labelKey: "messages", icon: "chatbubbles" },
  { routeName: "station", labelKey: "station", icon: "location" },
] as const;

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactNode {
  const { t } = useTranslation();
  const unreadCount = useUnreadCount();
  const selectedRouteName = state.routes[state.index]?.name;
  return (
    <View style={styles.backdrop}>
      <View
        role="tablist"
        style={[styles.bar, { paddingBottom: Math.max(insets.bottom, spacing.xxs) }]}
      >
        {TABS.map(({ routeName, labelKey, icon }) => (
          <TabButton
            key={routeName}
            label={t(`common.tabs.${labelKey}`)}
            icon={routeName === selectedRouteName ? icon : `${icon}-outline`}
            isSelected={routeName === selectedRouteName}
            unreadCount={routeName === "messages" ? unreadCount : 0}
            onPress={() => navigation.navigate(routeName)}
          />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  // Without it, the navigator's grey shows behind the rounded corners.
  backdrop: { backgroundColor: colors.white },
  bar: {
    flexDirection: "row",
    paddingHorizontal: spacing.xxs,
    borderTopLeftRadius: radii.xl,
    borderTopRightRadius: radii.xl,
    borderWidth: 1,
    borderBottomWidth: 0,
    borderColor: colors.borderHighlight,
    backgroundColor: colors.white,
    boxShadow: shadows.bar,
  },
});
