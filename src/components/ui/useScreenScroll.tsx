import { useState } from "react";
import { RefreshControl, type ScrollViewProps } from "react-native";

import { colors, spacing } from "@/theme";

/** What `useRefresh` returns. */
export interface Refresh {
  isRefreshing: boolean;
  refresh(): void;
}

interface ScreenScroll {
  /** True while content lies beneath the header. */
  isScrolled: boolean;
  scrollProps: ScrollViewProps;
}

/** Gives the padding, keyboard behaviour and pull to refresh that all scrolling screens share. */
export function useScreenScroll(refresh: Refresh | undefined, gap: number): ScreenScroll {
  const [isScrolled, setIsScrolled] = useState(false);
  return {
    isScrolled,
    scrollProps: {
      contentContainerStyle: { flexGrow: 1, gap, padding: spacing.md, paddingTop: spacing.xxs },
      keyboardShouldPersistTaps: "handled",
      // The iOS keyboard of a multiline field has no key that closes it.
      keyboardDismissMode: "interactive",
      // Lets a hardware keyboard scroll a screen that has no control in it.
      tabIndex: 0,
      scrollEventThrottle: 16,
      onScroll: ({ nativeEvent }) => setIsScrolled(nativeEvent.contentOffset.y > spacing.xxs),
      refreshControl: refresh && (
        <RefreshControl
          refreshing={refresh.isRefreshing}
          onRefresh={refresh.refresh}
          colors={[colors.primary]}
          tintColor={colors.primary}
        />
      ),
    },
  };
}
