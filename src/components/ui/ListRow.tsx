import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { useIsNarrow } from "@/hooks/useIsNarrow";
import { colors, sizes, spacing } from "@/theme";

import { Icon } from "./Icon";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

interface ListRowProps {
  title: string;
  subtitle?: string;
  /** An `IconTile` or an `Avatar`. */
  leading?: ReactNode;
  /** A chip or a small button. It moves below the text where the row is narrow. */
  trailing?: ReactNode;
  /** A row that can be pressed ends in a chevron, unless `trailing` is there. */
  onPress?(): void;
  accessibilityLabel?: string;
}

export function ListRow({
  title,
  subtitle,
  leading,
  trailing,
  onPress,
  accessibilityLabel,
}: ListRowProps): ReactNode {
  const isNarrow = useIsNarrow();
  const isStacked = isNarrow && Boolean(trailing);
  const content = (
    <>
      {leading ? <View style={isStacked && styles.stackedLeading}>{leading}</View> : null}
      <View style={[styles.body, isStacked ? styles.stackedBody : styles.inlineBody]}>
        <View
          accessible={!onPress}
          aria-label={onPress ? undefined : accessibilityLabel}
          role={!onPress && accessibilityLabel ? "group" : undefined}
          style={[styles.text, !isStacked && styles.inlineText]}
        >
          <Text variant="label">{title}</Text>
          {subtitle ? (
            <Text variant="caption" isMuted>
              {subtitle}
            </Text>
          ) : null}
        </View>
        {trailing ? <View style={isStacked && styles.stackedTrailing}>{trailing}</View> : null}
      </View>
      {onPress && (isStacked || !trailing) && (
        <Icon name="chevron-forward" color={colors.inputBorder} />
      )}
    </>
  );
  if (!onPress) return <View style={styles.row}>{content}</View>;
  return (
    <Touchable aria-label={accessibilityLabel} onPress={() => onPress()} style={styles.row}>
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: sizes.control,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.sm,
    paddingVertical: spacing.sm,
  },
  body: { flex: 1 },
  inlineBody: { flexDirection: "row", alignItems: "center", gap: spacing.sm },
  stackedBody: { gap: spacing.xs },
  text: { gap: 2 },
  inlineText: { flex: 1 },
  stackedLeading: { alignSelf: "flex-start" },
  stackedTrailing: { alignItems: "flex-start" },
});
