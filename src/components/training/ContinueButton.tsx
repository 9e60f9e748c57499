import { router } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "@/components/ui/Button";
import { useCourse } from "@/hooks/useTraining";

import { BackToTrainingButton } from "./BackToTrainingButton";
import { getNextStepHref } from "./navigation";

/** Leads from a finished lesson to the next one, or back to the list after the last. */
export function ContinueButton(): ReactNode {
  const { t } = useTranslation();
  const { nextLesson } = useCourse();
  if (!nextLesson) return <BackToTrainingButton />;
  return (
    <Button
      label={t("training.actions.nextLesson")}
      onPress={() => router.replace(getNextStepHref(nextLesson))}
    />
  );
}
