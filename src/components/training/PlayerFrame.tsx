import { StatusBar } from "expo-status-bar";
import { type ReactNode, use } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useSafeAreaFrame, useSafeAreaInsets } from "react-native-safe-area-context";

import { IconButton } from "@/components/ui/IconButton";
import { ScreenSlotsContext } from "@/components/ui/screenSlots";
import { colors, radii, spacing } from "@/theme";

interface PlayerFrameProps {
  isFullScreen: boolean;
  onExitFullScreen(): void;
  picture: ReactNode;
  controls: ReactNode;
}

function FullScreenButtons({ onExit }: { onExit(): void }): ReactNode {
  const { t } = useTranslation();
  const { headerAction } = use(ScreenSlotsContext);
  return (
    <View style={styles.buttons}>
      <StatusBar hidden />
      <IconButton
        icon="contract"
        variant="primary"
        label={t("training.player.exitFullScreen")}
        onPress={onExit}
      />
      {headerAction}
    </View>
  );
}

/**
 * A card, or the whole display turned to landscape. The app is portrait only, so the view rotates
 * and not the window. Both layouts share one native tree, because a new player would buffer again.
 */
export function PlayerFrame({
  isFullScreen,
  onExitFullScreen,
  picture,
  controls,
}: PlayerFrameProps): ReactNode {
  const { width, height } = useSafeAreaFrame();
  const insets = useSafeAreaInsets();
  const safeAreaStyle = { paddingTop: insets.top, paddingBottom: insets.bottom };
  const landscapeSize = { width: height - insets.top - insets.bottom, height: width };
  return (
    <View style={isFullScreen ? [styles.display, safeAreaStyle] : styles.card}>
      <View collapsable={false} style={isFullScreen && [styles.landscape, landscapeSize]}>
        <View collapsable={false} style={isFullScreen ? styles.fullPicture : styles.cardPicture}>
          {picture}
        </View>
        {controls}
        {isFullScreen && <FullScreenButtons onExit={onExitFullScreen} />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { padding: spacing.xxs, borderRadius: radii.xl, backgroundColor: colors.navy },
  cardPicture: { aspectRatio: 16 / 9, borderRadius: radii.lg, overflow: "hidden" },
  display: {
    flexGrow: 1,
    alignItems: "center",
    justifyContent: "center",
    overflow: "hidden",
    backgroundColor: colors.navy,
  },
  landscape: { transform: [{ rotate: "90deg" }] },
  fullPicture: { flex: 1 },
  buttons: {
    position: "absolute",
    top: spacing.sm,
    left: spacing.sm,
    right: spacing.sm,
    flexDirection: "row",
    justifyContent: "space-between",
    pointerEvents: "box-none",
  },
});
