import { router } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Banner } from "@/components/ui/Banner";
import { InlineIcon } from "@/components/ui/InlineIcon";
import { Text } from "@/components/ui/Text";
import type { AlarmProgress } from "@/hooks/useAlarmProgress";
import { useFormatters } from "@/hooks/useFormatters";
import { colors, radii, spacing } from "@/theme";

import { listAlarmLines, listAlarmWarnings } from "./alarmLines";

interface AlarmStatusListProps {
  progress: AlarmProgress;
  now: number;
  canNavigate: boolean;
}

export function AlarmStatusList({ progress, now, canNavigate }: AlarmStatusListProps): ReactNode {
  const { t } = useTranslation();
  const lines = listAlarmLines(progress, { t, formatters: useFormatters(), now });

  return (
    <>
      {listAlarmWarnings(progress, t).map(({ icon, title, detail, isAboutPermission }) => (
        <Banner
          key={title}
          tone="warning"
          isAlert
          icon={icon}
          title={title}
          message={detail}
          onPress={isAboutPermission && canNavigate ? () => router.push("/permissions") : undefined}
        />
      ))}
      <View style={styles.list}>
        {lines.map(({ icon, title, detail }, index) => (
          <View key={icon} accessible style={[styles.line, index > 0 && styles.divider]}>
            <InlineIcon name={icon} color={colors.white} />
            <View style={styles.text}>
              <Text variant="label" color={colors.white}>
                {title}
              </Text>
              {detail ? (
                <Text variant="caption" color={colors.white}>
                  {detail}
                </Text>
              ) : null}
            </View>
          </View>
        ))}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  list: {
    paddingHorizontal: spacing.md,
    borderRadius: radii.lg,
    backgroundColor: "rgba(0, 0, 0, 0.22)",
  },
  line: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.sm,
    paddingVertical: spacing.sm,
  },
  divider: { borderTopWidth: 1, borderTopColor: colors.translucent },
  text: { flex: 1, gap: 2 },
});
