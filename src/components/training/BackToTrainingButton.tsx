import { router } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "@/components/ui/Button";

export function BackToTrainingButton(): ReactNode {
  const { t } = useTranslation();
  return (
    <Button
      label={t("training.actions.backToTraining")}
      onPress={() => router.dismissTo("/training")}
    />
  );
}
