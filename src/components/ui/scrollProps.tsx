import { RefreshControl, type ScrollViewProps } from "react-native";

import { colors, spacing } from "@/theme";

/** What `useRefresh` returns. */
export interface Refresh {
  isRefreshing: boolean;
  refresh(): void;
}

/** Returns the padding, keyboard behaviour and pull to refresh that all scrolling screens share. */
export function getScrollProps(refresh: Refresh | undefined, gap: number): ScrollViewProps {
  return {
    contentContainerStyle: { flexGrow: 1, gap, padding: spacing.md, paddingTop: spacing.xxs },
    keyboardShouldPersistTaps: "handled",
    refreshControl: refresh && (
      <RefreshControl
        refreshing={refresh.isRefreshing}
        onRefresh={refresh.refresh}
        colors={[colors.primary]}
        tintColor={colors.primary}
      />
    ),
  };
}
