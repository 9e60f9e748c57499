import { Redirect, Stack, useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";

import { EditorProvider } from "@/components/reports/form/EditorProvider";
import { UnavailableReport } from "@/components/reports/UnavailableReport";
import { LoadGate } from "@/components/ui/LoadGate";
import { Screen } from "@/components/ui/Screen";
import { useAssignment } from "@/hooks/useAssignment";
import { useFormTarget } from "@/hooks/useReports";

export const unstable_settings = { anchor: "index" };

/** The form and its camera share one editor. */
export default function ReportLayout(): ReactNode {
  const { formId } = useLocalSearchParams<{ formId: string }>();
  const target = useFormTarget(formId);
  const hasAssignment = useAssignment() !== null;
  // A draft needs the station and the server's time, which are downloaded apart from the forms.
  if (!hasAssignment) {
    return (
      <Screen>
        <LoadGate resource="assignment">{null}</LoadGate>
      </Screen>
    );
  }
  if (!target) return <UnavailableReport />;
  const { form, formVersion, submittedId } = target;
  if (submittedId) return <Redirect href={`/submitted/${submittedId}`} />;
  return (
    <EditorProvider key={`${formId}:${formVersion}`} form={form} formVersion={formVersion}>
      <Stack screenOptions={{ headerShown: false }} />
    </EditorProvider>
  );
}
