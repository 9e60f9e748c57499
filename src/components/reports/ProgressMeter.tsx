import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { ProgressBar } from "@/components/ui/ProgressBar";
import type { Progress } from "@/lib/forms/validation";

export function ProgressMeter({ progress }: { progress: Progress }): ReactNode {
  const { t } = useTranslation();
  return (
    <ProgressBar
      progress={progress.answeredCount / progress.questionCount}
      label={t("reports.progress", { ...progress })}
    />
  );
}
