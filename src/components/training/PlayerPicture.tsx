import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ActivityIndicator, Pressable, StyleSheet, View } from "react-native";

import { Text } from "@/components/ui/Text";
import type { Playback } from "@/hooks/useLessonPlayback";
import { useServices } from "@/stores/runtime";
import { colors, spacing } from "@/theme";

interface PlayerPictureProps {
  playback: Playback;
  /** Where the controls are hidden, a screen reader needs the picture as its Pause button. */
  isAccessible: boolean;
}

/** The video, which a tap plays or pauses. */
export function PlayerPicture({ playback, isAccessible }: PlayerPictureProps): ReactNode {
  const { t } = useTranslation();
  const { LessonPlayer } = useServices().views;
  const { playerProps, status, isReady, togglePlayback } = playback;
  return (
    <>
      {playerProps && <LessonPlayer {...playerProps} style={styles.video} />}
      <Pressable
        role="button"
        aria-label={t("training.player.pause")}
        aria-hidden={!isAccessible}
        tabIndex={isAccessible ? 0 : -1}
        disabled={!isReady}
        onPress={togglePlayback}
        style={StyleSheet.absoluteFill}
      />
      {status === "buffering" && (
        <View style={styles.buffering}>
          <ActivityIndicator aria-hidden size="large" color={colors.white} />
          <Text variant="label" color={colors.white}>
            {t("training.player.buffering")}
          </Text>
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  video: { flex: 1 },
  buffering: {
    position: "absolute",
    inset: 0,
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.xs,
    backgroundColor: colors.scrim,
  },
});
