import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "@/components/ui/Button";
import { IllustratedState } from "@/components/ui/IllustratedState";
import { LoadGate } from "@/components/ui/LoadGate";
import { Screen } from "@/components/ui/Screen";

import { returnToReports } from "./navigation";

/** For a link or a reminder whose form or report is not on the phone. */
export function UnavailableReport(): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen footer={<Button label={t("reports.back")} onPress={returnToReports} />}>
      <LoadGate resource="forms">
        <IllustratedState
          scene="signpost"
          title={t("reports.form.goneTitle")}
          message={t("reports.form.goneMessage")}
        />
      </LoadGate>
    </Screen>
  );
}
