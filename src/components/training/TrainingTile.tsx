import { router } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { SummaryTile } from "@/components/home/SummaryTile";
import { IconTile } from "@/components/ui/IconTile";
import { ProgressRing } from "@/components/ui/ProgressRing";
import { useCourse } from "@/hooks/useTraining";

export function TrainingTile(): ReactNode {
  const { t } = useTranslation();
  const { lessonCount, doneCount, donePercent } = useCourse();
  const hasLessons = lessonCount > 0;
  return (
    <SummaryTile
      title={t("training.title")}
      subtitle={
        hasLessons ? t("training.tile.done", { doneCount, lessonCount }) : t("training.empty.title")
      }
      leading={
        hasLessons ? (
          <ProgressRing progress={donePercent / 100} label={t("training.progress")} />
        ) : (
          <IconTile icon="school-outline" />
        )
      }
      onPress={() => router.navigate("/training")}
    />
  );
}
