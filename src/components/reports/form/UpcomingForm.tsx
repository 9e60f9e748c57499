import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Card } from "@/components/ui/Card";
import { Countdown } from "@/components/ui/Countdown";
import { Screen } from "@/components/ui/Screen";
import { Text } from "@/components/ui/Text";
import { useFormatters } from "@/hooks/useFormatters";
import { useEditedForm } from "@/stores/reportEditor";
import { spacing } from "@/theme";

import { FormFields } from "./FormFields";

/** Shows the questions, read-only, with the time left until they can be answered. */
export function UpcomingForm(): ReactNode {
  const { t } = useTranslation();
  const { title, opensAt, closesAt } = useEditedForm();
  const { formatTime, formatTimeRange } = useFormatters();
  return (
    <Screen title={title} subtitle={formatTimeRange(opensAt, closesAt)} gap={spacing.lg}>
      <Card variant="raised">
        <Countdown label={t("reports.opensIn")} endTime={opensAt} />
        <Text variant="caption" isMuted>
          {t("reports.form.previewMessage", { time: formatTime(opensAt) })}
        </Text>
      </Card>
      <FormFields isReadOnly />
    </Screen>
  );
}
