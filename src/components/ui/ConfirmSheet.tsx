import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "./Button";
import { Sheet, type SheetProps } from "./Sheet";

interface ConfirmSheetProps extends Omit<SheetProps, "children"> {
  confirmLabel: string;
  /** The sheet stays open until the caller sets `isOpen` to false. */
  onConfirm(): void;
  cancelLabel?: string;
  isDestructive?: boolean;
  /** Shown above the buttons. */
  children?: ReactNode;
}

export function ConfirmSheet({
  confirmLabel,
  onConfirm,
  cancelLabel,
  isDestructive,
  children,
  ...sheetProps
}: ConfirmSheetProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Sheet {...sheetProps}>
      {children}
      <Button
        label={confirmLabel}
        variant={isDestructive ? "danger" : "primary"}
        onPress={onConfirm}
      />
      <Button
        label={cancelLabel ?? t("common.cancel")}
        variant="secondary"
        onPress={sheetProps.onClose}
      />
    </Sheet>
  );
}
