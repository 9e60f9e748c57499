import { useIsFocused } from "expo-router";
import { type ReactNode, useEffect, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Banner } from "@/components/ui/Banner";
import { Button } from "@/components/ui/Button";
import { DarkScreen } from "@/components/ui/DarkScreen";
import { goBack } from "@/components/ui/goBack";
import { LeaveGuard } from "@/components/ui/LeaveGuard";
import { PinnedTextArea } from "@/components/ui/PinnedTextArea";
import { Text } from "@/components/ui/Text";
import { useHasLargeText } from "@/hooks/useHasLargeText";
import type { AddPhotoResult } from "@/lib/reports/editor";
import type { CapturedPhoto } from "@/lib/reports/photos";
import { useReportEditor } from "@/stores/reportEditor";
import { colors, spacing } from "@/theme";

import { PhotoImage } from "../PhotoImage";

interface PhotoReviewProps {
  fieldId: string;
  photo: CapturedPhoto;
  onRetake(): void;
}

export function PhotoReview({ fieldId, photo, onRetake }: PhotoReviewProps): ReactNode {
  const { t } = useTranslation();
  const hasLargeText = useHasLargeText();
  const isFocused = useIsFocused();
  const editor = useReportEditor();
  const [status, setStatus] = useState<"idle" | "saving" | AddPhotoResult>("idle");
  const isBusy = status === "saving" || status === "added";

  async function keepPhoto(): Promise<void> {
    setStatus("saving");
    setStatus(await editor.addPhoto(fieldId, photo));
  }

  // An alarm can open above this screen while the photo is saved, and going back would close it.
  useEffect(() => {
    if (status === "added" && isFocused) goBack();
  }, [status, isFocused]);

  return (
    <DarkScreen title={t("reports.camera.reviewTitle")}>
      <PhotoImage source={{ uri: photo.uri }} contentFit="contain" style={styles.photo} />
      <View style={styles.footer}>
        <PinnedTextArea>
          {status === "notSaved" || status === "closed" ? (
            <Banner
              isAlert
              tone="danger"
              icon="alert-circle"
              title={t(`reports.camera.${status}`)}
            />
          ) : (
            <Text variant="label" weight="regular" color={colors.white} isCentered>
              {t("reports.camera.reviewHint")}
            </Text>
          )}
        </PinnedTextArea>
        <View style={[styles.actions, !hasLargeText && styles.inlineActions]}>
          <Button
            variant="translucent"
            icon="refresh"
            label={t("reports.camera.retake")}
            isDisabled={isBusy}
            onPress={onRetake}
            style={!hasLargeText && styles.inlineAction}
          />
          <Button
            variant="inverse"
            icon="checkmark"
            label={t("reports.camera.use")}
            isLoading={isBusy}
            isDisabled={status === "closed"}
            onPress={() => void keepPhoto()}
            style={!hasLargeText && styles.inlineAction}
          />
        </View>
      </View>
      <LeaveGuard
        isActive={status === "idle" || status === "notSaved"}
        title={t("reports.camera.leaveTitle")}
        message={t("reports.camera.leaveMessage")}
        confirmLabel={t("reports.leave.confirm")}
        cancelLabel={t("reports.leave.cancel")}
      />
    </DarkScreen>
  );
}

const styles = StyleSheet.create({
  photo: {
    flex: 1,
    marginHorizontal: spacing.xs,
  },
  footer: { gap: spacing.sm, paddingHorizontal: spacing.md, paddingVertical: spacing.sm },
  actions: { gap: spacing.xs },
  inlineActions: { flexDirection: "row" },
  inlineAction: { flex: 1, paddingHorizontal: spacing.xs },
});
