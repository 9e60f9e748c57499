import { Redirect, Stack, useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";

import { EditorProvider } from "@/components/reports/form/EditorProvider";
import { UnavailableReport } from "@/components/reports/UnavailableReport";
import { useFormTarget } from "@/hooks/useReports";

export const unstable_settings = { anchor: "index" };

/** The form and its camera share one editor. */
export default function ReportLayout(): ReactNode {
  const { formId } = useLocalSearchParams<{ formId: string }>();
  const target = useFormTarget(formId);
  if (!target) return <UnavailableReport />;
  const { form, formVersion, submittedId } = target;
  if (submittedId) return <Redirect href={`/submitted/${submittedId}`} />;
  return (
    <EditorProvider key={`${formId}:${formVersion}`} form={form} formVersion={formVersion}>
      <Stack screenOptions={{ headerShown: false }} />
    </EditorProvider>
  );
}
