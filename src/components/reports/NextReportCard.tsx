import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Banner } from "@/components/ui/Banner";
import { useReportEntries } from "@/hooks/useReports";
import { useServerTime } from "@/hooks/useServerTime";
import { getOverview } from "@/lib/reports/overview";

import { openReports } from "./navigation";
import { SummaryCard } from "./SummaryCard";
import { WindowCard } from "./WindowCard";

/** Home's card for the timed report to do next, below a warning of any that was refused. */
export function NextReportCard(): ReactNode {
  const { t } = useTranslation();
  const now = useServerTime();
  const overview = getOverview(useReportEntries(), now);
  const { next, otherDueCount, failedCount } = overview;
  return (
    <>
      {failedCount > 0 && (
        <Banner
          tone="danger"
          icon="alert-circle"
          title={t("reports.home.failed", { count: failedCount })}
          onPress={openReports}
        />
      )}
      {next ? (
        <WindowCard {...next} otherDueCount={otherDueCount} />
      ) : (
        <SummaryCard overview={overview} />
      )}
    </>
  );
}
