import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Screen } from "@/components/ui/Screen";
import { useFormatters } from "@/hooks/useFormatters";
import { useReportDefinition } from "@/hooks/useReports";
import type { SubmittedEntry } from "@/lib/reports/entries";

import { AnswerList } from "../AnswerList";

export function SubmittedAnswers({ entry }: { entry: SubmittedEntry }): ReactNode {
  const { t } = useTranslation();
  const { form, report, submittedAt } = entry;
  const definition = useReportDefinition(report);
  const moment = useFormatters().formatMoment(submittedAt);
  return (
    <Screen title={form.title} subtitle={t("reports.answers.subtitle", { moment })}>
      <AnswerList
        definition={definition}
        answers={report.answers}
        uploadedPhotoIds={report.uploadedPhotoIds}
      />
    </Screen>
  );
}
