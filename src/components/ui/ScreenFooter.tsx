import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { KeyboardStickyView } from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { useIsNarrow } from "@/hooks/useIsNarrow";
import { colors, spacing } from "@/theme";

interface ScreenFooterProps {
  hasDivider?: boolean;
  /** Receives the height that the footer covers above an open keyboard. */
  onKeyboardOverlapChange?(height: number): void;
  children: ReactNode;
}

/** Holds a screen's main action, and rises with the keyboard. */
export function ScreenFooter({
  hasDivider,
  onKeyboardOverlapChange,
  children,
}: ScreenFooterProps): ReactNode {
  const insets = useSafeAreaInsets();
  // On a small phone or with large text, the focused field needs all the space above the keyboard.
  const isSticky = !useIsNarrow();
  return (
    <KeyboardStickyView
      enabled={isSticky}
      offset={{ opened: insets.bottom }}
      onLayout={({ nativeEvent }) =>
        onKeyboardOverlapChange?.(isSticky ? nativeEvent.layout.height : 0)
      }
      style={[styles.footer, hasDivider && styles.divider]}
    >
      {children}
    </KeyboardStickyView>
  );
}

const styles = StyleSheet.create({
  footer: {
    gap: spacing.xs,
    paddingHorizontal: spacing.md,
    paddingTop: spacing.xs,
    paddingBottom: spacing.sm,
    backgroundColor: colors.white,
  },
  divider: { paddingTop: spacing.sm, borderTopWidth: 1, borderTopColor: colors.border },
});
