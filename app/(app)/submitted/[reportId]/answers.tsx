import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";

import { SubmittedAnswers } from "@/components/reports/result/SubmittedAnswers";
import { UnavailableReport } from "@/components/reports/UnavailableReport";
import { useSubmittedEntry } from "@/hooks/useReports";

export default function ReportAnswersScreen(): ReactNode {
  const entry = useSubmittedEntry(useLocalSearchParams<{ reportId: string }>().reportId);
  return entry ? <SubmittedAnswers entry={entry} /> : <UnavailableReport />;
}
