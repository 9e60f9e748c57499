import { type ReactNode, use } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { useIsNarrow } from "@/hooks/useIsNarrow";
import { colors, sizes, spacing } from "@/theme";

import { goBack } from "./goBack";
import { IconButton } from "./IconButton";
import { PinnedTextArea } from "./PinnedTextArea";
import { ScreenSlotsContext } from "./screenSlots";
import { Text } from "./Text";

export interface ScreenHeaderProps {
  title?: string;
  subtitle?: string;
  /** A tab has a large title and no back button. */
  isTab?: boolean;
  hasBackButton?: boolean;
  /** Replaces the small SOS button. */
  headerAction?: ReactNode;
}

export function ScreenHeader({
  title,
  subtitle,
  isTab = false,
  hasBackButton = true,
  headerAction,
  isDark = false,
}: ScreenHeaderProps & { isDark?: boolean }): ReactNode {
  const { t } = useTranslation();
  const slots = use(ScreenSlotsContext);
  const isNarrow = useIsNarrow();
  const color = isDark ? colors.white : undefined;
  return (
    <PinnedTextArea>
      <View style={styles.header}>
        {slots.topBar}
        <View style={styles.row}>
          {hasBackButton && !isTab && (
            <IconButton
              icon="chevron-back"
              label={t("common.back")}
              variant={isDark ? "overlay" : "outlined"}
              onPress={goBack}
            />
          )}
          <View style={styles.titles}>
            {title ? (
              <Text
                role="heading"
                variant={isTab && !isNarrow ? "title" : "heading"}
                style={!isTab && isNarrow && styles.narrowTitle}
                color={color}
                numberOfLines={3}
              >
                {title}
              </Text>
            ) : null}
            {subtitle ? (
              <Text variant="caption" isMuted color={color}>
                {subtitle}
              </Text>
            ) : null}
          </View>
          {headerAction ?? slots.headerAction}
        </View>
      </View>
    </PinnedTextArea>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.xs, paddingHorizontal: spacing.md, paddingVertical: spacing.xs },
  // Aligned to the top, so that SOS has one position whatever the title's height.
  row: { flexDirection: "row", alignItems: "flex-start", gap: spacing.sm },
  narrowTitle: { fontSize: 19, lineHeight: 22 },
  titles: { flex: 1, minHeight: sizes.touchTarget, justifyContent: "center" },
});
