import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { Keyboard } from "react-native";

import { Button } from "@/components/ui/Button";
import { Sheet } from "@/components/ui/Sheet";
import { announceText } from "@/hooks/useAnnouncement";
import type { SumMismatch } from "@/lib/forms/sumChecks";
import { useReportEditor } from "@/stores/reportEditor";
import { useServices } from "@/stores/runtime";

import { SumNotice } from "../SumNotice";
import { getSpokenFieldError } from "./fieldErrors";

interface SendButtonProps {
  label: string;
  /** Brings a field that needs attention into view. */
  onShowField?(fieldId: string): void;
}

/** The form's screen leads on to the result once the editor has queued the report. */
export function SendButton({ label, onShowField }: SendButtonProps): ReactNode {
  const { t } = useTranslation();
  const { playHaptic } = useServices();
  const editor = useReportEditor();
  const [mismatches, setMismatches] = useState<SumMismatch[]>([]);
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  function showFieldError(fieldId: string): void {
    const field = editor.definition.fields.find(({ id }) => id === fieldId);
    const errorCode = editor.store.getState().evaluation.errors.get(fieldId);
    if (field && errorCode) announceText(getSpokenFieldError(t, field, errorCode));
    onShowField?.(fieldId);
  }

  function sendReport(isSumAccepted: boolean): void {
    Keyboard.dismiss();
    const result = editor.submit({ isSumAccepted });
    playHaptic(result.status === "queued" ? "success" : "warning");
    setIsSheetOpen(result.status === "sumMismatch");
    if (result.status === "sumMismatch") setMismatches(result.mismatches);
    if (result.status === "invalid") showFieldError(result.firstFieldId);
  }

  function showFirstMismatch(): void {
    setIsSheetOpen(false);
    const fieldId = mismatches[0]?.check.leftFieldIds[0];
    if (fieldId) onShowField?.(fieldId);
  }

  return (
    <>
      <Button label={label} onPress={() => sendReport(false)} />
      <Sheet
        isOpen={isSheetOpen}
        title={t("reports.sums.sheetTitle")}
        message={t("reports.sums.sheetMessage")}
        onClose={showFirstMismatch}
      >
        {mismatches.map((mismatch, index) => (
          <SumNotice key={index} mismatch={mismatch} fields={editor.definition.fields} />
        ))}
        <Button label={t("reports.sums.lookAgain")} onPress={showFirstMismatch} />
        <Button
          variant="secondary"
          label={t("reports.sums.sendAnyway")}
          onPress={() => sendReport(true)}
        />
      </Sheet>
    </>
  );
}
