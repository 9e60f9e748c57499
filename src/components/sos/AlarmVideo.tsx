import { type ReactNode, useEffect } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useStore } from "zustand";

import { Text } from "@/components/ui/Text";
import { useIsNarrow } from "@/hooks/useIsNarrow";
import { useAlarmPreview } from "@/stores/alarmPreview";
import { useObserver } from "@/stores/session";
import { colors, radii, spacing } from "@/theme";

/** The alarm screen leaves this much room in its top right corner. */
export function usePreviewSize(): { width: number; height: number } {
  return useIsNarrow() ? { width: 66, height: 96 } : { width: 96, height: 138 };
}

function CameraView(): ReactNode {
  const { t } = useTranslation();
  const { safety, services } = useObserver();
  const { video } = safety;
  const isShown = useAlarmPreview((preview) => preview.isShown);
  const isRecording = useStore(video.store, (state) => state.isRecording);
  const frame = { ...usePreviewSize(), top: useSafeAreaInsets().top + spacing.md };
  useEffect(() => video.registerView(), [video]);

  return (
    <View aria-hidden style={[styles.container, isShown ? [styles.shown, frame] : styles.hidden]}>
      <services.views.VideoRecorder
        style={StyleSheet.absoluteFill}
        onReady={video.handleReady}
        onError={video.handleError}
      />
      {isShown && isRecording && (
        <View style={styles.badge}>
          <View style={styles.dot} />
          <Text variant="overline" color={colors.white} allowFontScaling={false}>
            {t("sos.recordingBadge")}
          </Text>
        </View>
      )}
    </View>
  );
}

/** The alarm's one camera view. It lives at the root, so that navigating does not end a clip. */
export function AlarmVideo(): ReactNode {
  const viewKey = useStore(useObserver().safety.video.store, (state) => state.viewKey);
  return viewKey === null ? null : <CameraView key={viewKey} />;
}

const styles = StyleSheet.create({
  container: { position: "absolute", overflow: "hidden", pointerEvents: "none" },
  shown: {
    right: spacing.md,
    borderRadius: radii.sm,
    borderWidth: 2,
    borderColor: colors.inputBorder,
    backgroundColor: colors.navy,
  },
  // A camera view without a size or a visible surface records nothing.
  hidden: { top: 0, right: 0, width: 1, height: 1 },
  badge: {
    alignSelf: "flex-start",
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.xxs,
    margin: spacing.xxs,
    paddingHorizontal: 6,
    paddingVertical: 2,
    borderRadius: radii.pill,
    backgroundColor: colors.navy,
  },
  dot: { width: 7, height: 7, borderRadius: radii.pill, backgroundColor: colors.danger },
});
