import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { IconTile } from "@/components/ui/IconTile";
import { ListGroup } from "@/components/ui/ListGroup";
import { ListRow } from "@/components/ui/ListRow";
import { useIncidentForms } from "@/hooks/useReports";
import { useServerTime } from "@/hooks/useServerTime";
import { getWindowPhase } from "@/lib/forms/windows";

import { openForm } from "./navigation";

/** Leads to each repeatable form that is open. Renders nothing if there is none. */
export function IncidentButton(): ReactNode {
  const { t } = useTranslation();
  const now = useServerTime();
  const openForms = useIncidentForms().filter(({ form }) => getWindowPhase(form, now) === "open");
  if (openForms.length === 0) return null;
  return (
    <ListGroup>
      {openForms.map(({ form, hasDraft }) => (
        <ListRow
          key={form.id}
          leading={<IconTile icon={hasDraft ? "create-outline" : "flag-outline"} tone="warning" />}
          title={openForms.length === 1 ? t("reports.incident.title") : form.title}
          subtitle={t(hasDraft ? "reports.incident.draftHint" : "reports.incident.hint")}
          onPress={() => openForm(form.id)}
        />
      ))}
    </ListGroup>
  );
}
