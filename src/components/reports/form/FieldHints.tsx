import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Text } from "@/components/ui/Text";
import type { Field } from "@/lib/forms/types";

export function FieldHints({ field }: { field: Field }): ReactNode {
  const { t } = useTranslation();
  const hints = [
    !field.required && t("reports.form.optional"),
    field.kind === "multi_choice" && t("reports.form.chooseAll"),
    field.helpText,
  ].filter(Boolean);
  if (hints.length === 0) return null;
  return (
    <Text variant="caption" isMuted>
      {hints.join(" · ")}
    </Text>
  );
}
