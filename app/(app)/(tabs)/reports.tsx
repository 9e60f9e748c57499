import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { IncidentButton } from "@/components/reports/IncidentButton";
import { ReportCard } from "@/components/reports/list/ReportCard";
import { IllustratedState } from "@/components/ui/IllustratedState";
import { LoadGate } from "@/components/ui/LoadGate";
import { OfflineBanner } from "@/components/ui/OfflineBanner";
import { Screen } from "@/components/ui/Screen";
import { SectionLabel } from "@/components/ui/SectionLabel";
import { useFormatters } from "@/hooks/useFormatters";
import { useReportEntries } from "@/hooks/useReports";
import { useServerTime } from "@/hooks/useServerTime";
import { useRefresh } from "@/hooks/useSync";
import type { ReportEntry } from "@/lib/reports/entries";
import { getOverview } from "@/lib/reports/overview";

export default function ReportsScreen(): ReactNode {
  const { t } = useTranslation();
  const formatters = useFormatters();
  const refresh = useRefresh();
  const entries = useReportEntries();
  const now = useServerTime();
  const { sentCount, formCount } = getOverview(entries, now);
  const incidents = entries.filter(({ form }) => form.isRepeatable).reverse();
  const subtitleParts = [
    formatters.formatDate(now),
    formCount > 0 && t("reports.list.sentCount", { sentCount, formCount }),
  ];

  function renderEntry(entry: ReportEntry): ReactNode {
    const key = entry.kind === "unstarted" ? entry.form.id : entry.report.id;
    return <ReportCard key={key} entry={entry} now={now} formatters={formatters} />;
  }

  return (
    <Screen
      isTab
      title={t("reports.title")}
      subtitle={subtitleParts.filter(Boolean).join(" · ")}
      refresh={refresh}
    >
      <LoadGate resource="forms">
        <OfflineBanner />
        <IncidentButton />
        {entries.filter(({ form }) => !form.isRepeatable).map(renderEntry)}
        {incidents.length > 0 && <SectionLabel>{t("reports.list.incidents")}</SectionLabel>}
        {incidents.map(renderEntry)}
        {entries.length === 0 && (
          <IllustratedState
            scene="ballotBox"
            title={t("reports.list.emptyTitle")}
            message={t("reports.list.emptyMessage")}
          />
        )}
      </LoadGate>
    </Screen>
  );
}
