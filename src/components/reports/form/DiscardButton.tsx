import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "@/components/ui/Button";
import { ConfirmSheet } from "@/components/ui/ConfirmSheet";
import { useEditorState, useReportEditor } from "@/stores/reportEditor";

/** For an incident that was started by mistake, whose draft would block sign-out all day. */
export function DiscardButton(): ReactNode {
  const { t } = useTranslation();
  const editor = useReportEditor();
  const isStarted = useEditorState(({ saveStatus }) => saveStatus !== "unstarted");
  const [isConfirming, setIsConfirming] = useState(false);

  function discardDraft(): void {
    setIsConfirming(false);
    editor.discard();
  }

  return (
    <>
      {isStarted && (
        <Button
          variant="link"
          size="medium"
          icon="trash-outline"
          label={t("reports.discard.action")}
          onPress={() => setIsConfirming(true)}
        />
      )}
      <ConfirmSheet
        isOpen={isConfirming}
        isDestructive
        title={t("reports.discard.title")}
        message={t("reports.discard.message")}
        confirmLabel={t("reports.discard.confirm")}
        cancelLabel={t("reports.discard.cancel")}
        onConfirm={discardDraft}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
}
