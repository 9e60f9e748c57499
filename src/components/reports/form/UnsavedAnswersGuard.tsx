import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { LeaveGuard } from "@/components/ui/LeaveGuard";
import { useEditorState } from "@/stores/reportEditor";

/** Asks before leaving the form drops answers that storage refused. */
export function UnsavedAnswersGuard(): ReactNode {
  const { t } = useTranslation();
  const hasUnsavedAnswers = useEditorState(({ saveStatus }) => saveStatus === "failed");
  return (
    <LeaveGuard
      isActive={hasUnsavedAnswers}
      title={t("reports.leave.title")}
      message={t("reports.leave.message")}
      confirmLabel={t("reports.leave.confirm")}
      cancelLabel={t("reports.leave.cancel")}
    />
  );
}
