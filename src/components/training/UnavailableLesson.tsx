import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { IllustratedState } from "@/components/ui/IllustratedState";
import { LoadGate } from "@/components/ui/LoadGate";
import { Screen } from "@/components/ui/Screen";

import { BackToTrainingButton } from "./BackToTrainingButton";

/** For a lesson or a quiz that a link opened, or that changed while it was on screen. */
export function UnavailableLesson({
  reason,
}: {
  reason: "missing" | "locked" | "quizLocked";
}): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen title={t("training.title")} footer={<BackToTrainingButton />}>
      <LoadGate resource="lessons">
        <IllustratedState
          scene="training"
          title={t(`training.unavailable.${reason}.title`)}
          message={t(`training.unavailable.${reason}.message`)}
        />
      </LoadGate>
    </Screen>
  );
}
