import { StatusBar } from "expo-status-bar";
import { type ReactNode, use } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useSafeAreaFrame, useSafeAreaInsets } from "react-native-safe-area-context";

import { IconButton } from "@/components/ui/IconButton";
import { PinnedTextArea } from "@/components/ui/PinnedTextArea";
import { ScreenSlotsContext } from "@/components/ui/screenSlots";
import { colors, radii, spacing } from "@/theme";

interface PlayerFrameProps {
  isFullScreen: boolean;
  onExitFullScreen(): void;
  picture: ReactNode;
  controls: ReactNode;
}

function FullScreenOverlay({
  onExitFullScreen,
  controls,
}: Pick<PlayerFrameProps, "onExitFullScreen" | "controls">): ReactNode {
  const { t } = useTranslation();
  const { headerAction } = use(ScreenSlotsContext);
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.overlay, { left: insets.top, right: insets.bottom }]}>
      <StatusBar hidden />
      <View style={styles.topRow}>
        <IconButton
          icon="contract"
          label={t("training.player.exitFullScreen")}
          onPress={onExitFullScreen}
        />
        {headerAction}
      </View>
      {controls ? (
        <View style={styles.floatingControls}>
          <PinnedTextArea>{controls}</PinnedTextArea>
        </View>
      ) : null}
    </View>
  );
}

/**
 * A card, or the whole display turned to landscape. The app is portrait only, so the view rotates
 * and not the window. Both layouts share one tree, because a new player would buffer again.
 */
export function PlayerFrame({
  isFullScreen,
  onExitFullScreen,
  picture,
  controls,
}: PlayerFrameProps): ReactNode {
  const { width, height } = useSafeAreaFrame();
  const landscapeStyle = [styles.landscape, { width: height, height: width }];
  return (
    <View style={isFullScreen ? styles.display : styles.card}>
      <View style={isFullScreen && landscapeStyle}>
        <View style={isFullScreen ? styles.fullPicture : styles.cardPicture}>{picture}</View>
        {isFullScreen ? (
          <FullScreenOverlay onExitFullScreen={onExitFullScreen} controls={controls} />
        ) : (
          controls
        )}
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
  landscape: { position: "absolute", transform: [{ rotate: "90deg" }] },
  fullPicture: { flex: 1 },
  overlay: {
    position: "absolute",
    top: 0,
    bottom: 0,
    justifyContent: "space-between",
    padding: spacing.sm,
    pointerEvents: "box-none",
  },
  topRow: { flexDirection: "row", justifyContent: "space-between", pointerEvents: "box-none" },
  floatingControls: { borderRadius: radii.xl, backgroundColor: colors.navy },
});
