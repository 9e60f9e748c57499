import { type ReactNode, useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { type GestureResponderEvent, StyleSheet, View } from "react-native";

import { formatStopwatch } from "@/lib/i18n/durations";
import { colors, radii, sizes } from "@/theme";

export const SEEK_STEP_SEC = 10;
const THUMB_SIZE = 16;

interface SeekBarProps {
  positionSec: number;
  /** The thumb cannot be dragged past this position. */
  limitSec: number;
  durationSec: number;
  onSeek(positionSec: number): void;
}

export function SeekBar({ positionSec, limitSec, durationSec, onSeek }: SeekBarProps): ReactNode {
  const { t } = useTranslation();
  const barRef = useRef<View>(null);
  const [draggedSec, setDraggedSec] = useState<number | null>(null);
  const shownSec = draggedSec ?? positionSec;
  const getWidth = (seconds: number): `${number}%` =>
    `${Math.min(100, (100 * seconds) / durationSec)}%`;

  function getTouchedSec({ nativeEvent: { pageX, pageY } }: GestureResponderEvent): number {
    if (!barRef.current) return positionSec;
    const { x, y, width, height } = barRef.current.getBoundingClientRect();
    // In full screen the bar is rotated, and runs down the page.
    const fraction = width > height ? (pageX - x) / width : (pageY - y) / height;
    return Math.max(0, Math.min(fraction * durationSec, limitSec));
  }

  function startDrag(event: GestureResponderEvent): boolean {
    setDraggedSec(getTouchedSec(event));
    // True keeps the scroll view from taking the gesture over.
    return true;
  }

  function endDrag(event: GestureResponderEvent): void {
    setDraggedSec(null);
    onSeek(getTouchedSec(event));
  }

  return (
    <View
      ref={barRef}
      accessible
      // `role="slider"` gives iOS no adjustable trait, so VoiceOver could not move it.
      accessibilityRole="adjustable"
      aria-label={t("training.player.position")}
      aria-valuemin={0}
      aria-valuemax={durationSec}
      aria-valuenow={Math.floor(positionSec)}
      aria-valuetext={formatStopwatch(positionSec * 1000)}
      accessibilityActions={[{ name: "increment" }, { name: "decrement" }]}
      onAccessibilityAction={({ nativeEvent: { actionName } }) =>
        onSeek(positionSec + (actionName === "increment" ? SEEK_STEP_SEC : -SEEK_STEP_SEC))
      }
      onStartShouldSetResponder={() => true}
      onResponderTerminationRequest={() => false}
      onResponderGrant={startDrag}
      onResponderMove={(event) => setDraggedSec(getTouchedSec(event))}
      onResponderRelease={endDrag}
      onResponderTerminate={() => setDraggedSec(null)}
      style={styles.bar}
    >
      <View style={styles.track}>
        <View style={[styles.fill, styles.seekable, { width: getWidth(limitSec) }]} />
        <View style={[styles.fill, styles.played, { width: getWidth(shownSec) }]} />
        <View style={[styles.thumb, { left: getWidth(shownSec) }]} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flex: 1, height: sizes.touchTarget, justifyContent: "center" },
  track: {
    height: 6,
    justifyContent: "center",
    borderRadius: radii.pill,
    backgroundColor: colors.translucent,
    pointerEvents: "none",
  },
  fill: { position: "absolute", height: "100%", borderRadius: radii.pill },
  seekable: { backgroundColor: colors.inputBorder },
  played: { backgroundColor: colors.accent },
  thumb: {
    position: "absolute",
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    marginLeft: -THUMB_SIZE / 2,
    borderRadius: radii.pill,
    backgroundColor: colors.white,
  },
});
