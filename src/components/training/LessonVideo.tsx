import { useIsFocused } from "expo-router";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { ActivityIndicator, StyleSheet, View } from "react-native";

import { Banner } from "@/components/ui/Banner";
import { Button } from "@/components/ui/Button";
import { Text } from "@/components/ui/Text";
import { useLessonPlayback } from "@/hooks/useLessonPlayback";
import { usePlayerAccess } from "@/hooks/usePlayerAccess";
import { formatStopwatch } from "@/lib/i18n/durations";
import type { Lesson } from "@/lib/training/types";
import { useIsOnline } from "@/stores/connectivity";
import { useServices } from "@/stores/runtime";
import { colors, radii, spacing } from "@/theme";

import { PlayerControls } from "./PlayerControls";
import { PlayerNotice } from "./PlayerNotice";
import { SaveFailedBanner } from "./SaveFailedBanner";

function PlaybackFailure({ onRetry }: { onRetry(): void }): ReactNode {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  return (
    <PlayerNotice
      icon={isOnline ? "videocam-off-outline" : "cloud-offline-outline"}
      title={t("training.player.failedTitle")}
      message={t(isOnline ? "training.player.failedMessage" : "training.player.offlineMessage")}
    >
      <Button
        label={t("common.retry")}
        icon="refresh"
        variant="inverse"
        size="medium"
        onPress={onRetry}
      />
    </PlayerNotice>
  );
}

function Player({ lesson, onRetry }: { lesson: Lesson; onRetry(): void }): ReactNode {
  const { t } = useTranslation();
  const { LessonPlayer } = useServices().views;
  const { playerProps, ...playback } = useLessonPlayback(lesson);
  if (playback.status === "failed") return <PlaybackFailure onRetry={onRetry} />;

  const time = formatStopwatch(playback.positionSec * 1000);
  return (
    <>
      <View style={styles.card}>
        <View style={styles.picture}>
          {playerProps && <LessonPlayer {...playerProps} style={styles.video} />}
          {playback.status === "buffering" && (
            <View style={styles.overlay}>
              <ActivityIndicator aria-hidden size="large" color={colors.white} />
              <Text variant="label" color={colors.white}>
                {t("training.player.buffering")}
              </Text>
            </View>
          )}
        </View>
        <PlayerControls playback={playback} durationSec={lesson.durationSec} />
      </View>
      {playback.isResumed && (
        <Banner tone="info" icon="bookmark" title={t("training.player.resumed", { time })} />
      )}
      {playback.isSaveFailed && <SaveFailedBanner />}
    </>
  );
}

/** Holds the player only while the screen is in front and no alarm needs the audio. */
export function LessonVideo({ lesson }: { lesson: Lesson }): ReactNode {
  const { t } = useTranslation();
  const canMountPlayer = usePlayerAccess();
  const isFocused = useIsFocused();
  const [attemptCount, setAttemptCount] = useState(0);

  if (!canMountPlayer) {
    return (
      <PlayerNotice
        icon="pause-circle-outline"
        title={t("training.player.alarmTitle")}
        message={t("training.player.alarmMessage")}
      />
    );
  }
  if (!isFocused) return <View style={[styles.card, styles.picture]} />;
  return (
    <Player key={attemptCount} lesson={lesson} onRetry={() => setAttemptCount(attemptCount + 1)} />
  );
}

const styles = StyleSheet.create({
  card: { padding: spacing.xxs, borderRadius: radii.xl, backgroundColor: colors.navy },
  picture: { aspectRatio: 16 / 9, borderRadius: radii.lg, overflow: "hidden" },
  video: { flex: 1 },
  overlay: {
    position: "absolute",
    inset: 0,
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.xs,
    backgroundColor: colors.scrim,
  },
});
