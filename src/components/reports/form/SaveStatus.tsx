import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Banner } from "@/components/ui/Banner";
import { InlineIcon } from "@/components/ui/InlineIcon";
import { Text } from "@/components/ui/Text";
import { useEditorState, useReportEditor } from "@/stores/reportEditor";
import { spacing, tones } from "@/theme";

import { ProgressMeter } from "../ProgressMeter";

/** Renders nothing unless storage refused the last change. */
export function SaveFailure(): ReactNode {
  const { t } = useTranslation();
  const editor = useReportEditor();
  const hasFailed = useEditorState(({ saveStatus }) => saveStatus === "failed");
  if (!hasFailed) return null;
  return (
    <Banner
      isAlert
      tone="danger"
      icon="alert-circle"
      title={t("reports.form.notSaved")}
      message={t("reports.form.notSavedMessage")}
      onPress={editor.retrySave}
    />
  );
}

/** How much is answered, and whether it is saved. */
export function SaveStatus(): ReactNode {
  const { t } = useTranslation();
  const progress = useEditorState(({ evaluation }) => evaluation.progress);
  const isSaved = useEditorState(({ saveStatus }) => saveStatus === "saved");
  return (
    <>
      <View style={styles.row}>
        <Text variant="caption" isMuted isTabular>
          {t("reports.progress", { ...progress })}
        </Text>
        {isSaved && (
          <View style={styles.saved}>
            <InlineIcon name="checkmark-done" size={16} color={tones.success.foreground} />
            <Text variant="caption" weight="semibold" color={tones.success.foreground}>
              {t("reports.form.saved")}
            </Text>
          </View>
        )}
      </View>
      <ProgressMeter progress={progress} />
      <SaveFailure />
    </>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    flexWrap: "wrap",
    justifyContent: "space-between",
    columnGap: spacing.xs,
  },
  saved: { flexDirection: "row", alignItems: "center", gap: spacing.xxs },
});
