import { router } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Banner } from "@/components/ui/Banner";
import { IconTile } from "@/components/ui/IconTile";
import { ListGroup } from "@/components/ui/ListGroup";
import { ListRow } from "@/components/ui/ListRow";
import { useReportEntries } from "@/hooks/useReports";
import { useServerTime } from "@/hooks/useServerTime";
import { getOverview, type Overview } from "@/lib/reports/overview";

import { WindowCard } from "./WindowCard";

function openReports(): void {
  router.navigate("/reports");
}

/** Stands in for the next report when there is none. */
function SummaryCard({ overview }: { overview: Overview }): ReactNode {
  const { t } = useTranslation();
  const { formCount, sentCount, missedCount, waitingCount, isAllDelivered } = overview;

  function getContent(): { title: string; subtitle: string; leading: ReactNode } {
    if (formCount === 0) {
      return {
        title: t("reports.list.emptyTitle"),
        subtitle: t("reports.list.emptyMessage"),
        leading: <IconTile icon="calendar-outline" />,
      };
    }
    if (isAllDelivered) {
      return {
        title: t("reports.home.allSent"),
        subtitle: t("reports.home.allSentMessage"),
        leading: <IconTile icon="checkmark-done" tone="success" />,
      };
    }
    const counts = [
      t("reports.list.sentCount", { sentCount, formCount }),
      missedCount > 0 && t("reports.home.missed", { count: missedCount }),
      waitingCount > 0 && t("reports.home.waiting", { count: waitingCount }),
    ];
    return {
      title: t("reports.home.noneLeft"),
      subtitle: counts.filter(Boolean).join(" · "),
      leading: <IconTile icon="document-text-outline" />,
    };
  }

  return (
    <ListGroup>
      <ListRow {...getContent()} onPress={openReports} />
    </ListGroup>
  );
}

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
