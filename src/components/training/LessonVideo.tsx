import { useIsFocused } from "expo-router";
import { usePreventRemove } from "expo-router/react-navigation";
import { type ReactNode, useEffect, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Banner } from "@/components/ui/Banner";
import { Button } from "@/components/ui/Button";
import { useLessonPlayback } from "@/hooks/useLessonPlayback";
import { usePlayerAccess } from "@/hooks/usePlayerAccess";
import { formatStopwatch } from "@/lib/i18n/durations";
import type { Lesson } from "@/lib/training/types";
import { useIsOnline } from "@/stores/connectivity";
import { colors, radii } from "@/theme";

import { PlayerControls } from "./PlayerControls";
import { PlayerFrame } from "./PlayerFrame";
import { PlayerNotice } from "./PlayerNotice";
import { PlayerPicture } from "./PlayerPicture";
import { SaveFailedBanner } from "./SaveFailedBanner";

interface LessonVideoProps {
  lesson: Lesson;
  isFullScreen: boolean;
  onFullScreenChange(isFullScreen: boolean): void;
}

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

function Player({
  lesson,
  isFullScreen,
  onFullScreenChange,
  onRetry,
}: LessonVideoProps & { onRetry(): void }): ReactNode {
  const { t } = useTranslation();
  const playback = useLessonPlayback(lesson);
  const { status, isSaveFailed } = playback;
  const hasStopped = status === "ended" || status === "failed";
  const exitFullScreen = (): void => onFullScreenChange(false);

  usePreventRemove(isFullScreen, exitFullScreen);
  useEffect(() => {
    // The quiz and every failure are shown only on the lesson's page.
    if (hasStopped || isSaveFailed) onFullScreenChange(false);
  }, [hasStopped, isSaveFailed, onFullScreenChange]);
  useEffect(() => () => onFullScreenChange(false), [onFullScreenChange]);

  if (status === "failed") return <PlaybackFailure onRetry={onRetry} />;

  const areControlsHidden = isFullScreen && status === "playing";
  const time = formatStopwatch(playback.positionSec * 1000);
  return (
    <>
      <PlayerFrame
        isFullScreen={isFullScreen}
        onExitFullScreen={exitFullScreen}
        picture={<PlayerPicture playback={playback} isAccessible={areControlsHidden} />}
        controls={
          !areControlsHidden && (
            <PlayerControls
              playback={playback}
              durationSec={lesson.durationSec}
              isFullScreen={isFullScreen}
              onEnterFullScreen={() => onFullScreenChange(true)}
            />
          )
        }
      />
      {!isFullScreen && playback.isResumed && (
        <Banner tone="info" icon="bookmark" title={t("training.player.resumed", { time })} />
      )}
      {!isFullScreen && isSaveFailed && <SaveFailedBanner />}
    </>
  );
}

/** Holds the player only while the screen is in front and no alarm needs the audio. */
export function LessonVideo(props: LessonVideoProps): ReactNode {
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
  if (!isFocused) return <View style={styles.placeholder} />;
  return <Player key={attemptCount} {...props} onRetry={() => setAttemptCount(attemptCount + 1)} />;
}

const styles = StyleSheet.create({
  placeholder: { aspectRatio: 16 / 9, borderRadius: radii.xl, backgroundColor: colors.navy },
});
