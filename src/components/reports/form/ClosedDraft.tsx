import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Banner } from "@/components/ui/Banner";
import { Button } from "@/components/ui/Button";
import { Screen } from "@/components/ui/Screen";
import { useFormatters } from "@/hooks/useFormatters";
import { getGraceEnd } from "@/lib/forms/windows";
import { useEditedForm, useEditorState, useReportEditor } from "@/stores/reportEditor";

import { AnswerList } from "../AnswerList";
import { returnToReports } from "../navigation";
import { SaveFailure } from "./SaveStatus";
import { SendButton } from "./SendButton";

/** A draft whose form has closed: readable, and sendable in the grace period if it is valid. */
export function ClosedDraft({ isInGracePeriod }: { isInGracePeriod: boolean }): ReactNode {
  const { t } = useTranslation();
  const { formatMoment, formatTime } = useFormatters();
  const form = useEditedForm();
  const { definition } = useReportEditor();
  const answers = useEditorState((state) => state.answers);
  const isValid = useEditorState(({ evaluation }) => evaluation.progress.isValid);
  const graceNotice = isValid ? "grace" : "incomplete";
  const notice = isInGracePeriod ? graceNotice : "expired";

  return (
    <Screen
      title={form.title}
      subtitle={t("reports.details.closed", { moment: formatMoment(form.closesAt) })}
      hasFooterDivider
      footer={
        notice === "grace" ? (
          <SendButton label={t("reports.form.sendLate")} />
        ) : (
          <Button label={t("reports.back")} onPress={returnToReports} />
        )
      }
    >
      <Banner
        isAlert
        tone="warning"
        icon={notice === "grace" ? "hourglass-outline" : "lock-closed-outline"}
        title={t(`reports.form.${notice}Title`)}
        message={t(`reports.form.${notice}Message`, { time: formatTime(getGraceEnd(form)) })}
      />
      <SaveFailure />
      <AnswerList definition={definition} answers={answers} areErrorsShown={isInGracePeriod} />
    </Screen>
  );
}
