import { useIsFocused } from "expo-router";
import { type ReactNode, useEffect, useState } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet, View } from "react-native";

import { Button } from "@/components/ui/Button";
import { goBack } from "@/components/ui/goBack";
import { Icon } from "@/components/ui/Icon";
import { Text } from "@/components/ui/Text";
import { Title } from "@/components/ui/Title";
import { useAlarmProgress } from "@/hooks/useAlarmProgress";
import { useIsNarrow } from "@/hooks/useIsNarrow";
import { useServerTime } from "@/hooks/useServerTime";
import { formatStopwatch } from "@/lib/i18n/durations";
import type { Alarm } from "@/lib/sos/rules";
import { getSmsBody } from "@/lib/sos/sms";
import { useAlarmPreview } from "@/stores/alarmPreview";
import { useObserver } from "@/stores/session";
import { colors, radii, spacing } from "@/theme";

import { AlarmStatusList } from "./AlarmStatusList";
import { usePreviewSize } from "./AlarmVideo";
import { ContactButtons } from "./ContactButtons";
import { SmsCard } from "./SmsCard";
import { StopAlarmSheet } from "./StopAlarmSheet";

/** Reserves the area of the camera preview, which `AlarmVideo` draws from the root. */
function PreviewSlot({
  isInView,
  isFilming,
}: {
  isInView: boolean;
  isFilming: boolean;
}): ReactNode {
  const isShown = useIsFocused() && isInView;
  useEffect(() => {
    useAlarmPreview.setState({ isShown });
    return () => useAlarmPreview.setState({ isShown: false });
  }, [isShown]);

  return (
    <View style={[styles.previewSlot, usePreviewSize()]}>
      <Icon name={isFilming ? "videocam" : "videocam-off"} size={26} color={colors.white} />
    </View>
  );
}

interface ActiveAlarmViewProps {
  alarm: Alarm;
  canNavigate: boolean;
}

export function ActiveAlarmView({ alarm, canNavigate }: ActiveAlarmViewProps): ReactNode {
  const { t } = useTranslation();
  const observer = useObserver();
  const progress = useAlarmProgress(alarm);
  const now = useServerTime();
  const isNarrow = useIsNarrow();
  const [isScrolled, setIsScrolled] = useState(false);
  const [isConfirming, setIsConfirming] = useState(false);
  const isDelivered = alarm.acknowledgedAt !== null;
  const title = t(isDelivered ? "sos.title.active" : "sos.title.undelivered");
  const elapsed = formatStopwatch(now - alarm.startedAt);
  const buttonSize = isNarrow ? "medium" : "large";

  return (
    <>
      <ScrollView
        contentContainerStyle={styles.content}
        tabIndex={0}
        bounces={false}
        scrollEventThrottle={32}
        onScroll={({ nativeEvent }) => setIsScrolled(nativeEvent.contentOffset.y > spacing.xxs)}
      >
        <View style={styles.header}>
          <View style={styles.headerText}>
            <Title color={colors.white}>{title}</Title>
            <Text
              role="timer"
              aria-label={t("sos.elapsed", { time: elapsed })}
              variant="figure"
              color={colors.white}
              style={!isNarrow && styles.stopwatch}
            >
              {elapsed}
            </Text>
          </View>
          <PreviewSlot isInView={!isScrolled} isFilming={progress.isRecordingVideo} />
        </View>
        {alarm.state === "offline_sms" && <SmsCard />}
        <AlarmStatusList progress={progress} now={now} canNavigate={canNavigate} />
        <View style={styles.notice}>
          <Icon name="information-circle-outline" color={colors.white} />
          <Text variant="caption" color={colors.white} style={styles.noticeText}>
            {t("sos.notice")}
          </Text>
        </View>
      </ScrollView>
      <View style={styles.footer}>
        <ContactButtons
          variant={isDelivered ? "translucent" : "inverseDanger"}
          size={buttonSize}
          getSmsBody={() => getSmsBody(observer)}
        />
        <View style={styles.actions}>
          {canNavigate && (
            <Button
              variant="translucent"
              size={buttonSize}
              icon={isNarrow ? undefined : "chevron-down"}
              label={t("sos.hide")}
              accessibilityLabel={t("sos.hideLabel")}
              onPress={goBack}
            />
          )}
          <Button
            variant={isDelivered ? "inverseDanger" : "translucent"}
            size={buttonSize}
            label={t("sos.stop.action")}
            onPress={() => setIsConfirming(true)}
            style={styles.stopButton}
          />
        </View>
      </View>
      <StopAlarmSheet alarm={alarm} isOpen={isConfirming} onClose={() => setIsConfirming(false)} />
    </>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: spacing.xs, padding: spacing.md, paddingBottom: spacing.xs },
  header: { flexDirection: "row", gap: spacing.sm, marginBottom: spacing.xxs },
  headerText: { flex: 1, gap: spacing.xxs },
  stopwatch: { fontSize: 48, lineHeight: 56 },
  previewSlot: {
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radii.sm,
    backgroundColor: colors.translucent,
  },
  notice: {
    flexDirection: "row",
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingTop: spacing.xs,
  },
  noticeText: { flex: 1 },
  actions: { flexDirection: "row", gap: spacing.xs },
  stopButton: { flex: 1 },
  footer: {
    gap: spacing.xs,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderTopWidth: 1,
    borderTopColor: colors.translucent,
  },
});
