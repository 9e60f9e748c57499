import { Redirect } from "expo-router";
import type { ReactNode } from "react";

import { ClosedDraft } from "@/components/reports/form/ClosedDraft";
import { MissedForm } from "@/components/reports/form/MissedForm";
import { OpenForm } from "@/components/reports/form/OpenForm";
import { UnsavedAnswersGuard } from "@/components/reports/form/UnsavedAnswersGuard";
import { UpcomingForm } from "@/components/reports/form/UpcomingForm";
import { useServerTime } from "@/hooks/useServerTime";
import { getWindowPhase } from "@/lib/forms/windows";
import { useEditedForm, useEditorState } from "@/stores/reportEditor";

export default function ReportFormScreen(): ReactNode {
  const phase = getWindowPhase(useEditedForm(), useServerTime());
  const submittedId = useEditorState((state) => state.submittedId);
  const isMissed = useEditorState(
    ({ saveStatus }) => phase !== "open" && saveStatus === "unstarted",
  );

  if (submittedId) return <Redirect href={`/submitted/${submittedId}`} />;
  if (phase === "upcoming") return <UpcomingForm />;
  if (isMissed) return <MissedForm />;
  return (
    <>
      {phase === "open" ? <OpenForm /> : <ClosedDraft isInGracePeriod={phase === "grace"} />}
      <UnsavedAnswersGuard />
    </>
  );
}
