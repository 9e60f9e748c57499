import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Button } from "@/components/ui/Button";
import { ConfirmSheet } from "@/components/ui/ConfirmSheet";
import { IllustratedState } from "@/components/ui/IllustratedState";
import { Screen } from "@/components/ui/Screen";
import { useFormatters } from "@/hooks/useFormatters";
import { useIsNarrow } from "@/hooks/useIsNarrow";
import { useRefresh } from "@/hooks/useSync";
import { abandonReport, isUnderway, retryReport } from "@/lib/reports/delivery";
import type { SubmittedEntry } from "@/lib/reports/entries";
import { useObserver } from "@/stores/session";

import { returnToReports } from "../navigation";
import { DeliverySummary } from "./DeliverySummary";
import { describeOutcome } from "./outcomes";

function FailureActions({ reportId }: { reportId: string }): ReactNode {
  const { t } = useTranslation();
  const observer = useObserver();
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <Button
        label={t("common.retry")}
        icon="refresh"
        onPress={() => retryReport(observer, reportId)}
      />
      <Button
        variant="secondary"
        label={t("reports.result.stop")}
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmSheet
        isOpen={isConfirming}
        isDestructive
        title={t("reports.result.stopTitle")}
        message={t("reports.result.stopMessage")}
        confirmLabel={t("reports.result.stop")}
        onConfirm={() => abandonReport(observer, reportId)}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
}

function ResultActions({ entry: { report, delivery } }: { entry: SubmittedEntry }): ReactNode {
  const { t } = useTranslation();
  const observer = useObserver();
  const { isRefreshing, refresh } = useRefresh();
  const { state } = delivery;
  if (state === "failed") return <FailureActions reportId={report.id} />;
  return (
    <>
      <Button label={t("reports.back")} onPress={returnToReports} />
      {isUnderway(state) && (
        <Button
          variant="secondary"
          label={t(state === "sending" ? "reports.states.sending" : "reports.result.sendNow")}
          isLoading={isRefreshing || state === "sending"}
          onPress={refresh}
        />
      )}
      {state === "stopped" && (
        <Button
          variant="secondary"
          label={t("common.retry")}
          icon="refresh"
          onPress={() => retryReport(observer, report.id)}
        />
      )}
    </>
  );
}

/** Follows a submitted report from the Send tap until the server has all of it. */
export function ReportResult({ entry }: { entry: SubmittedEntry }): ReactNode {
  const { t } = useTranslation();
  const outcome = describeOutcome(entry, t, useFormatters());
  const isNarrow = useIsNarrow();
  return (
    <Screen hasFooterDivider={isNarrow} footer={<ResultActions entry={entry} />}>
      {/* The wrapper aligns it to the top, or it would jump at each step of the delivery. */}
      <View>
        <IllustratedState scene="ballotBox" {...outcome}>
          <DeliverySummary entry={entry} />
        </IllustratedState>
      </View>
    </Screen>
  );
}
