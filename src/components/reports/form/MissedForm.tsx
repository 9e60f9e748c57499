import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "@/components/ui/Button";
import { IllustratedState } from "@/components/ui/IllustratedState";
import { Screen } from "@/components/ui/Screen";
import { useFormatters } from "@/hooks/useFormatters";
import { useEditedForm } from "@/stores/reportEditor";

import { returnToReports } from "../navigation";

export function MissedForm(): ReactNode {
  const { t } = useTranslation();
  const { title, opensAt, closesAt } = useEditedForm();
  const range = useFormatters().formatTimeRange(opensAt, closesAt);
  return (
    <Screen title={title} footer={<Button label={t("reports.back")} onPress={returnToReports} />}>
      <IllustratedState
        scene="ballotBox"
        badge="warning"
        title={t("reports.form.missedTitle")}
        message={t("reports.form.missedMessage", { range })}
      />
    </Screen>
  );
}
