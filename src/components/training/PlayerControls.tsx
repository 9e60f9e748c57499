import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Icon, type IconName } from "@/components/ui/Icon";
import { Text } from "@/components/ui/Text";
import { Touchable } from "@/components/ui/Touchable";
import type { Playback } from "@/hooks/useLessonPlayback";
import { formatStopwatch } from "@/lib/i18n/durations";
import { colors, radii, sizes, spacing } from "@/theme";

import { SEEK_STEP_SEC, SeekBar } from "./SeekBar";

interface ControlButtonProps {
  icon: IconName;
  label: string;
  isMain?: boolean;
  isDisabled: boolean;
  onPress(): void;
}

function ControlButton({
  icon,
  label,
  isMain,
  isDisabled,
  onPress,
}: ControlButtonProps): ReactNode {
  const isFilled = isMain && !isDisabled;
  const enabledColor = isMain ? colors.navy : colors.white;
  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={[styles.button, isMain && styles.mainButton, isFilled && styles.filledButton]}
    >
      <Icon
        name={icon}
        size={isMain ? 26 : 22}
        color={isDisabled ? colors.textMuted : enabledColor}
      />
    </Touchable>
  );
}

function TimeLabel({ seconds }: { seconds: number }): ReactNode {
  return (
    <Text variant="caption" color={colors.white} isTabular maxFontSizeMultiplier={1.5}>
      {formatStopwatch(seconds * 1000)}
    </Text>
  );
}

interface PlayerControlsProps {
  playback: Playback;
  durationSec: number;
  isFullScreen: boolean;
  onEnterFullScreen(): void;
}

export function PlayerControls({
  playback,
  durationSec,
  isFullScreen,
  onEnterFullScreen,
}: PlayerControlsProps): ReactNode {
  const { t } = useTranslation();
  const { isReady, isRunning, positionSec, seekLimitSec, seekTo } = playback;
  return (
    <View style={[styles.controls, isFullScreen && styles.inlineControls]}>
      <View style={[styles.timeline, isFullScreen && styles.inlineTimeline]}>
        <TimeLabel seconds={positionSec} />
        <SeekBar
          positionSec={positionSec}
          limitSec={seekLimitSec}
          durationSec={durationSec}
          onSeek={seekTo}
        />
        <TimeLabel seconds={durationSec} />
      </View>
      <View style={styles.buttons}>
        <ControlButton
          icon="play-back"
          label={t("training.player.rewind", { seconds: SEEK_STEP_SEC })}
          isDisabled={!isReady || positionSec === 0}
          onPress={() => seekTo(positionSec - SEEK_STEP_SEC)}
        />
        <ControlButton
          isMain
          icon={isRunning ? "pause" : "play"}
          label={t(isRunning ? "training.player.pause" : "training.player.play")}
          isDisabled={!isReady}
          onPress={playback.togglePlayback}
        />
        <ControlButton
          icon="play-forward"
          label={t("training.player.forward", { seconds: SEEK_STEP_SEC })}
          isDisabled={!isReady || positionSec >= seekLimitSec}
          onPress={() => seekTo(positionSec + SEEK_STEP_SEC)}
        />
        {!isFullScreen && (
          <View style={styles.fullScreenButton}>
            <ControlButton
              icon="expand"
              label={t("training.player.fullScreen")}
              isDisabled={!isReady}
              onPress={onEnterFullScreen}
            />
          </View>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  controls: { paddingHorizontal: spacing.sm, paddingBottom: spacing.xs },
  timeline: { flexDirection: "row", alignItems: "center", gap: spacing.md },
  inlineControls: {
    flexDirection: "row-reverse",
    gap: spacing.sm,
    paddingTop: spacing.xs,
    paddingRight: spacing.lg,
  },
  inlineTimeline: { flex: 1 },
  fullScreenButton: { position: "absolute", right: 0 },
  buttons: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.xxs,
  },
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radii.pill,
  },
  mainButton: { width: sizes.control, height: sizes.control, backgroundColor: colors.translucent },
  filledButton: { backgroundColor: colors.white },
});
