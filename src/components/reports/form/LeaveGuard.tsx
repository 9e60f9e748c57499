import { useNavigation } from "expo-router";
import { type NavigationAction, usePreventRemove } from "expo-router/react-navigation";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";

import { ConfirmSheet } from "@/components/ui/ConfirmSheet";
import { useEditorState } from "@/stores/reportEditor";

/** Asks before any kind of going back drops answers that storage refused. */
export function LeaveGuard(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const hasUnsavedAnswers = useEditorState(({ saveStatus }) => saveStatus === "failed");
  const [heldAction, setHeldAction] = useState<NavigationAction | null>(null);
  usePreventRemove(hasUnsavedAnswers, ({ data }) => setHeldAction(data.action));

  function leaveForm(): void {
    setHeldAction(null);
    if (heldAction) navigation.dispatch(heldAction);
  }

  return (
    <ConfirmSheet
      isOpen={heldAction !== null}
      isDestructive
      title={t("reports.leave.title")}
      message={t("reports.leave.message")}
      confirmLabel={t("reports.leave.confirm")}
      cancelLabel={t("reports.leave.cancel")}
      onConfirm={leaveForm}
      onClose={() => setHeldAction(null)}
    />
  );
}
