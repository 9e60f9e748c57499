import { LinearGradient } from "expo-linear-gradient";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { colors, gradients, spacing } from "@/theme";

import { PinnedTextArea } from "./PinnedTextArea";
import { ScreenFooter } from "./ScreenFooter";
import { ScreenHeader, type ScreenHeaderProps } from "./ScreenHeader";

export interface ScreenFrameProps extends ScreenHeaderProps {
  /** Fixed between the header and the content, such as a progress bar. */
  subheader?: ReactNode;
  /** Fixed below the content, for the screen's main action. */
  footer?: ReactNode;
  /** Draws a line above the footer, for content that usually scrolls beneath it. */
  hasFooterDivider?: boolean;
}

interface FrameProps extends ScreenFrameProps {
  isScrolled: boolean;
  isFullScreen?: boolean;
  onKeyboardOverlapChange?(height: number): void;
  children: ReactNode;
}

/** The background, safe areas, header and footer of `Screen` and `ListScreen`. */
export function ScreenFrame({
  subheader,
  footer,
  hasFooterDivider,
  isScrolled,
  isFullScreen,
  onKeyboardOverlapChange,
  children,
  ...headerProps
}: FrameProps): ReactNode {
  const insets = useSafeAreaInsets();
  // The tab bar covers the bottom inset of a tab.
  const paddingBottom = headerProps.isTab ? 0 : insets.bottom;
  return (
    <LinearGradient
      {...gradients.screen}
      style={[styles.frame, !isFullScreen && { paddingTop: insets.top, paddingBottom }]}
    >
      {!isFullScreen && (
        <>
          <ScreenHeader {...headerProps} />
          {subheader ? (
            <View style={styles.subheader}>
              <PinnedTextArea>{subheader}</PinnedTextArea>
            </View>
          ) : null}
          <View style={[styles.scrollEdge, isScrolled && styles.visibleScrollEdge]} />
        </>
      )}
      {children}
      {!isFullScreen && (
        <>
          {!hasFooterDivider && (
            <LinearGradient {...gradients.scrollFade} style={styles.scrollFade} />
          )}
          {footer ? (
            <ScreenFooter
              hasDivider={hasFooterDivider}
              onKeyboardOverlapChange={onKeyboardOverlapChange}
            >
              {footer}
            </ScreenFooter>
          ) : null}
        </>
      )}
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1 },
  subheader: {
    gap: spacing.xs,
    paddingHorizontal: spacing.md,
    paddingTop: spacing.xxs,
    paddingBottom: spacing.sm,
  },
  scrollEdge: { height: 1 },
  visibleScrollEdge: { backgroundColor: colors.track },
  // As high as the content's bottom padding, so that it covers nothing at the end of the scroll.
  scrollFade: { height: spacing.md, marginTop: -spacing.md, pointerEvents: "none" },
});
