import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";

import { ReportResult } from "@/components/reports/result/ReportResult";
import { UnavailableReport } from "@/components/reports/UnavailableReport";
import { useSubmittedEntry } from "@/hooks/useReports";

export default function ReportResultScreen(): ReactNode {
  const entry = useSubmittedEntry(useLocalSearchParams<{ reportId: string }>().reportId);
  return entry ? <ReportResult entry={entry} /> : <UnavailableReport />;
}
